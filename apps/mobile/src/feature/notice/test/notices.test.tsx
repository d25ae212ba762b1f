import { createClub } from "@lednacek/dev/testing/clubs";
import { sendNotice } from "@lednacek/dev/testing/members";
import { screen, waitFor } from "@testing-library/react-native";

import { fill, goBack, press } from "../../../test/gestures";
import { openApp } from "../../../test/openApp";
import { serverForScreens } from "../../../test/serverForScreens";

const server = serverForScreens();

async function openNotices(person) {
  const phone = await openApp(server, person);
  await press(/^Otužilci Braník/);
  await press("Oznámení");
  return phone;
}

async function writeNotice(text = "Schody jsou zavřené.") {
  const { owner, activity } = await createClub(server);
  const phone = await openNotices(owner);
  await press("Napsat oznámení");
  await fill("Nadpis", "Sraz u loděnice");
  await fill("Text", text);
  return { phone, owner, activity };
}

it("lists a notice as soon as it is sent", async () => {
  await writeNotice();

  await press("Odeslat všem členům");

  expect(
    await screen.findByRole("heading", { name: "Sraz u loděnice" }),
  ).toBeOnTheScreen();
});

it("explains that a text is too long", async () => {
  await writeNotice("ř".repeat(501));

  await press("Odeslat všem členům");

  expect(
    await screen.findByText("Vejde se nejvýše 500 znaků."),
  ).toBeOnTheScreen();
});

it("keeps the text of a notice that the server refuses", async () => {
  const { owner, activity } = await writeNotice();
  await owner.delete(`/activities/${activity.id}`);

  await press("Odeslat všem členům");

  await screen.findByText("Aktivita je v archivu, takže v ní nejde nic měnit.");
  expect(screen.getByLabelText("Text")).toHaveDisplayValue(
    "Schody jsou zavřené.",
  );
});

it("asks before a written notice is thrown away", async () => {
  const { phone } = await writeNotice();

  await goBack();

  expect(phone.records.confirmations).toMatchObject([{ destructive: true }]);
});

it("gives a member no way to write", async () => {
  const { member } = await createClub(server);

  await openNotices(member);

  await screen.findByText("Zatím žádné oznámení");
  expect(screen.queryByText("Napsat oznámení")).not.toBeOnTheScreen();
});

it("marks an unread notice as new", async () => {
  const { owner, member, activity } = await createClub(server);
  await sendNotice(owner, activity);

  await openNotices(member);

  expect(await screen.findByText("Nové")).toBeOnTheScreen();
});

it("clears the count on Home once the list is opened", async () => {
  const { owner, member, activity } = await createClub(server);
  await sendNotice(owner, activity);
  await openApp(server, member);
  await screen.findByText("1 oznámení");

  await press(/^Otužilci Braník/);
  await press("Oznámení");

  await waitFor(() =>
    expect(
      screen.queryAllByText("1 oznámení", { includeHiddenElements: true })
        .length,
    ).toBe(0),
  );
});

it("lets an administrator delete a notice", async () => {
  const { owner, activity } = await createClub(server);
  await sendNotice(owner, activity);
  await openNotices(owner);

  await press("Možnosti oznámení: Sraz u loděnice");
  await press("Smazat oznámení");

  expect(await screen.findByText("Zatím žádné oznámení")).toBeOnTheScreen();
});
