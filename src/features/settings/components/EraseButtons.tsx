import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/src/components/common/Button";
import { requestConfirmation } from "@/src/components/common/confirmation";
import { showErrorToast, showToast } from "@/src/components/common/toast";
import { RADII, SPACING } from "@/src/constant/theme";
import { useServices } from "@/src/services/ServicesContext";
import type { Services } from "@/src/services/types/services.types";
import type { IconName } from "@/src/types/icon.types";

import { ERASE_DATA_STRINGS, RESET_FOG_STRINGS } from "../constants/strings";
import { eraseJourneyData, resetFog } from "../utils/eraseData";

interface EraseButtonProps {
  icon: IconName;
  strings: typeof RESET_FOG_STRINGS;
  eraseData: (services: Services) => Promise<void>;
}

export function EraseButtons() {
  return (
    <View style={styles.buttons}>
      <EraseButton icon="refresh" strings={RESET_FOG_STRINGS} eraseData={resetFog} />
      <EraseButton icon="trash" strings={ERASE_DATA_STRINGS} eraseData={eraseJourneyData} />
    </View>
  );
}

function EraseButton({ icon, strings, eraseData }: EraseButtonProps) {
  const services = useServices();
  const [isErasing, setIsErasing] = useState(false);

  async function handlePress() {
    const { title, message, label: confirmLabel } = strings;
    const options = { title, message, confirmLabel, icon, isDestructive: true };
    if (!(await requestConfirmation(options))) return;

    setIsErasing(true);
    await eraseData(services).then(
      () => showToast({ message: strings.done, icon: "checkmark-circle" }),
      () => showErrorToast(strings.failed),
    );
    setIsErasing(false);
  }

  return (
    <Button
      variant="danger"
      size="compact"
      icon={icon}
      label={strings.label}
      isLoading={isErasing}
      onPress={handlePress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm, padding: SPACING.md },
  button: { flexGrow: 1, maxWidth: "100%", paddingHorizontal: 10, borderRadius: RADII.tile },
});
