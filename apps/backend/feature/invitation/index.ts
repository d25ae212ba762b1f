import type { Feature } from "../feature";
import {
  makeInvitationPageRoute,
  makeInvitationRoute,
} from "./invitationRoute";

export const invitationFeature: Feature = {
  publicRoutes: [makeInvitationPageRoute],
  routes: [makeInvitationRoute],
};
