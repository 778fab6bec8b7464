import { format } from "date-fns/format";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { IconTile } from "@/src/components/common/IconTile";
import { SPACING } from "@/src/constant/theme";
import { useTheme } from "@/src/hooks/useTheme";
import type { Entitlement } from "@/src/services/types/purchases.types";

import { PlanTicket } from "./PlanTicket";
import { StatusCard } from "./StatusCard";
import { OWNED_PLAN_STRINGS, PAYWALL_STRINGS, PURCHASE_NOTICES } from "../constants/strings";
import type { Paywall } from "../hooks/usePaywall";

const ILLUSTRATION_SIZE = 52;

interface Props {
  paywall: Paywall;
}

function describeOwnedPlan({ expiresAt }: Entitlement): string {
  return expiresAt === undefined
    ? OWNED_PLAN_STRINGS.lifetime
    : OWNED_PLAN_STRINGS.formatYearly(format(expiresAt, "d MMMM yyyy"));
}

/** The plans on offer, or the reason why there are none. */
export function PlanSection({ paywall }: Props) {
  const { colors } = useTheme();
  const { entitlement, products, selectedProduct, runningAction } = paywall;

  if (entitlement.pro) {
    return (
      <StatusCard
        illustration={<IconTile icon="sparkles" tone="accent" size={ILLUSTRATION_SIZE} />}
        title={PAYWALL_STRINGS.ownedTitle}
        message={describeOwnedPlan(entitlement)}
      />
    );
  }
  if (products.status === "loading") {
    return (
      <StatusCard
        illustration={<ActivityIndicator size="large" color={colors.primary} />}
        title={PAYWALL_STRINGS.loadingPrices}
      />
    );
  }
  if (products.status === "failed") {
    const { icon, tone, title, message } = PURCHASE_NOTICES.unreachable;
    return (
      <StatusCard
        illustration={<IconTile icon={icon} tone={tone} size={ILLUSTRATION_SIZE} />}
        title={title}
        message={message}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label={PAYWALL_STRINGS.plans} style={styles.plans}>
      {products.value.map((product) => (
        <PlanTicket
          key={product.id}
          product={product}
          isSelected={product === selectedProduct}
          isDisabled={runningAction === "buy"}
          onPress={() => paywall.selectProduct(product.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: { gap: SPACING.sm },
});
