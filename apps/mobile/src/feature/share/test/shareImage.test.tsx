import { testPhoto } from "@lednacek/dev/device/testPhoto";
import { addEntry, registerDiarist } from "@lednacek/dev/testing/diary";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { goBack, press } from "../../../test/gestures";
import { serverForScreens } from "../../../test/serverForScreens";
import { openDiary, openNewEntry, saveEntry } from "../../diary/test/openDiary";

const server = serverForScreens();

const SWIM = {
  placeName: "Branická pláž",
  waterC: 3.5,
  note: "Tajná poznámka",
};

const preview = () => screen.findByRole("img", { name: /2027/ });

async function openImageOfEntry(fields: object = {}, answers = {}) {
  const diarist = await registerDiarist(server);
  await addEntry(diarist, { ...SWIM, ...fields });
  const phone = await openDiary(server, diarist, answers);
  await press(/3,5/);
  await press("Sdílet jako obrázek");
  await preview();
  return phone;
}

async function openImageOfMonth(answers = {}) {
  const diarist = await registerDiarist(server);
  await addEntry(diarist, { at: "2027-01-02T09:00", waterC: 4.5 });
  await addEntry(diarist, SWIM);
  await openDiary(server, diarist, answers);
  await press("Statistiky");
  await press("Sdílet období");
}

async function finishLoadingPhoto(outcome: "load" | "error") {
  const photo = await screen.findByLabelText("Fotka na pozadí");
  await act(async () => fireEvent(photo, outcome, { nativeEvent: {} }));
}

it("shows an entry without its place and note", async () => {
  await openImageOfEntry();

  expect(await preview()).toHaveTextContent(
    /Pátek 8. 1. 2027.*Plavání venku.*3,5 °C/,
  );
  expect(await preview()).not.toHaveTextContent(/Branická|Tajná/);
});

it("shows the place once it is switched on", async () => {
  await openImageOfEntry();

  await press("Místo");

  expect(await preview()).toHaveTextContent(/Branická pláž/);
});

it("credits the forecast beside its air temperature", async () => {
  await openImageOfEntry({ airC: -4, airFromForecast: true });

  expect(await preview()).toHaveTextContent(/−4,0 °C.*Open-Meteo/);
});

it("sums a period up with its chart and figures", async () => {
  await openImageOfMonth();

  expect(await preview()).toHaveAccessibleName(
    "Leden 2027 · plavání venku, 2× ve vodě, graf Teplota vody, 4,0 °C prům. teplota, 2 týdny v řadě",
  );
});

it.each([
  ["Statistiky", /prům. teplota/],
  ["Graf", /Teplota vody/],
])("leaves %s out once it is switched off", async (toggle, text) => {
  await openImageOfMonth();

  await press(toggle);

  expect(await preview()).not.toHaveTextContent(text);
});

it("saves a post of 1080 by 1350 to the gallery", async () => {
  const { records } = await openImageOfEntry();

  await press("Do galerie");

  expect(
    await screen.findByText("Obrázek je uložený v galerii."),
  ).toBeOnTheScreen();
  expect(records.captures).toEqual([
    { uri: records.gallery[0], width: 1080, height: 1350 },
  ]);
});

it("shares a story of 1080 by 1920", async () => {
  const { records } = await openImageOfEntry();

  await press("Příběh");
  await press("Sdílet");

  await waitFor(() =>
    expect(records.captures).toEqual([
      { uri: records.sharedImages[0], width: 1080, height: 1920 },
    ]),
  );
});

it("leads to the settings when the gallery is denied", async () => {
  const { records } = await openImageOfEntry({}, { gallery: "denied" });

  await press("Do galerie");

  await waitFor(() => expect(records.settingsOpened).toBe(1));
  expect(records.confirmations).toMatchObject([
    { title: "Chybí přístup ke galerii" },
  ]);
});

it("waits for a picked photo to load before it can be shared", async () => {
  await openImageOfEntry({}, { photos: [testPhoto()] });
  await press("Fotka");
  await screen.findByLabelText("Fotka na pozadí");
  expect(screen.getByRole("button", { name: "Sdílet" })).toBeDisabled();

  await finishLoadingPhoto("load");

  expect(screen.getByRole("button", { name: "Sdílet" })).toBeEnabled();
});

it("goes on without a photo that cannot be loaded", async () => {
  await openImageOfEntry({}, { photos: [testPhoto()] });
  await press("Fotka");

  await finishLoadingPhoto("error");

  expect(
    await screen.findByText(/Fotku se nepodařilo načíst/),
  ).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Sdílet" })).toBeEnabled();
});

it("starts with the entry's own photo", async () => {
  await openNewEntry(server, { photos: [testPhoto()] });
  await press(/Přidat fotk/);
  await saveEntry();

  await press("Sdílet jako obrázek");

  expect(await screen.findByLabelText("Fotka na pozadí")).toBeOnTheScreen();
});

it("offers a period's photo that was added since its image was last open", async () => {
  await openImageOfMonth({ photos: [testPhoto(), testPhoto()] });
  await preview();
  await goBack();
  await goBack();
  await press("Nový zápis");
  await press("Přidat fotku");
  await screen.findByLabelText("Fotka 2");
  await saveEntry();
  await goBack();
  await press("Statistiky");
  await press("Sdílet období");

  await press("Fotka");

  expect(
    await screen.findByRole("radio", { name: "Fotka 2" }),
  ).toBeOnTheScreen();
});
