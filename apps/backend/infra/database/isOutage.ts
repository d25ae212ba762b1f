// SQLSTATEs: 08 connection, 53 out of resources, 57 shutdown or timeout, 25P03 idle for too long.
const OUTAGE_CODE =
  /^(08|53|57)\w{3}$|^(25P03|ECONN|EPIPE|ETIMEDOUT|EHOST|ENET|ENOTFOUND|EAI_)/;
// pg gives its own connection errors no code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client has encountered)/;

/** Whether an error means that the database cannot be reached just now. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  if ("code" in error && OUTAGE_CODE.test(String(error.code))) return true;
  return OUTAGE_MESSAGE.test(error.message) || isOutage(error.cause);
}
