// A call that succeeds, for every route that takes more than a path and a member's sign-in.
// Each gives all the fields that its route takes, so that a test can spoil them one by one.
import { activityFields, PIN } from "@lednacek/dev/testing/clubs";
import { entryFields } from "@lednacek/dev/testing/diary";
import { TEST_PASSWORD as password } from "@lednacek/dev/testing/people";

import { plainImage } from "../../feature/photo/test/photoFiles";

export const FIX = { lat: 50.00072, lng: 14.40031, accuracy: 12 };

const NEW_ID = "7b1f5c52-3d0e-4c59-9a67-2f4be1d0a8c3";
const JANUARY = { from: "2027-01-01", to: "2027-01-31" };
const JANUARY_SWIMS = { ...JANUARY, type: "outdoorSwim" };
const PHOTO = new File([await plainImage().jpeg().toBuffer()], "photo.jpg");

function accountCalls({ member: { email }, child, mailed }) {
  const guardianContact = "tatinek@example.com";
  const newcomer = {
    displayName: "Ema Malá",
    birthDate: "2014-02-03",
    guardianContact,
  };
  const idToken = JSON.stringify({ subject: "1", email: "ema@example.com" });
  return {
    "POST /auth/register": {
      json: { ...newcomer, email: "ema@example.com", password },
    },
    "POST /auth/login": { json: { email, password } },
    "POST /auth/google": { json: { ...newcomer, idToken } },
    "POST /auth/reset": { json: { email } },
    "POST /auth/reset/confirm": {
      json: { email, password, code: mailed.resetCode },
    },
    "PATCH /me": { json: { displayName: "Jana Malá", notifyNotices: false } },
    "PUT /me/push-token": { json: { token: "phone-token", platform: "ios" } },
    "PUT /me/guardian": { by: child, json: { guardianContact } },
    "POST /me/guardian/resend": { by: child },
    "GET /guardian/approval/:token": { params: { token: mailed.approval } },
    "POST /guardian/approval/:token": {
      params: { token: mailed.approval },
      form: { decision: "approved" },
    },
    "GET /guardian/withdrawal/:token": { params: { token: mailed.withdrawal } },
    "POST /guardian/withdrawal/:token": {
      params: { token: mailed.withdrawal },
    },
    "POST /delete-account": { form: { email } },
    "GET /delete-account/:token": { params: { token: mailed.deletion } },
    "POST /delete-account/:token": { params: { token: mailed.deletion } },
  };
}

function organizerCalls({ owner: by, applicant, oneOff, params }) {
  const activity = activityFields({ listed: true, kindLabel: "Plavání" });
  const season = {
    seasonStart: "2027-11-01",
    seasonEnd: "2028-03-31",
    rules: activity.rules,
  };
  const request = { by, params: { userId: applicant.id } };
  const place = { placeName: "Žluté lázně", ...PIN };
  return {
    "POST /activities": { by, json: activity },
    "PUT /activities/:activityId": { by, json: activity },
    "DELETE /activities/:activityId": { by },
    "POST /activities/:activityId/restore": { by },
    "POST /activities/:activityId/seasons": { by, json: season },
    "POST /activities/:activityId/invitation": { by },
    "POST /activities/:activityId/transfer": {
      by,
      json: { userId: params.userId },
    },
    "POST /activities/:activityId/members/:userId/approve": request,
    "POST /activities/:activityId/members/:userId/reject": request,
    "PUT /activities/:activityId/members/:userId/role": {
      by,
      json: { role: "admin" },
    },
    "DELETE /activities/:activityId/members/:userId": { by },
    "POST /activities/:activityId/notices": {
      by,
      json: { id: NEW_ID, title: "Sraz", body: "U loděnice." },
    },
    "DELETE /activities/:activityId/notices/:noticeId": { by },
    "GET /activities/:activityId/attendance": { by, query: JANUARY },
    "GET /activities/:activityId/attendance.csv": { by, query: JANUARY },
    "POST /activities/:activityId/sessions": {
      by,
      json: { date: "2027-01-21", startTime: "17:00", durationMin: 60, place },
    },
    "DELETE /sessions/:sessionId": { by, params: { sessionId: oneOff.id } },
    "PUT /sessions/:sessionId/cancellation": {
      by,
      json: { reason: "Povodeň" },
    },
    "DELETE /sessions/:sessionId/cancellation": { by },
    "PUT /sessions/:sessionId/water": { by, json: { waterC: 2.8 } },
    "PUT /sessions/:sessionId/attendances/:userId": { by },
    "DELETE /sessions/:sessionId/attendances/:userId": { by },
  };
}

function memberCalls({ stranger, seasonId, params }) {
  const { activityId, noticeId, code: invitation } = params;
  const area = { north: 51, south: 49, east: 15, west: 14 };
  const complaint = { reason: "other", details: "Není to pravda.", invitation };
  return {
    "GET /activities": {
      query: { ...area, q: "otu", kind: "coldWater", limit: 5, cursor: NEW_ID },
    },
    "GET /activities/:activityId": { query: { invitation } },
    "POST /activities/:activityId/join": { by: stranger, json: { invitation } },
    "GET /activities/:activityId/sessions": { query: { seasonId } },
    "GET /activities/:activityId/calendar.ics": { query: { invitation } },
    "GET /activities/:activityId/notices": { query: { cursor: 100 } },
    "POST /activities/:activityId/notices/read": { json: { noticeId } },
    "POST /activities/:activityId/reports": {
      json: { ...complaint, subject: "notice", subjectId: noticeId },
    },
    "POST /sessions/:sessionId/checkin": { json: FIX },
    "GET /ranking": { query: { activityId, seasonId } },
  };
}

function diaryCalls({ owner, params }) {
  const entry = entryFields({
    placeName: "Vltava",
    waterC: 3.5,
    airC: -2,
    airFromForecast: true,
    durationSec: 90,
    distanceM: 50,
    feelBefore: 2,
    feelAfter: 5,
    note: "Mlha nad vodou.",
    photoIds: [params.photoId],
  });
  const cursor = `2027-01-20T08:00:00.000Z_${NEW_ID}`;
  return {
    "POST /diary/entries": { json: { ...entry, id: NEW_ID } },
    "PUT /diary/entries/:entryId": { json: entry },
    "GET /diary/entries": { query: { ...JANUARY_SWIMS, cursor } },
    "GET /diary/imports/:sessionId": { by: owner },
    "GET /diary/statistics": { query: JANUARY_SWIMS },
    "GET /diary/highlights": { query: JANUARY_SWIMS },
    "POST /photos": { form: { photo: PHOTO } },
    "GET /forecast": { query: { lat: FIX.lat, lng: FIX.lng, at: entry.at } },
    "GET /export": { query: { ...JANUARY, format: "csv" } },
    "GET /export/count": { query: JANUARY },
  };
}

/** For a route such as `GET /ranking`. Unless listed above, a member calls it with real ids. */
export function validCall(route: string, furnished) {
  const { by = furnished.member, ...listed } =
    {
      ...accountCalls(furnished),
      ...organizerCalls(furnished),
      ...memberCalls(furnished),
      ...diaryCalls(furnished),
    }[route] ?? {};
  const params = Object.entries({
    ...furnished.params,
    ...listed.params,
  }).filter(([name]) => route.includes(`:${name}`));
  return {
    route,
    token: by.token,
    input: { ...listed, params: Object.fromEntries(params) },
  };
}
