import { cancelSession, startSeason } from "@lednacek/dev/testing/attendance";
import { checkIn, createClub } from "@lednacek/dev/testing/clubs";
import { sendNotice } from "@lednacek/dev/testing/members";
import { registerPerson } from "@lednacek/dev/testing/people";
import { act, screen } from "@testing-library/react-native";

import { press } from "../../../test/gestures";
import { openApp } from "../../../test/openApp";
import { serverForScreens } from "../../../test/serverForScreens";

const server = serverForScreens();

it("acceptance 1: shows a new account the empty state and a locked diary", async () => {
  await openApp(server, await registerPerson(server));
  expect(
    await screen.findByText("Zatím nejste v žádné aktivitě"),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole("button", { name: "Vytvořit aktivitu" }),
  ).toBeEnabled();
  expect(
    screen.getByRole("button", { name: "Objevit aktivity" }),
  ).toBeEnabled();

  await press("Deník");

  expect(await screen.findByText("Deník je zatím zamčený")).toBeOnTheScreen();
  expect(screen.getByText(/^Odemkne se, jakmile/)).toBeOnTheScreen();
});

it("shows today's check-in, the next session and the score", async () => {
  const { member, attend } = await startSeason(server);
  await attend([1, 2, 4], member);

  await openApp(server, member);

  expect(
    await screen.findByText("Dnešní účast máte potvrzenou"),
  ).toBeOnTheScreen();
  expect(screen.getByText("Sobota 5. 12. v 8:00")).toBeOnTheScreen();
  expect(screen.getByText("Pravidelnost 75 %")).toBeOnTheScreen();
});

it("says which session is confirmed on a day with two", async () => {
  const { member, session } = await createClub(server, {
    rules: [
      { weekday: 6, startTime: "08:00", durationMin: 60 },
      { weekday: 6, startTime: "16:00", durationMin: 60 },
    ],
  });
  await checkIn(member, session);

  await openApp(server, member);

  expect(
    await screen.findByText("Účast v 8:00 máte potvrzenou"),
  ).toBeOnTheScreen();
});

it("brings up the check-in card by itself when the window opens", async () => {
  const { member, goToWeek } = await startSeason(server);
  await goToWeek(1, "07:00");
  await openApp(server, member);
  await screen.findByText("Účast půjde potvrdit od 7:30");
  expect(screen.queryByText("Potvrdit účast")).toBeNull();

  const halfAnHourLater = jest
    .spyOn(Date, "now")
    .mockReturnValue(Date.now() + 30 * 60_000);
  const card = await screen
    .findByText("Potvrdit lze do 10:00")
    .finally(() => halfAnHourLater.mockRestore());

  expect(card).toBeOnTheScreen();
});

it("disables check-in while offline", async () => {
  const { member } = await createClub(server);
  const phone = await openApp(server, member);
  await screen.findByText("Potvrdit účast");

  act(() => phone.setOnline(false));

  expect(screen.getByRole("button", { name: "Potvrdit účast" })).toBeDisabled();
});

it("says why today's session is cancelled, and offers no check-in", async () => {
  const { owner, member, session } = await createClub(server);
  await cancelSession(owner, session, "Vysoký průtok");

  await openApp(server, member);

  expect(
    await screen.findByText("Dnes 8:00 se nekoná: Vysoký průtok"),
  ).toBeOnTheScreen();
  expect(screen.queryByText("Potvrdit účast")).toBeNull();
});

it("puts a session's cancellation in place of its check-in", async () => {
  const { owner, member, session } = await createClub(server);
  await checkIn(member, session);
  await cancelSession(owner, session, "Kry");

  await openApp(server, member);

  expect(await screen.findByText("Dnes 8:00 se nekoná: Kry")).toBeOnTheScreen();
  expect(screen.queryByText(/máte potvrzenou/)).toBeNull();
});

it("names the place when the next session is somewhere else", async () => {
  const { owner, member, activity } = await createClub(server);
  await server.setClock("2027-01-09T12:00:00+01:00");
  await owner.post(`/activities/${activity.id}/sessions`, {
    date: "2027-01-10",
    startTime: "14:00",
    durationMin: 60,
    place: { placeName: "Slovanský ostrov", lat: 50.0787, lng: 14.4127 },
  });

  await openApp(server, member);

  expect(
    await screen.findByText("Zítra 14:00 · Slovanský ostrov"),
  ).toBeOnTheScreen();
});

it("counts unread notices", async () => {
  const { owner, member, activity } = await createClub(server);
  await sendNotice(owner, activity);
  await sendNotice(owner, activity);

  await openApp(server, member);

  expect(await screen.findByText("2 oznámení")).toBeOnTheScreen();
});

it("marks the way on to an unread notice in the activity", async () => {
  const { owner, member, activity } = await createClub(server);
  await sendNotice(owner, activity);
  await openApp(server, member);

  await press(/1 oznámení/);

  expect(await screen.findByHintText("Nepřečtená: 1")).toHaveAccessibleName(
    "Oznámení",
  );
});

it("tells an applicant that the request is waiting", async () => {
  const { member } = await createClub(server, { visibility: "approval" });

  await openApp(server, member);

  expect(await screen.findByText("Žádost čeká na schválení")).toBeOnTheScreen();
});

it("leads an organizer to the waiting requests", async () => {
  const { owner } = await createClub(server, { visibility: "approval" });
  await openApp(server, owner);

  await press("Na schválení čeká 1 žádost");

  expect(await screen.findByText("Jana Nováková")).toBeOnTheScreen();
});

it.each([
  ["owner", 1],
  ["member", 0],
])(
  "shows the %s %d prompts for a new season as this one runs out",
  async (role, prompts) => {
    const club = await createClub(server, { seasonEnd: "2027-01-20" });

    await openApp(server, club[role]);

    await screen.findByText("Moje aktivity");
    expect(screen.queryAllByText("Připravit novou sezonu")).toHaveLength(
      prompts,
    );
  },
);

it("tucks an archived activity below", async () => {
  const { owner, member, activity } = await createClub(server);
  await owner.delete(`/activities/${activity.id}`);

  await openApp(server, member);

  expect(await screen.findByText("V archivu")).toBeOnTheScreen();
  expect(
    screen.getByRole("button", { name: "Otužilci Braník" }),
  ).toBeOnTheScreen();
});
