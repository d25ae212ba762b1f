import { t } from "./index";

// Written by hand: what Intl prints on a phone varies with its system.
const SPACE = "\u00a0";
const MINUS = "−";

/** `1 050`, or `−4,0` with one decimal. */
export function formatNumber(value: number, decimals = 0): string {
  const size = roundedSize(value, decimals);
  const digits = size
    .toFixed(decimals)
    .replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, SPACE))
    .replace(".", ",");
  return value < 0 && size > 0 ? MINUS + digits : digits;
}

/** `+1,6`, `−0,4` or `0,0`. */
export function formatChange(value: number, decimals = 1): string {
  const isRise = value > 0 && roundedSize(value, decimals) > 0;
  return (isRise ? "+" : "") + formatNumber(value, decimals);
}

/** `4,5 °C` */
export function formatTemperature(celsius: number): string {
  return `${formatNumber(celsius, 1)}${SPACE}°C`;
}

/** `3,4 až 6,8 °C` */
export function formatTemperatureRange(min: number, max: number): string {
  if (min === max) return formatTemperature(max);
  return t("format:span", {
    from: formatNumber(min, 1),
    to: formatTemperature(max),
  });
}

/** `86 %` for 85.7. */
export function formatPercent(percent: number): string {
  return `${formatNumber(percent)}${SPACE}%`;
}

/** `1 050 m`, however long. */
export function formatMetres(metres: number): string {
  return `${formatNumber(metres)}${SPACE}m`;
}

/** How far away something is: `320 m`, `2,0 km` or `186 km`. */
export function formatDistance(metres: number): string {
  if (Math.round(metres) < 1000) return formatMetres(metres);
  return `${formatNumber(metres / 1000, metres < 100_000 ? 1 : 0)}${SPACE}km`;
}

/** `3:20`, or `1:05:00` from an hour up. */
export function formatDuration(seconds: number): string {
  const total = Math.round(seconds);
  const hours = Math.floor(total / 3600);
  const minutes = Math.floor(total / 60) % 60;
  if (hours === 0) return `${minutes}:${twoDigits(total % 60)}`;
  return `${hours}:${twoDigits(minutes)}:${twoDigits(total % 60)}`;
}

// toFixed alone rounds 4.35 down, because it is stored as 4.3499….
function roundedSize(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return Math.round(Math.abs(value) * scale) / scale;
}

function twoDigits(value: number): string {
  return String(value).padStart(2, "0");
}
