import type { Logger } from "pino";

import type { Connection } from "./infra/database/database";
import type { Forecast } from "./infra/forecast/forecast";
import type { GoogleVerifier } from "./infra/google/googleVerifier";
import type { Mailer } from "./infra/mail/mailer";
import type { PushSender } from "./infra/push/pushSender";
import type { PhotoStorage } from "./infra/storage/photoStorage";

export type Settings = {
  /** Where browsers and phones reach this server, with no slash at the end. */
  publicUrl: string;
  /** How many proxies of the operator's stand in front of the server. */
  trustedProxies: number;
  /** The app's pages in the stores, once it is published there. */
  appStoreUrl?: string;
  googlePlayUrl?: string;
  operator: { name: string; contact: string };
};

export type Services = {
  mailer: Mailer;
  pushSender: PushSender;
  photoStorage: PhotoStorage;
  googleVerifier: GoogleVerifier;
  /** Undefined where the operator has set none up. */
  forecast: Forecast | undefined;
};

/** All that the server takes from outside. An entry point or a test hands it in. */
export type Dependencies = Services & {
  database: Connection;
  clock: () => Date;
  logger: Logger;
  settings: Settings;
};
