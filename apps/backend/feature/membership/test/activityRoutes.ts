import { activityFields, PIN } from "@lednacek/dev/testing/clubs";

export type Ids = {
  activityId: string;
  sessionId: string;
  userId: string;
  noticeId: string;
};

type Rule = {
  for:
    | "anybody"
    | "applicantsAndMembers"
    | "members"
    | "administrators"
    | "owner";
  body?: (ids: Ids) => object;
  query?: string;
};

const JANUARY = "?from=2027-01-01&to=2027-01-31";

/** Who may call each route that concerns one activity, and a request that is valid. */
export const activityRoutes: Record<string, Rule> = {
  "GET /activities/:activityId": { for: "anybody" },
  "GET /activities/:activityId/calendar": { for: "anybody" },
  "GET /activities/:activityId/calendar.ics": { for: "anybody" },
  "POST /activities/:activityId/join": { for: "anybody" },
  "POST /activities/:activityId/reports": {
    for: "anybody",
    body: ({ activityId }) => ({
      subject: "activity",
      subjectId: activityId,
      reason: "spam",
    }),
  },

  "POST /activities/:activityId/leave": { for: "applicantsAndMembers" },

  "GET /activities/:activityId/members": { for: "members" },
  "GET /activities/:activityId/sessions": { for: "members" },
  "GET /activities/:activityId/invitation": { for: "members" },
  "GET /activities/:activityId/notices": { for: "members" },
  "POST /activities/:activityId/notices/read": {
    for: "members",
    body: ({ noticeId }) => ({ noticeId }),
  },
  "PUT /activities/:activityId/calendar/subscription": { for: "members" },
  "DELETE /activities/:activityId/calendar/subscription": { for: "members" },
  "GET /ranking": { for: "members", query: "?activityId=:activityId" },
  "GET /sessions/:sessionId": { for: "members" },
  "POST /sessions/:sessionId/checkin": { for: "members", body: () => PIN },

  "PUT /activities/:activityId": {
    for: "administrators",
    body: () => activityFields(),
  },
  "POST /activities/:activityId/seasons": {
    for: "administrators",
    body: () =>
      activityFields({ seasonStart: "2027-11-01", seasonEnd: "2028-03-31" }),
  },
  "POST /activities/:activityId/invitation": { for: "administrators" },
  "POST /activities/:activityId/members/:userId/approve": {
    for: "administrators",
  },
  "POST /activities/:activityId/members/:userId/reject": {
    for: "administrators",
  },
  "PUT /activities/:activityId/members/:userId/role": {
    for: "administrators",
    body: () => ({ role: "admin" }),
  },
  "DELETE /activities/:activityId/members/:userId": { for: "administrators" },
  "POST /activities/:activityId/notices": {
    for: "administrators",
    body: () => ({ title: "Sraz", body: "U schodů." }),
  },
  "DELETE /activities/:activityId/notices/:noticeId": { for: "administrators" },
  "GET /activities/:activityId/attendance": {
    for: "administrators",
    query: JANUARY,
  },
  "GET /activities/:activityId/attendance.csv": {
    for: "administrators",
    query: JANUARY,
  },
  "POST /activities/:activityId/sessions": {
    for: "administrators",
    body: () => ({ date: "2027-01-20", startTime: "17:00", durationMin: 60 }),
  },
  "DELETE /sessions/:sessionId": { for: "administrators" },
  "PUT /sessions/:sessionId/cancellation": {
    for: "administrators",
    body: () => ({ reason: "Vysoký průtok" }),
  },
  "DELETE /sessions/:sessionId/cancellation": { for: "administrators" },
  "PUT /sessions/:sessionId/water": {
    for: "administrators",
    body: () => ({ waterC: 3 }),
  },
  "PUT /sessions/:sessionId/attendances/:userId": { for: "administrators" },
  "DELETE /sessions/:sessionId/attendances/:userId": { for: "administrators" },

  "DELETE /activities/:activityId": { for: "owner" },
  "POST /activities/:activityId/restore": { for: "owner" },
  "POST /activities/:activityId/transfer": {
    for: "owner",
    body: ({ userId }) => ({ userId }),
  },
};
