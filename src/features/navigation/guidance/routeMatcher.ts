/**
 * Multiple hypothesis tracking along the route. Each hypothesis is a constant-velocity Kalman
 * filter. A fix either updates a hypothesis, is skipped by it as an outlier, or starts a new one,
 * each at a cost; the cheapest hypothesis is the match. Progress therefore stays on the current
 * part of a route that overlaps itself, and moves elsewhere only on sustained evidence.
 */
import type { Fix } from "@/src/services/types/location.types";
import type { TravelMode } from "@/src/services/types/router.types";
import type { LineProjection } from "@/src/utils/geo/measuredLine";

import { MODE_PROFILES } from "../constants/guidance";
import type { Hypothesis, RouteMatch } from "../types/guidance.types";

const MAX_HYPOTHESIS_COUNT = 5;
const MERGE_DISTANCE_M = 15;
/** After a longer gap the last speed says nothing about the position. */
const MAX_PREDICTION_MS = 120_000;

// Lower limits of the error model. The lateral one includes the road's width and the map's error.
const MIN_ALONG_DEVIATION_M = 8;
const MIN_LATERAL_DEVIATION_M = 12;

const OUTLIER_COST = 12;
/** More than two outliers and less than three: a jump is accepted on its third fix. */
const RESTART_COST = 25;
/** Added per fix to all but the best hypothesis, so that noise alone never replaces it. */
const HYSTERESIS_COST = 2;
/** Moving backwards along the route is more likely moving forwards on a part beside it. */
const MAX_REGRESSION_COST = 8;
const REGRESSION_SCALE_M = 12;
const REGRESSION_DECAY = 0.97;
const MAX_RELATIVE_COST = 2 * RESTART_COST;
const SKIP_COST_WEIGHT = 3;
const SKIP_SCALE_M = 30;

/** Prefers the part of the route nearest to the expected offset, however uncertain that is. */
function getSkipCost(skippedDistanceM: number): number {
  return SKIP_COST_WEIGHT * Math.log1p(Math.abs(skippedDistanceM) / SKIP_SCALE_M);
}

function getLateralCost({ distanceM }: LineProjection, fix: Fix): number {
  return (distanceM / Math.max(MIN_LATERAL_DEVIATION_M, fix.accuracyM)) ** 2;
}

function getMeasurementVariance(fix: Fix): number {
  return Math.max(MIN_ALONG_DEVIATION_M, fix.accuracyM) ** 2;
}

function createHypothesis(
  projection: LineProjection,
  fix: Fix,
  mode: TravelMode,
  cost: number,
): Hypothesis {
  return {
    offsetM: projection.offsetM,
    speedMps: fix.speedMps ?? 0,
    offsetVariance: getMeasurementVariance(fix),
    covariance: 0,
    speedVariance: MODE_PROFILES[mode].initialSpeedDeviationMps ** 2,
    regressionM: 0,
    cost: cost + getLateralCost(projection, fix),
    explainsFix: true,
  };
}

function predictHypothesis(hypothesis: Hypothesis, elapsedS: number, mode: TravelMode): Hypothesis {
  const { offsetM, speedMps, offsetVariance, covariance, speedVariance, cost } = hypothesis;
  const addedSpeedVariance = MODE_PROFILES[mode].accelerationNoise * elapsedS;
  return {
    offsetM: offsetM + speedMps * elapsedS,
    speedMps,
    offsetVariance:
      offsetVariance +
      elapsedS * (2 * covariance + elapsedS * (speedVariance + addedSpeedVariance / 3)),
    covariance: covariance + elapsedS * (speedVariance + addedSpeedVariance / 2),
    speedVariance: speedVariance + addedSpeedVariance,
    regressionM: Math.max(0, hypothesis.regressionM) * REGRESSION_DECAY - speedMps * elapsedS,
    cost: cost > 0 ? cost + HYSTERESIS_COST : 0,
    explainsFix: false,
  };
}

function updateHypothesis(predicted: Hypothesis, projection: LineProjection, fix: Fix): Hypothesis {
  const innovationM = projection.offsetM - predicted.offsetM;
  const innovationVariance = predicted.offsetVariance + getMeasurementVariance(fix);
  const offsetGain = predicted.offsetVariance / innovationVariance;
  const speedGain = predicted.covariance / innovationVariance;
  const speedMps = predicted.speedMps + speedGain * innovationM;
  const speedVariance = predicted.speedVariance - speedGain * predicted.covariance;
  const regressionM = Math.max(0, predicted.regressionM - offsetGain * innovationM);

  return {
    offsetM: predicted.offsetM + offsetGain * innovationM,
    speedMps,
    offsetVariance: (1 - offsetGain) * predicted.offsetVariance,
    covariance: (1 - offsetGain) * predicted.covariance,
    speedVariance,
    regressionM,
    cost:
      predicted.cost +
      getLateralCost(projection, fix) +
      Math.max(innovationM ** 2 / innovationVariance, getSkipCost(innovationM)) +
      Math.min(MAX_REGRESSION_COST, (regressionM / REGRESSION_SCALE_M) ** 2),
    explainsFix: true,
  };
}

/** Keeps the cheapest distinct hypotheses, with costs relative to the best one. */
function pruneHypotheses(candidates: Hypothesis[]): Hypothesis[] {
  candidates.sort((first, second) => first.cost - second.cost);
  const bestCost = candidates[0].cost;
  const hypotheses: Hypothesis[] = [];
  for (const candidate of candidates) {
    if (candidate.cost - bestCost > MAX_RELATIVE_COST) break;
    const isDuplicate = hypotheses.some(
      ({ offsetM }) => Math.abs(offsetM - candidate.offsetM) < MERGE_DISTANCE_M,
    );
    if (!isDuplicate) hypotheses.push({ ...candidate, cost: candidate.cost - bestCost });
    if (hypotheses.length === MAX_HYPOTHESIS_COUNT) break;
  }
  return hypotheses;
}

interface MatchInput {
  fix: Fix;
  /** The non-empty projections of `fix` onto the route. */
  projections: readonly LineProjection[];
  mode: TravelMode;
  /** The expected offset when `match` is null. */
  progressM: number;
}

export function matchFix(
  match: RouteMatch | null,
  { fix, projections, mode, progressM }: MatchInput,
): RouteMatch {
  if (!match || fix.ts <= match.ts || fix.ts - match.ts > MAX_PREDICTION_MS) {
    const lastOffsetM = match?.hypotheses[0].offsetM ?? progressM;
    const candidates = projections.map((projection) =>
      createHypothesis(projection, fix, mode, getSkipCost(projection.offsetM - lastOffsetM)),
    );
    return { ts: fix.ts, hypotheses: pruneHypotheses(candidates) };
  }

  const candidates = projections.map((projection) =>
    createHypothesis(projection, fix, mode, RESTART_COST),
  );
  for (const hypothesis of match.hypotheses) {
    const predicted = predictHypothesis(hypothesis, (fix.ts - match.ts) / 1000, mode);
    candidates.push({ ...predicted, cost: predicted.cost + OUTLIER_COST });
    for (const projection of projections) {
      candidates.push(updateHypothesis(predicted, projection, fix));
    }
  }
  return { ts: fix.ts, hypotheses: pruneHypotheses(candidates) };
}
