import { useRouter } from "expo-router";

import { NOT_FOUND_STRINGS } from "@/src/constant/strings";

import { Screen } from "./common/Screen";
import { EmptyView } from "./common/StateViews";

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
