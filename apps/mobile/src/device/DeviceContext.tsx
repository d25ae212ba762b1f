import { createContext, type ReactNode, use } from "react";

import type { Device } from "./Device";

const DeviceContext = createContext<Device | null>(null);

type DeviceProviderProps = { device: Device; children: ReactNode };

export function DeviceProvider({ device, children }: DeviceProviderProps) {
  return <DeviceContext value={device}>{children}</DeviceContext>;
}

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error("useDevice needs a DeviceProvider above it.");
  return device;
}
