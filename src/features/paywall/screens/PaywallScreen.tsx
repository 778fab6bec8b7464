import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { showToast } from "@/src/components/common/toast";
import { SPACING } from "@/src/constant/theme";
import { useGoBack } from "@/src/hooks/useGoBack";
import { useIsLargeText } from "@/src/hooks/useIsLargeText";
import { createThemedStyles } from "@/src/hooks/useTheme";

import { FreeFeaturesCard } from "../components/FreeFeaturesCard";
import { PaywallFooter } from "../components/PaywallFooter";
import { PaywallHeader } from "../components/PaywallHeader";
import { PlanSection } from "../components/PlanSection";
import { PURCHASE_NOTICES } from "../constants/strings";
import { usePaywall } from "../hooks/usePaywall";

export function PaywallScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isLargeText = useIsLargeText();
  const goBack = useGoBack();
  const paywall = usePaywall();
  const isPurchased = paywall.outcome === "purchased";

  // The user returns to the map, which now shows the look that they chose.
  useEffect(() => {
    if (!isPurchased || !isFocused) return;
    const { icon, title, message } = PURCHASE_NOTICES.purchased;
    showToast({ icon, message: title, detail: message });
    goBack();
  }, [isPurchased, isFocused, goBack]);

  // In large text, a pinned footer would leave no space for the plans.
  const footer = <PaywallFooter paywall={paywall} onClose={goBack} />;

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.statusBarFill, { height: insets.top }]} />
      <ScrollView>
        <PaywallHeader onClose={goBack} />
        <View style={styles.content}>
          <PlanSection paywall={paywall} />
          <FreeFeaturesCard />
        </View>
        {isLargeText && footer}
      </ScrollView>
      {!isLargeText && footer}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBarFill: { backgroundColor: colors.navy },
  content: { gap: SPACING.lg, padding: SPACING.screenMargin, paddingBottom: SPACING.sm },
}));
