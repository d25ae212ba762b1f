import type { AxiosInstance } from "axios";
import { createContext, type ReactNode, use, useMemo, useState } from "react";

import { makeApiClient } from "./apiClient";
import { makePragueClock, type PragueClock } from "./pragueClock";

type Connection = {
  client: AxiosInstance;
  headers: Record<string, string>;
  clock: PragueClock;
};

const ApiContext = createContext<Connection | null>(null);

type ApiProviderProps = {
  apiUrl: string;
  token: string | null;
  onTokenRefused: (token: string) => void;
  children: ReactNode;
};

export function ApiProvider({
  apiUrl,
  token,
  onTokenRefused,
  children,
}: ApiProviderProps) {
  const [clock] = useState(makePragueClock);

  const connection = useMemo(() => {
    const headers: Connection["headers"] = token
      ? { Authorization: `Bearer ${token}` }
      : {};
    const client = makeApiClient({
      apiUrl,
      headers,
      onServerTime: clock.set,
      onUnauthorized: () => {
        if (token) onTokenRefused(token);
      },
    });
    return { client, headers, clock };
  }, [apiUrl, token, onTokenRefused, clock]);

  return <ApiContext value={connection}>{children}</ApiContext>;
}

export function useConnection(): Connection {
  const connection = use(ApiContext);
  if (!connection) throw new Error("ApiProvider is missing");
  return connection;
}
