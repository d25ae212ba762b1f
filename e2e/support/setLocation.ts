import { WHEREABOUTS_KEY } from "@lednacek/dev/device/browser/storageKeys";
import type { Point } from "@lednacek/domain/distance";
import type { Page } from "@playwright/test";

type Obstacle = "denied" | "approximate" | "servicesOff" | "timedOut";

/** Puts the phone at a point, or makes its next fixes fail in the way named. */
export async function setLocation(
  phone: Page,
  location: Point | Obstacle,
): Promise<void> {
  const whereabouts =
    typeof location === "string"
      ? { mode: location }
      : { mode: "typed", typed: location };
  await phone.evaluate(({ key, value }) => localStorage.setItem(key, value), {
    key: WHEREABOUTS_KEY,
    value: JSON.stringify(whereabouts),
  });
}
