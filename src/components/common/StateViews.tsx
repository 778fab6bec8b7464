import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { COMMON_STRINGS } from "@/src/constant/strings";
import { SPACING } from "@/src/constant/theme";
import { useTheme } from "@/src/hooks/useTheme";
import type { IconName } from "@/src/types/icon.types";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { MapIllustration } from "./MapIllustration";

interface MessageProps {
  title: string;
  message?: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
}

interface EmptyViewProps extends MessageProps {
  /** Drawn in a map pin. Without it the illustration is a magnifier with a question mark. */
  icon?: IconName;
}

interface ErrorViewProps extends MessageProps {
  /** Shorthand for a Retry `action`. */
  onRetry?: () => void;
}

export function LoadingView({ label = COMMON_STRINGS.loading }: { label?: string }) {
  const { colors } = useTheme();

  return (
    <View accessible aria-busy aria-label={label} style={styles.container}>
      <ActivityIndicator size="large" color={colors.primary} />
      <AppText variant="small" color="textSecondary" align="center">
        {label}
      </AppText>
    </View>
  );
}

export function EmptyView({ icon, ...messageProps }: EmptyViewProps) {
  return (
    <IllustratedMessage {...messageProps}>
      <MapIllustration icon={icon ?? "mdi:help"} shape={icon ? "pin" : "magnifier"} />
    </IllustratedMessage>
  );
}

export function ErrorView({ onRetry, action, ...messageProps }: ErrorViewProps) {
  const retryAction: MessageProps["action"] = onRetry && {
    label: COMMON_STRINGS.retry,
    icon: "mdi:refresh",
    onPress: onRetry,
  };

  return (
    <IllustratedMessage {...messageProps} action={action ?? retryAction}>
      <MapIllustration icon="mdi:exclamation-thick" shape="magnifier" isError />
    </IllustratedMessage>
  );
}

/** Centers `children`, the illustration, above the text and the action. */
export function IllustratedMessage({
  title,
  message,
  action,
  children,
}: MessageProps & { children: ReactNode }) {
  return (
    <View aria-live="polite" style={styles.container}>
      {children}
      <View style={styles.text}>
        <AppText variant="section" align="center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="small" color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  text: { maxWidth: 320, gap: 6 },
  action: { minWidth: 160 },
});
