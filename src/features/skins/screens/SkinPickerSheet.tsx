import { type ReactNode, useEffect } from "react";
import { BackHandler, StyleSheet, View } from "react-native";

import { Sheet } from "@/src/components/common/Sheet";
import { SheetHeader } from "@/src/components/common/SheetHeader";
import { showErrorToast } from "@/src/components/common/toast";
import { useServices } from "@/src/services/ServicesContext";

import { SkinCard } from "../components/SkinCard";
import { RING_INSET } from "../components/ThumbnailFrame";
import { SKIN_STRINGS } from "../constants/strings";
import { useActiveLook } from "../hooks/useActiveLook";
import type { Skin } from "../types/skin.types";
import { BUNDLED_SKINS } from "../utils/bundledSkins";

interface Props {
  /** Floats over the map above the sheet. */
  accessory: ReactNode;
  onClose: () => void;
}

export function SkinPickerSheet({ accessory, onClose }: Props) {
  const { settings } = useServices();
  const { skin: activeSkin } = useActiveLook();

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  function selectSkin(skin: Skin) {
    if (skin.id === activeSkin.id) return;
    settings
      .updateSettings({ activeSkinId: skin.id, activeLookId: skin.looks[0].id })
      .catch(() => showErrorToast(SKIN_STRINGS.saveFailed));
  }

  return (
    <Sheet accessory={accessory} onClose={onClose} testID="skin-picker">
      <SheetHeader title={SKIN_STRINGS.pickerTitle} onClose={onClose} />
      <View role="radiogroup" aria-label={SKIN_STRINGS.pickerTitle} style={styles.grid}>
        {BUNDLED_SKINS.map((skin) => (
          <View key={skin.id} style={styles.cell}>
            <SkinCard
              skin={skin}
              isSelected={skin.id === activeSkin.id}
              onPress={() => selectSkin(skin)}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -RING_INSET },
  cell: { width: "25%" },
});
