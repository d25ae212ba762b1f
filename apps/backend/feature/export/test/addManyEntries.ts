/** Swims at one and the same time, with the distances 0, 1, 2 and so on. */
export async function addManyEntries(server, diarist, count: number) {
  await server.dependencies.database.$client.query(
    `insert into diary_entries (user_id, type, at, source, distance_m, user_edited, updated_at)
     select $1, 'outdoorSwim', $2, 'manual', number, true, $2 from generate_series(0, $3 - 1) number`,
    [diarist.id, "2027-01-08T09:00:00+01:00", count],
  );
}
