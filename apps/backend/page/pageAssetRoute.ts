import { readFileSync } from "node:fs";
import { createRequire } from "node:module";

import { Hono } from "hono";

const { resolve } = createRequire(import.meta.url);

const ASSETS = [
  {
    name: "mark.svg",
    type: "image/svg+xml",
    source: "@lednacek/brand/mark.svg",
  },
  {
    name: "regular.ttf",
    type: "font/ttf",
    source: "@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf",
  },
  {
    name: "bold.ttf",
    type: "font/ttf",
    source: "@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf",
  },
];

export function makePageAssetRoute(): Hono {
  const route = new Hono();
  for (const { name, type, source } of ASSETS) {
    const bytes = new Uint8Array(readFileSync(resolve(source)));
    const headers = {
      "Content-Type": type,
      "Cache-Control": "public, max-age=86400",
    };
    route.get(`/page/${name}`, (context) => context.body(bytes, 200, headers));
  }
  return route;
}
