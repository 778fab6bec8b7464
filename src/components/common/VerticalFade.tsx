import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

interface Props {
  /** The edge of the parent that the fade lies along. */
  edge: "top" | "bottom";
  height: number;
  color: string;
  /** From the top down. Offsets and opacities are 0 to 1. */
  stops: { offset: number; opacity: number }[];
}

/** A full-width band of `color` whose opacity varies with height. Touches pass through it. */
export function VerticalFade({ edge, height, color, stops }: Props) {
  const gradientId = useId();

  return (
    <View style={[styles.band, { [edge]: 0 }]}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            {stops.map(({ offset, opacity }) => (
              <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { position: "absolute", left: 0, right: 0, pointerEvents: "none" },
});
