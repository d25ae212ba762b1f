import { Logger as WorkerLogger } from "graphile-worker";
import type { Logger } from "pino";

export function makeWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => {
    if (level === "error") logger.error(message);
    if (level === "warning") logger.warn(message);
  });
}
