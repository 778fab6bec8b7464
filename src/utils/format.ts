import type { Units } from "@/src/services/types/settings.types";

/** A formatted number and its unit, for layouts that size them differently. */
export interface Quantity {
  value: string;
  unit: string;
}

export const METERS_PER_MILE = 1609.344;
export const METERS_PER_FOOT = 0.3048;
const MINUTES_PER_HOUR = 60;
const BYTE_UNITS = ["kB", "MB", "GB", "TB"];

const NUMBER_FORMATS = [0, 1, 2].map(
  (digits) =>
    new Intl.NumberFormat("en-GB", {
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    }),
);

/** Formats `value` with thousands separators: "1,284". */
export function formatNumber(value: number, fractionDigits: 0 | 1 | 2 = 0): string {
  return NUMBER_FORMATS[fractionDigits].format(value);
}

export function formatQuantity({ value, unit }: Quantity): string {
  return `${value} ${unit}`;
}

/** Keeps one decimal place while the rounded value is below 100. */
function formatMagnitude(value: number): string {
  return formatNumber(value, value < 99.95 ? 1 : 0);
}

/** Rounds to a step of 5 below 50, and to a step of 10 from there. */
function roundShortDistance(value: number): number {
  const step = value < 50 ? 5 : 10;
  return Math.round(value / step) * step;
}

/** Returns kilometers or miles whatever the magnitude, for totals. */
export function getLongDistanceQuantity(distanceM: number, units: Units): Quantity {
  const value = distanceM / (units === "metric" ? 1000 : METERS_PER_MILE);
  return {
    value: value === 0 ? "0" : formatMagnitude(value),
    unit: units === "metric" ? "km" : "mi",
  };
}

/** Returns meters below 1 km or feet below 0.1 mi, and kilometers or miles from there. */
export function getDistanceQuantity(distanceM: number, units: Units): Quantity {
  if (units === "metric") {
    const meters = roundShortDistance(distanceM);
    if (meters < 1000) return { value: String(meters), unit: "m" };
  } else if (distanceM < METERS_PER_MILE / 10) {
    return { value: String(roundShortDistance(distanceM / METERS_PER_FOOT)), unit: "ft" };
  }
  return getLongDistanceQuantity(distanceM, units);
}

export function formatDistance(distanceM: number, units: Units): string {
  return formatQuantity(getDistanceQuantity(distanceM, units));
}

/** Returns the whole minutes that the app shows for `durationS`: at least 1. */
export function roundToMinutes(durationS: number): number {
  return Math.max(1, Math.round(durationS / 60));
}

/** Returns minutes, hours, or both. The minimum is 1 min. */
export function getDurationQuantities(durationS: number): Quantity[] {
  const totalMinutes = roundToMinutes(durationS);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  return [
    ...(hours > 0 ? [{ value: String(hours), unit: "h" }] : []),
    ...(minutes > 0 ? [{ value: String(minutes), unit: "min" }] : []),
  ];
}

export function formatDuration(durationS: number): string {
  return getDurationQuantities(durationS).map(formatQuantity).join(" ");
}

/** Keeps two decimal places below 1, so that a short walk changes the explored area visibly. */
export function getAreaQuantity(areaKm2: number, units: Units): Quantity {
  const unit = units === "metric" ? "km²" : "mi²";
  const value = units === "metric" ? areaKm2 : areaKm2 / (METERS_PER_MILE / 1000) ** 2;
  if (value === 0) return { value: "0", unit };
  return { value: value < 0.995 ? formatNumber(value, 2) : formatMagnitude(value), unit };
}

export function formatArea(areaKm2: number, units: Units): string {
  return formatQuantity(getAreaQuantity(areaKm2, units));
}

/** Uses decimal units, as the storage settings of iOS and Android do. */
export function getBytesQuantity(byteCount: number): Quantity {
  if (byteCount === 0) return { value: "0", unit: "MB" };
  let value = Math.max(1, byteCount / 1000);
  let unitIndex = 0;
  while (value >= 999.5 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  const unit = BYTE_UNITS[unitIndex];
  const hasFraction = unit === "MB" ? value < 9.95 : unit !== "kB";
  return {
    value: hasFraction ? formatMagnitude(value) : formatNumber(value),
    unit,
  };
}

export function formatBytes(byteCount: number): string {
  return formatQuantity(getBytesQuantity(byteCount));
}
