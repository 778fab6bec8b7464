import { SectionList, View } from "react-native";

import { ListCardItem } from "@/src/components/common/ListCardItem";
import { SectionHeader } from "@/src/components/common/SectionHeader";
import { EmptyView } from "@/src/components/common/StateViews";
import { useSetting } from "@/src/hooks/useSetting";
import { createThemedStyles } from "@/src/hooks/useTheme";
import { formatDistance } from "@/src/utils/format";

import { DayRow } from "../components/DayRow";
import { OverviewDetailScreen } from "../components/OverviewDetailScreen";
import { JOURNEY_STRINGS } from "../constants/strings";
import { formatDayKey } from "../utils/dayLabels";
import { groupDaysByMonth, type HistoryMonth } from "../utils/historyMonths";

export function HistoryScreen() {
  return (
    <OverviewDetailScreen
      title={JOURNEY_STRINGS.history}
      renderList={({ days, todayKey }, contentContainerStyle) => (
        <SectionList
          sections={groupDaysByMonth(days)}
          keyExtractor={(day) => day.dayKey}
          initialNumToRender={14}
          windowSize={7}
          stickySectionHeadersEnabled
          contentContainerStyle={contentContainerStyle}
          renderSectionHeader={({ section }) => <MonthHeader month={section} />}
          renderItem={({ item, index, section }) => (
            <ListCardItem index={index} itemCount={section.data.length}>
              <DayRow day={item} todayKey={todayKey} />
            </ListCardItem>
          )}
          ListEmptyComponent={
            <EmptyView
              icon="calendar"
              title={JOURNEY_STRINGS.noDaysTitle}
              message={JOURNEY_STRINGS.noDaysMessage}
            />
          }
        />
      )}
    />
  );
}

function MonthHeader({ month }: { month: HistoryMonth }) {
  const styles = useStyles();
  const distance = formatDistance(month.distanceM, useSetting("units"));

  return (
    <View style={styles.monthHeader}>
      <SectionHeader
        title={formatDayKey(month.data[0].dayKey, "MMMM yyyy")}
        note={`${JOURNEY_STRINGS.formatDayCount(month.data.length)} · ${distance}`}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  monthHeader: { paddingTop: 4, backgroundColor: colors.background },
}));
