import axios, { type AxiosResponse, isAxiosError } from "axios";

import { ApiError, problemOf } from "./apiProblem";

export const TIMEOUT_MS = 15_000;

type ApiClientOptions = {
  apiUrl: string;
  headers: Record<string, string>;
  onServerTime: (pragueTime: string) => void;
  onUnauthorized: () => void;
  onUnreachable: () => void;
};

export function makeApiClient({
  apiUrl,
  headers,
  onServerTime,
  onUnauthorized,
  onUnreachable,
}: ApiClientOptions) {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: TIMEOUT_MS,
    headers,
  });

  function observe(response: AxiosResponse): AxiosResponse {
    const serverTime = response.headers["prague-time"];
    if (typeof serverTime === "string") onServerTime(serverTime);
    if (response.status === 401) onUnauthorized();
    return response;
  }

  client.interceptors.response.use(observe, (error: unknown) => {
    if (isAxiosError(error) && error.response) observe(error.response);
    const problem = problemOf(error);
    if (problem.kind === "unreachable") onUnreachable();
    throw new ApiError(problem);
  });

  return client;
}
