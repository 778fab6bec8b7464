import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { RADII, SPACING } from "@/src/constant/theme";
import type { MapSize } from "@/src/features/map/types/map.types";
import { SkinnedText } from "@/src/features/skins/components/SkinnedText";
import { useControlTheme } from "@/src/features/skins/hooks/useControlTheme";
import { useSetting } from "@/src/hooks/useSetting";
import type { ScreenPoint } from "@/src/services/types/mapView.types";
import type { Bounds } from "@/src/types/geo.types";
import { getLongDistanceQuantity } from "@/src/utils/format";

import { CornerHandle } from "./CornerHandle";
import { getDimensionsM } from "../utils/regionGeometry";
import { type Corner, CORNERS, type Frame } from "../utils/selectionFrame";

const SCRIM_COLOR = "#0B142466";
const LABEL_ROW_HEIGHT = 40;
/** A narrower frame would have its label over its handles. */
const MIN_WIDTH_FOR_LABEL = 170;

interface Props {
  frame: Frame;
  mapSize: MapSize;
  /** The area under `frame`. */
  bounds: Bounds;
  onMoveCorner: (corner: Corner, point: ScreenPoint) => void;
}

/** Dims the map outside `frame`. Only the handles take touches, so the map pans beneath it. */
export function SelectionFrame({ frame, mapSize, bounds, onMoveCorner }: Props) {
  const theme = useControlTheme();
  const units = useSetting("units");
  const { left, top, right, bottom } = frame;
  const outline = `M${left} ${top}H${right}V${bottom}H${left}Z`;
  const { widthM, heightM } = getDimensionsM(bounds);
  const [width, height] = [widthM, heightM].map((side) => getLongDistanceQuantity(side, units));

  return (
    <>
      <View style={styles.drawing}>
        <Svg width={mapSize.width} height={mapSize.height}>
          <Path
            d={`M0 0H${mapSize.width}V${mapSize.height}H0Z${outline}`}
            fill={SCRIM_COLOR}
            fillRule="evenodd"
          />
          <Path d={outline} fill="none" stroke={theme.surfaceColor} strokeWidth={6} />
          <Path
            d={outline}
            fill="none"
            stroke={theme.activeColor}
            strokeWidth={2.5}
            strokeDasharray="9 6"
          />
        </Svg>
        {right - left >= MIN_WIDTH_FOR_LABEL && (
          <View style={[styles.labelRow, { left, top: bottom, width: right - left }]}>
            <View
              style={[
                styles.label,
                { backgroundColor: theme.activeColor, borderColor: theme.surfaceColor },
              ]}
            >
              <SkinnedText
                size={14}
                color={theme.activeTextColor}
                maxFontSizeMultiplier={1.3}
                numberOfLines={1}
              >
                {`${width.value} × ${height.value} ${height.unit}`}
              </SkinnedText>
            </View>
          </View>
        )}
      </View>
      {(Object.keys(CORNERS) as Corner[]).map((corner) => (
        <CornerHandle key={corner} corner={corner} frame={frame} onMove={onMoveCorner} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  drawing: { position: "absolute", inset: 0, pointerEvents: "none" },
  labelRow: {
    position: "absolute",
    height: LABEL_ROW_HEIGHT,
    marginTop: -LABEL_ROW_HEIGHT / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  label: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    borderWidth: 2,
  },
});
