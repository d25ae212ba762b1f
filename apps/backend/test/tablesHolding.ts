/** Searches every table that exists, the job queue's too, so a table added later is covered. */
export async function tablesHolding(
  server,
  texts: string[],
): Promise<string[]> {
  const pool = server.dependencies.database.$client;
  const { rows: tables } = await pool.query(
    "select schemaname, tablename from pg_tables where schemaname in ('public', 'graphile_worker') order by tablename",
  );
  const holding = [];
  for (const { schemaname, tablename } of tables) {
    const { rows } = await pool.query(
      `select stored::text as text from ${schemaname}."${tablename}" stored`,
    );
    if (rows.some((row) => texts.some((text) => row.text.includes(text))))
      holding.push(tablename);
  }
  return holding;
}
