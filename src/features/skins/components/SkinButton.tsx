import type { StyleProp, ViewStyle } from "react-native";

import { SkinnedButton } from "./SkinnedButton";
import { SKIN_STRINGS } from "../constants/strings";
import { useSkinPicker } from "../hooks/useSkinPicker";

interface Props {
  style?: StyleProp<ViewStyle>;
}

/** Opens the Skin Picker over the current route. */
export function SkinButton({ style }: Props) {
  const { setIsOpen } = useSkinPicker();

  return (
    <SkinnedButton
      icon="color-palette"
      accessibilityLabel={SKIN_STRINGS.openPicker}
      onPress={() => setIsOpen(true)}
      style={style}
    />
  );
}
