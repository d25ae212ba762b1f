import type { Settings } from "@lednacek/backend/dependencies";

export function devSettings(publicUrl: string): Settings {
  return {
    publicUrl,
    trustedProxies: 0,
    operator: { name: "Spolek Ledňáček", contact: "provoz@example.com" },
  };
}
