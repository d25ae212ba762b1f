import type { AxiosInstance } from "axios";
import {
  createContext,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useState,
} from "react";

import { useDevice } from "../device/DeviceContext";
import { makeApiClient } from "./apiClient";
import { makeOnlineWatch } from "./onlineWatch";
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
  const { network } = useDevice();
  const [clock] = useState(makePragueClock);
  const [onlineWatch] = useState(() => makeOnlineWatch(apiUrl));

  useEffect(() => onlineWatch.follow(network), [onlineWatch, network]);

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
      onUnreachable: onlineWatch.checkServer,
    });
    return { client, headers, clock };
  }, [apiUrl, token, onTokenRefused, clock, onlineWatch]);

  return <ApiContext value={connection}>{children}</ApiContext>;
}

export function useConnection(): Connection {
  const connection = use(ApiContext);
  if (!connection) throw new Error("ApiProvider is missing");
  return connection;
}
