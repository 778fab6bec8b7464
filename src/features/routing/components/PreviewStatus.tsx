import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Button } from "@/src/components/common/Button";
import { IconTile } from "@/src/components/common/IconTile";
import { Row } from "@/src/components/common/Row";
import { COMMON_STRINGS } from "@/src/constant/strings";
import { SIZES, SPACING } from "@/src/constant/theme";
import { useTheme } from "@/src/hooks/useTheme";
import type { IconName } from "@/src/types/icon.types";

import { ROUTE_ERROR_STRINGS, ROUTE_PREVIEW_STRINGS } from "../constants/strings";
import type { PreviewErrorCode, PreviewState } from "../types/routePreview.types";

const ERROR_APPEARANCES: Record<PreviewErrorCode, { icon: IconName; isRetryable: boolean }> = {
  noRoadNearby: { icon: "mdi:map-marker-question", isRetryable: false },
  noRoute: { icon: "mdi:sign-direction-remove", isRetryable: false },
  tooFar: { icon: "mdi:map-marker-distance", isRetryable: false },
  outsideMapData: { icon: "mdi:map-marker-off", isRetryable: false },
  noConnection: { icon: "cloud-offline", isRetryable: true },
  timeout: { icon: "mdi:timer-sand", isRetryable: true },
  invalidMapData: { icon: "mdi:file-alert", isRetryable: true },
  cancelled: { icon: "alert-circle", isRetryable: true },
  unexpected: { icon: "alert-circle", isRetryable: true },
};

interface Props {
  state: Exclude<PreviewState, { status: "ready" }>;
  onRetry: () => void;
  onConfirmOrigin: () => void;
}

interface MessageProps {
  leading: ReactNode;
  title: string;
  message?: string;
  action?: { label: string; icon: IconName; onPress: () => void };
}

/** What the sheet shows while it has no routes. */
export function PreviewStatus({ state, onRetry, onConfirmOrigin }: Props) {
  const { colors } = useTheme();
  const spinner = <ActivityIndicator color={colors.primary} style={styles.spinner} />;

  switch (state.status) {
    case "loading":
      return <Message leading={spinner} title={ROUTE_PREVIEW_STRINGS.findingRoutes} />;
    case "waitingForFix":
      return (
        <Message
          leading={spinner}
          title={ROUTE_PREVIEW_STRINGS.waitingForLocationTitle}
          message={ROUTE_PREVIEW_STRINGS.waitingForLocationMessage}
        />
      );
    case "choosingOrigin":
      return (
        <Message
          leading={<IconTile icon="mdi:crosshairs" tone="tint" size={SIZES.touchTarget} />}
          title={ROUTE_PREVIEW_STRINGS.chooseOriginTitle}
          message={ROUTE_PREVIEW_STRINGS.chooseOriginMessage}
          action={{
            label: ROUTE_PREVIEW_STRINGS.routeFromMapCenter,
            icon: "mdi:directions",
            onPress: onConfirmOrigin,
          }}
        />
      );
    case "failed": {
      const { icon, isRetryable } = ERROR_APPEARANCES[state.errorCode];
      return (
        <Message
          leading={
            <IconTile
              icon={icon}
              tone={isRetryable ? "danger" : "warning"}
              size={SIZES.touchTarget}
            />
          }
          {...ROUTE_ERROR_STRINGS[state.errorCode]}
          action={
            isRetryable
              ? { label: COMMON_STRINGS.retry, icon: "mdi:refresh", onPress: onRetry }
              : undefined
          }
        />
      );
    }
  }
}

function Message({ leading, title, message, action }: MessageProps) {
  return (
    <View aria-live="polite" style={styles.container}>
      <Row leading={leading} title={title} caption={message} style={styles.row} />
      {action && <Button variant="secondary" size="compact" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  row: { minHeight: 58, paddingHorizontal: SPACING.xs, paddingVertical: 0 },
  spinner: { width: SIZES.touchTarget },
});
