import { testPhoto } from "@lednacek/dev/device/testPhoto";
import { entriesOf } from "@lednacek/dev/testing/diary";
import { screen } from "@testing-library/react-native";
import { Axios, AxiosError } from "axios";

import { fill, press } from "../../../test/gestures";
import { serverForScreens } from "../../../test/serverForScreens";
import { openNewEntry, saveEntry } from "../../diary/test/openDiary";

const server = serverForScreens();

it("saves a picked photo with its entry", async () => {
  const { diarist } = await openNewEntry(server, { photos: [testPhoto()] });

  await press("Přidat fotku");
  await saveEntry();

  const [{ photoIds }] = await entriesOf(diarist);
  expect(screen.getByLabelText("Zvětšit fotku 1")).toBeOnTheScreen();
  expect((await diarist.get(`/photos/${photoIds[0]}`)).status).toBe(200);
});

it("shows progress and holds the save back while a photo is on its way", async () => {
  await openNewEntry(server, { photos: [testPhoto()] });
  jest
    .spyOn(Axios.prototype, "request")
    .mockReturnValueOnce(new Promise(() => {}));

  await press("Přidat fotku");

  expect(
    await screen.findByRole("progressbar", { name: "Nahrávání fotky 1" }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole("button", { name: "Nahráváme fotky…" }),
  ).toBeDisabled();
});

it("offers no fifth photo", async () => {
  await openNewEntry(server, {
    photos: [testPhoto(), testPhoto(), testPhoto(), testPhoto()],
  });

  await press("Přidat fotku");

  await screen.findByLabelText("Odebrat fotku 4");
  expect(screen.queryByText("Přidat fotku")).not.toBeOnTheScreen();
});

it("leaves out a photo that was removed", async () => {
  const { diarist } = await openNewEntry(server, { photos: [testPhoto()] });
  await press("Přidat fotku");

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

it("says so when the phone cannot read the picked file", async () => {
  await openNewEntry(server, { photos: new Error("Unreadable") });

  await press("Přidat fotku");

  expect(
    await screen.findByText(/nepodařilo otevřít jako fotku/),
  ).toBeOnTheScreen();
});

it("uploads a photo again after the signal dropped", async () => {
  const { diarist } = await openNewEntry(server, { photos: [testPhoto()] });
  jest
    .spyOn(Axios.prototype, "request")
    .mockRejectedValueOnce(new AxiosError("Network Error"));
  await press("Přidat fotku");

  await press("Nahrát fotku 1 znovu");
  await saveEntry();

  expect(await entriesOf(diarist)).toMatchObject([
    { photoIds: [expect.any(String)] },
  ]);
});
