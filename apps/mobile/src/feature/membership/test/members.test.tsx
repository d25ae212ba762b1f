import {
  addMember,
  createActivity,
  createClub,
} from "@lednacek/dev/testing/clubs";
import { addAdministrator, rolesByName } from "@lednacek/dev/testing/members";
import { registerPerson } from "@lednacek/dev/testing/people";
import { screen, waitFor } from "@testing-library/react-native";

import { fill, press } from "../../../test/gestures";
import { openApp } from "../../../test/openApp";
import { serverForScreens } from "../../../test/serverForScreens";

const server = serverForScreens();

async function openMembers(person, answers = {}) {
  await openApp(server, person, answers);
  await press(/^Otužilci Braník/);
  await press(/^Členové/);
  await screen.findByLabelText("Hledat podle jména");
}

it("acceptance 4: a join waits for approval, and the approved member appears in the list", async () => {
  const owner = await registerPerson(server, { displayName: "Věra Horáková" });
  await createActivity(owner, { visibility: "approval" });
  await openApp(
    server,
    await registerPerson(server, { displayName: "Petr Žák" }),
  );
  await press(/^Objevit/);
  await press(/^Otužilci Braník/);
  await press("Požádat o členství");
  expect(await screen.findByText("Žádost čeká na schválení")).toBeOnTheScreen();
  await screen.unmountAsync();

  await openMembers(owner);
  await press("Schválit: Petr Žák");

  await screen.findByText("Členové · 1");
  expect(screen.getByRole("button", { name: "Petr Žák" })).toHaveTextContent(
    /Členem od 9\. 1\. 2027/,
  );
});

it("takes a rejected request off the list", async () => {
  const { owner } = await createClub(server, { visibility: "approval" });
  await openMembers(owner);

  await press("Zamítnout: Jana Nováková");

  await waitFor(() =>
    expect(screen.queryByText("Jana Nováková")).not.toBeOnTheScreen(),
  );
});

it("says so when the request was withdrawn meanwhile", async () => {
  const { owner, member, activity } = await createClub(server, {
    visibility: "approval",
  });
  await openMembers(owner);
  await member.post(`/activities/${activity.id}/leave`);

  await press("Schválit: Jana Nováková");

  expect(
    await screen.findByText("Tato žádost už na rozhodnutí nečeká."),
  ).toBeOnTheScreen();
});

it("moves a promoted member among the administrators", async () => {
  const { owner } = await createClub(server);
  await openMembers(owner);

  await press(/Jana Nováková/);
  await press("Jmenovat správcem");

  expect(await screen.findByText("Správci · 2")).toBeOnTheScreen();
});

it("moves a demoted administrator among the members", async () => {
  const { owner, activity } = await createClub(server);
  await addAdministrator(server, owner, activity);
  await openMembers(owner);

  await press(/Milan Řezníček/);
  await press("Odebrat roli správce");

  expect(await screen.findByText("Členové · 2")).toBeOnTheScreen();
});

it("removes a member", async () => {
  const { owner, activity } = await createClub(server);
  await openMembers(owner);

  await press(/Jana Nováková/);
  await press("Odebrat z aktivity");

  await screen.findByText("Jana Nováková už není členem.");
  expect(await rolesByName(owner, activity)).toEqual({
    "Věra Horáková": "owner",
  });
});

it("removes nobody when the question is declined", async () => {
  const { owner, activity } = await createClub(server);
  await openMembers(owner, { confirm: false });

  await press(/Jana Nováková/);
  await press("Odebrat z aktivity");

  expect(await rolesByName(owner, activity)).toHaveProperty("Jana Nováková");
});

it("transfers ownership", async () => {
  const { owner } = await createClub(server);
  await openMembers(owner);

  await press(/Jana Nováková/);
  await press("Předat vlastnictví");

  expect(
    await screen.findByRole("button", { name: "Vlastník" }),
  ).toHaveTextContent(/Jana Nováková/);
});

it("offers an ordinary member no way to manage another", async () => {
  const { member, activity } = await createClub(server);
  await addMember(server, activity, "Petr Žák");
  await openMembers(member);

  await press(/Petr Ž\./);

  await screen.findByText("Nahlásit člena");
  expect(screen.queryByText(/Odebrat|Jmenovat|Předat/)).not.toBeOnTheScreen();
});

it("finds a member whatever the case and accents", async () => {
  const { owner } = await createClub(server);
  await openMembers(owner);

  await fill("Hledat podle jména", " NOVAKOVA ");

  expect(screen.getByText("Jana Nováková")).toBeOnTheScreen();
  expect(screen.queryByText(/Věra Horáková/)).not.toBeOnTheScreen();
});

it("mounts only the rows in view of 500 members", async () => {
  const { owner, activity } = await createClub(server);
  await server.growClub(activity.id);

  await openMembers(owner);

  expect((await screen.findAllByText(/^Plavec/)).length).toBeLessThan(40);
});

it("opens the list of 500 members with one request", async () => {
  const { owner, activity } = await createClub(server);
  await server.growClub(activity.id);
  await openApp(server, owner);
  await press(/^Otužilci Braník/);
  await screen.findByText("Členové");
  await server.takeRequests();

  await press("Členové");

  await screen.findByText("Členové · 501");
  expect(await server.takeRequests()).toEqual([
    "GET /activities/:activityId/members",
  ]);
});
