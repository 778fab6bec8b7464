import { FlatList } from "react-native";

import { ListCardItem } from "@/src/components/common/ListCardItem";
import { SectionHeader } from "@/src/components/common/SectionHeader";
import { EmptyView } from "@/src/components/common/StateViews";

import { ArtworkRow, ROW_ARTWORK_SIZE } from "../components/ArtworkRow";
import { CountryStamp } from "../components/CountryStamp";
import { OverviewDetailScreen } from "../components/OverviewDetailScreen";
import { JOURNEY_STRINGS } from "../constants/strings";
import { formatFirstVisit } from "../utils/dayLabels";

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
                <ArtworkRow
                  artwork={<CountryStamp {...country} index={index} size={ROW_ARTWORK_SIZE} />}
                  title={country.name}
                  caption={`${formatFirstVisit(country)}\n${JOURNEY_STRINGS.formatDayCount(dayCount)}`}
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
