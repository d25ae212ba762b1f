const WINTER_OFFSET = "+01:00";

export type PragueClock = ReturnType<typeof makePragueClock>;

/** Keeps the server's time, whatever the phone's own clock and zone are set to. */
export function makePragueClock() {
  let offset = WINTER_OFFSET;
  let aheadOfPhoneMs = 60 * 60_000;

  return {
    set(pragueTime: string): void {
      offset = pragueTime.slice(-6);
      aheadOfPhoneMs = Date.parse(`${pragueTime.slice(0, 19)}Z`) - Date.now();
    },

    currentMinute(): string {
      const wallClock = new Date(Date.now() + aheadOfPhoneMs).toISOString();
      return `${wallClock.slice(0, 16)}:00${offset}`;
    },
  };
}
