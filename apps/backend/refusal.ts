import { t } from "@lednacek/i18n";
import type { RefusalBody } from "@lednacek/types/refusal";
import type { ContentfulStatusCode } from "hono/utils/http-status";

/** Thrown to answer with a Czech message. Any other error is a fault of the server. */
export class Refusal extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly body: RefusalBody,
    readonly headers: Record<string, string> = {},
  ) {
    super(body.code);
  }
}

export function forbidden(code: string, message: string): Refusal {
  return new Refusal(403, { code, message });
}

export function notFound(message: string = t("server:notFound")): Refusal {
  return new Refusal(404, { code: "notFound", message });
}

/** A well-formed request that the present state does not allow. */
export function notPossible(code: string, message: string): Refusal {
  return new Refusal(422, { code, message });
}

export function invalid(fields: Record<string, string>): Refusal {
  const [message = t("validation:invalid")] = Object.values(fields);
  return new Refusal(422, { code: "invalid", message, fields });
}
