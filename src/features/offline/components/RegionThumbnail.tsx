import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import { IconTile } from "@/src/components/common/IconTile";
import { RADII } from "@/src/constant/theme";

import type { RegionThumbnailPaths } from "../types/region.types";
import { THUMBNAIL_SIZE } from "../utils/regionOverview";

const SIZE = 60;
const COLORS = { land: "#FFE7AE", water: "#23AED6", shore: "#FFFFFF", road: "#E39B4B" };

interface Props {
  paths: RegionThumbnailPaths | null;
}

export const RegionThumbnail = memo(function RegionThumbnail({ paths }: Props) {
  if (!paths) return <IconTile icon="map" size={SIZE} />;

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${THUMBNAIL_SIZE} ${THUMBNAIL_SIZE}`}>
        <Rect width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} fill={COLORS.land} />
        {/* The fill goes over the outline, and hides it along the borders between tiles. */}
        <Path
          d={paths.water}
          fill="none"
          stroke={COLORS.shore}
          strokeWidth={4}
          strokeLinejoin="round"
        />
        <Path d={paths.water} fill={COLORS.water} />
        <Path
          d={paths.roads}
          fill="none"
          stroke={COLORS.road}
          strokeWidth={1.2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.thumbnail, overflow: "hidden" },
});
