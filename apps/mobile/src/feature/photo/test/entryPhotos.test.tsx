import { testPhoto } from "@lednacek/dev/device/testPhoto";
import { entriesOf, registerDiarist } from "@lednacek/dev/testing/diary";
import { fireEvent, screen } from "@testing-library/react-native";

import { fill, goBack, press } from "../../../test/gestures";
import { serverForScreens } from "../../../test/serverForScreens";
import { unreliableApiFor } from "../../../test/unreliableApiFor";
import { openDiary, openNewEntry, saveEntry } from "../../diary/test/openDiary";

const server = serverForScreens();
const api = unreliableApiFor(server);

async function pickOverUnreliableApi() {
  const diarist = await registerDiarist(server);
  const phone = await openDiary(api, diarist, { photos: [testPhoto()] });
  await press("Nový zápis");
  await press("Přidat fotku");
  return { diarist, phone };
}

it("saves a picked photo with its entry", async () => {
  const { diarist } = await openNewEntry(server, { photos: [testPhoto()] });

  await press("Přidat fotku");
  await saveEntry();

  const [{ photoIds }] = await entriesOf(diarist);
  expect(screen.getByLabelText("Zvětšit fotku 1")).toBeOnTheScreen();
  expect((await diarist.get(`/photos/${photoIds[0]}`)).status).toBe(200);
});

it("opens the viewer on the photo that was tapped", async () => {
  await openNewEntry(server, { photos: [testPhoto(), testPhoto()] });
  await press("Přidat fotku");
  await saveEntry();

  await press("Zvětšit fotku 2");

  expect(screen.getByRole("heading", { name: "Fotka 2/2" })).toBeOnTheScreen();
});

it("shows progress and holds the save back while a photo is on its way", async () => {
  api.neverAnswer("POST /photos");

  await pickOverUnreliableApi();

  expect(
    await screen.findByRole("progressbar", { name: "Nahrávání fotky 1" }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole("button", { name: "Nahráváme fotky…" }),
  ).toBeDisabled();
});

it("saves without a photo that was removed on its way", async () => {
  api.neverAnswer("POST /photos");
  const { diarist } = await pickOverUnreliableApi();

  await press("Odebrat fotku 1");
  await saveEntry();

  expect(await entriesOf(diarist)).toMatchObject([{ photoIds: [] }]);
});

it("asks before leaving while a photo is on its way", async () => {
  api.neverAnswer("POST /photos");
  const { phone } = await pickOverUnreliableApi();
  await screen.findByRole("progressbar", { name: "Nahrávání fotky 1" });

  await goBack();

  expect(phone.records.confirmations).toHaveLength(1);
});

it("saves without a photo whose upload failed", async () => {
  api.cutOff("POST /photos");
  const { diarist } = await pickOverUnreliableApi();
  await screen.findByText(/Fotku se nepodařilo nahrát/);

  await saveEntry();

  expect(await entriesOf(diarist)).toMatchObject([{ photoIds: [] }]);
});

it("loads a stored photo again after it failed to show", async () => {
  await openNewEntry(server, { photos: [testPhoto()] });
  await press("Přidat fotku");
  await fireEvent(await screen.findByLabelText("Fotka 1"), "error", {
    nativeEvent: { error: "No signal" },
  });

  await press("Načíst fotku znovu");

  expect(screen.getByLabelText("Fotka 1")).toBeOnTheScreen();
});

it("offers no fifth photo", async () => {
  await openNewEntry(server, {
    photos: [testPhoto(), testPhoto(), testPhoto(), testPhoto()],
  });

  await press("Přidat fotku");

  await screen.findByLabelText("Fotka 4");
  expect(screen.queryByText("Přidat fotku")).not.toBeOnTheScreen();
});

it("leaves out a photo that was removed", async () => {
  const { diarist } = await openNewEntry(server, { photos: [testPhoto()] });
  await press("Přidat fotku");
  await screen.findByLabelText("Fotka 1");

  await press("Odebrat fotku 1");
  await saveEntry();

  expect(await entriesOf(diarist)).toMatchObject([{ photoIds: [] }]);
});

it("refuses a file that is no photo and keeps the rest of the entry", async () => {
  const { diarist } = await openNewEntry(server, {
    photos: [testPhoto("Nákupní seznam"), testPhoto()],
  });
  await fill("Poznámka", "Mlha");

  await press("Přidat fotku");
  await screen.findByText(/Tento soubor není fotka/);
  await saveEntry();

  expect(await entriesOf(diarist)).toMatchObject([
    { note: "Mlha", photoIds: [expect.any(String)] },
  ]);
});

it("keeps the other picked photos when the phone cannot read one", async () => {
  await openNewEntry(server, { photos: ["unreadable", testPhoto()] });

  await press("Přidat fotku");

  expect(await screen.findByLabelText("Fotka 1")).toBeOnTheScreen();
  expect(screen.getByText(/nepodařilo otevřít jako fotku/)).toBeOnTheScreen();
});

it("says so when the phone's picker fails", async () => {
  await openNewEntry(server, { photos: new Error("Not downloaded") });

  await press("Přidat fotku");

  expect(
    await screen.findByText(/z telefonu nepodařilo načíst/),
  ).toBeOnTheScreen();
});

it("uploads a photo again after the signal dropped", async () => {
  api.cutOff("POST /photos");
  const { diarist } = await pickOverUnreliableApi();
  await screen.findByText(/Fotku se nepodařilo nahrát/);
  api.recover();

  await press("Nahrát fotku 1 znovu");
  await saveEntry();

  expect(await entriesOf(diarist)).toMatchObject([
    { photoIds: [expect.any(String)] },
  ]);
});
