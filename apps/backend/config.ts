import { createPrivateKey } from "node:crypto";
import { readFileSync } from "node:fs";

import { z } from "zod";

import type { Settings } from "./dependencies";

const webAddress = z
  .url({ protocol: /^https?$/ })
  .overwrite((url) => url.replace(/\/$/, ""));

/** A setting that names a file, giving what `read` makes of the file's text. */
function fileSetting<Content>(read: (text: string) => Content) {
  return z.string().transform((path, context) => {
    try {
      return read(readFileSync(path, "utf8"));
    } catch {
      context.addIssue(`cannot read the expected content from ${path}`);
      return z.NEVER;
    }
  });
}

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string().refine(createPrivateKey),
  token_uri: webAddress,
});

export const databaseConfigSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must start with postgres://"),
});

const SETTINGS_THAT_GO_TOGETHER = [
  ["S3_BUCKET_URL", "S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY"],
  ["APNS_KEY_FILE", "APNS_KEY_ID", "APNS_TEAM_ID", "APNS_BUNDLE_ID"],
] as const;

export const configSchema = databaseConfigSchema
  .extend({
    // A request can wait this long for a connection and again for an answer. Phones wait 15 s.
    DATABASE_TIMEOUT_MS: z.coerce.number().int().min(100).default(6000),
    PORT: z.coerce.number().int().min(0).max(65_535),
    HOST: z.string().optional(),
    PUBLIC_URL: webAddress,
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().includes("@"),
    PHOTO_DIR: z.string().default(""),
    TRUSTED_PROXIES: z.coerce.number().int().min(0).default(0),
    LOG_LEVEL: z.enum(["info", "warn", "error"]).default("info"),
    OPERATOR_NAME: z.string().optional(),
    OPERATOR_CONTACT: z.email().optional(),
    APP_STORE_URL: webAddress.optional(),
    GOOGLE_PLAY_URL: webAddress.optional(),
    GOOGLE_CLIENT_IDS: z
      .string()
      .transform((list) => list.trim().split(/\s*,\s*/))
      .default([]),
    FORECAST_URL: webAddress.optional(),
    S3_BUCKET_URL: webAddress.optional(),
    S3_REGION: z.string().default("us-east-1"),
    S3_ACCESS_KEY_ID: z.string().default(""),
    S3_SECRET_ACCESS_KEY: z.string().default(""),
    APNS_KEY_FILE: fileSetting(createPrivateKey).optional(),
    APNS_KEY_ID: z.string().default(""),
    APNS_TEAM_ID: z.string().default(""),
    APNS_BUNDLE_ID: z.string().default(""),
    APNS_URL: webAddress.default("https://api.push.apple.com"),
    FCM_ACCOUNT_FILE: fileSetting((text) =>
      serviceAccountSchema.parse(JSON.parse(text)),
    ).optional(),
  })
  .superRefine((config, context) => {
    const refuse = (name: string, message: string) =>
      context.addIssue({ code: "custom", path: [name], message });
    if (!config.PHOTO_DIR && !config.S3_BUCKET_URL)
      refuse("PHOTO_DIR", "not set, and neither is S3_BUCKET_URL");
    for (const names of SETTINGS_THAT_GO_TOGETHER) {
      const given = names.find((name) => config[name]);
      const missing = names.find((name) => !config[name]);
      if (given && missing) refuse(missing, `not set, though ${given} is`);
    }
  });

export type Config = z.infer<typeof configSchema>;

/** Reads the environment, or ends the process with a line for each wrong setting. */
export function readConfig<Values>(schema: z.ZodType<Values>): Values {
  const given = Object.fromEntries(
    Object.entries(process.env).filter(([, value]) => value),
  );
  const { localeError } = z.locales.en();
  const result = schema.safeParse(given, {
    error: (issue) =>
      given[String(issue.path?.[0])] ? localeError(issue) : "not set",
  });
  if (result.success) return result.data;

  for (const { path, message } of result.error.issues)
    console.error(`${path.join(".")}: ${message}`);
  return process.exit(1);
}

/** For a setting that looks right and fails when it is tried: names it and ends the process. */
export function blameSetting(...names: (keyof Config)[]) {
  return (error: NodeJS.ErrnoException): never => {
    // A host with several addresses fails with a code and no message.
    console.error(`${names.join(" or ")}: ${error.message || error.code}`);
    return process.exit(1);
  };
}

/** Where no operator is named, the pages name the server's host and the sender of its mails. */
export function settingsOf(config: Config): Settings {
  return {
    publicUrl: config.PUBLIC_URL,
    trustedProxies: config.TRUSTED_PROXIES,
    appStoreUrl: config.APP_STORE_URL,
    googlePlayUrl: config.GOOGLE_PLAY_URL,
    operator: {
      name: config.OPERATOR_NAME ?? new URL(config.PUBLIC_URL).hostname,
      contact:
        config.OPERATOR_CONTACT ?? config.MAIL_FROM.replace(/^.*<|>$/g, ""),
    },
  };
}
