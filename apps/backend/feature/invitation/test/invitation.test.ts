import { bodyOf, makeClient } from "@lednacek/dev/testing/client";
import { createActivity, createClub } from "@lednacek/dev/testing/clubs";
import { registerChild } from "@lednacek/dev/testing/guardians";
import { registerPerson } from "@lednacek/dev/testing/people";
import { describe, expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();
const browser = makeClient(server);

async function unlistedActivity(changes = {}) {
  const owner = await registerPerson(server);
  const activity = await createActivity(owner, { listed: false, ...changes });
  const path = `/activities/${activity.id}`;
  const { code } = await bodyOf(owner.get(`${path}/invitation`));
  return { owner, activity, path, code, guest: await registerPerson(server) };
}

describe("an activity kept out of Discover", () => {
  it.each(["calendar", "calendar.ics"])(
    "shows its %s to somebody invited",
    async (file) => {
      const { path, code, guest } = await unlistedActivity();

      const reply = await guest.get(`${path}/${file}?invitation=${code}`);

      expect(reply.status).toBe(200);
    },
  );

  it("does not exist without its invitation", async () => {
    const { path, guest } = await unlistedActivity();

    expect((await guest.get(path)).status).toBe(404);
  });

  it("opens with its invitation", async () => {
    const { path, guest, code } = await unlistedActivity();

    const reply = await guest.get(`${path}?invitation=${code}`);

    expect(reply.body.name).toBe("Otužilci Braník");
  });

  it("still asks an invited guest to wait for approval", async () => {
    const { path, guest, code } = await unlistedActivity({
      visibility: "approval",
    });

    const reply = await guest.post(`${path}/join`, { invitation: code });

    expect(reply.body.state).toBe("pending");
  });

  it("admits no invited child who waits for a guardian", async () => {
    const { path, code } = await unlistedActivity();
    const child = await registerChild(server);

    const reply = await child.post(`${path}/join`, { invitation: code });

    expect(reply.status).toBe(403);
  });

  it("opens only with the new invitation after a renewal", async () => {
    const { owner, path, guest, code } = await unlistedActivity();

    const renewed = await bodyOf(owner.post(`${path}/invitation`));

    expect((await guest.get(`${path}?invitation=${code}`)).status).toBe(404);
    expect((await guest.get(`${path}?invitation=${renewed.code}`)).status).toBe(
      200,
    );
  });
});

describe("the link", () => {
  it("is any member's to share", async () => {
    const { member, activity } = await createClub(server);

    const { body } = await member.get(`/activities/${activity.id}/invitation`);

    expect(body.url).toBe(`https://lednacek.example/invitation/${body.code}`);
  });

  it("is not shown to an applicant", async () => {
    const { member, activity } = await createClub(server, {
      visibility: "approval",
    });

    const reply = await member.get(`/activities/${activity.id}/invitation`);

    expect(reply.status).toBe(403);
  });

  it("is not part of the activity that strangers read", async () => {
    const { path, guest, code } = await unlistedActivity({ listed: true });

    expect((await guest.get(path)).text).not.toContain(code);
  });

  it("is renewed by administrators only", async () => {
    const { member, activity } = await createClub(server);

    const reply = await member.post(`/activities/${activity.id}/invitation`);

    expect(reply.status).toBe(403);
  });
});

describe("the page", () => {
  it("opens the app on the activity", async () => {
    const { activity, code } = await unlistedActivity();

    const page = await browser.get(`/invitation/${code}`);

    expect(page.text).toContain(
      `href="lednacek://invitation/${activity.id}/${code}"`,
    );
  });

  it("links only to the stores that have the app", async () => {
    const { code } = await unlistedActivity();
    const googlePlayUrl = "https://play.example.com/lednacek";
    server.replace({
      settings: { ...server.dependencies.settings, googlePlayUrl },
    });

    const page = await browser.get(`/invitation/${code}`);

    expect(page.text).toContain('href="https://play.example.com/lednacek"');
    expect(page.text).not.toContain("App Storu");
  });

  it("shows the activity's name as text", async () => {
    const { code } = await unlistedActivity({ name: "<b>Mroži</b>" });

    const page = await browser.get(`/invitation/${code}`);

    expect(page.text).toContain("<h1>&lt;b&gt;Mroži&lt;/b&gt;</h1>");
  });

  it("does not give the place away", async () => {
    const { code } = await unlistedActivity();

    const page = await browser.get(`/invitation/${code}`);

    expect(page.text).not.toContain("Branická pláž");
  });

  it("says that a replaced link no longer works", async () => {
    const { owner, path, code } = await unlistedActivity();
    await owner.post(`${path}/invitation`);

    const page = await browser.get(`/invitation/${code}`);

    expect(page).toMatchObject({
      status: 404,
      text: expect.stringContaining("Pozvánka už neplatí"),
    });
  });

  it("invites nobody to an archived activity", async () => {
    const { owner, path, code } = await unlistedActivity();
    await owner.delete(path);

    expect((await browser.get(`/invitation/${code}`)).status).toBe(404);
  });

  it("treats a mangled link as one that no longer works", async () => {
    expect((await browser.get("/invitation/abc%00")).status).toBe(404);
  });
});
