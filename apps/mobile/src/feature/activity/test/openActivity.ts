import type { Answers } from "@lednacek/dev/device/testDeviceState";
import { screen } from "@testing-library/react-native";

import { press } from "../../../test/gestures";
import { openApp } from "../../../test/openApp";

/** Reaches Otužilci Braník through Discover, which works for members and strangers alike. */
export async function openActivity(
  server: { url: string },
  person: { token: string },
  answers: Partial<Answers> = {},
) {
  const phone = await openApp(server, person, answers);
  await press("Hledat aktivity");
  await press(/Otužilci Braník/);
  await screen.findByText("Nejbližší termíny");
  return phone;
}
