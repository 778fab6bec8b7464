import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/common/AppText";
import { Banner } from "@/src/components/common/Banner";
import { Button } from "@/src/components/common/Button";
import { ProgressBar } from "@/src/components/common/ProgressBar";
import { COMMON_STRINGS } from "@/src/constant/strings";
import { SPACING } from "@/src/constant/theme";
import { useIsLargeText } from "@/src/hooks/useIsLargeText";
import { useSetting } from "@/src/hooks/useSetting";

import { TRANSFER_STRINGS } from "../constants/strings";
import type { TransferState } from "../hooks/useTransfer";
import { describeFailure, describeImport } from "../utils/transferMessages";

interface Props {
  state: TransferState;
  onDismiss: () => void;
}

/** Inline, because iOS cannot present the file picker or the share sheet while a modal closes. */
export function TransferStatus({ state, onDismiss }: Props) {
  const units = useSetting("units");

  switch (state.status) {
    case "idle":
      return null;
    case "running":
      return (
        <TransferProgress
          label={TRANSFER_STRINGS.progress[state.kind]}
          progress={state.progress}
          onCancel={onDismiss}
        />
      );
    case "imported":
      return (
        <TransferOutcome
          tone="success"
          title={state.kind === "importGpx" ? TRANSFER_STRINGS.imported : TRANSFER_STRINGS.restored}
          message={describeImport(state.summary, units)}
          onDismiss={onDismiss}
        />
      );
    case "failed":
      return (
        <TransferOutcome
          tone="danger"
          title={TRANSFER_STRINGS.failure[state.kind]}
          message={describeFailure(state.kind, state.error)}
          onDismiss={onDismiss}
        />
      );
  }
}

interface TransferProgressProps {
  label: string;
  progress: number;
  onCancel: () => void;
}

function TransferProgress({ label, progress, onCancel }: TransferProgressProps) {
  const isStacked = useIsLargeText();

  return (
    <View style={[styles.progress, !isStacked && styles.row]}>
      <View style={[styles.progressBody, !isStacked && styles.rowBody]}>
        <AppText variant="small" weight="bold">
          {`${label} ${Math.round(progress * 100)}%`}
        </AppText>
        <ProgressBar progress={progress} accessibilityLabel={label} />
      </View>
      <Button label={COMMON_STRINGS.cancel} variant="secondary" size="compact" onPress={onCancel} />
    </View>
  );
}

interface TransferOutcomeProps {
  tone: "success" | "danger";
  title: string;
  message: string;
  onDismiss: () => void;
}

function TransferOutcome({ tone, title, message, onDismiss }: TransferOutcomeProps) {
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(`${title}. ${message}`),
    [title, message],
  );

  return (
    <Banner
      tone={tone}
      icon={tone === "success" ? "checkmark-circle" : "alert-circle"}
      title={title}
      message={message}
      action={{ label: TRANSFER_STRINGS.dismiss, onPress: onDismiss }}
    />
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.lg, paddingLeft: SPACING.xs },
  progressBody: { gap: SPACING.sm },
  row: { flexDirection: "row", alignItems: "center" },
  rowBody: { flex: 1 },
});
