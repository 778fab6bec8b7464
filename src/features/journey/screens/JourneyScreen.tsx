import { useRouter } from "expo-router";

import { Screen } from "@/src/components/common/Screen";
import { EmptyView } from "@/src/components/common/StateViews";

import { JOURNEY_STRINGS } from "../constants/strings";

export function JourneyScreen() {
  const router = useRouter();

  return (
    <Screen title={JOURNEY_STRINGS.title} variant="tab">
      <EmptyView
        icon="footsteps"
        title={JOURNEY_STRINGS.emptyTitle}
        message={JOURNEY_STRINGS.emptyMessage}
        action={{
          label: JOURNEY_STRINGS.openMap,
          icon: "map",
          onPress: () => router.navigate("/"),
        }}
      />
    </Screen>
  );
}
