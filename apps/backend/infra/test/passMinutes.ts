import { onTestFinished, vi } from "vitest";

/** Moves the date that libraries read, and leaves timers and sockets running. */
export function passMinutes(minutes) {
  vi.setSystemTime(Date.now() + minutes * 60_000);
  onTestFinished(() => {
    vi.useRealTimers();
  });
}
