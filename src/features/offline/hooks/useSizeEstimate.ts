import { useMemo } from "react";

import { useAsyncResult } from "@/src/hooks/useAsyncResult";
import { useStore } from "@/src/hooks/useStore";
import { useServices } from "@/src/services/ServicesContext";
import type { Bounds } from "@/src/types/geo.types";

import {
  getRegionShardKeys,
  loadRegionIndex,
  measureRegion,
  type RegionSize,
} from "../utils/regionIndex";
import { exceedsAreaLimit } from "../utils/regionRules";

export type SizeEstimate =
  | { status: "ready"; size: RegionSize }
  | { status: "failed"; retry: () => void }
  | { status: "loading" | "offline" | "overAreaLimit" };

/** Measures `bounds` synchronously, and loads only when it reaches into other index shards. */
export function useSizeEstimate(bounds: Bounds): SizeEstimate {
  const { deviceStatus, mapDataHost } = useServices();
  const isOnline = useStore(deviceStatus.isOnline);
  const [buildResult, retryBuild] = useAsyncResult(isOnline ? mapDataHost.fetchHostedBuild : null);
  const build = buildResult.status === "ready" ? buildResult.value : null;

  const shardKeys = exceedsAreaLimit(bounds) ? null : getRegionShardKeys(bounds).join();
  const loadIndex = useMemo(
    () => (build && shardKeys ? () => loadRegionIndex(build, shardKeys.split(",")) : null),
    [build, shardKeys],
  );
  const [indexResult] = useAsyncResult(loadIndex);

  if (shardKeys === null) return { status: "overAreaLimit" };
  if (!isOnline) return { status: "offline" };
  if (buildResult.status === "failed" || indexResult.status === "failed") {
    return { status: "failed", retry: retryBuild };
  }
  if (indexResult.status === "loading") return { status: "loading" };
  return { status: "ready", size: measureRegion(indexResult.value, bounds) };
}
