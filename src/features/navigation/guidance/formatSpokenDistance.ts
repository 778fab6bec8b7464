import type { Units } from "@/src/services/types/settings.types";
import { METERS_PER_FOOT, METERS_PER_MILE } from "@/src/utils/format";

import { VOICE_STRINGS } from "../constants/strings";

function roundToStep(value: number, step: number): number {
  return Math.max(step, Math.round(value / step) * step);
}

function roundShortDistance(value: number): number {
  if (value < 100) return roundToStep(value, 10);
  return roundToStep(value, value < 500 ? 50 : 100);
}

function roundLongDistance(value: number): number {
  return roundToStep(value, value < 3 ? 0.5 : 1);
}

function formatMetric(distanceM: number): string {
  const meters = roundShortDistance(distanceM);
  return meters < 1000
    ? VOICE_STRINGS.formatMeters(meters)
    : VOICE_STRINGS.formatKilometers(roundLongDistance(distanceM / 1000));
}

function formatImperial(distanceM: number): string {
  const feet = roundShortDistance(distanceM / METERS_PER_FOOT);
  if (feet <= 1000) return VOICE_STRINGS.formatFeet(feet);
  const miles = distanceM / METERS_PER_MILE;
  const quarterCount = Math.round(miles * 4);
  return quarterCount < 4
    ? VOICE_STRINGS.quarterMiles[quarterCount - 1]
    : VOICE_STRINGS.formatMiles(roundLongDistance(miles));
}

/** Rounds to a value with a short spoken form: "250 metres", "500 feet", "half a mile". */
export function formatSpokenDistance(distanceM: number, units: Units): string {
  return units === "metric" ? formatMetric(distanceM) : formatImperial(distanceM);
}
