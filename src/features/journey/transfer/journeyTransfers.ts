import type { SqlExecutor } from "@/src/database/database.types";
import { selectExploredTotals } from "@/src/features/fog/data/exploredCellsTable";
import { getSavedPlacesStore } from "@/src/features/place/storage/savedPlacesStore";
import { selectSavedPlaces } from "@/src/features/place/storage/savedPlacesTable";
import { memoizePerServices } from "@/src/services/memoizePerServices";
import type { PickedFile } from "@/src/services/types/fileExchange.types";

import { createBackup, mergeBackup } from "./backup";
import { formatGpx } from "./gpxWriter";
import { importGpxFile } from "./importGpxFile";
import { type ReportProgress, startProgress } from "./progress";
import { TransferError } from "./transferError";
import { getDayKey } from "../data/dayKeys";
import { getJourneyStore } from "../data/journeyStore";
import type { JourneyWriter } from "../data/JourneyWriter";
import { selectDaySegments, selectTotalDistanceM } from "../data/segmentsTable";
import type { JourneyServices } from "../types/journey.types";
import type { ImportSummary, JourneyTransfers, TransferOptions } from "../types/transfer.types";

const MAX_FILE_BYTE_COUNT = 250_000_000;

type MergeFile = (
  writer: JourneyWriter,
  file: PickedFile,
  reportProgress: ReportProgress,
) => Promise<void>;

function validateFileSize({ byteCount }: PickedFile): void {
  if (byteCount === 0) throw new TransferError("empty", "File has 0 bytes");
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    const message = `File has ${byteCount} bytes; the limit is ${MAX_FILE_BYTE_COUNT}`;
    throw new TransferError("tooLarge", message, { maxByteCount: MAX_FILE_BYTE_COUNT });
  }
}

async function selectTotals(executor: SqlExecutor): Promise<Omit<ImportSummary, "dayCount">> {
  return {
    distanceM: await selectTotalDistanceM(executor),
    exploredAreaKm2: (await selectExploredTotals(executor)).areaKm2,
    savedPlaceCount: (await selectSavedPlaces(executor)).length,
  };
}

async function measureAddition(
  writer: JourneyWriter,
  addData: () => Promise<void>,
): Promise<ImportSummary> {
  const before = await selectTotals(writer.transaction);
  await addData();
  const after = await selectTotals(writer.transaction);
  return {
    dayCount: writer.changedDayKeys.size,
    distanceM: after.distanceM - before.distanceM,
    exploredAreaKm2: after.exploredAreaKm2 - before.exploredAreaKm2,
    savedPlaceCount: after.savedPlaceCount - before.savedPlaceCount,
  };
}

/** Resolves with null in place of a rejection that follows an abort. */
async function catchAbort<Result>(
  transfer: Promise<Result>,
  signal: AbortSignal,
): Promise<Result | null> {
  try {
    return await transfer;
  } catch (error) {
    if (signal.aborted) return null;
    throw error;
  }
}

function createJourneyTransfers(services: JourneyServices): JourneyTransfers {
  const { clock, database, fileExchange } = services;
  const { runWrite } = getJourneyStore(services);

  async function importPickedFile(options: TransferOptions, mergeFile: MergeFile) {
    const file = await fileExchange.pickFile();
    if (!file) return null;
    try {
      validateFileSize(file);
      const reportProgress = startProgress(options);
      const merge = runWrite((writer) =>
        measureAddition(writer, () => mergeFile(writer, file, reportProgress)),
      );
      return await catchAbort(merge, options.signal);
    } finally {
      fileExchange.deleteTemporaryFiles();
    }
  }

  return {
    async exportBackup(options) {
      const reportProgress = startProgress(options);
      const createdAt = clock.getTime();
      const bytes = await catchAbort(
        database.runTransaction((snapshot) => createBackup(snapshot, createdAt, reportProgress)),
        options.signal,
      );
      if (!bytes || options.signal.aborted) return false;

      options.onProgress(1);
      const name = `wanderglyph-${getDayKey(createdAt)}.wgbackup`;
      const mimeType = "application/octet-stream";
      const isShared = await fileExchange.shareFile({ name, mimeType, bytes });
      if (isShared) await runWrite((writer) => writer.setLastBackupAt(createdAt));
      return isShared;
    },

    async restoreBackup(options) {
      const summary = await importPickedFile(options, mergeBackup);
      if (summary) await getSavedPlacesStore(services).loadPlaces();
      return summary;
    },

    async exportDayGpx(dayKey, { onProgress, signal }) {
      onProgress(0);
      const gpx = formatGpx(dayKey, await selectDaySegments(database, dayKey));
      if (signal.aborted) return false;

      onProgress(1);
      return fileExchange.shareFile({
        name: `wanderglyph-${dayKey}.gpx`,
        mimeType: "application/gpx+xml",
        bytes: new TextEncoder().encode(gpx),
      });
    },

    importGpx: (options) =>
      importPickedFile(options, (writer, file, reportProgress) =>
        importGpxFile(writer, file, services, reportProgress),
      ),
  };
}

export const getJourneyTransfers = memoizePerServices(createJourneyTransfers);
