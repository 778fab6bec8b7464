import type { Fix } from "@/src/services/types/location.types";

export function isValidFix({ lat, lon, accuracyM, ts }: Fix): boolean {
  return (
    [lat, lon, accuracyM, ts].every(Number.isFinite) &&
    Math.abs(lat) <= 90 &&
    Math.abs(lon) <= 180 &&
    accuracyM > 0 &&
    // A receiver without a solution reports exactly (0, 0).
    (lat !== 0 || lon !== 0)
  );
}

/** iOS reports an unknown speed or heading as a negative number. */
function isKnownValue(value: number | undefined): value is number {
  return value !== undefined && Number.isFinite(value) && value >= 0;
}

function omitUnknownValues({ speedMps, headingDegrees, ...fix }: Fix): Fix {
  return {
    ...fix,
    ...(isKnownValue(speedMps) && { speedMps }),
    ...(isKnownValue(headingDegrees) && { headingDegrees: headingDegrees % 360 }),
  };
}

/**
 * Returns the valid fixes of `batch` that are newer than `afterTs`, oldest first. Of fixes with
 * the same timestamp, only the most accurate one is kept.
 */
export function cleanFixes(batch: readonly Fix[], afterTs: number): Fix[] {
  return batch
    .filter((fix) => isValidFix(fix) && fix.ts > afterTs)
    .sort((first, second) => first.ts - second.ts || first.accuracyM - second.accuracyM)
    .filter((fix, index, sortedFixes) => fix.ts !== sortedFixes[index - 1]?.ts)
    .map(omitUnknownValues);
}
