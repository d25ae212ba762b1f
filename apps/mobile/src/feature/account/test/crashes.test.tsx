import { makeTestDevice } from "@lednacek/dev/device/testDevice";
import { createClub } from "@lednacek/dev/testing/clubs";
import {
  guardianDecides,
  registerChild,
} from "@lednacek/dev/testing/guardians";
import { registerPerson } from "@lednacek/dev/testing/people";
import { screen, waitFor } from "@testing-library/react-native";

import { press } from "../../../test/gestures";
import { launchApp, openApp } from "../../../test/openApp";
import { serverForScreens } from "../../../test/serverForScreens";

const server = serverForScreens();

async function crashOnTheMap() {
  const { member } = await createClub(server);
  const phone = makeTestDevice({ storedToken: member.token });
  phone.device.MapView = function BrokenMap() {
    throw new TypeError("No map");
  };
  // React prints each error that a boundary catches.
  const printing = jest.spyOn(console, "error").mockImplementation(() => {});
  await launchApp(server, phone);
  await press(/Otužilci Braník/);
  await screen.findByText("Něco se pokazilo");
  printing.mockRestore();
  return phone;
}

it("offers a way back to Home after a crash", async () => {
  await crashOnTheMap();

  await press("Zpět na začátek");

  expect(await screen.findByText("Moje aktivity")).toBeOnTheScreen();
});

it("reports a screen's crash", async () => {
  const phone = await crashOnTheMap();

  expect(phone.records.crashReports).toEqual([new TypeError("No map")]);
});

it("names an adult by their id", async () => {
  const person = await registerPerson(server);

  const phone = await openApp(server, person);

  await waitFor(() => expect(phone.records.crashReportUserId).toBe(person.id));
});

it("turns reports off for a child, even an approved one", async () => {
  const child = await registerChild(server);
  await guardianDecides(server, "approved");
  const phone = makeTestDevice({ storedToken: child.token });
  phone.device.crashReports.enable("an earlier user");

  await launchApp(server, phone);

  await waitFor(() => expect(phone.records.crashReportUserId).toBeNull());
});

it("turns reports off at sign-out", async () => {
  const phone = await openApp(server, await registerPerson(server));

  await press("Profil");
  await press("Odhlásit se");

  await waitFor(() => expect(phone.records.crashReportUserId).toBeNull());
});
