import { useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/src/components/common/Icon";
import { useMainMap } from "@/src/features/map/hooks/useMainMap";
import { SkinnedCard } from "@/src/features/skins/components/SkinnedCard";
import { useControlTheme } from "@/src/features/skins/hooks/useControlTheme";
import type { MapPadding } from "@/src/services/types/mapView.types";

interface Props {
  padding: MapPadding;
}

/** Marks the camera's center, which is the middle of the area inside `padding`. */
export function OriginCrosshair({ padding }: Props) {
  const map = useMainMap();
  const { textColor } = useControlTheme();

  useEffect(() => map.moveCamera({ padding }), [map, padding]);

  return (
    <View style={[styles.area, padding]}>
      <SkinnedCard style={styles.marker}>
        <Icon name="mdi:plus-thick" color={textColor} />
      </SkinnedCard>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  marker: { width: 34, height: 34, alignItems: "center", justifyContent: "center" },
});
