import type { Role } from "@lednacek/domain/vocabulary";
import { z } from "zod";

import {
  idSchema,
  lineSchema,
  paragraphsSchema,
  wholeNumberSchema,
} from "./fields";

export const NOTICE_LENGTH = { title: 80, body: 500 };

export const noticeSchema = z.object({
  /** The app makes it, so that sending again after a lost reply notifies nobody twice. */
  id: idSchema.optional(),
  title: lineSchema({ min: 1, max: NOTICE_LENGTH.title }),
  body: paragraphsSchema({ min: 1, max: NOTICE_LENGTH.body }),
});
export type NewNotice = z.infer<typeof noticeSchema>;

const HIGHEST_CURSOR = 2 ** 31 - 1;

export const noticeQuerySchema = z.object({
  cursor: wholeNumberSchema({ min: 1, max: HIGHEST_CURSOR }).default(
    HIGHEST_CURSOR,
  ),
});

export const readMarkerSchema = z.object({ noticeId: idSchema });

export type Notice = {
  id: string;
  title: string;
  body: string;
  sentAt: string;
  /** Both are null once the author's account is gone. */
  authorId: string | null;
  authorName: string | null;
  unread: boolean;
};

export type NoticePage = {
  activityName: string;
  /** The reader's own role. */
  role: Role;
  archived: boolean;
  notices: Notice[];
  nextCursor: number | null;
};
