import { makeTestDevice } from "@lednacek/dev/device/testDevice";
import type { Answers } from "@lednacek/dev/device/testDeviceState";
import { renderAsync, screen } from "@testing-library/react-native";

import { App } from "../App";

type Phone = ReturnType<typeof makeTestDevice>;

/** Launches the whole app on a phone that the test has prepared. */
export async function launchApp(server: { url: string }, phone: Phone) {
  await renderAsync(<App apiUrl={server.url} device={phone.device} />);
  await screen.findAllByRole("button");
  return phone;
}

/** Launches the whole app, signed in as the person or as nobody, and gives its phone. */
export function openApp(
  server: { url: string },
  person?: { token: string },
  answers: Partial<Answers> = {},
) {
  return launchApp(
    server,
    makeTestDevice({ storedToken: person?.token ?? null, ...answers }),
  );
}
