import type { Logger } from "pino";

import type { Config } from "./config";
import type { Services } from "./dependencies";
import { makeOpenMeteoForecast } from "./infra/forecast/openMeteoAdapter";
import { makeGoogleVerifier } from "./infra/google/googleAdapter";
import { makeSmtpMailer } from "./infra/mail/smtpAdapter";
import { makeGatewayPushSender } from "./infra/push/gatewaysAdapter";
import type { PushSender } from "./infra/push/pushSender";
import { makeDiskPhotoStorage } from "./infra/storage/diskAdapter";
import type { PhotoStorage } from "./infra/storage/photoStorage";
import { makeS3PhotoStorage } from "./infra/storage/s3Adapter";

const GOOGLE_KEYS_URL = "https://www.googleapis.com/oauth2/v3/certs";
const FCM_URL = "https://fcm.googleapis.com";

function makePhotoStorage(config: Config): PhotoStorage {
  if (!config.S3_BUCKET_URL) return makeDiskPhotoStorage(config.PHOTO_DIR);
  return makeS3PhotoStorage({
    bucketUrl: config.S3_BUCKET_URL,
    region: config.S3_REGION,
    accessKeyId: config.S3_ACCESS_KEY_ID,
    secretAccessKey: config.S3_SECRET_ACCESS_KEY,
  });
}

function makePushSender(config: Config, logger: Logger): PushSender {
  const { APNS_KEY_FILE: appleKey, FCM_ACCOUNT_FILE: googleAccount } = config;
  return makeGatewayPushSender({
    logger,
    apns: appleKey && {
      url: config.APNS_URL,
      privateKey: appleKey.export({ type: "pkcs8", format: "pem" }).toString(),
      keyId: config.APNS_KEY_ID,
      teamId: config.APNS_TEAM_ID,
      bundleId: config.APNS_BUNDLE_ID,
    },
    fcm: googleAccount && {
      url: FCM_URL,
      tokenUrl: googleAccount.token_uri,
      projectId: googleAccount.project_id,
      clientEmail: googleAccount.client_email,
      privateKey: googleAccount.private_key,
    },
  });
}

export function makeRealServices(config: Config, logger: Logger): Services {
  return {
    mailer: makeSmtpMailer({ url: config.SMTP_URL, from: config.MAIL_FROM }),
    pushSender: makePushSender(config, logger),
    photoStorage: makePhotoStorage(config),
    googleVerifier: makeGoogleVerifier({
      clientIds: config.GOOGLE_CLIENT_IDS,
      keysUrl: GOOGLE_KEYS_URL,
    }),
    forecast: config.FORECAST_URL
      ? makeOpenMeteoForecast(config.FORECAST_URL)
      : undefined,
  };
}
