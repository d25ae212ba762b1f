/**
 * Stops every request just before its first write, so that a test can act at that very moment.
 * Rate limits are counted before a request's own work, and pass.
 */
export async function holdWrites({ $client: pool }) {
  const holder = await pool.connect();
  const { rows } = await holder.query(
    "select tablename from pg_tables where schemaname = 'public' and tablename <> 'rate_limits'",
  );
  const tables = rows.map(({ tablename }) => tablename).join();
  await holder.query(`begin; lock table ${tables} in share mode`);

  return {
    /** How many requests wait, whether at their write or for one another. */
    async waiting(): Promise<number> {
      const { rowCount } = await pool.query(
        "select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
      );
      return rowCount;
    },
    async release(): Promise<void> {
      await holder.query("commit");
      holder.release();
    },
  };
}
