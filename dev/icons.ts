// Makes the app's icons and splash from mark.svg. Run `npm run icons` after changing the mark.
import { readFile } from "node:fs/promises";
import { join } from "node:path";

import sharp from "sharp";

const ASSETS = join(import.meta.dirname, "../apps/mobile/assets");

const mark = await readFile(
  new URL(import.meta.resolve("@lednacek/brand/mark.svg")),
  "utf8",
);
const bird = mark.replace(/<rect [^>]+>/, "");
// Android may cut an adaptive icon down to a circle of 61 % of its width.
const adaptiveBird = reframe(bird, "-154 -128 820 820");

function reframe(svg: string, viewBox: string): string {
  return svg.replace(/viewBox="[^"]+"/, `viewBox="${viewBox}"`);
}

/** A white shape for the system to tint, with a hole for the eye. */
function silhouette(svg: string): string {
  const everywhere = 'x="-512" y="-512" width="1536" height="1536"';
  return svg
    .replace(/#[0-9a-f]{6}/g, "white")
    .replace(/(<circle [^>]+)white/, "$1black")
    .replace(
      /(<svg[^>]+>)(.+)<\/svg>/s,
      `$1<mask id="shape">$2</mask><rect ${everywhere} fill="white" mask="url(#shape)"/></svg>`,
    );
}

function draw(svg: string, size: number) {
  return sharp(Buffer.from(svg), { density: 300 })
    .resize(size)
    .png({ compressionLevel: 9 });
}

const pictures = {
  // The App Store refuses an icon with an alpha channel.
  "icon.png": draw(mark, 1024).removeAlpha(),
  "adaptive-icon.png": draw(adaptiveBird, 1024),
  "monochrome-icon.png": draw(silhouette(adaptiveBird), 1024),
  "notification-icon.png": draw(silhouette(reframe(bird, "70 72 400 400")), 96),
  "splash.png": draw(bird, 1024),
};

for (const [name, picture] of Object.entries(pictures)) {
  await picture.toFile(join(ASSETS, name));
}
