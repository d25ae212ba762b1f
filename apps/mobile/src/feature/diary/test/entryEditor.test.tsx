import { testPhoto } from "@lednacek/dev/device/testPhoto";
import { checkIn, createClub } from "@lednacek/dev/testing/clubs";
import {
  addEntry,
  entriesOf,
  registerDiarist,
} from "@lednacek/dev/testing/diary";
import { act, screen } from "@testing-library/react-native";

import {
  fill,
  goBack,
  press,
  returnFromBackground,
} from "../../../test/gestures";
import { serverForScreens } from "../../../test/serverForScreens";
import { openDiary, openNewEntry, saveEntry } from "./openDiary";

const server = serverForScreens();

async function editSavedEntry(answers = {}) {
  const diarist = await registerDiarist(server);
  await addEntry(diarist, { placeName: "Lom", waterC: 3, feelAfter: 4 });
  await openDiary(server, diarist, answers);
  await press(/Lom/);
  await press("Upravit zápis");
  return diarist;
}

it("acceptance 12: offline, the entry editor shows the banner and cannot save", async () => {
  const phone = await openDiary(server, await registerDiarist(server));
  await screen.findByText("Deník čeká na první zápis");
  await act(async () => phone.setOnline(false));

  await press("Nový zápis");

  expect(await screen.findByRole("button", { name: "Uložit" })).toBeDisabled();
  expect(screen.getByText("Jste offline")).toBeOnTheScreen();
});

it("saves every field as it was entered", async () => {
  const { diarist } = await openNewEntry(server, {
    dates: ["2027-01-06"],
    times: ["17:30"],
  });

  await press("Koupel");
  await press("Datum");
  await press("Čas");
  await fill("Místo", "Káď na zahradě");
  await fill("Voda", "2,8");
  await fill("Vzduch", "4.5");
  await fill("Minuty ve vodě", "3");
  await fill("Sekundy ve vodě", "20");
  await fill("Vzdálenost", "0");
  await press("Pocit před: Nic moc, 2 z 5");
  await press("Pocit po: Skvěle, 5 z 5");
  await fill("Poznámka", "U břehu první led.");
  await saveEntry();

  expect(await entriesOf(diarist)).toMatchObject([
    {
      type: "bath",
      at: "2027-01-06T17:30:00+01:00",
      placeName: "Káď na zahradě",
      waterC: 2.8,
      airC: 4.5,
      durationSec: 200,
      distanceM: 0,
      feelBefore: 2,
      feelAfter: 5,
      note: "U břehu první led.",
    },
  ]);
});

it.each([
  ["0,5", "−0,5"],
  ["-4", "4"],
  ["", "−"],
])("turns %j into %j with the sign key", async (typed, shown) => {
  await openNewEntry(server);
  await fill("Voda", typed);

  await press("Změnit znaménko: Voda");

  expect(screen.getByLabelText("Voda")).toHaveDisplayValue(shown);
});

it("shows what is wrong with a number beside its field", async () => {
  await openNewEntry(server);
  await fill("Voda", "4,5,1");

  await press("Uložit");

  expect(await screen.findByText("Zadejte číslo.")).toBeOnTheScreen();
});

it("offers the place of a recent entry", async () => {
  const diarist = await registerDiarist(server);
  await addEntry(diarist, { placeName: "Lom" });
  await openDiary(server, diarist);
  await press("Nový zápis");

  await press("Lom");

  expect(screen.getByLabelText("Místo")).toHaveDisplayValue("Lom");
});

it("takes a feeling back with a second tap", async () => {
  const diarist = await editSavedEntry();

  await press("Pocit po: Dobře, 4 z 5");
  await saveEntry();

  expect(await entriesOf(diarist)).toMatchObject([
    { waterC: 3, feelAfter: null },
  ]);
});

it("adds a water temperature recorded meanwhile to what is being typed", async () => {
  const { owner, member, session } = await createClub(server);
  await checkIn(member, session);
  await openDiary(server, member, { photos: [testPhoto()] });
  await press(/Doplnit/);
  await fill("Poznámka", "Mlha");
  await press("Přidat fotku");
  await screen.findByLabelText("Odebrat fotku 1");

  await owner.put(`/sessions/${session.id}/water`, { waterC: 2.8 });
  await returnFromBackground();
  await screen.findByDisplayValue("2,8");
  await saveEntry();

  expect(await entriesOf(member)).toMatchObject([
    { waterC: 2.8, note: "Mlha", photoIds: [expect.any(String)] },
  ]);
});

it("keeps what was typed when the entry is deleted elsewhere", async () => {
  const diarist = await editSavedEntry();
  await fill("Poznámka", "Mlha");
  const [entry] = await entriesOf(diarist);

  await diarist.delete(`/diary/entries/${entry.id}`);
  await returnFromBackground();

  // The entry's own screen, under the editor, shows that the news has arrived.
  await screen.findByText(/zápis jsme nenašli/, {
    includeHiddenElements: true,
  });
  expect(screen.getByLabelText("Poznámka")).toHaveDisplayValue("Mlha");
});

it("asks before throwing edits away", async () => {
  const { phone } = await openNewEntry(server, { confirm: false });
  await fill("Voda", "3");

  await goBack();

  expect(phone.records.confirmations).toHaveLength(1);
  expect(screen.getByLabelText("Voda")).toHaveDisplayValue("3");
});

it("deletes an entry and returns to the diary", async () => {
  const diarist = await editSavedEntry();

  await press("Smazat zápis");

  expect(
    await screen.findByText("Deník čeká na první zápis"),
  ).toBeOnTheScreen();
  expect(await entriesOf(diarist)).toEqual([]);
});

it("keeps an entry when its deletion is not confirmed", async () => {
  const diarist = await editSavedEntry({ confirm: false });

  await press("Smazat zápis");

  expect(await entriesOf(diarist)).toHaveLength(1);
});
