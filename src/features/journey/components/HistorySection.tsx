import { useRouter } from "expo-router";
import { View } from "react-native";

import { RowGroup } from "@/src/components/common/RowGroup";
import { SectionHeader } from "@/src/components/common/SectionHeader";

import { DayRow } from "./DayRow";
import { JOURNEY_STRINGS } from "../constants/strings";
import type { DayKey, JourneyDay } from "../types/journey.types";

const RECENT_DAY_COUNT = 3;

interface Props {
  days: JourneyDay[];
  todayKey: DayKey;
}

export function HistorySection({ days, todayKey }: Props) {
  const router = useRouter();

  return (
    <View>
      <SectionHeader
        title={JOURNEY_STRINGS.history}
        onSeeAll={() => router.navigate("/journey/history")}
      />
      <RowGroup>
        {days.slice(0, RECENT_DAY_COUNT).map((day) => (
          <DayRow key={day.dayKey} day={day} todayKey={todayKey} />
        ))}
      </RowGroup>
    </View>
  );
}
