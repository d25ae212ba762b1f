import type { Locator, Page } from "@playwright/test";

import { answerDialog } from "./answerDialog";

export function button(phone: Page, name: string | RegExp): Locator {
  return phone.getByRole("button", { name, exact: true });
}

/** Only on the top screen: those under it stay in the page, hidden. */
export function text(phone: Page, content: string | RegExp): Locator {
  return phone.getByText(content).filter({ visible: true });
}

/** Presses the buttons one after another. */
export async function press(
  phone: Page,
  ...names: (string | RegExp)[]
): Promise<void> {
  for (const name of names) await button(phone, name).click();
}

export function fill(phone: Page, label: string, value: string): Promise<void> {
  return phone.getByRole("textbox", { name: label, exact: true }).fill(value);
}

/** Sets a date field to `2027-01-09`, or a time field to `17:30`. */
export async function pick(
  phone: Page,
  label: string,
  value: string,
): Promise<void> {
  await press(phone, label);
  await answerDialog(phone, value);
}
