import type { Job } from "../infra/jobs/job";
import { mailJob } from "../infra/jobs/mailJob";
import { releaseAbandonedJob } from "../infra/jobs/releaseAbandonedJob";
import { accountFeature } from "./account";
import { activityFeature } from "./activity";
import { attendanceFeature } from "./attendance";
import { authFeature } from "./auth";
import { calendarFeature } from "./calendar";
import { checkInFeature } from "./checkIn";
import { diaryFeature } from "./diary";
import { discoverFeature } from "./discover";
import { exportFeature } from "./export";
import type { Feature } from "./feature";
import { forecastFeature } from "./forecast";
import { guardianFeature } from "./guardian";
import { homeFeature } from "./home";
import { invitationFeature } from "./invitation";
import { legalFeature } from "./legal";
import { membershipFeature } from "./membership";
import { noticeFeature } from "./notice";
import { notificationFeature } from "./notification";
import { photoFeature } from "./photo";
import { rankingFeature } from "./ranking";
import { reportFeature } from "./report";
import { sessionFeature } from "./session";
import { statisticsFeature } from "./statistics";

export const features: Feature[] = [
  authFeature,
  accountFeature,
  guardianFeature,
  legalFeature,
  activityFeature,
  discoverFeature,
  invitationFeature,
  sessionFeature,
  checkInFeature,
  attendanceFeature,
  rankingFeature,
  homeFeature,
  membershipFeature,
  noticeFeature,
  notificationFeature,
  calendarFeature,
  reportFeature,
  diaryFeature,
  photoFeature,
  forecastFeature,
  statisticsFeature,
  exportFeature,
];

export const jobs: Job[] = [
  mailJob,
  releaseAbandonedJob,
  ...features.flatMap((feature) => feature.jobs ?? []),
];
