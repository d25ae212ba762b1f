import { checkIn, createClub } from "@lednacek/dev/testing/clubs";
import {
  addEntry,
  entriesOf,
  registerDiarist,
} from "@lednacek/dev/testing/diary";
import { registerPerson } from "@lednacek/dev/testing/people";
import { screen, waitFor } from "@testing-library/react-native";

import { fill, goBack, press } from "../../../test/gestures";
import { serverForScreens } from "../../../test/serverForScreens";
import { openDiary, saveEntry } from "./openDiary";

const server = serverForScreens();

const waitUntilGone = (text) =>
  waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());

it("acceptance 7: an attendance is imported once, however often the diary is opened", async () => {
  const { member, session } = await createClub(server);
  await checkIn(member, session);

  await openDiary(server, member);
  await screen.findByText("Dnes 8:00 · z docházky");
  await press("Aktivity");
  await press("Deník");

  expect(await screen.findAllByText("Dnes 8:00 · z docházky")).toHaveLength(1);
  expect(await entriesOf(member)).toHaveLength(1);
});

it("acceptance 8: an edited water temperature survives a check for changes", async () => {
  const { member, session } = await createClub(server);
  await checkIn(member, session);
  await openDiary(server, member);
  await press(/Doplnit/);
  await fill("Voda", "4,5");
  await saveEntry();
  await goBack();

  await press("Zkontrolovat změny");

  await screen.findByText("Deník souhlasí s docházkou.");
  expect(await screen.findByText("4,5 °C")).toBeOnTheScreen();
  expect(await entriesOf(member)).toMatchObject([{ waterC: 4.5 }]);
});

it("explains how to unlock the diary, and offers no new entry", async () => {
  await openDiary(server, await registerPerson(server));

  expect(await screen.findByText("Deník je zatím zamčený")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Najít otužování" })).toBeEnabled();
  expect(screen.queryByText("Nový zápis")).not.toBeOnTheScreen();
});

describe("after the last membership ends", () => {
  async function openAsFormerMember() {
    const { member, activity } = await createClub(server);
    await addEntry(member, { placeName: "Lom" });
    await member.post(`/activities/${activity.id}/leave`);
    await openDiary(server, member);
    await screen.findByText("Deník je jen ke čtení");
  }

  it("offers no new entry", async () => {
    await openAsFormerMember();

    expect(screen.queryByText("Nový zápis")).not.toBeOnTheScreen();
  });

  it("shows an entry with no way to edit it", async () => {
    await openAsFormerMember();

    await press(/Lom/);

    await screen.findByRole("heading", { name: "Lom" });
    expect(screen.queryByLabelText("Upravit zápis")).not.toBeOnTheScreen();
  });
});

it("shows the safety note until it is acknowledged", async () => {
  await openDiary(server, await registerDiarist(server));
  expect(await screen.findByText("Bezpečnost především")).toBeOnTheScreen();

  await press("Rozumím");

  await waitUntilGone("Bezpečnost především");
});

it("puts entries under their months", async () => {
  const diarist = await registerDiarist(server);
  await addEntry(diarist, { at: "2026-11-30T09:00" });
  await addEntry(diarist, { at: "2026-12-26T09:00" });

  await openDiary(server, diarist);

  expect(await screen.findByText("Listopad 2026")).toBeOnTheScreen();
  expect(screen.getByText("Prosinec 2026")).toBeOnTheScreen();
});

it("filters the list by type", async () => {
  const diarist = await registerDiarist(server);
  await addEntry(diarist, { placeName: "Lom" });
  await addEntry(diarist, { placeName: "Káď na zahradě", type: "bath" });
  await openDiary(server, diarist);
  await screen.findByText("Lom");

  await press("Koupel");

  await waitUntilGone("Lom");
  expect(await screen.findByText("Káď na zahradě")).toBeOnTheScreen();
});

it("starts a new entry with the type that the list is filtered by", async () => {
  const diarist = await registerDiarist(server);
  await addEntry(diarist);
  await openDiary(server, diarist);
  await press("Sprcha");

  await press("Nový zápis");
  await saveEntry();

  expect(await entriesOf(diarist, "?type=shower")).toHaveLength(1);
});

it("greets an empty diary without a streak or a filter", async () => {
  await openDiary(server, await registerDiarist(server));

  await screen.findByText("Deník čeká na první zápis");
  expect(screen.queryByText(/Týden po týdnu|^Vše$/)).not.toBeOnTheScreen();
});

it("drops an entry that another phone deleted when the diary is opened again", async () => {
  const diarist = await registerDiarist(server);
  const entry = await addEntry(diarist, { placeName: "Lom" });
  await addEntry(diarist);
  await openDiary(server, diarist);
  await screen.findByText("Lom");
  await press("Aktivity");

  await diarist.delete(`/diary/entries/${entry.id}`);
  await press("Deník");

  await waitUntilGone("Lom");
});

it("reuses the list when nothing has changed", async () => {
  const diarist = await registerDiarist(server);
  await addEntry(diarist, { placeName: "Lom" });
  await openDiary(server, diarist);
  await screen.findByText("Lom");
  await press("Aktivity");
  // The note's leaving shows that the diary's status has been read again.
  await diarist.post("/diary/safety-note/read");
  await server.takeRequests();

  await press("Deník");
  await waitUntilGone("Bezpečnost především");

  expect(await server.takeRequests()).toEqual(["GET /diary"]);
});
