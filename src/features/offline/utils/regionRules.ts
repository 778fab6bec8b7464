import { millisecondsInDay } from "date-fns/constants";
import { z } from "zod";

import type { Bounds, LatLon } from "@/src/types/geo.types";
import { containsPosition } from "@/src/utils/geo/bounds";

import { getAreaKm2 } from "./regionGeometry";
import type { RegionSize } from "./regionIndex";
import {
  MAX_REGION_AREA_KM2,
  MAX_REGION_NAME_LENGTH,
  MAX_REGION_SIZE,
  MIN_FREE_SPACE,
  OUTDATED_AFTER_DAYS,
} from "../constants/limits";
import type { DownloadActivity, Region, RegionState } from "../types/region.types";

export const regionNameSchema = z.string().trim().min(1).max(MAX_REGION_NAME_LENGTH);

export type SelectionProblem = "areaTooLarge" | "sizeTooLarge" | "outsideMapData" | "noRoom";

export function exceedsAreaLimit(bounds: Bounds): boolean {
  return getAreaKm2(bounds) > MAX_REGION_AREA_KM2;
}

export function getTotalSize({ displaySize, dataSize }: RegionSize): number {
  return displaySize + dataSize;
}

/** Returns why an area cannot be downloaded. `size` is null while the index is unavailable. */
export function findSelectionProblem(
  bounds: Bounds,
  size: RegionSize | null,
  freeSpace: number,
): SelectionProblem | null {
  const totalSize = size ? getTotalSize(size) : 0;
  if (exceedsAreaLimit(bounds)) return "areaTooLarge";
  if (size && !size.hasMapData) return "outsideMapData";
  if (totalSize > MAX_REGION_SIZE) return "sizeTooLarge";
  return freeSpace - totalSize < MIN_FREE_SPACE ? "noRoom" : null;
}

export function getRegionState(
  region: Region,
  activity: DownloadActivity,
  now: number,
): RegionState {
  switch (region.status) {
    case "ready": {
      const ageDays = (now - (region.updatedAt ?? now)) / millisecondsInDay;
      return { name: ageDays > OUTDATED_AFTER_DAYS ? "outdated" : "ready" };
    }
    case "failed":
      return { name: "failed", reason: region.failureReason ?? "device" };
    case "pausedByUser":
      return { name: "paused", reason: "user" };
    case "pausedForStorage":
      return { name: "paused", reason: "lowStorage" };
    default:
      if (activity.blocker) return { name: "paused", reason: activity.blocker };
      return { name: activity.activeRegionId === region.id ? "downloading" : "queued" };
  }
}

/** True from the end of the first download, except while an update replaces the pack. */
export function isRegionUsable({ status, packState }: Region): boolean {
  return packState === "complete" && status !== "deleting";
}

export function isPositionCovered(regions: readonly Region[], position: LatLon): boolean {
  return regions.some(
    (region) => isRegionUsable(region) && containsPosition(region.bounds, position),
  );
}

/** Returns the bytes that the region takes on the device, counting shared tiles too. */
export function getUsedSize(region: Region): number {
  return isRegionUsable(region) ? region.storedSize : region.downloadedSize;
}

/** Returns `baseName`, with the lowest number that sets it apart from `existingNames`. */
export function makeNameUnique(baseName: string, existingNames: readonly string[]): string {
  for (let number = 1; ; number++) {
    const suffix = number === 1 ? "" : ` ${number}`;
    const name = baseName.slice(0, MAX_REGION_NAME_LENGTH - suffix.length).trimEnd() + suffix;
    if (!existingNames.includes(name)) return name;
  }
}
