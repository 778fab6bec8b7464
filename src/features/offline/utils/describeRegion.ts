import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";

import { formatBytes, formatQuantity, getBytesQuantity } from "@/src/utils/format";

import { isRegionUsable } from "./regionRules";
import { REGION_STRINGS } from "../constants/strings";
import type { Region, RegionState } from "../types/region.types";

export type RegionAction = "pause" | "resume" | "retry" | "update";

interface RegionDescription {
  status: string;
  captions: string[];
  /** 0 to 1; null when the row has no progress bar. */
  progress: number | null;
  action: RegionAction | null;
}

function formatUpdateDate(updatedAt: number, now: number): string {
  const dayCount = differenceInCalendarDays(now, updatedAt);
  if (dayCount === 0) return REGION_STRINGS.updatedToday;
  if (dayCount === 1) return REGION_STRINGS.updatedYesterday;
  return REGION_STRINGS.formatUpdatedDate(
    format(updatedAt, isSameYear(now, updatedAt) ? "d MMM" : "d MMM yyyy"),
  );
}

/** Names the unit once when both sizes share it: "132 of 214 MB". */
function formatProgress({ downloadedSize, totalSize }: Region): string {
  const downloaded = getBytesQuantity(downloadedSize);
  const total = getBytesQuantity(totalSize);
  const omitsUnit = downloaded.unit === total.unit || downloadedSize === 0;
  return REGION_STRINGS.formatProgress(
    omitsUnit ? downloaded.value : formatQuantity(downloaded),
    formatQuantity(total),
  );
}

export function describeRegion(region: Region, state: RegionState, now: number): RegionDescription {
  const { downloadedSize, totalSize, storedSize, updatedAt } = region;
  const isUpdate = updatedAt !== null;
  // 100% is shown only as "Ready".
  const progress = totalSize > 0 ? Math.min(0.99, downloadedSize / totalSize) : 0;
  const appendPercentage = (label: string) => `${label} · ${Math.floor(progress * 100)}%`;
  const progressCaptions = totalSize > 0 ? [formatProgress(region)] : [];
  const storedCaptions =
    updatedAt !== null && isRegionUsable(region)
      ? [`${formatBytes(storedSize)} · ${formatUpdateDate(updatedAt, now)}`]
      : [];

  switch (state.name) {
    case "ready":
    case "outdated":
      return {
        status: REGION_STRINGS[state.name],
        captions: storedCaptions,
        progress: null,
        action: state.name === "outdated" ? "update" : null,
      };
    case "queued":
      return {
        status: REGION_STRINGS.queued,
        captions: [...progressCaptions, REGION_STRINGS.queuedCaption, ...storedCaptions],
        progress: null,
        action: "pause",
      };
    case "downloading":
      return {
        status: appendPercentage(isUpdate ? REGION_STRINGS.updating : REGION_STRINGS.downloading),
        captions: [
          totalSize > 0 ? formatProgress(region) : REGION_STRINGS.preparing,
          ...storedCaptions,
        ],
        progress,
        action: "pause",
      };
    case "paused":
      return {
        status: appendPercentage(REGION_STRINGS.paused),
        captions: [
          ...progressCaptions,
          REGION_STRINGS.pauseReasons[state.reason],
          ...storedCaptions,
        ].filter(Boolean),
        progress,
        action: region.status === "pending" ? null : "resume",
      };
    case "failed":
      return {
        status:
          isUpdate && state.reason !== "packLost"
            ? REGION_STRINGS.updateFailed
            : REGION_STRINGS.downloadFailed,
        captions: [
          ...progressCaptions,
          REGION_STRINGS.failureReasons[state.reason],
          ...storedCaptions,
        ],
        progress: null,
        action: "retry",
      };
  }
}
