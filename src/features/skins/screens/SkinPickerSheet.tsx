import { router } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { Sheet } from "@/src/components/common/Sheet";
import { SheetHeader } from "@/src/components/common/SheetHeader";
import { showErrorToast, showToast } from "@/src/components/common/toast";
import { useAndroidBackButton } from "@/src/hooks/useAndroidBackButton";
import { useEntitlement } from "@/src/hooks/useEntitlement";
import { useStore } from "@/src/hooks/useStore";
import { useServices } from "@/src/services/ServicesContext";

import { getSkinLibrary } from "../catalog/skinLibrary";
import type { SkinEntry } from "../catalog/skinLibrary.types";
import { LookRow } from "../components/LookRow";
import { SkinCard } from "../components/SkinCard";
import { RING_INSET } from "../components/ThumbnailFrame";
import { SKIN_STRINGS } from "../constants/strings";
import type { Look } from "../types/skin.types";

interface Props {
  /** Floats over the map above the sheet. */
  accessory: ReactNode;
  onHeightChange: (height: number) => void;
  onClose: () => void;
}

function showSaveError() {
  showErrorToast(SKIN_STRINGS.saveFailed);
}

export function SkinPickerSheet({ accessory, onHeightChange, onClose }: Props) {
  const services = useServices();
  const library = getSkinLibrary(services);
  const entries = useStore(library.entries);
  const activeLook = useStore(library.activeLook);
  const isOnline = useStore(services.deviceStatus.isOnline);
  const { pro } = useEntitlement();

  useEffect(() => {
    if (isOnline) void library.refreshCatalog();
  }, [library, isOnline]);

  useAndroidBackButton(onClose);

  async function selectSkin({ id, name }: SkinEntry) {
    const outcome = await library.selectSkin(id);
    if (outcome === "ready") return;
    showToast({
      message: SKIN_STRINGS.formatDownloadFailed(name),
      detail: SKIN_STRINGS.downloadFailureDetails[outcome],
      icon: "alert-circle",
    });
  }

  function selectLook(look: Look) {
    library.selectLook(look).catch(showSaveError);
    if (!look.isFree && !pro) router.navigate("/paywall");
  }

  return (
    <Sheet
      accessory={accessory}
      footer={<LookRow activeLook={activeLook} isPro={pro} onSelect={selectLook} />}
      onHeightChange={onHeightChange}
      onClose={onClose}
      testID="skin-picker"
    >
      <SheetHeader title={SKIN_STRINGS.pickerTitle} onClose={onClose} />
      <View role="radiogroup" aria-label={SKIN_STRINGS.pickerTitle} style={styles.grid}>
        {entries.map((entry) => (
          <View key={entry.id} style={styles.cell}>
            <SkinCard
              entry={entry}
              isSelected={entry.id === activeLook.skin.id}
              onPress={() => selectSkin(entry).catch(showSaveError)}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    marginHorizontal: -RING_INSET,
    marginTop: -RING_INSET,
  },
  cell: { width: "25%" },
});
