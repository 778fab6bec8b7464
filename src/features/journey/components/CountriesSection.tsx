import { useRouter } from "expo-router";
import { View } from "react-native";

import { SectionHeader } from "@/src/components/common/SectionHeader";

import { BlankStamp } from "./BlankStamp";
import { CountryStamp, STAMP_SIZE } from "./CountryStamp";
import { GridCard } from "./GridCard";
import { JOURNEY_STRINGS } from "../constants/strings";
import { useGridMetrics } from "../hooks/useGridMetrics";
import type { VisitedCountry } from "../types/journey.types";
import { formatFirstVisit } from "../utils/dayLabels";

const MAX_STAMP_COUNT = 6;

interface Props {
  countries: VisitedCountry[];
}

/** Shows the most recently added countries, in order of first visit. */
export function CountriesSection({ countries }: Props) {
  const router = useRouter();
  const { columnCount, cellWidth, artworkSize } = useGridMetrics(STAMP_SIZE);
  const firstIndex = Math.max(0, countries.length - MAX_STAMP_COUNT);
  const stampCount = countries.length - firstIndex;
  const blankCount = Math.ceil(stampCount / columnCount) * columnCount - stampCount;
  const cellStyle = { width: cellWidth, alignItems: "center" } as const;

  return (
    <View>
      <SectionHeader
        title={JOURNEY_STRINGS.countries}
        onSeeAll={() => router.navigate("/journey/countries")}
      />
      <GridCard>
        {countries.slice(firstIndex).map((country, offset) => (
          <View
            key={country.code}
            accessible
            role="img"
            aria-label={`${country.name}. ${formatFirstVisit(country)}`}
            style={cellStyle}
          >
            <CountryStamp {...country} index={firstIndex + offset} size={artworkSize} />
          </View>
        ))}
        {Array.from({ length: blankCount }, (_, index) => (
          <View key={index} style={cellStyle}>
            <BlankStamp size={artworkSize} />
          </View>
        ))}
      </GridCard>
    </View>
  );
}
