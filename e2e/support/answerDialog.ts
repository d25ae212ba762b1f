import type { Page } from "@playwright/test";

/** Answers the open date picker (`2027-01-09`), time picker (`17:30`) or Google dialog. */
export async function answerDialog(phone: Page, answer: string): Promise<void> {
  const dialog = phone.locator("dialog");
  await dialog.locator("input").fill(answer);
  await dialog.getByRole("button", { name: "Hotovo" }).click();
}
