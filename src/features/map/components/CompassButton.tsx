import { Icon } from "@/src/components/common/Icon";
import { SkinnedButton } from "@/src/features/skins/components/SkinnedButton";
import { useStoreSelector } from "@/src/hooks/useStore";
import { wrapDegrees } from "@/src/utils/geo/spherical";

import { MAP_STRINGS } from "../constants/strings";
import { useMainMap } from "../hooks/useMainMap";

/** Points north, and is shown only while the map is rotated. */
export function CompassButton() {
  const map = useMainMap();
  const bearing = useStoreSelector(map.liveViewport, (viewport) =>
    Math.round(wrapDegrees(viewport.bearing)),
  );
  if (bearing === 0) return null;

  return (
    <SkinnedButton
      icon={(color, size) => (
        <Icon
          name="mdi:navigation"
          size={size}
          color={color}
          style={{ transform: [{ rotate: `${-bearing}deg` }] }}
        />
      )}
      accessibilityLabel={MAP_STRINGS.resetNorth}
      onPress={() => map.moveCamera({ bearing: 0 })}
    />
  );
}
