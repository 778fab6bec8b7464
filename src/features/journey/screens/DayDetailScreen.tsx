import { useLocalSearchParams, useRouter } from "expo-router";
import { useCallback, useState } from "react";

import { Screen } from "@/src/components/common/Screen";
import { EmptyView } from "@/src/components/common/StateViews";

import { DayView } from "../components/DayView";
import { QueryFallback } from "../components/QueryFallback";
import { DAY_STRINGS } from "../constants/strings";
import { useJourneyQuery } from "../hooks/useJourneyQuery";
import type { Journey } from "../types/journey.types";

/** Returns null when `dayKey`, which may come from a link, names no recorded day. */
async function queryDay(journey: Journey, dayKey: string) {
  const overview = await journey.getOverview();
  const dayIndex = overview.days.findIndex((day) => day.dayKey === dayKey);
  if (dayIndex < 0) return null;
  return { overview, dayIndex, segments: await journey.getDaySegments(dayKey) };
}

export function DayDetailScreen() {
  const router = useRouter();
  const { dayKey } = useLocalSearchParams<{ dayKey: string }>();
  const [result, retry] = useJourneyQuery(
    useCallback((journey: Journey) => queryDay(journey, dayKey), [dayKey]),
  );

  const day = result.status === "ready" ? result.value : null;
  const [lastDay, setLastDay] = useState(day);
  if (day && day !== lastDay) setLastDay(day);

  // A deleted day stays while the screen closes, so that the not-found state does not flash.
  const wasShown = lastDay?.overview.days[lastDay.dayIndex].dayKey === dayKey;
  const shownDay = result.status === "ready" && wasShown ? lastDay : day;
  if (shownDay) return <DayView {...shownDay} />;

  return (
    <Screen title={DAY_STRINGS.title} variant="detail">
      {result.status === "ready" ? (
        <EmptyView
          title={DAY_STRINGS.notFoundTitle}
          message={DAY_STRINGS.notFoundMessage}
          action={{ label: DAY_STRINGS.openJourney, onPress: () => router.dismissTo("/journey") }}
        />
      ) : (
        <QueryFallback status={result.status} onRetry={retry} />
      )}
    </Screen>
  );
}
