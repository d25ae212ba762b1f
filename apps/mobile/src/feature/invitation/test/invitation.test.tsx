import { bodyOf } from "@lednacek/dev/testing/client";
import { createActivity, createClub } from "@lednacek/dev/testing/clubs";
import {
  guardianDecides,
  registerChild,
} from "@lednacek/dev/testing/guardians";
import { registerPerson } from "@lednacek/dev/testing/people";
import { act, screen, waitFor } from "@testing-library/react-native";

import { fill, press } from "../../../test/gestures";
import { launchApp, openApp } from "../../../test/openApp";
import { serverForScreens } from "../../../test/serverForScreens";
import { openActivity } from "../../activity/test/openActivity";

const server = serverForScreens();

const findDetail = () =>
  screen.findByRole("heading", { name: "Otužilci Braník" });

async function invitationToUnlisted() {
  const owner = await registerPerson(server);
  const { id } = await createActivity(owner, { listed: false });
  const path = `/activities/${id}/invitation`;
  const { code } = await bodyOf(owner.get(path));
  return {
    link: `lednacek://invitation/${id}/${code}`,
    renew: () => bodyOf(owner.post(path)),
  };
}

it("shares the link with the activity's name", async () => {
  const { member, activity } = await createClub(server);
  const { url } = await bodyOf(
    member.get(`/activities/${activity.id}/invitation`),
  );
  const phone = await openActivity(server, member);

  await press("Pozvat");
  await press("Sdílet odkaz");

  expect(phone.records.sharedTexts).toEqual([
    `Přidejte se k nám: Otužilci Braník\n${url}`,
  ]);
});

it("shows the new link once an administrator has renewed it", async () => {
  const { owner, activity } = await createClub(server);
  await openActivity(server, owner);
  await press("Pozvat");

  await press("Vyměnit odkaz");

  await screen.findByText("Odkaz je vyměněný.");
  const { url } = await bodyOf(
    owner.get(`/activities/${activity.id}/invitation`),
  );
  expect(await screen.findByText(url)).toBeOnTheScreen();
});

it("lets a guest join an activity outside Discover by the link that started the app", async () => {
  const { link } = await invitationToUnlisted();
  await openApp(server, await registerPerson(server), { initialLink: link });

  await press("Přidat se");

  expect(
    await screen.findByText("Jen na pozvánku · 2 členové"),
  ).toBeOnTheScreen();
});

it("lets an invited guest export the schedule before joining", async () => {
  const { link } = await invitationToUnlisted();
  const guest = await registerPerson(server);
  const phone = await openApp(server, guest, { initialLink: link });

  await press("Do kalendáře");
  await press(/^Sdílet soubor/);

  await waitFor(() =>
    expect(phone.records.sharedFiles).toMatchObject([{ name: "terminy.ics" }]),
  );
});

it("opens a link that arrives while the app runs", async () => {
  const { link } = await invitationToUnlisted();
  const phone = await openApp(server, await registerPerson(server));

  await act(async () => phone.openLink(link));

  expect(await findDetail()).toBeOnTheScreen();
});

it("forgets a link once it has opened", async () => {
  const { link } = await invitationToUnlisted();

  const phone = await openApp(server, await registerPerson(server), {
    storedInvitation: link,
  });

  await findDetail();
  expect(phone.answers.storedInvitation).toBeNull();
});

it("opens the activity after the visitor has registered", async () => {
  const { link } = await invitationToUnlisted();
  await openApp(server, undefined, {
    initialLink: link,
    dates: ["1990-05-01"],
  });

  await press(/Zaregistrujte se/);
  await fill("Jméno a příjmení", "Anna Nová");
  await fill("E-mail", "anna@example.com");
  await fill("Heslo", "studena-voda");
  await press("Datum narození");
  await press("Vytvořit účet");

  expect(await findDetail()).toBeOnTheScreen();
});

it("keeps a child's invitation through a restart, until the guardian approves", async () => {
  const { link } = await invitationToUnlisted();
  const phone = await openApp(server, await registerChild(server));
  await act(async () => phone.openLink(link));
  await screen.findByText(/^Pozvánka se otevře/);
  await screen.unmountAsync();

  await guardianDecides(server, "approved");
  await launchApp(server, phone);

  expect(await findDetail()).toBeOnTheScreen();
});

it("explains a link that has been replaced", async () => {
  const { link, renew } = await invitationToUnlisted();
  await renew();
  const phone = await openApp(server, await registerPerson(server));

  await act(async () => phone.openLink(link));

  expect(await screen.findByText("Pozvánka už neplatí")).toBeOnTheScreen();
});
