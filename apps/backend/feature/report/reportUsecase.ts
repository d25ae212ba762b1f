import { t } from "@lednacek/i18n";
import type { Report } from "@lednacek/types/report";

import type { Dependencies } from "../../dependencies";
import { mailJob } from "../../infra/jobs/mailJob";
import { makeRateLimit } from "../../rateLimit/rateLimit";
import { notFound } from "../../refusal";
import {
  type ActivityRow,
  makeAccessRepository,
} from "../activity/accessRepository";
import { requireMember, requireVisible } from "../activity/accessRules";
import type { MembershipKey } from "../membership/membershipRepository";
import { makeRosterRepository } from "../membership/rosterRepository";
import { makeNoticeRepository } from "../notice/noticeRepository";
import { type Evidence, reportMail } from "./reportMail";
import { makeReportRepository } from "./reportRepository";

type Content = Pick<Evidence, "text" | "authorId">;

export function makeReportUsecase({ database, clock, settings }: Dependencies) {
  const access = makeAccessRepository(database);
  const roster = makeRosterRepository(database);
  const notices = makeNoticeRepository(database);
  const reportLimit = makeRateLimit(database, {
    name: "report",
    times: 10,
    perMinutes: 24 * 60,
  });

  async function findContent(
    activity: ActivityRow,
    reporter: MembershipKey,
    { subject, subjectId }: Report,
  ): Promise<Content | undefined> {
    if (subject === "notice") {
      const shown = await notices.findShown(reporter, subjectId, clock());
      if (!shown) return undefined;
      const { title, body, authorId } = shown.notice;
      return { text: `${title} – ${body}`, authorId };
    }
    if (subject === "member") {
      const member = await roster.find(
        { ...reporter, userId: subjectId },
        clock(),
      );
      return member && { text: member.displayName, authorId: member.userId };
    }
    if (subjectId !== activity.id) return undefined;
    const owner = await roster.findOwner(activity.id, clock());
    const { kindLabel, placeName, description } = activity;
    return {
      text: [kindLabel, placeName, description].filter(Boolean).join(" – "),
      authorId: owner?.userId ?? null,
    };
  }

  return {
    async send(
      userId: string,
      activityId: string,
      report: Report,
    ): Promise<void> {
      const { invitation, ...fields } = report;
      const found = await access.find(activityId, userId);
      const { activity } =
        report.subject === "activity"
          ? requireVisible(found, invitation)
          : requireMember(found);
      const reporter = { activityId, userId };
      const content = await findContent(activity, reporter, report);
      if (!content) throw notFound(t("report:refusal.subjectGone"));

      await reportLimit.spend(userId);
      await database.transaction(async (transaction) => {
        const stored = await makeReportRepository(transaction).insert({
          ...fields,
          activityId: activity.id,
          reporterId: userId,
          createdAt: clock(),
        });
        const evidence = { ...content, activityName: activity.name };
        const mail = reportMail(settings.operator.contact, stored, evidence);
        await mailJob.enqueue(transaction, mail, {
          aboutUserId: content.authorId ?? undefined,
        });
      });
    },
  };
}
