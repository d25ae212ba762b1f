import { addEntry, registerDiarist } from "@lednacek/dev/testing/diary";
import { screen } from "@testing-library/react-native";

import {
  press,
  pullToRefresh,
  returnFromBackground,
} from "../../../test/gestures";
import { serverForScreens } from "../../../test/serverForScreens";
import { openDiary } from "../../diary/test/openDiary";

const server = serverForScreens();

/** Waits until the list shows its days, or that it is empty. */
async function openDiaryWith(entries: object[]) {
  const diarist = await registerDiarist(server);
  for (const entry of entries) await addEntry(diarist, entry);
  const phone = await openDiary(server, diarist);
  await screen.findAllByText(/^\S+\s\d+\.\s\d+\.$|první zápis/);
  return { diarist, phone };
}

async function openStatistics(entries: object[]) {
  const opened = await openDiaryWith(entries);
  await press("Statistiky");
  return opened;
}

it("acceptance 9: three swims at 3, 4 and 5 °C give a count of 3 and an average of 4.0 °C", async () => {
  await openStatistics([
    { at: "2027-01-02T09:00", waterC: 3 },
    { at: "2027-01-05T09:00", waterC: 4 },
    { at: "2027-01-08T09:00", waterC: 5 },
  ]);

  await press("Měsíc");
  await press("Plavání");

  expect(await screen.findByLabelText("3 zápisy")).toBeOnTheScreen();
  expect(screen.getByLabelText("4,0 °C prům. teplota")).toBeOnTheScreen();
});

it("opens at the month and type of the newest entry", async () => {
  await openStatistics([{ type: "shower", at: "2026-04-18T09:00" }]);

  expect(await screen.findByLabelText("1 zápis")).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Duben 2026" })).toBeOnTheScreen();
});

it("shows the extended figures", async () => {
  await openStatistics([
    { waterC: -0.5, distanceM: 1000, feelBefore: 2, feelAfter: 5 },
    { waterC: 2, distanceM: 50, feelBefore: 4, feelAfter: 4 },
  ]);

  expect(await screen.findByText("−0,5 až 2,0 °C")).toBeOnTheScreen();
  expect(screen.getByText("+1,5")).toBeOnTheScreen();
  expect(screen.getByText("1 050 m")).toBeOnTheScreen();
});

it("keeps showers apart from swims", async () => {
  await openStatistics([
    { waterC: 3 },
    { type: "shower", at: "2027-01-02T09:00", waterC: 12 },
  ]);

  await press("Sprcha");

  expect(
    await screen.findByLabelText("12,0 °C prům. teplota"),
  ).toBeOnTheScreen();
});

it("reads a point of the line on a tap", async () => {
  await openStatistics([
    { at: "2027-01-02T09:00", waterC: -0.5 },
    { waterC: 4 },
  ]);

  await press("2. 1. · −0,5 °C");

  expect(screen.getByText("2. 1. · −0,5 °C")).toBeOnTheScreen();
});

it("reads a month's time in the water from a year's bars", async () => {
  await openStatistics([
    { at: "2026-02-07T09:00", durationSec: 100 },
    { at: "2026-02-14T09:00", durationSec: 50 },
    { at: "2026-11-07T09:00", durationSec: 60 },
  ]);
  await press("Rok");
  await press("Čas ve vodě");

  await press("Únor 2026 · 2:30");

  expect(screen.getByText("Únor 2026 · 2:30")).toBeOnTheScreen();
});

it("compares a week with the week before in neutral words", async () => {
  await openStatistics([
    { at: "2027-01-03T09:00", waterC: 4.3 },
    { waterC: 3.1 },
    {},
  ]);

  await press("Týden");

  expect(await screen.findByText("o 1,2 °C méně")).toBeOnTheScreen();
  expect(screen.getByText("o 1 zápis více")).toBeOnTheScreen();
});

it("steps forward again, but not into the future", async () => {
  await openStatistics([{}]);
  await press("Předchozí období");

  await press("Další období");

  expect(screen.getByRole("heading", { name: "Leden 2027" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Další období" })).toBeDisabled();
});

it("covers a whole winter in one tap", async () => {
  await openStatistics([
    { at: "2026-09-30T09:00" },
    { at: "2026-10-01T09:00" },
    {},
  ]);
  await press("Vlastní");

  await press(/Zimní sezona/);

  expect(screen.getByText("Zima 2026/27")).toBeOnTheScreen();
  expect(await screen.findByLabelText("2 zápisy")).toBeOnTheScreen();
});

it("starts a custom period on the picked date", async () => {
  const { phone } = await openStatistics([
    { at: "2026-12-23T09:00" },
    { at: "2026-12-24T09:00" },
    {},
  ]);
  await press("Vlastní");

  phone.answers.dates.push("2026-12-24");
  await press("Od");

  expect(await screen.findByLabelText("2 zápisy")).toBeOnTheScreen();
});

it("explains a chart that has no point", async () => {
  await openStatistics([{}]);

  expect(
    await screen.findByText(/Tento údaj zatím v zápisech chybí/),
  ).toBeOnTheScreen();
});

it("offers nothing to share of an empty period", async () => {
  await openStatistics([]);

  expect(await screen.findByText("Žádné zápisy")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Sdílet období" })).toBeDisabled();
});

it("picks up an entry from another phone on a pull", async () => {
  const { diarist } = await openStatistics([{}]);
  await screen.findByLabelText("1 zápis");
  await addEntry(diarist);

  await pullToRefresh();

  expect(await screen.findByLabelText("2 zápisy")).toBeOnTheScreen();
});

it("picks up an entry from another phone on returning to the app", async () => {
  const { diarist } = await openStatistics([{}]);
  await screen.findByLabelText("1 zápis");
  await addEntry(diarist);

  await returnFromBackground();

  expect(await screen.findByLabelText("2 zápisy")).toBeOnTheScreen();
});

it("opens the streak's own type from the diary", async () => {
  await openDiaryWith(
    ["2026-12-27", "2027-01-03", "2027-01-06"].map((date) => ({
      type: "bath",
      at: `${date}T09:00`,
    })),
  );

  await press(/3\stýdny v\sřadě/);

  expect(await screen.findByLabelText("2 zápisy")).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Koupel" })).toBeChecked();
});
