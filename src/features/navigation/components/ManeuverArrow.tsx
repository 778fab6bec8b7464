import Svg, { G, Path, Text } from "react-native-svg";

import { Icon } from "@/src/components/common/Icon";
import { FONT_FAMILIES } from "@/src/constant/theme";
import type { Step } from "@/src/services/types/router.types";

import { MANEUVER_SHAPES } from "../constants/maneuverShapes";

const ARROWHEAD_PATH = "M-11 1H11L0-13z";
const STROKE_WIDTH = 6;

interface Props {
  step: Pick<Step, "maneuver" | "drivingSide" | "roundaboutExit">;
  size: number;
  color: string;
}

export function ManeuverArrow({ step, size, color }: Props) {
  const { maneuver, drivingSide, roundaboutExit } = step;
  if (maneuver === "ferry") return <Icon name="mdi:ferry" size={size} color={color} />;
  if (maneuver === "arrive") return <Icon name="mdi:flag-checkered" size={size} color={color} />;

  const { stem, head, branch, isMirrored = drivingSide === "left" } = MANEUVER_SHAPES[maneuver];
  const [headX, headY, headDegrees] = head;
  const strokeProps = { fill: "none", stroke: color, strokeWidth: STROKE_WIDTH };

  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <G transform={isMirrored ? "translate(48 0) scale(-1 1)" : undefined}>
        {branch && <Path d={branch} opacity={0.35} {...strokeProps} />}
        <Path d={stem} strokeLinejoin="round" {...strokeProps} />
        <Path
          d={ARROWHEAD_PATH}
          fill={color}
          transform={`translate(${headX} ${headY}) rotate(${headDegrees})`}
        />
      </G>
      {roundaboutExit !== undefined && (
        <Text
          x={isMirrored ? 18.5 : 29.5}
          y={29}
          fill={color}
          fontFamily={FONT_FAMILIES.extraBold}
          fontSize={16}
          textAnchor="middle"
        >
          {roundaboutExit}
        </Text>
      )}
    </Svg>
  );
}
