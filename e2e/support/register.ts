import type { Page } from "@playwright/test";

import { fill, pick, press } from "./gestures";

type Newcomer = {
  name: string;
  email: string;
  birthDate: string;
  guardian?: string;
};

/** From the sign-in screen, through the registration form. */
export async function register(phone: Page, newcomer: Newcomer): Promise<void> {
  await press(phone, /Zaregistrujte se/);
  await fill(phone, "Jméno a příjmení", newcomer.name);
  await fill(phone, "E-mail", newcomer.email);
  await fill(phone, "Heslo", "studena-voda");
  await pick(phone, "Datum narození", newcomer.birthDate);
  if (newcomer.guardian)
    await fill(phone, "E-mail zákonného zástupce", newcomer.guardian);
  await press(phone, "Vytvořit účet");
}
