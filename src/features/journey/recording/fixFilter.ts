import type { Fix } from "@/src/services/types/location.types";
import { getDistanceM } from "@/src/utils/geo/spherical";

const MAX_ACCURACY_M = 50;
export const MAX_SPEED_MPS = 70;
/** A longer time between two fixes is a loss of signal. */
export const MAX_FIX_INTERVAL_MS = 120_000;

/** The latest accurate fix. If it was rejected, the next batch may still confirm it. */
export interface FixFilterState {
  fix: Fix;
  isAccepted: boolean;
}

export function isAccurate(fix: Fix): boolean {
  return fix.accuracyM <= MAX_ACCURACY_M;
}

export function getImpliedSpeedMps(from: Fix, to: Fix): number {
  return getDistanceM(from, to) / ((to.ts - from.ts) / 1000);
}

/** The relation between two consecutive fixes. */
type Evidence = "confirming" | "contradicting" | "none";

function getEvidence(from: Fix | undefined, to: Fix | undefined): Evidence {
  if (!from || !to) return "none";
  if (getImpliedSpeedMps(from, to) > MAX_SPEED_MPS) return "contradicting";
  return to.ts - from.ts <= MAX_FIX_INTERVAL_MS ? "confirming" : "none";
}

function isPlausible(fix: Fix, before: Evidence, after: Evidence): boolean {
  if ((fix.speedMps ?? 0) > MAX_SPEED_MPS) return false;
  if (before === "confirming" || after === "confirming") return true;
  return before !== "contradicting" && after !== "contradicting";
}

/**
 * Drops inaccurate fixes, isolated jumps and flights. A fix counts when a recent neighbor is within
 * reach at `MAX_SPEED_MPS`, or when neither neighbor is out of reach. `batch` has strictly
 * increasing timestamps that follow `state.fix`.
 */
export function filterFixes(
  state: FixFilterState | null,
  batch: readonly Fix[],
): { state: FixFilterState | null; acceptedFixes: Fix[] } {
  const fixes = batch.filter(isAccurate);
  if (fixes.length === 0) return { state, acceptedFixes: [] };

  const acceptedFixes: Fix[] = [];
  let before = getEvidence(state?.fix, fixes[0]);
  if (state && !state.isAccepted && isPlausible(state.fix, "contradicting", before)) {
    acceptedFixes.push(state.fix);
  }
  fixes.forEach((fix, index) => {
    const after = getEvidence(fix, fixes[index + 1]);
    if (isPlausible(fix, before, after)) acceptedFixes.push(fix);
    before = after;
  });

  const lastFix = fixes[fixes.length - 1];
  return { state: { fix: lastFix, isAccepted: acceptedFixes.at(-1) === lastFix }, acceptedFixes };
}
