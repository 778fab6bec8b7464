import { millisecondsInDay } from "date-fns/constants";

import type { DayKey } from "../types/journey.types";

function padNumber(value: number, length: number): string {
  return String(value).padStart(length, "0");
}

/** Returns the date of epoch milliseconds `ts` in the device's current time zone. */
export function getDayKey(ts: number): DayKey {
  const date = new Date(ts);
  return `${padNumber(date.getFullYear(), 4)}-${padNumber(date.getMonth() + 1, 2)}-${padNumber(date.getDate(), 2)}`;
}

/** Counts calendar days from 1970-01-01. It parses as UTC, so daylight saving has no effect. */
export function getDayNumber(dayKey: DayKey): number {
  return Date.parse(dayKey) / millisecondsInDay;
}
