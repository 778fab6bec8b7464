import { PbfReader, PbfWriter } from "pbf";

import type { SqlExecutor } from "@/src/database/database.types";
import {
  selectExploredCellPage,
  selectExploredTotals,
} from "@/src/features/fog/data/exploredCellsTable";
import { insertSavedPlace, selectSavedPlaces } from "@/src/features/place/storage/savedPlacesTable";
import type { PickedFile } from "@/src/services/types/fileExchange.types";

import { readBackupBody, wrapBackupBody } from "./backupContainer";
import { type BackupSummary, readRecord, writeRecord } from "./backupRecords";
import type { ReportProgress } from "./progress";
import { selectEarnedAchievements } from "../data/achievementsTable";
import { selectCompletedRoutes, selectCountryVisits, selectDays } from "../data/daysTable";
import type { JourneyWriter } from "../data/JourneyWriter";
import { selectDaySegments } from "../data/segmentsTable";

const CELLS_PER_RECORD = 2000;
/** The share of the progress bar that the tracks take; the cells take the rest. */
const TRACK_PROGRESS_FRACTION = 0.6;

/** `snapshot` must be a transaction, so that the file is consistent while recording goes on. */
export async function createBackup(
  snapshot: SqlExecutor,
  createdAt: number,
  reportProgress: ReportProgress,
): Promise<Uint8Array<ArrayBuffer>> {
  const pbf = new PbfWriter();
  const summary: BackupSummary = {
    createdAt,
    countryVisits: await selectCountryVisits(snapshot),
    completedRoutes: await selectCompletedRoutes(snapshot),
    achievements: await selectEarnedAchievements(snapshot),
    savedPlaces: await selectSavedPlaces(snapshot),
  };
  writeRecord(pbf, { type: "summary", summary });

  const days = (await selectDays(snapshot)).reverse();
  for (const [index, { dayKey }] of days.entries()) {
    for (const points of await selectDaySegments(snapshot, dayKey)) {
      writeRecord(pbf, { type: "segment", segment: { dayKey, points } });
    }
    await reportProgress((TRACK_PROGRESS_FRACTION * index) / days.length);
  }

  const { cellCount } = await selectExploredTotals(snapshot);
  let cells = await selectExploredCellPage(snapshot, undefined, CELLS_PER_RECORD);
  for (let index = 0; cells.length > 0; index += CELLS_PER_RECORD) {
    writeRecord(pbf, { type: "cells", cells });
    await reportProgress(1 - (1 - TRACK_PROGRESS_FRACTION) * (1 - index / cellCount));
    cells = await selectExploredCellPage(snapshot, cells.at(-1), CELLS_PER_RECORD);
  }
  return wrapBackupBody(pbf.finish());
}

async function mergeSummary(writer: JourneyWriter, summary: BackupSummary): Promise<void> {
  for (const visit of summary.countryVisits) await writer.addCountryVisit(visit);
  for (const route of summary.completedRoutes) await writer.addCompletedRoute(route);
  for (const achievement of summary.achievements) await writer.addEarnedAchievement(achievement);
  for (const place of [...summary.savedPlaces].reverse()) {
    await insertSavedPlace(writer.transaction, place);
  }
  await writer.setLastBackupAt(summary.createdAt);
}

/** Adds whatever the backup holds and the journey lacks. */
export async function mergeBackup(
  writer: JourneyWriter,
  file: PickedFile,
  reportProgress: ReportProgress,
): Promise<void> {
  const pbf = new PbfReader(await readBackupBody(file));
  while (pbf.pos < pbf.length) {
    const record = readRecord(pbf);
    if (record.type === "summary") await mergeSummary(writer, record.summary);
    else if (record.type === "segment") await writer.addSegment(record.segment);
    else await writer.addCells(record.cells);
    await reportProgress(pbf.pos / pbf.length);
  }
}
