import { StyleSheet } from "react-native";

import { Icon } from "@/src/components/common/Icon";
import { MapTopBar } from "@/src/features/place/components/MapTopBar";
import { SkinnedText } from "@/src/features/skins/components/SkinnedText";
import { useControlTheme } from "@/src/features/skins/hooks/useControlTheme";
import { useGoBack } from "@/src/hooks/useGoBack";

interface Props {
  originName: string;
  destinationName: string;
  onHeightChange: (height: number) => void;
}

export function EndpointsBar({ originName, destinationName, onHeightChange }: Props) {
  const { textColor } = useControlTheme();

  return (
    <MapTopBar onBack={useGoBack()} onHeightChange={onHeightChange}>
      <SkinnedText size={13}>{originName}</SkinnedText>
      <Icon name="arrow-forward" size={15} color={textColor} />
      <SkinnedText size={15} style={styles.destination} numberOfLines={2}>
        {destinationName}
      </SkinnedText>
    </MapTopBar>
  );
}

const styles = StyleSheet.create({
  destination: { flexShrink: 1 },
});
