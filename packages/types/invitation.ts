import { z } from "zod";

/** An outsider needs the code to reach an activity that is kept out of Discover. */
export const invitationSchema = z.object({
  invitation: z.string().max(100).optional(),
});

export type Invitation = {
  code: string;
  /** The page to share, which opens the app. */
  url: string;
};
