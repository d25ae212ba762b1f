import type { Point } from "./distance";

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
// Sign, degrees, and optionally minutes and seconds.
const ANGLE = `(-?)(${NUMBER})(?: ?°(?: ?(${NUMBER}) ?'(?: ?(${NUMBER}) ?")?)?)?`;
const TWO_ANGLES = new RegExp(`^${ANGLE}[ ,;]+${ANGLE}$`);

function toDegrees([sign, ...parts]: (string | undefined)[]): number {
  const [degrees = 0, minutes = 0, seconds = 0] = parts.map((part = "0") =>
    Number(part.replace(",", ".")),
  );
  const size = degrees + minutes / 60 + seconds / 3600;
  return sign ? -size : size;
}

function readAngles(typed: string): Point | null {
  const plain = typed
    .replace(/s\. ?š\.|v\. ?d\./gi, " ")
    .replace(/[−–]/g, "-")
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"');
  const match = TWO_ANGLES.exec(plain.replace(/[NSEW()\s]+/gi, " ").trim());
  if (!match) return null;

  const lat = toDegrees(match.slice(1, 5));
  const lng = toDegrees(match.slice(5, 9));
  return {
    lat: /s/i.test(plain) ? -Math.abs(lat) : lat,
    lng: /w/i.test(plain) ? -Math.abs(lng) : lng,
  };
}

/** Latitude and longitude as maps let people copy them, in decimal degrees or with minutes. */
export function readCoordinates(typed: string): Point | null {
  const point = readAngles(typed);
  const isOnEarth =
    point !== null && Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180;
  return isOnEarth ? point : null;
}

/** `50.03390N, 14.41040E`: exact to a metre, and every map's search takes it. */
export function writeCoordinates({ lat, lng }: Point): string {
  const latitude = Math.abs(lat).toFixed(5) + (lat < 0 ? "S" : "N");
  const longitude = Math.abs(lng).toFixed(5) + (lng < 0 ? "W" : "E");
  return `${latitude}, ${longitude}`;
}
