import { useRouter } from "expo-router";
import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/src/components/common/Button";
import { COMMON_STRINGS } from "@/src/constant/strings";
import { SPACING } from "@/src/constant/theme";
import type { Bounds } from "@/src/types/geo.types";

import { RegionNameField } from "./RegionNameField";
import { SelectionSummary } from "./SelectionSummary";
import { SELECTOR_STRINGS } from "../constants/strings";
import { useDeviceSnapshot } from "../hooks/useDeviceSnapshot";
import { reportFailure, useOfflineController } from "../hooks/useOfflineController";
import { useSizeEstimate } from "../hooks/useSizeEstimate";
import { useSuggestedName } from "../hooks/useSuggestedName";
import { findSelectionProblem, getTotalSize, regionNameSchema } from "../utils/regionRules";

interface Props {
  bounds: Bounds;
}

export const SelectionForm = memo(function SelectionForm({ bounds }: Props) {
  const router = useRouter();
  const controller = useOfflineController();
  const { freeSpace } = useDeviceSnapshot();
  const estimate = useSizeEstimate(bounds);
  const size = estimate.status === "ready" ? estimate.size : null;
  const problem = findSelectionProblem(bounds, size, freeSpace);

  const [typedName, setTypedName] = useState<string | null>(null);
  const suggestedName = useSuggestedName(typedName === null && size ? bounds : null);
  // A suggestion that arrived during focus would clear the text selection, and typing would append.
  const [nameAtFocus, setNameAtFocus] = useState<string | null>(null);
  const name = typedName ?? nameAtFocus ?? suggestedName;
  const [isSubmitting, setIsSubmitting] = useState(false);
  const canDownload =
    !problem && estimate.status !== "loading" && regionNameSchema.safeParse(name).success;

  async function startDownload() {
    setIsSubmitting(true);
    setTypedName(name);
    const estimatedSize = size ? getTotalSize(size) : 0;
    if (await reportFailure(controller.addRegion({ name, bounds, estimatedSize }))) {
      router.dismissTo("/offline");
    } else {
      setIsSubmitting(false);
    }
  }

  return (
    <View style={styles.form}>
      <SelectionSummary
        bounds={bounds}
        estimate={estimate}
        problem={problem}
        freeSpace={freeSpace}
      />
      <RegionNameField
        value={name}
        onChangeText={setTypedName}
        onFocusChange={(isFocused) => setNameAtFocus(isFocused ? name : null)}
      />
      {estimate.status === "failed" ? (
        <Button label={COMMON_STRINGS.retry} icon="mdi:refresh" onPress={estimate.retry} />
      ) : (
        <Button
          label={
            estimate.status === "offline"
              ? SELECTOR_STRINGS.downloadLater
              : SELECTOR_STRINGS.download
          }
          icon="cloud-download"
          disabled={!canDownload}
          isLoading={isSubmitting}
          onPress={startDownload}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
});
