import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/common/AppText";
import { Chip } from "@/src/components/common/Chip";
import { SPACING } from "@/src/constant/theme";
import { useEntitlement } from "@/src/hooks/useEntitlement";
import { useStore } from "@/src/hooks/useStore";
import { getEntitlementController } from "@/src/services/purchases/entitlementController";

import { PanelSection, type SectionProps } from "./PanelSection";
import type { FakeStoreBehavior } from "../fakes/createFakeBillingStore";

const BEHAVIOR_OPTIONS: { value: FakeStoreBehavior; label: string }[] = [
  { value: "granted", label: "Grants" },
  { value: "pending", label: "Pending" },
  { value: "cancelled", label: "Cancelled" },
  { value: "refused", label: "Refuses" },
  { value: "unreachable", label: "Unreachable" },
];

export function StoreSection({ environment: { services, billingStore } }: SectionProps) {
  const behavior = useStore(billingStore.behavior);
  const { plan } = useEntitlement();
  const { restorePurchases } = getEntitlementController(services);

  return (
    <PanelSection
      title="Store"
      actions={[
        {
          label: "Grant lifetime",
          onPress: () => billingStore.grantPlan("lifetime").then(restorePurchases),
        },
        {
          label: "Grant yearly",
          onPress: () => billingStore.grantPlan("yearly").then(restorePurchases),
        },
        { label: "Buy on another phone", onPress: () => billingStore.grantPlan("lifetime") },
        { label: "Expire plan", onPress: () => billingStore.expirePlan().then(restorePurchases) },
      ]}
    >
      <AppText variant="small">{`Plan on this phone: ${plan}`}</AppText>
      <View style={styles.behaviors}>
        {BEHAVIOR_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === behavior}
            onPress={() => billingStore.behavior.setState(value)}
          />
        ))}
      </View>
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  behaviors: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
