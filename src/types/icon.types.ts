import type Ionicons from "@expo/vector-icons/Ionicons";
import type MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

export type IoniconName = keyof typeof Ionicons.glyphMap;
export type MaterialIconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** An Ionicons name, or a Material Design Icons name with the prefix `mdi:`. */
export type IconName = IoniconName | `mdi:${MaterialIconName}`;
