import { bodyOf, type Client } from "@lednacek/dev/testing/client";
import { createActivity, createClub } from "@lednacek/dev/testing/clubs";
import { sendNotice } from "@lednacek/dev/testing/members";
import { registerPerson } from "@lednacek/dev/testing/people";
import { reports } from "@lednacek/drizzle/schema/reports";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();

const report = (reporter: Client, activity: { id: string }, changes = {}) =>
  reporter.post(`/activities/${activity.id}/reports`, {
    subject: "activity",
    subjectId: activity.id,
    reason: "spam",
    ...changes,
  });

it("stores a report", async () => {
  const { owner, member, activity } = await createClub(server);

  await report(member, activity, {
    subject: "member",
    subjectId: owner.id,
    details: "Nabízí půjčky.",
  });

  expect(
    await server.dependencies.database.select().from(reports),
  ).toMatchObject([
    {
      reporterId: member.id,
      subject: "member",
      subjectId: owner.id,
      reason: "spam",
      details: "Nabízí půjčky.",
    },
  ]);
});

it("mails the operator a stranger's report with the command that hides the activity", async () => {
  const { activity } = await createClub(server);

  await report(await registerPerson(server), activity);

  expect(await server.mails()).toMatchObject([
    {
      to: server.dependencies.settings.operator.contact,
      subject: "Nahlášená aktivita",
      text: expect.stringContaining(
        `npm run moderate -- hide-activity ${activity.id}`,
      ),
    },
  ]);
});

it("quotes each text that a reported activity's organizer filled in", async () => {
  const { member, activity } = await createClub(server, {
    kind: "other",
    kindLabel: "Půjčky",
    description: "",
  });

  await report(member, activity);

  const [mail] = await server.mails();
  expect(mail?.text).toContain("„Půjčky – Branická pláž“");
});

it("quotes a reported notice though its author deletes it", async () => {
  const { owner, member, activity } = await createClub(server);
  const notice = await sendNotice(owner, activity, {
    title: "Půjčky",
    body: "Bez registru.",
  });
  await report(member, activity, { subject: "notice", subjectId: notice.id });

  await owner.delete(`/activities/${activity.id}/notices/${notice.id}`);

  const [mail] = await server.mails();
  expect(mail?.text).toContain("„Půjčky – Bez registru.“");
});

it("gives the operator the command that blocks a reported member", async () => {
  const { owner, member, activity } = await createClub(server);

  await report(owner, activity, { subject: "member", subjectId: member.id });

  const [mail] = await server.mails();
  expect(mail?.text).toContain(`npm run moderate -- block-user ${member.id}`);
});

it("keeps markup in a report as text", async () => {
  const { member, activity } = await createClub(server);

  await report(member, activity, { details: "<b>Pozor</b>" });

  const [mail] = await server.mails();
  expect(mail?.html).toContain("&lt;b&gt;Pozor&lt;/b&gt;");
});

it("lets an invited outsider report an unlisted activity", async () => {
  const owner = await registerPerson(server);
  const activity = await createActivity(owner, { listed: false });
  const { code } = await bodyOf(
    owner.get(`/activities/${activity.id}/invitation`),
  );

  const reply = await report(await registerPerson(server), activity, {
    invitation: code,
  });

  expect(reply.status).toBe(204);
});

it("does not let a stranger learn who is a member by reporting them", async () => {
  const { member, activity } = await createClub(server);

  const reply = await report(await registerPerson(server), activity, {
    subject: "member",
    subjectId: member.id,
  });

  expect(reply.status).toBe(403);
});

it("refuses a report of another activity's notice", async () => {
  const ours = await createClub(server);
  const theirs = await createClub(server);
  const notice = await sendNotice(theirs.owner, theirs.activity);

  const reply = await report(ours.member, ours.activity, {
    subject: "notice",
    subjectId: notice.id,
  });

  expect(reply.status).toBe(404);
});

it("asks for details when no listed reason fits", async () => {
  const { member, activity } = await createClub(server);

  const reply = await report(member, activity, {
    reason: "other",
    details: "  ",
  });

  expect(reply.body.fields).toEqual({
    details: "Napište prosím, o\u00a0co jde.",
  });
});

it("refuses a user's 11th report in a day", async () => {
  const { member, activity } = await createClub(server);
  await Promise.all(
    Array.from({ length: 10 }, () => bodyOf(report(member, activity))),
  );

  expect((await report(member, activity)).status).toBe(429);
});
