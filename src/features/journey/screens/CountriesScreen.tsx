import { FlatList, StyleSheet } from "react-native";

import { ListCardItem } from "@/src/components/common/ListCardItem";
import { Row } from "@/src/components/common/Row";
import { SectionHeader } from "@/src/components/common/SectionHeader";
import { EmptyView } from "@/src/components/common/StateViews";
import { SPACING } from "@/src/constant/theme";

import { CountryStamp } from "../components/CountryStamp";
import { OverviewDetailScreen } from "../components/OverviewDetailScreen";
import { JOURNEY_STRINGS } from "../constants/strings";
import { formatFirstVisit } from "../utils/dayLabels";

const ROW_STAMP_SIZE = 84;

export function CountriesScreen() {
  return (
    <OverviewDetailScreen
      title={JOURNEY_STRINGS.countries}
      renderList={({ countries, days }, contentContainerStyle) => (
        <FlatList
          data={countries}
          keyExtractor={(country) => country.code}
          windowSize={7}
          contentContainerStyle={contentContainerStyle}
          ListHeaderComponent={
            countries.length > 0 ? (
              <SectionHeader
                title={JOURNEY_STRINGS.formatVisitedCount(countries.length)}
                note={JOURNEY_STRINGS.byFirstVisit}
              />
            ) : null
          }
          renderItem={({ item: country, index }) => {
            const dayCount = days.filter((day) => day.countryCodes.includes(country.code)).length;
            return (
              <ListCardItem index={index} itemCount={countries.length}>
                <Row
                  leading={<CountryStamp {...country} index={index} size={ROW_STAMP_SIZE} />}
                  title={country.name}
                  caption={`${formatFirstVisit(country)}\n${JOURNEY_STRINGS.formatDayCount(dayCount)}`}
                  style={styles.row}
                />
              </ListCardItem>
            );
          }}
          ListEmptyComponent={
            <EmptyView
              icon="earth"
              title={JOURNEY_STRINGS.noCountriesTitle}
              message={JOURNEY_STRINGS.noCountriesMessage}
            />
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.lg, paddingVertical: SPACING.md },
});
