import { useKeepAwake } from "expo-keep-awake";
import { useState } from "react";

import { AppText } from "@/src/components/common/AppText";
import { useStore } from "@/src/hooks/useStore";

import { RegionCard } from "./RegionCard";
import { RegionDialog } from "./RegionDialog";
import { StorageSummary } from "./StorageSummary";
import { OFFLINE_STRINGS } from "../constants/strings";
import { useDeviceSnapshot } from "../hooks/useDeviceSnapshot";
import { reportFailure, useOfflineController } from "../hooks/useOfflineController";
import type { Region } from "../types/region.types";
import { getRegionState } from "../utils/regionRules";

interface Props {
  /** In display order. */
  regions: Region[];
}

/** A download pauses when the screen locks, so this keeps the screen on while it is mounted. */
function DownloadNotice() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <AppText variant="small" color="textSecondary" align="center">
      {OFFLINE_STRINGS.keepOpen}
    </AppText>
  );
}

export function RegionList({ regions }: Props) {
  const controller = useOfflineController();
  const activity = useStore(controller.activity);
  const { now, freeSpace } = useDeviceSnapshot();
  const [menuRegionId, setMenuRegionId] = useState<string | null>(null);
  const menuRegion = regions.find(({ id }) => id === menuRegionId);
  const commands = {
    pause: controller.pauseRegion,
    resume: controller.resumeRegion,
    retry: controller.resumeRegion,
    update: controller.updateRegion,
  };

  return (
    <>
      <StorageSummary regions={regions} freeSpace={freeSpace} />
      {regions.map((region) => (
        <RegionCard
          key={region.id}
          region={region}
          state={getRegionState(region, activity, now)}
          now={now}
          onAction={(action) => void reportFailure(commands[action](region.id))}
          onOpenMenu={() => setMenuRegionId(region.id)}
        />
      ))}
      {activity.activeRegionId !== null && <DownloadNotice />}
      {menuRegion && (
        <RegionDialog
          region={menuRegion}
          state={getRegionState(menuRegion, activity, now)}
          onClose={() => setMenuRegionId(null)}
        />
      )}
    </>
  );
}
