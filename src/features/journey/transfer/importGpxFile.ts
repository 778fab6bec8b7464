import { getCellsAround } from "@/src/features/fog/data/exploredCellsTable";
import { cleanFixes, isValidFix } from "@/src/services/location/cleanFixes";
import type { PickedFile } from "@/src/services/types/fileExchange.types";
import type { Fix } from "@/src/services/types/location.types";
import type { Services } from "@/src/services/types/services.types";

import { type GpxPoint, readGpx } from "./gpxReader";
import type { ReportProgress } from "./progress";
import { TransferError } from "./transferError";
import type { JourneyWriter } from "../data/JourneyWriter";
import { isAccurate } from "../recording/fixFilter";
import { INITIAL_RECORDER_STATE, recordBatch } from "../recording/recordBatch";

const DEFAULT_ACCURACY_M = 10;
/** Devices without a set clock and route planners write times from 1970 or earlier. */
const MIN_TS = Date.UTC(1980, 0, 1);
const BATCH_FIX_COUNT = 2000;

/** Untimed fixes are dated `importTime`. One time repeated on every point counts as no time. */
function splitByTiming(points: readonly GpxPoint[], importTime: number) {
  const hasConstantTime = points.length > 2 && points.every(({ ts }) => ts === points[0].ts);
  const timedFixes: Fix[] = [];
  const untimedFixes: Fix[] = [];
  for (const { lat, lon, ts, accuracyM = DEFAULT_ACCURACY_M } of points) {
    const isTimed = ts !== undefined && ts >= MIN_TS && !hasConstantTime;
    if (isTimed) timedFixes.push({ lat, lon, accuracyM, ts });
    else untimedFixes.push({ lat, lon, accuracyM, ts: importTime });
  }
  return {
    timedFixes: cleanFixes(timedFixes, 0),
    untimedFixes: untimedFixes.filter((fix) => isValidFix(fix) && isAccurate(fix)),
  };
}

/** Records the file's points by the rules for live fixes. Untimed points clear fog only. */
export async function importGpxFile(
  writer: JourneyWriter,
  file: PickedFile,
  { clock, reverseGeocoder }: Pick<Services, "clock" | "reverseGeocoder">,
  reportProgress: ReportProgress,
): Promise<void> {
  const options = { fogEnabled: true, recordJourney: true, reverseGeocoder };
  let state = INITIAL_RECORDER_STATE;
  let pointCount = 0;
  let hasUsablePoint = false;

  await readGpx(file, async (parts, readFraction) => {
    for (const { points, isSegmentStart } of parts) {
      const { timedFixes, untimedFixes } = splitByTiming(points, clock.getTime());
      pointCount += points.length;
      hasUsablePoint ||= untimedFixes.length > 0;
      if (isSegmentStart) state = { ...state, track: null };
      await writer.addCells(getCellsAround(untimedFixes));
      for (let start = 0; start < timedFixes.length; start += BATCH_FIX_COUNT) {
        const batch = timedFixes.slice(start, start + BATCH_FIX_COUNT);
        state = await recordBatch(writer, state, batch, options);
        hasUsablePoint ||= state.track !== null;
        await reportProgress(readFraction);
      }
    }
    await reportProgress(readFraction);
  });
  if (pointCount === 0) throw new TransferError("empty", "GPX file has no track or route points");
  if (!hasUsablePoint) {
    const message = `None of the ${pointCount} points passes the accuracy and speed rules`;
    throw new TransferError("noUsablePoints", message);
  }
}
