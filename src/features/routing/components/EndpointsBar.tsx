import { StyleSheet } from "react-native";

import { Icon } from "@/src/components/common/Icon";
import { MapTopBar } from "@/src/features/place/components/MapTopBar";
import { SkinnedText } from "@/src/features/skins/components/SkinnedText";
import { useControlTheme } from "@/src/features/skins/hooks/useControlTheme";
import { useGoBack } from "@/src/hooks/useGoBack";

const MAX_FONT_SCALE = 1.3;

interface Props {
  originName: string;
  destinationName: string;
}

export function EndpointsBar({ originName, destinationName }: Props) {
  const { textColor } = useControlTheme();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };

  return (
    <MapTopBar onBack={useGoBack()}>
      <SkinnedText size={13} {...textProps}>
        {originName}
      </SkinnedText>
      <Icon name="arrow-forward" size={15} color={textColor} />
      <SkinnedText size={15} style={styles.destination} {...textProps}>
        {destinationName}
      </SkinnedText>
    </MapTopBar>
  );
}

const styles = StyleSheet.create({
  destination: { flex: 1 },
});
