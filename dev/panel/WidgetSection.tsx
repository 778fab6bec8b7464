import { AppText } from "@/src/components/common/AppText";
import { HomeScreenPreview } from "@/src/features/widget/components/HomeScreenPreview";
import { getWidgetController } from "@/src/features/widget/controller/widgetController";
import { getTimeline, REFRESH_INTERVAL_MS } from "@/src/features/widget/controller/widgetRecord";
import { useStore } from "@/src/hooks/useStore";

import { PanelSection, type SectionProps } from "./PanelSection";

export function WidgetSection({ environment: { services, clock } }: SectionProps) {
  const controller = getWidgetController(services);
  const { current, next } = getTimeline(useStore(controller.record));
  const renderStatus = useStore(controller.renderStatus);
  const { requestAddWidget } = services.homeWidget.host;

  function skipRefreshInterval() {
    clock.advanceTime(REFRESH_INTERVAL_MS);
    void controller.updateWidget();
  }

  return (
    <PanelSection
      title="Widget"
      actions={[
        { label: "Add widget", onPress: () => requestAddWidget?.(), disabled: !requestAddWidget },
        { label: "Skip 15 minutes", onPress: skipRefreshInterval },
      ]}
    >
      <HomeScreenPreview content={current} />
      <AppText variant="small" color="textSecondary">
        {`Renderer: ${renderStatus}. `}
        {next
          ? `Next refresh at ${new Date(next.startsAt).toLocaleTimeString()}.`
          : "No refresh is scheduled."}
      </AppText>
    </PanelSection>
  );
}
