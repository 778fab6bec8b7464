import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/common/AppText";
import { Icon } from "@/src/components/common/Icon";
import { Ticket } from "@/src/components/common/Ticket";
import { Touchable } from "@/src/components/common/Touchable";
import { SPACING } from "@/src/constant/theme";
import { useEntitlement } from "@/src/hooks/useEntitlement";
import { useScaledWindowWidth } from "@/src/hooks/useScaledWindowWidth";
import { useTheme } from "@/src/hooks/useTheme";

import { SETTINGS_STRINGS } from "../constants/strings";

/** Below this width, in multiples of the font scale, the text takes the icon's space. */
const MIN_WIDTH_FOR_ICON = 360;

export function ProTicket() {
  const { colors } = useTheme();
  const { plan } = useEntitlement();
  const scaledWidth = useScaledWindowWidth();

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
          {scaledWidth >= MIN_WIDTH_FOR_ICON && (
            <Icon name="sparkles" size={26} color={colors.onAccent} />
          )}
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
