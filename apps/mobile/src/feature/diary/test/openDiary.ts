import { registerDiarist } from "@lednacek/dev/testing/diary";
import { screen } from "@testing-library/react-native";

import { press } from "../../../test/gestures";
import { openApp } from "../../../test/openApp";

export async function openDiary(server, person, answers = {}) {
  const phone = await openApp(server, person, answers);
  await press("Deník");
  return phone;
}

export async function openNewEntry(server, answers = {}) {
  const diarist = await registerDiarist(server);
  const phone = await openDiary(server, diarist, answers);
  await press("Nový zápis");
  return { diarist, phone };
}

/** Saves, and waits for the screen of the saved entry. */
export async function saveEntry() {
  await press("Uložit");
  await screen.findByRole("button", { name: "Sdílet jako obrázek" });
}
