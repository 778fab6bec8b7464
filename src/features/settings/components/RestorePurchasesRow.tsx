import { useState } from "react";
import { ActivityIndicator } from "react-native";

import { Row } from "@/src/components/common/Row";
import { showToast } from "@/src/components/common/toast";
import { PURCHASE_NOTICES } from "@/src/features/paywall/constants/strings";
import { useTheme } from "@/src/hooks/useTheme";
import { getEntitlementController } from "@/src/services/purchases/entitlementController";
import { useServices } from "@/src/services/ServicesContext";

import { SETTINGS_STRINGS } from "../constants/strings";

export function RestorePurchasesRow() {
  const services = useServices();
  const { colors } = useTheme();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restorePurchases() {
    setIsRestoring(true);
    const outcome = await getEntitlementController(services).restorePurchases();
    const { icon, title, message } = PURCHASE_NOTICES[outcome];
    showToast({ icon, message: title, detail: message });
    setIsRestoring(false);
  }

  return (
    <Row
      icon="bag-check"
      title={SETTINGS_STRINGS.restorePurchases}
      caption={SETTINGS_STRINGS.restorePurchasesCaption}
      hasChevron={!isRestoring}
      trailing={isRestoring && <ActivityIndicator color={colors.primary} />}
      disabled={isRestoring}
      onPress={restorePurchases}
    />
  );
}
