import { showToast } from "@/src/components/common/toast";
import { SkinnedButton } from "@/src/features/skins/components/SkinnedButton";
import { useLocationPipeline } from "@/src/hooks/useLocation";
import { useStore } from "@/src/hooks/useStore";
import type { IconName } from "@/src/types/icon.types";

import { MAP_STRINGS } from "../constants/strings";
import type { LocationFollower } from "../controller/createLocationFollower";

interface Props {
  follower: LocationFollower;
  isLocationOff: boolean;
}

function getIcon(isLocationOff: boolean, isFollowing: boolean): IconName {
  if (isLocationOff) return "mdi:crosshairs-off";
  return isFollowing ? "mdi:crosshairs-gps" : "mdi:crosshairs";
}

export function RecenterButton({ follower, isLocationOff }: Props) {
  const { lastFix } = useLocationPipeline();
  const isFollowing = useStore(follower.isFollowing);

  function handlePress() {
    follower.recenterCamera();
    if (!lastFix.getState()) showToast({ message: MAP_STRINGS.findingLocation, icon: "locate" });
  }

  return (
    <SkinnedButton
      icon={getIcon(isLocationOff, isFollowing)}
      accessibilityLabel={MAP_STRINGS.recenter}
      isDisabled={isLocationOff}
      onPress={handlePress}
    />
  );
}
