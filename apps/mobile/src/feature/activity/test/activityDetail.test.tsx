import { cancelSession } from "@lednacek/dev/testing/attendance";
import { createClub } from "@lednacek/dev/testing/clubs";
import { memberPath } from "@lednacek/dev/testing/members";
import { registerPerson } from "@lednacek/dev/testing/people";
import { screen, waitFor } from "@testing-library/react-native";

import { press } from "../../../test/gestures";
import { serverForScreens } from "../../../test/serverForScreens";
import { openActivity } from "./openActivity";

const server = serverForScreens();

const button = (name: string) => screen.queryByRole("button", { name });

it("shows a visitor where and when the group meets", async () => {
  await createClub(server);

  await openActivity(server, await registerPerson(server));

  for (const text of [
    "Veřejná · 2 členové",
    "Scházíme se u schodů.",
    "Branická pláž",
    "Okruh 200 m",
    "50.00000N, 14.40000E",
    "Sobota 8:00–9:00",
    "Sezona 1. 11. 2026 – 31. 3. 2027",
  ])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

it("reminds of safety on a cold-water activity", async () => {
  const { member } = await createClub(server);

  await openActivity(server, member);

  expect(screen.getByText(/neposkytuje zdravotní rady/)).toBeOnTheScreen();
});

it("says nothing of cold water on an activity of another type", async () => {
  const { owner } = await createClub(server, {
    kind: "other",
    kindLabel: "Běh",
  });

  await openActivity(server, owner);

  expect(screen.getByText("Běh")).toBeOnTheScreen();
  expect(screen.queryByText(/vod[ayě]|otužování/i)).toBeNull();
});

it("offers the check-in as soon as a visitor joins during a session", async () => {
  await createClub(server);
  await openActivity(server, await registerPerson(server));

  await press("Přidat se");

  await waitFor(() => expect(button("Potvrdit účast")).toBeOnTheScreen());
});

it("offers no check-in outside the window", async () => {
  const { member } = await createClub(server);
  await server.setClock("2027-01-09T10:01:00+01:00");

  await openActivity(server, member);

  expect(button("Potvrdit účast")).toBeNull();
});

it("shows a request as waiting where members need approval", async () => {
  await createClub(server, { visibility: "approval" });
  await openActivity(server, await registerPerson(server));

  await press("Požádat o členství");

  expect(await screen.findByText("Žádost čeká na schválení")).toBeOnTheScreen();
});

it("tells a removed member why they are no longer in", async () => {
  const { owner, member, activity } = await createClub(server);
  await owner.delete(memberPath(activity, member));

  await openActivity(server, member);

  expect(screen.getByText("Správce vás z aktivity odebral")).toBeOnTheScreen();
});

it("lets an applicant withdraw", async () => {
  const { member } = await createClub(server, { visibility: "approval" });
  await openActivity(server, member);

  await press("Stáhnout žádost");
  await press(/Otužilci Braník/);

  await waitFor(() => expect(button("Požádat o členství")).toBeOnTheScreen());
});

it("tells an administrator of a waiting request", async () => {
  const { owner } = await createClub(server, { visibility: "approval" });

  await openActivity(server, owner);

  expect(button("Na schválení čeká 1 žádost")).toBeOnTheScreen();
});

it("keeps the organizer's tools from an ordinary member", async () => {
  const { member } = await createClub(server);

  await openActivity(server, member);

  expect(
    ["Upravit aktivitu", "Docházka", "Nová sezona"].filter(button),
  ).toEqual([]);
});

it("gives the reason beside a cancelled session", async () => {
  const { owner, member, activity } = await createClub(server);
  await cancelSession(owner, activity.nextSessions[1]);

  await openActivity(server, member);

  expect(screen.getByText(/Vysoký průtok/)).toBeOnTheScreen();
});

it("lets a member leave", async () => {
  const { member } = await createClub(server);
  await openActivity(server, member);

  await press("Další možnosti");
  await press("Opustit aktivitu");

  expect(await screen.findByText(/Otužování · 1 člen$/)).toBeOnTheScreen();
});

it("sends an owner who wants to leave to the members, to hand over first", async () => {
  const { owner } = await createClub(server);
  await openActivity(server, owner);

  await press("Další možnosti");
  await press("Opustit aktivitu");

  expect(await screen.findByText("Jana Nováková")).toBeOnTheScreen();
});
