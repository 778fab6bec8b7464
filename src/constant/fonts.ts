import Ionicons from "@expo/vector-icons/Ionicons";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { Caveat_700Bold } from "@expo-google-fonts/caveat/700Bold";
import { PlusJakartaSans_500Medium } from "@expo-google-fonts/plus-jakarta-sans/500Medium";
import { PlusJakartaSans_600SemiBold } from "@expo-google-fonts/plus-jakarta-sans/600SemiBold";
import { PlusJakartaSans_700Bold } from "@expo-google-fonts/plus-jakarta-sans/700Bold";
import { PlusJakartaSans_800ExtraBold } from "@expo-google-fonts/plus-jakarta-sans/800ExtraBold";
import type { FontSource } from "expo-font";

import { FONT_FAMILIES } from "./theme";

/** The text and icon fonts that the root layout loads behind the splash screen. */
export const APP_FONTS: Record<string, FontSource> = {
  [FONT_FAMILIES.medium]: PlusJakartaSans_500Medium,
  [FONT_FAMILIES.semiBold]: PlusJakartaSans_600SemiBold,
  [FONT_FAMILIES.bold]: PlusJakartaSans_700Bold,
  [FONT_FAMILIES.extraBold]: PlusJakartaSans_800ExtraBold,
  [FONT_FAMILIES.handwriting]: Caveat_700Bold,
  ...Ionicons.font,
  ...MaterialCommunityIcons.font,
};
