import { makeTestDevice } from "@lednacek/dev/device/testDevice";
import { createClub } from "@lednacek/dev/testing/clubs";
import { sendNotice } from "@lednacek/dev/testing/members";
import { registerPerson, TEST_PASSWORD } from "@lednacek/dev/testing/people";
import { phonesReached, registerPhones } from "@lednacek/dev/testing/phones";
import { act, screen, waitFor } from "@testing-library/react-native";

import { fill, press, returnFromBackground } from "../../../test/gestures";
import { launchApp, openApp } from "../../../test/openApp";
import { serverForScreens } from "../../../test/serverForScreens";
import { unreliableApiFor } from "../../../test/unreliableApiFor";

const server = serverForScreens();
const unreliableApi = unreliableApiFor(server);
const pushToken = { token: "phone", platform: "android" };
const allowsPushes = { pushPermission: "granted", pushToken };

const tokenIsSent = () =>
  waitFor(() => expect(unreliableApi.calls).toContain("PUT /me/push-token"));

const tokenArrives = () =>
  waitFor(async () =>
    expect(await server.takeRequests()).toContain("PUT /me/push-token"),
  );

/** By the time another screen has loaded, the calls of the launch are over. */
async function outlastLaunch() {
  await press(/^Otužilci Braník/);
  await screen.findByText("Kalendář");
}

async function lastPushData() {
  return (await server.pushes()).at(-1).message.data;
}

function tapPushOf(phone, activity, session) {
  const data = {
    name: "Session",
    activityId: activity.id,
    sessionId: session.id,
  };
  return act(async () => phone.tapPush(data));
}

it("does not ask for permission at launch", async () => {
  const { member } = await createClub(server);

  const phone = await openApp(server, member);

  await screen.findAllByText("Otužilci Braník");
  expect(phone.records.pushPermissionAsked).toBe(0);
});

it("shows Home while the phone's registration goes unanswered", async () => {
  const { member } = await createClub(server);
  unreliableApi.neverAnswer("PUT /me/push-token");

  await openApp(unreliableApi, member, allowsPushes);

  await tokenIsSent();
  expect(
    await screen.findByRole("button", { name: /^Otužilci Braník/ }),
  ).toBeOnTheScreen();
});

it("asks for permission after joining", async () => {
  await createClub(server);
  const phone = await openApp(server, await registerPerson(server));
  await press("Objevit aktivity");
  await press(/^Otužilci Braník/);

  await press("Přidat se");

  await waitFor(() => expect(phone.records.pushPermissionAsked).toBe(1));
});

it("gets pushes after accepting the offer above the notices", async () => {
  const { owner, member, activity } = await createClub(server);
  await openApp(server, member, { pushToken });
  await press(/^Otužilci Braník/);
  await press("Oznámení");

  await press("Zapnout upozornění");

  await tokenArrives();
  await sendNotice(owner, activity);
  expect(await phonesReached(server)).toEqual(["phone"]);
});

it("gets pushes after they are allowed in the system's settings", async () => {
  const { owner, member, activity } = await createClub(server);
  const phone = await openApp(server, member, {
    pushPermission: "denied",
    pushToken,
  });
  await screen.findAllByText("Otužilci Braník");

  phone.answers.pushPermission = "granted";
  await returnFromBackground();

  await tokenArrives();
  await sendNotice(owner, activity);
  expect(await phonesReached(server)).toEqual(["phone"]);
});

it("registers the phone on signing in", async () => {
  const { owner, member, activity } = await createClub(server);
  await openApp(server, undefined, allowsPushes);

  await fill("E-mail", member.email);
  await fill("Heslo", TEST_PASSWORD);
  await press("Přihlásit se");

  await tokenArrives();
  await sendNotice(owner, activity);
  expect(await phonesReached(server)).toEqual(["phone"]);
});

it("does not send a token that the server already has", async () => {
  const { member } = await createClub(server);
  await registerPhones({ phone: member });

  await openApp(unreliableApi, member, allowsPushes);

  await outlastLaunch();
  expect(unreliableApi.calls).not.toContain("PUT /me/push-token");
});

it("registers again on returning to the app when the server has lost the token", async () => {
  const { owner, member, activity } = await createClub(server);
  await registerPhones({ phone: member });
  await openApp(server, member, allowsPushes);
  await outlastLaunch();
  await registerPhones({ phone: await registerPerson(server) });
  await server.takeRequests();

  await returnFromBackground();

  await tokenArrives();
  await sendNotice(owner, activity);
  expect(await phonesReached(server)).toEqual(["phone"]);
});

it("registers a rotated token", async () => {
  const { owner, member, activity } = await createClub(server);
  const phone = await openApp(server, member, allowsPushes);
  await tokenArrives();

  act(() => phone.rotatePushToken({ ...pushToken, token: "rotated" }));

  await tokenArrives();
  await sendNotice(owner, activity);
  expect(await phonesReached(server)).toEqual(["rotated"]);
});

it("repeats a failed registration on returning to the app", async () => {
  const { owner, member, activity } = await createClub(server);
  unreliableApi.refuse("PUT /me/push-token", 503);
  await openApp(unreliableApi, member, allowsPushes);
  await tokenIsSent();
  await outlastLaunch();

  unreliableApi.recover();
  await returnFromBackground();

  await tokenArrives();
  await sendNotice(owner, activity);
  expect(await phonesReached(server)).toEqual(["phone"]);
});

it("opens the notice whose push is tapped", async () => {
  const { owner, member, activity } = await createClub(server);
  const phone = await openApp(server, member, allowsPushes);
  await tokenArrives();
  await sendNotice(owner, activity);
  const data = await lastPushData();

  act(() => phone.tapPush(data));

  expect(await screen.findByText("Schody jsou zavřené.")).toBeOnTheScreen();
});

it("opens the join request whose push starts the app", async () => {
  const { owner } = await createClub(server, { visibility: "approval" });
  await registerPhones({ owner });
  const phone = makeTestDevice({ storedToken: owner.token });

  phone.tapPush(await lastPushData());
  await launchApp(server, phone);

  expect(
    await screen.findByLabelText("Schválit: Jana Nováková"),
  ).toBeOnTheScreen();
});

it("does not carry a typed cancellation over to the session of a tapped push", async () => {
  const { owner, activity } = await createClub(server);
  const phone = await openApp(server, owner);
  await press(/^Otužilci Braník/);
  await press(/Lze potvrdit/);
  await tapPushOf(phone, activity, activity.nextSessions[1]);
  await screen.findByText("Sobota 16. 1.");
  await press("Správa termínu");
  await press("Zrušit termín");
  await fill("Důvod", "Vysoký průtok");

  await tapPushOf(phone, activity, activity.nextSessions[0]);

  expect(screen.queryByLabelText("Důvod")).not.toBeOnTheScreen();
});

it("stays on Home after a push that names an unknown screen", async () => {
  const { member } = await createClub(server);
  const phone = makeTestDevice({ storedToken: member.token });

  phone.tapPush({ name: "Chat" });
  await launchApp(server, phone);

  expect(
    await screen.findByRole("button", { name: /^Otužilci Braník/ }),
  ).toBeOnTheScreen();
});

it("counts a notice on Home as its push arrives", async () => {
  const { owner, member, activity } = await createClub(server);
  const phone = await openApp(server, member);
  await screen.findByText("Moje aktivity");
  await sendNotice(owner, activity);

  act(() => phone.receivePush());

  expect(await screen.findByText("1 oznámení")).toBeOnTheScreen();
});
