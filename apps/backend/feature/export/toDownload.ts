import type { Logger } from "pino";

import { describeFault } from "../../infra/logging/describeFault";

/** Takes a piece only when the last one has been sent. A failure breaks the download off. */
export function toDownload(
  pieces: AsyncIterator<string> | Iterator<Buffer>,
  logger: Logger,
): ReadableStream {
  async function nextPiece() {
    try {
      return await pieces.next();
    } catch (error) {
      // The reply has begun, so `answerError` never sees this, and Hono prints what is thrown.
      logger.error(describeFault(error), "export failed");
      throw new Error("The export was broken off");
    }
  }

  return new ReadableStream({
    async pull(controller) {
      const { done, value } = await nextPiece();
      if (done) return controller.close();
      controller.enqueue(
        typeof value === "string" ? Buffer.from(value) : value,
      );
    },
  });
}
