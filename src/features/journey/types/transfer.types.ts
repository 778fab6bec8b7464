import type { DayKey } from "./journey.types";

export interface TransferOptions {
  /** Receives 0 to 1. The first call follows the file picker. */
  onProgress: (fraction: number) => void;
  /** Aborting changes nothing, and resolves the transfer as cancelled. */
  signal: AbortSignal;
}

/** What a restore or an import added. */
export interface ImportSummary {
  /** The days that are new or gained something. */
  dayCount: number;
  distanceM: number;
  exploredAreaKm2: number;
  savedPlaceCount: number;
}

/**
 * Each function includes the file picker or the share sheet. A cancelled one resolves to null or
 * false. One that fails changes nothing, and rejects with a `TransferError` for a known cause.
 */
export interface JourneyTransfers {
  exportBackup: (options: TransferOptions) => Promise<boolean>;
  restoreBackup: (options: TransferOptions) => Promise<ImportSummary | null>;
  exportDayGpx: (dayKey: DayKey, options: TransferOptions) => Promise<boolean>;
  importGpx: (options: TransferOptions) => Promise<ImportSummary | null>;
}
