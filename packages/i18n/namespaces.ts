import account from "./locales/cs/account.json";
import activity from "./locales/cs/activity.json";
import attendance from "./locales/cs/attendance.json";
import auth from "./locales/cs/auth.json";
import calendar from "./locales/cs/calendar.json";
import checkIn from "./locales/cs/checkIn.json";
import common from "./locales/cs/common.json";
import device from "./locales/cs/device.json";
import diary from "./locales/cs/diary.json";
import discover from "./locales/cs/discover.json";
import diaryExport from "./locales/cs/export.json";
import format from "./locales/cs/format.json";
import guardian from "./locales/cs/guardian.json";
import home from "./locales/cs/home.json";
import invitation from "./locales/cs/invitation.json";
import legal from "./locales/cs/legal.json";
import membership from "./locales/cs/membership.json";
import notice from "./locales/cs/notice.json";
import notification from "./locales/cs/notification.json";
import photo from "./locales/cs/photo.json";
import ranking from "./locales/cs/ranking.json";
import report from "./locales/cs/report.json";
import server from "./locales/cs/server.json";
import session from "./locales/cs/session.json";
import share from "./locales/cs/share.json";
import statistics from "./locales/cs/statistics.json";
import validation from "./locales/cs/validation.json";

export const namespaces = {
  account,
  activity,
  attendance,
  auth,
  calendar,
  checkIn,
  common,
  device,
  diary,
  discover,
  export: diaryExport,
  format,
  guardian,
  home,
  invitation,
  legal,
  membership,
  notice,
  notification,
  photo,
  ranking,
  report,
  server,
  session,
  share,
  statistics,
  validation,
};
