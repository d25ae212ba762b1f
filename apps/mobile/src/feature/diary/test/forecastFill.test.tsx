import { entriesOf } from "@lednacek/dev/testing/diary";
import { screen } from "@testing-library/react-native";

import { fill, press } from "../../../test/gestures";
import { serverForScreens } from "../../../test/serverForScreens";
import { openNewEntry, saveEntry } from "./openDiary";

const server = serverForScreens();

async function fillForClubPlace() {
  await press("Branická pláž");
  await press("Doplnit z předpovědi");
}

it("fills in the air temperature for the activity's pin, without asking where the phone is", async () => {
  const { phone } = await openNewEntry(server);

  await fillForClubPlace();

  expect(await screen.findByDisplayValue("−1,3")).toBeOnTheScreen();
  expect(phone.records.fixesAsked).toBe(0);
});

it("credits Open-Meteo on an entry that shows its value", async () => {
  const { phone } = await openNewEntry(server);
  await fillForClubPlace();
  await screen.findByDisplayValue("−1,3");
  await saveEntry();

  await press(/Open-Meteo/);

  expect(phone.records.openedUrls).toEqual(["https://open-meteo.com/"]);
});

it("drops the credit once the value is typed over", async () => {
  const { diarist } = await openNewEntry(server);
  await fillForClubPlace();
  await screen.findByText(/Open-Meteo/);

  await fill("Vzduch", "2");
  await saveEntry();

  expect(await entriesOf(diarist)).toMatchObject([
    { airC: 2, airFromForecast: false },
  ]);
});

it("leaves the field empty for a custom place, and says why", async () => {
  await openNewEntry(server);
  await fill("Místo", "Káď na zahradě");

  await press("Doplnit z předpovědi");

  expect(
    await screen.findByText(/Předpověď máme jen pro místa/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("Vzduch")).toHaveDisplayValue("");
});

it("leaves the field empty when the server gives no forecast, and says why", async () => {
  const { diarist } = await openNewEntry(server);
  await Promise.all(
    Array.from({ length: 60 }, () => diarist.get("/forecast?lat=50&lng=14.4")),
  );

  await fillForClubPlace();

  expect(await screen.findByText(/za 60 minut/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Vzduch")).toHaveDisplayValue("");
});
