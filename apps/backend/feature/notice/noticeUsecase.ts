import { randomUUID } from "node:crypto";

import { t } from "@lednacek/i18n";
import type { NewNotice, Notice, NoticePage } from "@lednacek/types/notice";

import type { Dependencies } from "../../dependencies";
import { toPage } from "../../infra/database/queryTools";
import { makeRateLimit } from "../../rateLimit/rateLimit";
import { notFound } from "../../refusal";
import {
  type ActivityRow,
  makeAccessRepository,
} from "../activity/accessRepository";
import { requireAdministrator, requireMember } from "../activity/accessRules";
import { makeManageActivity } from "../activity/changeActivity";
import { notifyMembers } from "../notification/notifyMembers";
import type { Push } from "../notification/push";
import { makeNoticeRepository } from "./noticeRepository";
import { toNotice } from "./noticeView";
import { makeReadMarkerRepository } from "./readMarkerRepository";

const PAGE_SIZE = 20;

function noticePush(
  activity: ActivityRow,
  authorId: string,
  { title, body }: NewNotice,
): Push {
  return {
    activityId: activity.id,
    kind: "notice",
    title: t("notification:noticeTitle", { title, activity: activity.name }),
    body,
    screen: { name: "Notices", activityId: activity.id },
    exceptUserId: authorId,
  };
}

export function makeNoticeUsecase(dependencies: Dependencies) {
  const { database, clock } = dependencies;
  const access = makeAccessRepository(database);
  const readMarkers = makeReadMarkerRepository(database);
  const manageActivity = makeManageActivity(dependencies);
  const sendLimit = makeRateLimit(database, {
    name: "notice",
    times: 20,
    perMinutes: 24 * 60,
  });

  return {
    async list(
      userId: string,
      activityId: string,
      cursor: number,
    ): Promise<NoticePage> {
      const reader = requireMember(await access.find(activityId, userId));
      const found = await makeNoticeRepository(database).listShown(
        { activityId, userId },
        { before: cursor, limit: PAGE_SIZE + 1 },
        clock(),
      );
      const page = toPage(found, PAGE_SIZE, ({ notice }) => notice.serial);

      return {
        activityName: reader.activity.name,
        role: reader.role,
        archived: reader.activity.archived,
        notices: page.rows.map((shown) => toNotice(shown, reader)),
        nextCursor: page.nextCursor,
      };
    },

    async send(
      userId: string,
      activityId: string,
      { id = randomUUID(), ...text }: NewNotice,
    ): Promise<Notice> {
      await sendLimit.spend(userId);
      const author = { activityId, userId };

      return manageActivity(userId, activityId, async (change) => {
        const { transaction, activity, role, now } = change;
        const notices = makeNoticeRepository(transaction);
        if (await notices.insertUnlessTaken(author, { id, ...text }, now))
          await notifyMembers(transaction, noticePush(activity, userId, text));
        else await notices.rewordOwn(author, { id, ...text });

        const stored = await notices.findShown(author, id, now);
        if (stored?.notice.authorId !== userId) throw notFound();
        return toNotice(stored, { activity, role });
      });
    },

    async markReadUpTo(
      userId: string,
      activityId: string,
      noticeId: string,
    ): Promise<void> {
      requireMember(await access.find(activityId, userId));
      await readMarkers.moveTo(noticeId, activityId, userId);
    },

    /** Possible in the archive too, where notices stay readable. */
    async remove(
      userId: string,
      activityId: string,
      noticeId: string,
    ): Promise<void> {
      requireAdministrator(await access.find(activityId, userId));
      await makeNoticeRepository(database).remove(activityId, noticeId);
    },
  };
}
