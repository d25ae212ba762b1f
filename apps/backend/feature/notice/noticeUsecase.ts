import { randomUUID } from "node:crypto";

import { t } from "@lednacek/i18n";
import type { NewNotice, Notice, NoticePage } from "@lednacek/types/notice";

import type { Dependencies } from "../../dependencies";
import type { Database } from "../../infra/database/database";
import { makeRateLimit } from "../../rateLimit/rateLimit";
import { notFound } from "../../refusal";
import {
  type ActivityRow,
  makeAccessRepository,
} from "../activity/accessRepository";
import {
  requireAdministrator,
  requireMember,
  requireNotArchived,
} from "../activity/accessRules";
import type { MembershipKey } from "../membership/membershipRepository";
import { notifyMembers } from "../notification/notifyMembers";
import type { Push } from "../notification/push";
import { makeNoticeRepository } from "./noticeRepository";
import { toNotice } from "./noticeView";
import { makeReadMarkerRepository } from "./readMarkerRepository";

const PAGE_SIZE = 20;
const NOTICES_OF_USER = { name: "notice", times: 20, perMinutes: 24 * 60 };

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

export function makeNoticeUsecase({ database, clock }: Dependencies) {
  const access = makeAccessRepository(database);
  const sendLimit = makeRateLimit(database, NOTICES_OF_USER);

  async function store(
    transaction: Database,
    author: MembershipKey,
    { id = randomUUID(), ...text }: NewNotice,
  ): Promise<Notice> {
    const sender = requireAdministrator(
      await makeAccessRepository(transaction).lockAndFind(
        author.activityId,
        author.userId,
      ),
    );
    requireNotArchived(sender.activity);

    const notices = makeNoticeRepository(transaction);
    if (await notices.insertUnlessTaken(author, { id, ...text }, clock())) {
      await notifyMembers(
        transaction,
        noticePush(sender.activity, author.userId, text),
      );
    } else {
      await notices.rewordOwn(author, { id, ...text });
    }

    const stored = await notices.findShown(author, id, clock());
    if (stored?.notice.authorId !== author.userId) throw notFound();
    return toNotice(stored, sender);
  }

  return {
    async list(key: MembershipKey, cursor: number): Promise<NoticePage> {
      const reader = requireMember(
        await access.find(key.activityId, key.userId),
      );
      const found = await makeNoticeRepository(database).listShown(
        key,
        { before: cursor, limit: PAGE_SIZE + 1 },
        clock(),
      );
      const page = found.slice(0, PAGE_SIZE);
      const lastOfFullPage = found.length > PAGE_SIZE ? page.at(-1) : undefined;
      return {
        activityName: reader.activity.name,
        role: reader.role,
        archived: reader.activity.archived,
        notices: page.map((shown) => toNotice(shown, reader)),
        nextCursor: lastOfFullPage?.notice.serial ?? null,
      };
    },

    async send(author: MembershipKey, notice: NewNotice): Promise<Notice> {
      await sendLimit.spend(author.userId);
      return database.transaction((transaction) =>
        store(transaction, author, notice),
      );
    },

    async markReadUpTo(
      { activityId, userId }: MembershipKey,
      noticeId: string,
    ): Promise<void> {
      requireMember(await access.find(activityId, userId));
      await makeReadMarkerRepository(database).moveTo(
        noticeId,
        activityId,
        userId,
      );
    },

    /** Possible in the archive too, where notices stay readable. */
    async remove(
      { activityId, userId }: MembershipKey,
      noticeId: string,
    ): Promise<void> {
      requireAdministrator(await access.find(activityId, userId));
      await makeNoticeRepository(database).remove(activityId, noticeId);
    },
  };
}
