import { type ReactNode, useState } from "react";
import { type LayoutRectangle, StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { type ColorName, RADII, SPACING } from "@/src/constant/theme";
import { useTheme } from "@/src/hooks/useTheme";

const NOTCH_RADIUS = 10;
const BORDER_WIDTH = 2;
const TEAR_LINE_MARGIN = NOTCH_RADIUS + 6;

interface Props {
  children: ReactNode;
  /** Centered in the part beyond the tear line. */
  stub: ReactNode;
  stubSide: "left" | "right";
  fill: ColorName;
  tearLineColor: ColorName;
  borderColor?: ColorName;
}

/** A card with a dashed tear line between two notches. The stub is as wide as its content. */
export function Ticket({ children, stub, stubSide, fill, tearLineColor, borderColor }: Props) {
  const { colors } = useTheme();
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const [stubWidth, setStubWidth] = useState(0);
  const tearX = stubSide === "left" ? stubWidth : (layout?.width ?? 0) - stubWidth;

  return (
    <View
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
      style={{ flexDirection: stubSide === "left" ? "row-reverse" : "row" }}
    >
      {layout && (
        <Svg width={layout.width} height={layout.height} style={StyleSheet.absoluteFill}>
          <Path
            d={getOutlinePath(layout, tearX)}
            fill={colors[fill]}
            stroke={colors[borderColor ?? fill]}
            strokeWidth={BORDER_WIDTH}
          />
          <Path
            d={`M${tearX} ${TEAR_LINE_MARGIN}V${layout.height - TEAR_LINE_MARGIN}`}
            stroke={colors[tearLineColor]}
            strokeWidth={1.5}
            strokeDasharray="4 5"
            strokeLinecap="round"
          />
        </Svg>
      )}
      <View style={styles.body}>{children}</View>
      <View onLayout={(event) => setStubWidth(event.nativeEvent.layout.width)} style={styles.stub}>
        {stub}
      </View>
    </View>
  );
}

function getOutlinePath({ width, height }: LayoutRectangle, tearX: number): string {
  const inset = BORDER_WIDTH / 2;
  const [right, bottom] = [width - inset, height - inset];
  const radius = RADII.button;
  const corner = `A${radius} ${radius} 0 0 1`;
  const notch = `A${NOTCH_RADIUS} ${NOTCH_RADIUS} 0 0 0`;

  return [
    `M${inset} ${inset + radius} ${corner} ${inset + radius} ${inset}`,
    `H${tearX - NOTCH_RADIUS} ${notch} ${tearX + NOTCH_RADIUS} ${inset}`,
    `H${right - radius} ${corner} ${right} ${inset + radius}`,
    `V${bottom - radius} ${corner} ${right - radius} ${bottom}`,
    `H${tearX + NOTCH_RADIUS} ${notch} ${tearX - NOTCH_RADIUS} ${bottom}`,
    `H${inset + radius} ${corner} ${inset} ${bottom - radius} Z`,
  ].join(" ");
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    justifyContent: "center",
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  stub: {
    maxWidth: "45%",
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
