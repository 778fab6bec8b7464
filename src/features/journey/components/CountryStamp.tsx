import { memo, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, G, Path, Text as SvgText, TextPath } from "react-native-svg";

import { FONT_FAMILIES } from "@/src/constant/theme";
import { useTheme } from "@/src/hooks/useTheme";

import { CountryFlag } from "./CountryFlag";
import type { VisitedCountry } from "../types/journey.types";
import { formatDayKey } from "../utils/dayLabels";

/** The drawing's own width. Its origin is the center. */
export const STAMP_SIZE = 104;

const INK_COLORS = ["danger", "inkBlue", "success", "inkPurple", "inkOrange", "inkTeal"] as const;
const ROTATIONS_DEGREES = [-9, 6, -4, 8, -7, 4, -2];
const FLAG_RADIUS = 19;
/** Baselines: 270° over the top for the name, and the lower half for the date. */
const NAME_BASELINE = "M-24 24A34 34 0 1 1 24 24";
const DATE_BASELINE = "M-41 0A41 41 0 0 0 41 0";
const STARS = "M-37 7l1 3l3 1l-3 1l-1 3l-1-3l-3-1l3-1zM37 7l1 3l3 1l-3 1l-1 3l-1-3l-3-1l3-1z";
const NAME_ARC_LENGTH = 110;
const AVERAGE_LETTER_WIDTH_EM = 0.78;
const MAX_NAME_FONT_SIZE = 12;
const MAX_NAME_LENGTH = 20;

interface Props extends VisitedCountry {
  /** The country's index in order of first visit, which selects the ink and the rotation. */
  index: number;
  size: number;
}

/** A passport stamp. It is decorative: the parent provides the accessibility label. */
export const CountryStamp = memo(function CountryStamp({
  code,
  name,
  firstVisitDayKey,
  index,
  size,
}: Props) {
  const { colors } = useTheme();
  const pathId = useId();
  const ink = colors[INK_COLORS[index % INK_COLORS.length]];
  const rotate = `${ROTATIONS_DEGREES[index % ROTATIONS_DEGREES.length]}deg`;
  const label =
    name.length > MAX_NAME_LENGTH ? `${name.slice(0, MAX_NAME_LENGTH - 1).trimEnd()}…` : name;
  const fontSize = Math.min(
    MAX_NAME_FONT_SIZE,
    NAME_ARC_LENGTH / (label.length * AVERAGE_LETTER_WIDTH_EM),
  );
  const textProps = {
    fill: ink,
    fontFamily: FONT_FAMILIES.extraBold,
    textAnchor: "middle",
  } as const;
  const radius = STAMP_SIZE / 2;

  return (
    <View aria-hidden style={{ width: size, height: size, transform: [{ rotate }] }}>
      <Svg width={size} height={size} viewBox={`${-radius} ${-radius} ${STAMP_SIZE} ${STAMP_SIZE}`}>
        <Defs>
          <Path id={`${pathId}name`} d={NAME_BASELINE} />
          <Path id={`${pathId}date`} d={DATE_BASELINE} />
        </Defs>
        <G fill="none" stroke={ink}>
          <Circle r={50} strokeWidth={2.6} />
          <Circle r={46} strokeWidth={0.9} />
          <Circle r={26} strokeWidth={1.1} strokeDasharray="2.4 2.4" />
          <Circle r={FLAG_RADIUS + 0.5} strokeWidth={1.4} />
        </G>
        {/* Specks of the card's color, where the ink did not take. */}
        <G
          fill="none"
          stroke={colors.card}
          strokeLinecap="round"
          transform={`rotate(${index * 47})`}
        >
          <Circle r={50.8} strokeWidth={1.5} strokeDasharray="0.4 9 1.2 31 0.2 5 0.6 43" />
          <Circle r={49.4} strokeWidth={1.1} strokeDasharray="0.2 23 1.6 4 0.3 37" />
        </G>
        <Path d={STARS} fill={ink} />
        <SvgText {...textProps} fontSize={fontSize} letterSpacing={fontSize * 0.1}>
          <TextPath href={`#${pathId}name`} startOffset="50%">
            {label.toUpperCase()}
          </TextPath>
        </SvgText>
        <SvgText {...textProps} fontSize={10} letterSpacing={0.5}>
          <TextPath href={`#${pathId}date`} startOffset="50%">
            {formatDayKey(firstVisitDayKey, "d MMM yyyy").toUpperCase()}
          </TextPath>
        </SvgText>
      </Svg>
      <View style={styles.flag}>
        <CountryFlag code={code} size={(FLAG_RADIUS / radius) * size} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  flag: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
