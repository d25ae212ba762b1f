import { makeClient } from "@lednacek/dev/testing/client";
import { createClub } from "@lednacek/dev/testing/clubs";
import {
  GUARDIAN,
  guardianDecides,
  registerChild,
} from "@lednacek/dev/testing/guardians";
import { mailedPath, submitPage } from "@lednacek/dev/testing/mails";
import { expect, it } from "vitest";

import { BLOCKED, changeUser } from "../../../test/changeUser";
import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();
const browser = makeClient(server);

async function waitingChild(details = {}) {
  const child = await registerChild(server, details);
  return { child, link: await mailedPath(server, GUARDIAN) };
}

const approve = (link) => submitPage(server, link, { decision: "approved" });
const statusOf = async (child) => (await child.get("/me")).body.status;

it("tells the guardian who asks, what is stored and who supervises", async () => {
  const { link } = await waitingChild();

  expect((await browser.get(link)).text).toMatch(
    /Matěj Horák.*dítěti uložíme.*Dohled zůstává na vás/,
  );
});

it("shows a child's name as text", async () => {
  const { link } = await waitingChild({ displayName: "<i>Matěj</i>" });

  expect((await browser.get(link)).text).toContain("&lt;i&gt;Matěj&lt;/i&gt;");
});

it("changes nothing when the link is opened three times", async () => {
  const { child, link } = await waitingChild();

  await Promise.all([browser.get(link), browser.get(link), browser.get(link)]);

  expect(await statusOf(child)).toBe("pendingGuardian");
});

it("lets the child join after approval, on the same sign-in", async () => {
  const { activity } = await createClub(server);
  const { child, link } = await waitingChild();

  await approve(link);

  expect((await child.post(`/activities/${activity.id}/join`)).body.state).toBe(
    "active",
  );
});

it("leaves a declined child pending", async () => {
  const child = await registerChild(server);

  await guardianDecides(server, "declined");

  expect((await child.get("/me")).body).toMatchObject({
    status: "pendingGuardian",
    guardianState: "declined",
  });
});

it("says that a link was used", async () => {
  const { link } = await waitingChild();

  await approve(link);

  expect((await browser.get(link)).text).toContain("Odkaz už je použitý");
});

it("takes one of two presses made at once", async () => {
  const { link } = await waitingChild();

  const pages = await Promise.all([approve(link), approve(link)]);

  expect(pages.map((page) => page.status).sort()).toEqual([200, 410]);
});

it.each([
  ["2027-01-16T08:09:59+01:00", "souhlas platí"],
  ["2027-01-16T08:10:00+01:00", "Odkaz už neplatí"],
])(
  "lets a link last seven days: at %s the page says '%s'",
  async (time, text) => {
    const { link } = await waitingChild();

    await server.setClock(time);

    expect((await approve(link)).text).toContain(text);
  },
);

it("does not lift a block", async () => {
  const { child, link } = await waitingChild();
  await changeUser(server, child, BLOCKED);

  await approve(link);

  expect(await statusOf(child)).toBe("blocked");
});

it("takes no approval from a link that the child can have sent to themselves", async () => {
  const child = await registerChild(server);
  await submitPage(server, "/delete-account", { email: child.email });
  const ownLink = await mailedPath(server, child.email);

  await approve(ownLink.replace("delete-account", "guardian/approval"));

  expect(await statusOf(child)).toBe("pendingGuardian");
});
