import type { ReactNode } from "react";
import type { ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Screen } from "@/src/components/common/Screen";
import { SPACING } from "@/src/constant/theme";

import { QueryFallback } from "./QueryFallback";
import { useJourneyOverview } from "../hooks/useJourneyQuery";
import type { JourneyOverview } from "../types/journey.types";

interface Props {
  title: string;
  /** Returns a scrolling list that applies `contentContainerStyle`. */
  renderList: (overview: JourneyOverview, contentContainerStyle: ViewStyle) => ReactNode;
}

/** The frame of the lists that "See all" opens. */
export function OverviewDetailScreen({ title, renderList }: Props) {
  const [result, retry] = useJourneyOverview();
  const contentContainerStyle = {
    flexGrow: 1,
    paddingHorizontal: SPACING.screenMargin,
    paddingBottom: useSafeAreaInsets().bottom + SPACING.lg,
  };

  return (
    <Screen title={title} variant="detail" isScrollable={false}>
      {result.status === "ready" ? (
        renderList(result.value, contentContainerStyle)
      ) : (
        <QueryFallback status={result.status} onRetry={retry} />
      )}
    </Screen>
  );
}
