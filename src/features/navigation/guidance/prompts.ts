import type { Step, TravelMode } from "@/src/services/types/router.types";

import { formatSpokenDistance } from "./formatSpokenDistance";
import { getUpcomingStepIndex } from "./measuredRoute";
import { MODE_PROFILES } from "../constants/guidance";
import { VOICE_STRINGS } from "../constants/strings";
import type {
  GuidanceContext,
  GuidanceResult,
  NavSession,
  PromptMark,
  PromptStage,
} from "../types/guidance.types";

const NOW_LEAD_TIME_S = 6;
const PREPARE_LEAD_TIME_S = 30;
const MIN_CONTINUE_DISTANCE_M = 1000;
const STAGE_ORDER: readonly PromptStage[] = ["continue", "prepare", "now"];

function getNowDistanceM(mode: TravelMode, speedMps: number): number {
  return Math.max(MODE_PROFILES[mode].minNowDistanceM, speedMps * NOW_LEAD_TIME_S);
}

export function getPrepareDistanceM(mode: TravelMode, speedMps: number): number {
  return Math.max(MODE_PROFILES[mode].minPrepareDistanceM, speedMps * PREPARE_LEAD_TIME_S);
}

/** Within this distance there is no time for a "prepare" prompt before the "now" prompt. */
function getImminentDistanceM(mode: TravelMode, speedMps: number): number {
  return 2 * getNowDistanceM(mode, speedMps);
}

function getDueStage(distanceM: number, mode: TravelMode, speedMps: number): PromptStage | null {
  if (distanceM <= getNowDistanceM(mode, speedMps)) return "now";
  if (distanceM <= getImminentDistanceM(mode, speedMps)) return null;
  const prepareDistanceM = getPrepareDistanceM(mode, speedMps);
  if (distanceM <= prepareDistanceM) return "prepare";
  return distanceM > Math.max(MIN_CONTINUE_DISTANCE_M, 2 * prepareDistanceM) ? "continue" : null;
}

function isAfter(mark: PromptMark, lastMark: PromptMark | null): boolean {
  if (!lastMark) return true;
  return mark.stepIndex === lastMark.stepIndex
    ? STAGE_ORDER.indexOf(mark.stage) > STAGE_ORDER.indexOf(lastMark.stage)
    : mark.stepIndex > lastMark.stepIndex;
}

/** Returns the step's instruction as the second clause of a sentence. */
function getClause({ maneuver, instruction }: Step): string {
  return maneuver === "arrive"
    ? VOICE_STRINGS.arriveClause
    : instruction.charAt(0).toLowerCase() + instruction.slice(1);
}

function getUpcomingManeuver({ progressM, speedMps }: NavSession, context: GuidanceContext) {
  const { route, stepOffsetsM } = context.measuredRoute;
  const stepIndex = getUpcomingStepIndex(context.measuredRoute, progressM);
  const distanceM = stepOffsetsM[stepIndex] - progressM;
  const stage = getDueStage(distanceM, route.request.mode, speedMps);
  return { stepIndex, step: route.steps[stepIndex], distanceM, stage };
}

function getNowText(stepIndex: number, speedMps: number, { measuredRoute }: GuidanceContext) {
  const { steps, request } = measuredRoute.route;
  const { instruction, distanceM } = steps[stepIndex];
  return distanceM <= getImminentDistanceM(request.mode, speedMps)
    ? VOICE_STRINGS.formatSequencePrompt(instruction, getClause(steps[stepIndex + 1]))
    : VOICE_STRINGS.formatNowPrompt(instruction);
}

/** Returns the prompt that is due for the upcoming maneuver, unless it has been given. */
export function addDuePrompt(session: NavSession, context: GuidanceContext): GuidanceResult {
  const { stepIndex, step, distanceM, stage } = getUpcomingManeuver(session, context);
  // The arrival prompt replaces the last step's "now" prompt.
  if (!stage || (stage === "now" && step.maneuver === "arrive")) return { session, prompts: [] };
  const mark = { stepIndex, stage };
  if (!isAfter(mark, session.lastPrompt)) return { session, prompts: [] };

  const distance = formatSpokenDistance(distanceM, context.units);
  const getText: Record<PromptStage, () => string> = {
    continue: () => VOICE_STRINGS.formatContinuePrompt(distance),
    prepare: () => VOICE_STRINGS.formatPreparePrompt(distance, getClause(step)),
    now: () => getNowText(stepIndex, session.speedMps, context),
  };
  return {
    session: { ...session, lastPrompt: mark },
    prompts: [{ text: getText[stage](), interrupts: stage !== "continue" }],
  };
}

/** Announces the upcoming maneuver at any distance, after the departure if that lies ahead. */
export function addOpeningPrompt(session: NavSession, context: GuidanceContext): GuidanceResult {
  const { stepIndex, step, distanceM, stage } = getUpcomingManeuver(session, context);
  const { steps, request } = context.measuredRoute.route;
  const departure = steps[0].instruction;
  const prepareText = VOICE_STRINGS.formatPreparePrompt(
    formatSpokenDistance(distanceM, context.units),
    getClause(step),
  );

  let text = prepareText;
  if (session.progressM === 0) {
    text =
      stage === "now"
        ? VOICE_STRINGS.formatSequencePrompt(departure, getClause(step))
        : `${VOICE_STRINGS.formatNowPrompt(departure)} ${prepareText}`;
  }
  // A "prepare" prompt within the next moments would only repeat this one.
  const replacesPrepare =
    distanceM <=
    getPrepareDistanceM(request.mode, session.speedMps) +
      MODE_PROFILES[request.mode].minPrepareDistanceM;
  const markedStage = stage ?? (replacesPrepare ? "prepare" : "continue");
  return {
    session: { ...session, lastPrompt: { stepIndex, stage: markedStage } },
    prompts: [{ text, interrupts: false }],
  };
}
