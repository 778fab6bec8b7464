import { memo } from "react";

import { Screen } from "@/src/components/common/Screen";

import { AchievementsSection } from "../components/AchievementsSection";
import { CountriesSection } from "../components/CountriesSection";
import { DataSection } from "../components/DataSection";
import { FirstDayCard } from "../components/FirstDayCard";
import { FloatingTransferStatus } from "../components/FloatingTransferStatus";
import { HistorySection } from "../components/HistorySection";
import { JourneyTotalsCards } from "../components/JourneyTotalsCards";
import { QueryFallback } from "../components/QueryFallback";
import { RecordingNotice } from "../components/RecordingNotice";
import { StreakCard } from "../components/StreakCard";
import { JOURNEY_STRINGS } from "../constants/strings";
import { useJourneyOverview } from "../hooks/useJourneyQuery";
import { useTransfer } from "../hooks/useTransfer";
import type { JourneyOverview } from "../types/journey.types";

export function JourneyScreen() {
  const [result, retry] = useJourneyOverview();
  const transfer = useTransfer();

  return (
    <>
      <Screen title={JOURNEY_STRINGS.title} variant="tab">
        {result.status === "ready" ? (
          <>
            <RecordingNotice />
            <OverviewSections overview={result.value} />
            <DataSection overview={result.value} transfer={transfer} />
          </>
        ) : (
          <QueryFallback status={result.status} onRetry={retry} />
        )}
      </Screen>
      <FloatingTransferStatus transfer={transfer} />
    </>
  );
}

/** Memoized, because each progress update of a transfer renders the screen. */
const OverviewSections = memo(function OverviewSections({
  overview,
}: {
  overview: JourneyOverview;
}) {
  const { totals, days, countries, achievements, todayKey } = overview;

  return (
    <>
      <JourneyTotalsCards totals={totals} countryCount={countries.length} />
      {totals.distanceM > 0 ? <StreakCard overview={overview} /> : <FirstDayCard />}
      {countries.length > 0 && <CountriesSection countries={countries} />}
      {days.length > 0 && <HistorySection days={days} todayKey={todayKey} />}
      <AchievementsSection achievements={achievements} todayKey={todayKey} />
    </>
  );
});
