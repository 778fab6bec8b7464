import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/common/AppText";
import { Icon } from "@/src/components/common/Icon";
import { Ticket } from "@/src/components/common/Ticket";
import { Touchable } from "@/src/components/common/Touchable";
import { SPACING } from "@/src/constant/theme";
import { useEntitlement } from "@/src/hooks/useEntitlement";
import { useIsLargeText } from "@/src/hooks/useIsLargeText";
import { useTheme } from "@/src/hooks/useTheme";

import { SETTINGS_STRINGS } from "../constants/strings";

export function ProTicket() {
  const { colors } = useTheme();
  const { plan } = useEntitlement();
  const isLargeText = useIsLargeText();

  return (
    <Touchable onPress={() => router.navigate("/paywall")}>
      <Ticket
        fill="accent"
        tearLineColor="onAccent"
        stubSide="right"
        stub={
          <AppText weight="bold" color="onAccent">
            {plan === "none" ? SETTINGS_STRINGS.unlock : SETTINGS_STRINGS.plans[plan]}
          </AppText>
        }
      >
        <View style={styles.body}>
          {!isLargeText && <Icon name="sparkles" size={26} color={colors.onAccent} />}
          <View style={styles.text}>
            <AppText weight="bold" color="onAccent">
              {SETTINGS_STRINGS.pro}
            </AppText>
            <AppText variant="small" color="onAccent">
              {plan === "none" ? SETTINGS_STRINGS.proOffer : SETTINGS_STRINGS.proOwned}
            </AppText>
          </View>
        </View>
      </Ticket>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
});
