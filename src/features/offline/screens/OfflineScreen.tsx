import { useLocalSearchParams, useRouter } from "expo-router";

import { Button } from "@/src/components/common/Button";
import { Screen } from "@/src/components/common/Screen";
import { EmptyView, ErrorView, LoadingView } from "@/src/components/common/StateViews";
import { useMainMap } from "@/src/features/map/hooks/useMainMap";
import { useAsyncResult } from "@/src/hooks/useAsyncResult";
import { useStore } from "@/src/hooks/useStore";

import { ProposedAreaCard } from "../components/ProposedAreaCard";
import { RegionList } from "../components/RegionList";
import { OFFLINE_STRINGS } from "../constants/strings";
import { useOfflineController } from "../hooks/useOfflineController";
import { createAreaParam, parseAreaParam } from "../utils/areaParam";

export function OfflineScreen() {
  const router = useRouter();
  const controller = useOfflineController();
  const { viewport } = useMainMap();
  const storedRegions = useStore(controller.regions);
  const [loadResult, retryLoad] = useAsyncResult(controller.loadRegions);
  const { area: proposedArea } = useLocalSearchParams<{ area?: string }>();
  const proposedBounds = parseAreaParam(proposedArea);
  const regions = storedRegions?.filter(({ status }) => status !== "deleting").reverse();

  function dismissProposal() {
    router.setParams({ area: undefined });
  }

  function openSelector() {
    const area = proposedBounds ? proposedArea : createAreaParam(viewport.getState());
    dismissProposal();
    router.navigate({ pathname: "/region-selector", params: { area } });
  }

  function renderContent() {
    if (!regions) {
      if (loadResult.status !== "failed") return <LoadingView />;
      return <ErrorView title={OFFLINE_STRINGS.loadErrorTitle} onRetry={retryLoad} />;
    }
    if (regions.length > 0) return <RegionList regions={regions} />;
    const action = { label: OFFLINE_STRINGS.emptyAction, onPress: openSelector };
    return (
      <EmptyView
        icon="cloud-download"
        title={OFFLINE_STRINGS.emptyTitle}
        message={OFFLINE_STRINGS.emptyMessage}
        action={proposedBounds ? undefined : action}
      />
    );
  }

  return (
    <Screen
      title={OFFLINE_STRINGS.title}
      variant="tab"
      headerAction={
        <Button
          label={OFFLINE_STRINGS.add}
          accessibilityLabel={OFFLINE_STRINGS.addLabel}
          icon="add"
          size="compact"
          onPress={openSelector}
        />
      }
    >
      {proposedBounds && (
        <ProposedAreaCard
          bounds={proposedBounds}
          onAccept={openSelector}
          onDismiss={dismissProposal}
        />
      )}
      {renderContent()}
    </Screen>
  );
}
