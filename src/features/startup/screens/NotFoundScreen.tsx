import { useRouter } from "expo-router";

import { Screen } from "@/src/components/common/Screen";
import { EmptyView } from "@/src/components/common/StateViews";

import { NOT_FOUND_STRINGS } from "../constants/strings";

export function NotFoundScreen() {
  const router = useRouter();

  return (
    <Screen title={NOT_FOUND_STRINGS.title} variant="detail">
      <EmptyView
        title={NOT_FOUND_STRINGS.heading}
        message={NOT_FOUND_STRINGS.message}
        action={{
          label: NOT_FOUND_STRINGS.openMap,
          icon: "map",
          onPress: () => router.dismissTo("/"),
        }}
      />
    </Screen>
  );
}
