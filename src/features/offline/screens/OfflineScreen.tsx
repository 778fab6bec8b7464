import { Screen } from "@/src/components/common/Screen";
import { EmptyView } from "@/src/components/common/StateViews";

import { OFFLINE_STRINGS } from "../constants/strings";

export function OfflineScreen() {
  return (
    <Screen title={OFFLINE_STRINGS.title} variant="tab">
      <EmptyView
        icon="cloud-download"
        title={OFFLINE_STRINGS.emptyTitle}
        message={OFFLINE_STRINGS.emptyMessage}
      />
    </Screen>
  );
}
