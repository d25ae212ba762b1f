import { z } from "zod";

import { queuedJob } from "./job";

export const mailJob = queuedJob(
  "sendMail",
  z.object({
    to: z.string(),
    subject: z.string(),
    text: z.string(),
    html: z.string(),
  }),
  ({ mailer }, mail) => mailer.send(mail),
);
