import { addEntry, registerDiarist } from "@lednacek/dev/testing/diary";
import { screen } from "@testing-library/react-native";

import { press } from "../../../test/gestures";
import { serverForScreens } from "../../../test/serverForScreens";
import { openDiary } from "./openDiary";

const server = serverForScreens();

/** Opens a swim of 3:00 in water of 3.1 °C, in a diary with these other entries. */
async function openSwimAmong(others) {
  const diarist = await registerDiarist(server);
  for (const other of others) await addEntry(diarist, other);
  await addEntry(diarist, { placeName: "Lom", waterC: 3.1, durationSec: 180 });
  await openDiary(server, diarist);
  await press(/Lom/);
}

it("compares an entry with the previous one and the average of its type", async () => {
  await openSwimAmong([
    { at: "2027-01-01T09:00", waterC: 5, durationSec: 60 },
    { at: "2027-01-03T09:00", waterC: 3.4, durationSec: 180 },
  ]);

  expect(
    await screen.findByText("O 0,3 °C méně než minule Průměr ostatních 4,2 °C"),
  ).toBeOnTheScreen();
  expect(
    screen.getByText("Stejně jako minule Průměr ostatních 2:00"),
  ).toBeOnTheScreen();
});

it("compares a swim with no shower", async () => {
  await openSwimAmong([{ at: "2027-01-03T09:00", type: "shower", waterC: 9 }]);

  expect(await screen.findByText(/první zápis tohoto druhu/)).toBeOnTheScreen();
});
