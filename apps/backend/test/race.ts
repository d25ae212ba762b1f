import { eventually } from "./eventually";
import { holdWrites } from "./holdWrites";

/**
 * Starts the requests in order, lets each get as far as it can without writing, and then lets them
 * all go. So each has read the old state, unless a lock made it wait. Gives their replies.
 */
export async function race(server, ...requests) {
  const writes = await holdWrites(server.dependencies.database);
  const replies = [];
  let answered = 0;
  try {
    for (const request of requests) {
      replies.push(request().finally(() => answered++));
      await eventually(async () => (await writes.waiting()) + answered).toBe(
        replies.length,
      );
    }
  } finally {
    await writes.release();
  }
  return Promise.all(replies);
}
