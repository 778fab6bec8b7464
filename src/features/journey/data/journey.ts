import { selectAreaExploredSince } from "@/src/features/fog/data/exploredCellsTable";
import { memoizePerServices } from "@/src/services/memoizePerServices";
import type { Coordinate } from "@/src/types/geo.types";
import { toCoordinate } from "@/src/utils/geo/spherical";

import { getDayKey } from "./dayKeys";
import { getJourneyStore } from "./journeyStore";
import type { JourneyWriter } from "./JourneyWriter";
import { selectOverview } from "./overview";
import { selectDaySegments } from "./segmentsTable";
import { deleteRecorderState } from "../recording/recorderStateTable";
import type { Journey, JourneyServices, TrackPoint } from "../types/journey.types";

const OUTLINE_POINT_COUNT = 100;

/** Keeps both ends of each segment, and evenly spaced points between them. */
function createOutline(segments: readonly TrackPoint[][]): Coordinate[][] {
  const pointCount = segments.reduce((count, points) => count + points.length, 0);
  const stride = Math.ceil(pointCount / OUTLINE_POINT_COUNT);
  return segments.map((points) =>
    points
      .filter((_, index) => index % stride === 0 || index === points.length - 1)
      .map(toCoordinate),
  );
}

function createJourney(services: JourneyServices): Journey {
  const { clock, database, fileExchange } = services;
  const { runWrite, ...notifications } = getJourneyStore(services);

  /** Empties the write-ahead log afterwards, because it holds copies of the deleted rows. */
  async function runDeletion(task: (writer: JourneyWriter) => Promise<void>): Promise<void> {
    await runWrite(task);
    await database.executeScript("PRAGMA wal_checkpoint(TRUNCATE)");
  }

  return {
    ...notifications,
    getOverview: () =>
      database.runTransaction((snapshot) => selectOverview(snapshot, getDayKey(clock.getTime()))),
    getDaySegments: (dayKey) => selectDaySegments(database, dayKey),
    getDayOutline: async (dayKey) => createOutline(await selectDaySegments(database, dayKey)),
    getAreaExploredSince: (ts) => selectAreaExploredSince(database, ts),
    deleteDay: (dayKey) =>
      runDeletion(async (writer) => {
        await writer.deleteDay(dayKey);
        await deleteRecorderState(writer.transaction, dayKey);
      }),
    resetFog: () => runDeletion((writer) => writer.deleteCells()),
    async eraseAllData() {
      await runDeletion(async (writer) => {
        await writer.deleteAllDays();
        await writer.deleteCells();
        await deleteRecorderState(writer.transaction);
      });
      fileExchange.deleteTemporaryFiles();
    },
  };
}

export const getJourney = memoizePerServices(createJourney);
