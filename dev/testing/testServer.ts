import type { Mail } from "@lednacek/backend/infra/mail/mailer";

import type { makeRecordingPushSender } from "../services/recordingPushSender";

/** Every test starts at this moment, a Saturday, until it sets the clock. */
export const TEST_START = "2027-01-09T08:10:00+01:00";

export type TestRequest = {
  method: string;
  path: string;
  headers?: Record<string, string>;
  body?: string | FormData;
};

export type RawReply = {
  status: number;
  headers: Record<string, string>;
  bytes: Buffer;
};

/** The real backend on a database of its own, whether in this process or in another. */
export type TestServer = {
  send(request: TestRequest): Promise<RawReply>;
  /** The clock stands still at the time given, which carries its offset. */
  setClock(time: string): Promise<void>;
  /** Runs the queued jobs, then gives every mail sent so far. */
  mails(): Promise<Mail[]>;
  /** Runs the queued jobs, then gives every push sent so far. */
  pushes(): Promise<ReturnType<typeof makeRecordingPushSender>["sent"]>;
  /** Empties the database and the stand-ins, and puts the clock back. */
  reset(): Promise<void>;
};
