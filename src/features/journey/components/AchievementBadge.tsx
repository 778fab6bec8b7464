import { StyleSheet, Text, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { Icon } from "@/src/components/common/Icon";
import { FONT_FAMILIES, RADII } from "@/src/constant/theme";
import { useSetting } from "@/src/hooks/useSetting";
import { useTheme } from "@/src/hooks/useTheme";

import { BADGE_DESIGNS } from "../constants/badges";
import type { AchievementId } from "../types/journey.types";
import { getAchievementStrings } from "../utils/achievementDisplay";

/** The drawing's own width. Its origin is the center. */
export const BADGE_SIZE = 98;

const SCALLOP_COUNT = 18;
const SCALLOP_RADIUS = 9;
const CUSP_RADIUS = 44;
const SHORT_CAPTION_LENGTH = 8;

const SCALLOP_PATH = Array.from({ length: SCALLOP_COUNT + 1 }, (_, index) => {
  const angle = (2 * Math.PI * index) / SCALLOP_COUNT;
  const command = index === 0 ? "M" : `A${SCALLOP_RADIUS} ${SCALLOP_RADIUS} 0 0 1 `;
  return `${command}${(CUSP_RADIUS * Math.cos(angle)).toFixed(2)} ${(CUSP_RADIUS * Math.sin(angle)).toFixed(2)}`;
}).join("");

interface Props {
  id: AchievementId;
  isLocked: boolean;
  size: number;
}

/** A scalloped seal. It is decorative: the parent provides the accessibility label. */
export function AchievementBadge({ id, isLocked, size }: Props) {
  const { colors } = useTheme();
  const { icon, fill, content, rotationDegrees } = BADGE_DESIGNS[id];
  const { caption } = getAchievementStrings(id, useSetting("units"));
  const contentColor = colors[isLocked ? "onBadgeLocked" : content];
  const scale = size / BADGE_SIZE;
  const radius = BADGE_SIZE / 2;
  const captionStyle = {
    color: contentColor,
    fontSize: (caption.length > SHORT_CAPTION_LENGTH ? 15 : 19) * scale,
    lineHeight: 22 * scale,
  };

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={`${-radius} ${-radius} ${BADGE_SIZE} ${BADGE_SIZE}`}>
        <Path d={SCALLOP_PATH} fill={colors[isLocked ? "badgeLocked" : fill]} />
        <Circle
          r={38}
          fill="none"
          stroke={contentColor}
          strokeOpacity={isLocked ? 0.4 : 0.9}
          strokeWidth={1.5}
          strokeDasharray="0.1 4.24"
          strokeLinecap="round"
        />
      </Svg>
      <View
        style={[styles.face, { transform: [{ rotate: `${isLocked ? 0 : rotationDegrees}deg` }] }]}
      >
        <Icon name={icon} size={30 * scale} color={isLocked ? colors.outline : contentColor} />
        <Text allowFontScaling={false} style={[styles.caption, captionStyle]}>
          {caption}
        </Text>
      </View>
      {isLocked && (
        <View
          style={[styles.lock, { backgroundColor: colors.onBadgeLocked, borderColor: colors.card }]}
        >
          <Icon name="lock-closed" size={12} color={colors.card} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    paddingBottom: "6%",
  },
  // Full width, because Caveat's slanted last letter overhangs its measured box.
  caption: { alignSelf: "stretch", textAlign: "center", fontFamily: FONT_FAMILIES.handwriting },
  lock: {
    position: "absolute",
    top: 0,
    right: 0,
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
});
