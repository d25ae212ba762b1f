import { startSeason, weeks } from "@lednacek/dev/testing/attendance";
import {
  activityFields,
  addMember,
  createClub,
} from "@lednacek/dev/testing/clubs";
import { screen } from "@testing-library/react-native";

import { press } from "../../../test/gestures";
import { openApp } from "../../../test/openApp";
import { serverForScreens } from "../../../test/serverForScreens";

const server = serverForScreens();

const findRows = () =>
  screen.findAllByLabelText(/^\d+\. místo,|, Zatím není co počítat$/);

async function openRanking(person) {
  await openApp(server, person);
  await press(/Otužilci Braník/);
  await press("Žebříček");
}

it("acceptance 11: lists 5/5 first with 100 %, and 4/5 after it with 80 %", async () => {
  const { owner, member, attend } = await startSeason(server);
  await attend(weeks(1, 4), owner, member);
  await attend([5], owner);

  await openRanking(member);

  const [first, second] = await findRows();
  expect(first).toHaveTextContent(/Věra H\.5\/5100 %$/);
  expect(second).toHaveTextContent(/Jana N\. \(vy\)4\/580 %$/);
});

it("shows a newcomer last, with a dash", async () => {
  const { member, activity, goToWeek } = await startSeason(server);
  await goToWeek(2);
  await addMember(server, activity, "Adam Nový");

  await openRanking(member);

  expect((await findRows()).at(-1)).toHaveTextContent(/Adam N\.–$/);
});

it("opens last season's ranking from the picker", async () => {
  const { owner, member, activity, attend, goToWeek } =
    await startSeason(server);
  await attend([1, 2], member);
  await owner.post(
    `/activities/${activity.id}/seasons`,
    activityFields({ seasonStart: "2027-10-01", seasonEnd: "2028-03-31" }),
  );
  await goToWeek(50);
  await openRanking(member);

  await press("Sezona 2027/28");
  await press("Sezona 2026/27");

  expect(await screen.findByText("2 z 21 termínů")).toBeOnTheScreen();
});

it("opens a club of 500 with one request, and mounts only the rows in view", async () => {
  const { member, activity } = await createClub(server);
  await server.growClub(activity.id);
  await openApp(server, member);
  await press(/Otužilci Braník/);
  await screen.findByText("Žebříček");
  await server.takeRequests();

  await press("Žebříček");

  expect((await findRows()).length).toBeLessThan(40);
  expect(await server.takeRequests()).toEqual(["GET /ranking"]);
});
