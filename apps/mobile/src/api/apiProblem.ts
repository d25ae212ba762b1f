import { t } from "@lednacek/i18n";
import { type RefusalBody, refusalSchema } from "@lednacek/types/refusal";
import { isAxiosError } from "axios";

/** Why a call failed. Every `message` is Czech and fit to show. */
export type ApiProblem =
  | {
      kind: "unreachable" | "timeout" | "server" | "unexpected";
      message: string;
    }
  | ({ kind: "refused"; status: number } & RefusalBody);

/** Takes the place of axios's error, which holds the token and the request's body. */
export class ApiError extends Error {
  readonly problem: ApiProblem;

  constructor(problem: ApiProblem) {
    super(problem.message);
    this.problem = problem;
  }
}

export function problemOf(error: unknown): ApiProblem {
  if (error instanceof ApiError) return error.problem;
  if (!isAxiosError(error)) return failure("unexpected");
  if (error.code === "ECONNABORTED" || error.code === "ETIMEDOUT") {
    return failure("timeout");
  }
  if (!error.response?.status) return failure("unreachable");

  const { status, data } = error.response;
  const refusal = refusalSchema.safeParse(decoded(data));
  if (!refusal.success) return failure("server");
  return { kind: "refused", status, ...refusal.data };
}

function failure(kind: Exclude<ApiProblem["kind"], "refused">): ApiProblem {
  return { kind, message: t(`problem.${kind}`) };
}

/** A call that asks for a file gets its refusal as bytes too. */
function decoded(body: unknown): unknown {
  if (!(body instanceof ArrayBuffer || ArrayBuffer.isView(body))) return body;
  try {
    return JSON.parse(new TextDecoder().decode(body));
  } catch {
    return undefined;
  }
}
