import { router } from "expo-router";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/src/components/common/AppText";
import { Banner } from "@/src/components/common/Banner";
import { Button } from "@/src/components/common/Button";
import { Touchable } from "@/src/components/common/Touchable";
import { COMMON_STRINGS } from "@/src/constant/strings";
import { SIZES, SPACING } from "@/src/constant/theme";
import { createThemedStyles } from "@/src/hooks/useTheme";

import { PAYWALL_STRINGS, PLAN_STRINGS, PURCHASE_NOTICES } from "../constants/strings";
import type { Paywall } from "../hooks/usePaywall";

interface Props {
  paywall: Paywall;
  onClose: () => void;
}

interface LinkProps {
  label: string;
  onPress: () => void;
  isEmphasized?: boolean;
  isDisabled?: boolean;
}

function FooterLink({ label, onPress, isEmphasized, isDisabled }: LinkProps) {
  const styles = useStyles();

  return (
    <Touchable onPress={onPress} disabled={isDisabled} style={styles.link}>
      <AppText
        variant="small"
        weight={isEmphasized ? "bold" : "medium"}
        color={isEmphasized ? "primary" : "textSecondary"}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

function MainButton({ paywall, onClose }: Props) {
  const { entitlement, products, selectedProduct, runningAction } = paywall;

  if (entitlement.pro) return <Button label={PAYWALL_STRINGS.done} onPress={onClose} />;
  if (products.status === "failed") {
    return (
      <Button label={COMMON_STRINGS.retry} icon="mdi:refresh" onPress={paywall.reloadProducts} />
    );
  }
  return (
    <Button
      label={
        selectedProduct
          ? PLAN_STRINGS[selectedProduct.plan].formatBuyLabel(selectedProduct.displayPrice)
          : PAYWALL_STRINGS.buy
      }
      isLoading={runningAction === "buy"}
      disabled={!selectedProduct || runningAction === "restore"}
      onPress={paywall.buySelectedProduct}
    />
  );
}

export function PaywallFooter({ paywall, onClose }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { outcome, runningAction } = paywall;

  return (
    <View style={[styles.footer, outcome && styles.raisedFooter, { paddingBottom: insets.bottom }]}>
      {outcome && <Banner {...PURCHASE_NOTICES[outcome]} style={styles.notice} />}
      <MainButton paywall={paywall} onClose={onClose} />
      <View style={styles.links}>
        <FooterLink
          label={runningAction === "restore" ? PAYWALL_STRINGS.restoring : PAYWALL_STRINGS.restore}
          onPress={paywall.restorePurchases}
          isEmphasized
          isDisabled={runningAction !== null}
        />
        <FooterLink label={PAYWALL_STRINGS.terms} onPress={() => router.navigate("/terms")} />
        <FooterLink label={PAYWALL_STRINGS.privacy} onPress={() => router.navigate("/privacy")} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.screenMargin },
  // A notice makes the footer cover part of the content.
  raisedFooter: { borderTopWidth: 1, borderTopColor: colors.divider },
  notice: { marginBottom: SPACING.sm },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  link: { minHeight: SIZES.touchTarget, justifyContent: "center", paddingHorizontal: SPACING.md },
}));
