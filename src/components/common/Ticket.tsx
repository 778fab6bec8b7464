import { type ReactNode, useState } from "react";
import { type LayoutRectangle, StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import { type ColorName, RADII, SPACING } from "@/src/constant/theme";
import { useIsLargeText } from "@/src/hooks/useIsLargeText";
import { useTheme } from "@/src/hooks/useTheme";

const NOTCH_RADIUS = 10;
const BORDER_WIDTH = 2;
const TEAR_LINE_MARGIN = NOTCH_RADIUS + 6;

type Size = Pick<LayoutRectangle, "width" | "height">;

interface Props {
  children: ReactNode;
  /** Centered in the part beyond the tear line. */
  stub: ReactNode;
  stubSide: "left" | "right";
  fill: ColorName;
  tearLineColor: ColorName;
  borderColor?: ColorName;
}

/**
 * A card with a dashed tear line between two notches. The stub is as wide as its content, and large
 * text moves it above (`left`) or below (`right`) the body.
 */
export function Ticket({ children, stub, stubSide, fill, tearLineColor, borderColor }: Props) {
  const { colors } = useTheme();
  const isStacked = useIsLargeText();
  const [size, setSize] = useState<Size | null>(null);
  const [stubSize, setStubSize] = useState<Size | null>(null);
  const stubView = (
    <View
      onLayout={(event) => setStubSize(event.nativeEvent.layout)}
      style={[styles.stub, !isStacked && styles.rowStub]}
    >
      {stub}
    </View>
  );

  function renderOutline(size: Size, stubSize: Size) {
    // The stacked outline is the side-by-side one with its axes swapped.
    const outline = isStacked ? { width: size.height, height: size.width } : size;
    const stubLength = isStacked ? stubSize.height : stubSize.width;
    const tearX = stubSide === "left" ? stubLength : outline.width - stubLength;

    return (
      <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
        <G transform={isStacked ? "matrix(0 1 1 0 0 0)" : undefined}>
          <Path
            d={getOutlinePath(outline, tearX)}
            fill={colors[fill]}
            stroke={colors[borderColor ?? fill]}
            strokeWidth={BORDER_WIDTH}
          />
          <Path
            d={`M${tearX} ${TEAR_LINE_MARGIN}V${outline.height - TEAR_LINE_MARGIN}`}
            stroke={colors[tearLineColor]}
            strokeWidth={1.5}
            strokeDasharray="4 5"
            strokeLinecap="round"
          />
        </G>
      </Svg>
    );
  }

  return (
    <View onLayout={(event) => setSize(event.nativeEvent.layout)} style={!isStacked && styles.row}>
      {size && stubSize && renderOutline(size, stubSize)}
      {stubSide === "left" && stubView}
      <View style={[styles.body, !isStacked && styles.rowBody]}>{children}</View>
      {stubSide === "right" && stubView}
    </View>
  );
}

function getOutlinePath({ width, height }: Size, tearX: number): string {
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
  row: { flexDirection: "row" },
  rowBody: { flex: 1 },
  rowStub: { maxWidth: "45%" },
  body: {
    justifyContent: "center",
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  stub: {
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
