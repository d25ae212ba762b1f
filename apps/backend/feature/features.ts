import type { Job } from "../infra/jobs/job";
import { mailJob } from "../infra/jobs/mailJob";
import type { Feature } from "./feature";
import { authFeature } from "./auth";
import { accountFeature } from "./account";
import { guardianFeature } from "./guardian";
import { legalFeature } from "./legal";
import { activityFeature } from "./activity";
import { discoverFeature } from "./discover";
import { invitationFeature } from "./invitation";
import { sessionFeature } from "./session";
import { checkInFeature } from "./checkIn";
import { attendanceFeature } from "./attendance";
import { rankingFeature } from "./ranking";
import { homeFeature } from "./home";
import { membershipFeature } from "./membership";
import { noticeFeature } from "./notice";
import { notificationFeature } from "./notification";
import { calendarFeature } from "./calendar";
import { reportFeature } from "./report";
import { diaryFeature } from "./diary";
import { photoFeature } from "./photo";
import { forecastFeature } from "./forecast";
import { statisticsFeature } from "./statistics";
import { exportFeature } from "./export";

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

export const jobs: Job[] = [mailJob, ...features.flatMap((feature) => feature.jobs ?? [])];
