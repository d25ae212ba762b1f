import type { Feature } from "../feature";
import { makeNoticeRoute } from "./noticeRoute";

export const noticeFeature: Feature = { routes: [makeNoticeRoute] };
