import { bodyOf } from "@lednacek/dev/testing/client";
import { addMember, checkIn, createClub } from "@lednacek/dev/testing/clubs";
import { addEntry } from "@lednacek/dev/testing/diary";
import {
  GUARDIAN,
  guardianDecides,
  registerChild,
} from "@lednacek/dev/testing/guardians";
import {
  mailedCode,
  mailedPath,
  submitPage,
} from "@lednacek/dev/testing/mails";
import { memberPath, sendNotice } from "@lednacek/dev/testing/members";
import { registerPerson } from "@lednacek/dev/testing/people";

import { addPhoto } from "../../feature/photo/test/photoFiles";

async function mailSecrets(server, member) {
  const tokenMailedTo = async (address) =>
    (await mailedPath(server, address)).split("/").at(-1);

  await registerChild(server);
  await guardianDecides(server, "approved");
  const withdrawal = await tokenMailedTo(GUARDIAN);

  const child = await registerChild(server);
  const approval = await tokenMailedTo(GUARDIAN);

  await submitPage(server, "/delete-account", { email: member.email });
  const deletion = await tokenMailedTo(member.email);

  await member.post("/auth/reset", { email: member.email });
  const resetCode = await mailedCode(server, member.email);

  return { child, mailed: { withdrawal, approval, deletion, resetCode } };
}

/** Makes one of everything that a route can be about. `params` has the names that paths use. */
export async function furnish(server) {
  const { owner, member, activity, session } = await createClub(server);
  const path = `/activities/${activity.id}`;

  const applicant = await addMember(server, activity);
  await bodyOf(owner.delete(memberPath(activity, applicant)));
  await bodyOf(applicant.post(`${path}/join`));

  await checkIn(owner, session);
  const oneOff = await bodyOf(
    owner.post(`${path}/sessions`, {
      date: "2027-01-20",
      startTime: "17:00",
      durationMin: 60,
    }),
  );
  const photoId = await addPhoto(member);
  const calendar = await bodyOf(member.put(`${path}/calendar/subscription`));

  return {
    owner,
    member,
    applicant,
    stranger: await registerPerson(server),
    oneOff,
    seasonId: activity.seasonId,
    ...(await mailSecrets(server, member)),
    params: {
      activityId: activity.id,
      sessionId: session.id,
      userId: member.id,
      noticeId: (await sendNotice(owner, activity)).id,
      entryId: (await addEntry(member, { photoIds: [photoId] })).id,
      photoId,
      code: (await bodyOf(owner.get(`${path}/invitation`))).code,
      secret: calendar.url.split("/").at(-2),
    },
  };
}
