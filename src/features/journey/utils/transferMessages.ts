import type { Units } from "@/src/services/types/settings.types";
import { formatArea, formatBytes, formatDistance } from "@/src/utils/format";

import { JOURNEY_STRINGS, TRANSFER_STRINGS } from "../constants/strings";
import { TransferError } from "../transfer/transferError";
import type { ImportSummary, JourneyTransfers } from "../types/transfer.types";

const MAX_VALUE_LENGTH = 40;

export type TransferKind = keyof JourneyTransfers;

export function describeImport(summary: ImportSummary, units: Units): string {
  const { dayCount, distanceM, exploredAreaKm2, savedPlaceCount } = summary;
  const items = [
    dayCount > 0 && JOURNEY_STRINGS.formatDayCount(dayCount),
    distanceM > 0 && TRANSFER_STRINGS.formatAddedTravel(formatDistance(distanceM, units)),
    exploredAreaKm2 > 0 && TRANSFER_STRINGS.formatAddedArea(formatArea(exploredAreaKm2, units)),
    savedPlaceCount > 0 && TRANSFER_STRINGS.formatAddedSavedPlaces(savedPlaceCount),
  ].filter(Boolean);

  return items.length > 0
    ? TRANSFER_STRINGS.formatAddedItems(items.join(", "))
    : TRANSFER_STRINGS.nothingNew;
}

function describeCause(kind: TransferKind, error: unknown): string {
  if (!(error instanceof TransferError)) return TRANSFER_STRINGS.unknownCause;

  const { maxByteCount = 0, lineNumber, invalidValue } = error.details;
  switch (error.code) {
    case "wrongType":
      return kind === "importGpx" ? TRANSFER_STRINGS.notGpx : TRANSFER_STRINGS.notBackup;
    case "tooLarge":
      return TRANSFER_STRINGS.formatSizeLimitError(formatBytes(maxByteCount));
    case "damaged":
      if (lineNumber === undefined) return TRANSFER_STRINGS.damaged;
      return invalidValue
        ? TRANSFER_STRINGS.formatInvalidValue(lineNumber, invalidValue.slice(0, MAX_VALUE_LENGTH))
        : TRANSFER_STRINGS.formatDamagedLine(lineNumber);
    default:
      return TRANSFER_STRINGS[error.code];
  }
}

export function describeFailure(kind: TransferKind, error: unknown): string {
  const cause = describeCause(kind, error);
  const isImport = kind === "importGpx" || kind === "restoreBackup";
  return isImport ? `${cause} ${TRANSFER_STRINGS.unchanged}` : cause;
}
