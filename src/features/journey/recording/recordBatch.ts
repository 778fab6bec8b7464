import { getCellsAround } from "@/src/features/fog/data/exploredCellsTable";
import type { Fix } from "@/src/services/types/location.types";
import type { ReverseGeocoder } from "@/src/services/types/reverseGeocoder.types";
import type { Settings } from "@/src/services/types/settings.types";

import { filterFixes, type FixFilterState } from "./fixFilter";
import { buildTrack, type TrackState } from "./trackBuilder";
import type { JourneyWriter } from "../data/JourneyWriter";

/** What recording carries from one batch to the next. */
export interface RecorderState {
  filter: FixFilterState | null;
  track: TrackState | null;
}

export const INITIAL_RECORDER_STATE: RecorderState = { filter: null, track: null };

interface RecordingOptions extends Pick<Settings, "fogEnabled" | "recordJourney"> {
  reverseGeocoder: ReverseGeocoder;
}

/**
 * Writes the cells, segments and countries of `fixes`, and resolves with the state for the next
 * batch. `fixes` is non-empty, with strictly increasing timestamps.
 */
export async function recordBatch(
  writer: JourneyWriter,
  previousState: RecorderState,
  fixes: readonly Fix[],
  { fogEnabled, recordJourney, reverseGeocoder }: RecordingOptions,
): Promise<RecorderState> {
  // Time runs backwards after a clock correction, and between the tracks of an imported file.
  const isInOrder = fixes[0].ts > (previousState.filter?.fix.ts ?? -Infinity);
  const state = isInOrder ? previousState : INITIAL_RECORDER_STATE;

  const { state: filter, acceptedFixes } = filterFixes(state.filter, fixes);
  if (fogEnabled) await writer.addCells(getCellsAround(acceptedFixes));
  if (!recordJourney) return { filter, track: null };

  const { state: track, segments, countryLookups } = buildTrack(state.track, acceptedFixes);
  for (const segment of segments) await writer.addSegment(segment);
  for (const { dayKey, point } of countryLookups) {
    const countryCode = reverseGeocoder.findCountryCode(point);
    if (countryCode) await writer.addCountryVisit({ dayKey, countryCode, firstSeen: point.ts });
  }
  return { filter, track };
}
