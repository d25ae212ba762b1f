import { memberNameFor, type NameReader } from "@lednacek/domain/memberName";
import { toPragueTime } from "@lednacek/domain/pragueTime";
import type { Notice } from "@lednacek/types/notice";

import type { ShownNotice } from "./noticeRepository";

export function toNotice(
  { notice, author, unread }: ShownNotice,
  reader: NameReader,
): Notice {
  return {
    id: notice.id,
    title: notice.title,
    body: notice.body,
    sentAt: toPragueTime(notice.sentAt),
    authorId: author?.id ?? null,
    authorName: author && memberNameFor(reader, author.displayName),
    unread,
  };
}
