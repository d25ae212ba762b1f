import type { AxiosInstance } from "axios";

import { useConnection } from "./ApiContext";

/** Calls the server as whoever is signed in. Read its failures with `problemOf`. */
export function useApi(): AxiosInstance {
  return useConnection().client;
}
