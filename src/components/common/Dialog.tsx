import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADII, SPACING } from "@/src/constant/theme";
import { useDoubleTapGuard } from "@/src/hooks/useDoubleTapGuard";
import { useIsLargeText } from "@/src/hooks/useIsLargeText";
import { createThemedStyles } from "@/src/hooks/useTheme";
import type { IconName } from "@/src/types/icon.types";

import { AppText } from "./AppText";
import { IconTile } from "./IconTile";
import type { Tone } from "./tones";

interface Props {
  title: string;
  message?: string;
  icon?: IconName;
  iconTone?: Tone;
  /** Fields and buttons, stacked under the message. */
  children: ReactNode;
  /** Called for a tap on the scrim and for Android's back button. */
  onDismiss?: () => void;
}

/** A centered modal card, visible while mounted. */
export function Dialog({ title, message, icon, iconTone = "tint", children, onDismiss }: Props) {
  const styles = useStyles();
  const scrimPressHandlers = useDoubleTapGuard(onDismiss);
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const margins = { marginTop: insets.top + SPACING.lg, marginBottom: insets.bottom + SPACING.lg };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => onDismiss?.()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingHorizontal: isLargeText ? SPACING.sm : SPACING.xxl }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          {...scrimPressHandlers}
          style={StyleSheet.absoluteFill}
        />
        <View onAccessibilityEscape={onDismiss} style={[styles.card, margins]}>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {icon && !isLargeText && <IconTile icon={icon} tone={iconTone} size={48} />}
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
            <View style={styles.actions}>{children}</View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.scrim,
  },
  card: {
    width: "100%",
    maxWidth: 380,
    flexShrink: 1,
    borderRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: SPACING.md, padding: SPACING.xl },
  actions: { gap: SPACING.sm, marginTop: SPACING.xs },
}));
