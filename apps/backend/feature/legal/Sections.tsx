type Section = { heading: string; points: string[] };

export function Sections({ sections }: { sections: Section[] }) {
  return (
    <>
      {sections.map(({ heading, points }) => (
        <section key={heading}>
          <h2>{heading}</h2>
          <ul>
            {points.map((point) => (
              <li key={point}>{point}</li>
            ))}
          </ul>
        </section>
      ))}
    </>
  );
}
