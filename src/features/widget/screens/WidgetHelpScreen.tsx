import { useEffect } from "react";
import { View } from "react-native";

import { AppText } from "@/src/components/common/AppText";
import { Banner } from "@/src/components/common/Banner";
import { Button } from "@/src/components/common/Button";
import { Row } from "@/src/components/common/Row";
import { RowGroup } from "@/src/components/common/RowGroup";
import { Screen } from "@/src/components/common/Screen";
import { showToast } from "@/src/components/common/toast";
import { RADII, SPACING } from "@/src/constant/theme";
import { useStore, useStoreSelector } from "@/src/hooks/useStore";
import { createThemedStyles } from "@/src/hooks/useTheme";
import { getLocationPipeline } from "@/src/services/location/locationPipeline";
import { useServices } from "@/src/services/ServicesContext";

import { HomeScreenPreview } from "../components/HomeScreenPreview";
import { WIDGET_STRINGS } from "../constants/strings";
import { getWidgetController } from "../controller/widgetController";
import { getTimeline } from "../controller/widgetRecord";

export function WidgetHelpScreen() {
  const styles = useStyles();
  const services = useServices();
  const { platform, requestAddWidget } = services.homeWidget.host;
  const controller = getWidgetController(services);
  const { current, next } = getTimeline(useStore(controller.record));
  const renderStatus = useStore(controller.renderStatus);
  const pipeline = getLocationPipeline(services);
  const hasFix = useStoreSelector(pipeline.lastFix, (fix) => fix !== null);
  const content = next?.content ?? current;
  const lacksMap = content.kind !== "map" && hasFix;

  useEffect(
    () => pipeline.addConsumer({ accuracy: "balanced", continuesInBackground: false }),
    [pipeline],
  );
  useEffect(() => void controller.renderPreview(), [controller, hasFix]);

  async function addWidget() {
    const isSupported = await requestAddWidget?.().catch(() => false);
    if (!isSupported) showToast({ message: WIDGET_STRINGS.addWidgetUnavailable });
  }

  return (
    <Screen title={WIDGET_STRINGS.helpTitle} variant="detail">
      <AppText variant="section" style={styles.summary}>
        {WIDGET_STRINGS.helpSummary}
      </AppText>
      {lacksMap && renderStatus === "failed" && (
        <Banner
          icon="cloud-offline"
          title={WIDGET_STRINGS.drawingFailedTitle}
          message={WIDGET_STRINGS.drawingFailedMessage}
          action={{ label: WIDGET_STRINGS.retry, onPress: controller.renderPreview }}
        />
      )}
      <HomeScreenPreview content={content} isLoading={lacksMap && renderStatus === "rendering"} />
      {requestAddWidget && (
        <Button label={WIDGET_STRINGS.addWidget} icon="add" onPress={addWidget} />
      )}
      <RowGroup title={WIDGET_STRINGS.stepsTitle}>
        {WIDGET_STRINGS.steps[platform].map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <View style={styles.stepNumber}>
              <AppText weight="extraBold" color="onAccent" maxFontSizeMultiplier={1.3}>
                {index + 1}
              </AppText>
            </View>
            <AppText style={styles.stepText}>{step}</AppText>
          </View>
        ))}
      </RowGroup>
      <RowGroup title={WIDGET_STRINGS.factsTitle}>
        <Row
          icon="time"
          title={WIDGET_STRINGS.refreshTitle}
          caption={WIDGET_STRINGS.refreshCaption}
        />
        <Row
          icon="lock-closed"
          title={WIDGET_STRINGS.privacyTitle}
          caption={WIDGET_STRINGS.privacyCaption}
        />
      </RowGroup>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: { padding: SPACING.xs },
  step: { flexDirection: "row", alignItems: "center", gap: SPACING.lg, padding: SPACING.md },
  stepNumber: {
    width: 32,
    height: 32,
    marginLeft: SPACING.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
  stepText: { flex: 1 },
}));
