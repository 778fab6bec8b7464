import { View } from "react-native";

import { AppText } from "@/src/components/common/AppText";
import { IconButton } from "@/src/components/common/IconButton";
import { COMMON_STRINGS } from "@/src/constant/strings";
import { SPACING } from "@/src/constant/theme";
import { createThemedStyles } from "@/src/hooks/useTheme";

import { LookFan } from "./LookFan";
import { PAYWALL_STRINGS } from "../constants/strings";

const CORNER_RADIUS = 30;
const OVERSCROLL_HEIGHT = 1000;

interface Props {
  onClose: () => void;
}

export function PaywallHeader({ onClose }: Props) {
  const styles = useStyles();

  return (
    <View style={styles.header}>
      <View style={styles.overscrollFill} />
      <IconButton
        icon="close"
        tone="navy"
        accessibilityLabel={COMMON_STRINGS.close}
        onPress={onClose}
        style={styles.closeButton}
      />
      <LookFan />
      <AppText variant="overline" color="accent" align="center">
        {PAYWALL_STRINGS.productName}
      </AppText>
      <AppText variant="heading" color="onNavy" align="center" role="heading" style={styles.title}>
        {PAYWALL_STRINGS.title}
      </AppText>
      <AppText variant="small" color="onNavySecondary" align="center">
        {PAYWALL_STRINGS.subtitle}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    gap: SPACING.xs,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xl,
    paddingHorizontal: SPACING.screenMargin,
    borderBottomLeftRadius: CORNER_RADIUS,
    borderBottomRightRadius: CORNER_RADIUS,
    backgroundColor: colors.navy,
  },
  // Keeps the header navy when iOS bounces the scroll view.
  overscrollFill: {
    position: "absolute",
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_HEIGHT,
    backgroundColor: colors.navy,
  },
  closeButton: {
    position: "absolute",
    zIndex: 1,
    top: 0,
    right: SPACING.screenMargin,
    borderWidth: 1.5,
    borderColor: colors.navyDivider,
  },
  title: { fontSize: 24, lineHeight: 30 },
}));
