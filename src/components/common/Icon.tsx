import Ionicons from "@expo/vector-icons/Ionicons";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { StyleProp, TextStyle } from "react-native";

import { useTheme } from "@/src/hooks/useTheme";
import type { IconName, IoniconName, MaterialIconName } from "@/src/types/icon.types";

const MATERIAL_PREFIX = "mdi:";

interface Props {
  name: IconName;
  size?: number;
  /** A color value. Defaults to the theme's primary color. */
  color?: string;
  style?: StyleProp<TextStyle>;
}

/** A decorative glyph, hidden from screen readers. The enclosing control carries the label. */
export function Icon({ name, size = 20, color, style }: Props) {
  const { colors } = useTheme();
  const glyphProps = { size, style, color: color ?? colors.primary, "aria-hidden": true };

  if (name.startsWith(MATERIAL_PREFIX)) {
    const materialName = name.slice(MATERIAL_PREFIX.length) as MaterialIconName;
    return <MaterialCommunityIcons name={materialName} {...glyphProps} />;
  }
  return <Ionicons name={name as IoniconName} {...glyphProps} />;
}
