import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/src/components/common/AppText";
import { Card } from "@/src/components/common/Card";
import { Icon } from "@/src/components/common/Icon";
import { QuantityText } from "@/src/components/common/QuantityText";
import { SummaryCard } from "@/src/components/common/SummaryCard";
import { type ColorName, RADII, SPACING } from "@/src/constant/theme";
import { useSetting } from "@/src/hooks/useSetting";
import { useTheme } from "@/src/hooks/useTheme";
import type { IconName } from "@/src/types/icon.types";
import {
  formatNumber,
  formatQuantity,
  getAreaQuantity,
  getLongDistanceQuantity,
  type Quantity,
} from "@/src/utils/format";

import { JOURNEY_STRINGS } from "../constants/strings";
import type { JourneyTotals } from "../types/journey.types";

const MIN_TILE_WIDTH = 88;
/** On a narrower screen the tiles omit their icons, to stay in one row. */
const MIN_WINDOW_WIDTH_FOR_ICONS = 360;

interface Props {
  totals: JourneyTotals;
  countryCount: number;
}

export function JourneyTotalsCards({ totals, countryCount }: Props) {
  const units = useSetting("units");

  return (
    <>
      <SummaryCard
        items={[
          {
            label: JOURNEY_STRINGS.explored,
            quantity: getAreaQuantity(totals.exploredAreaKm2, units),
          },
          {
            label: JOURNEY_STRINGS.travelled,
            quantity: getLongDistanceQuantity(totals.distanceM, units),
          },
        ]}
      />
      <View style={styles.tiles}>
        <StatTile
          icon="earth"
          iconColor="inkBlue"
          label={JOURNEY_STRINGS.formatCountriesUnit(countryCount)}
          quantity={{ value: formatNumber(countryCount), unit: "" }}
        />
        <StatTile
          icon="flame"
          iconColor="inkOrange"
          label={JOURNEY_STRINGS.currentStreak}
          quantity={getDaysQuantity(totals.currentStreak)}
        />
        <StatTile
          icon="trophy"
          iconColor="warning"
          label={JOURNEY_STRINGS.longestStreak}
          quantity={getDaysQuantity(totals.longestStreak)}
        />
      </View>
    </>
  );
}

function getDaysQuantity(dayCount: number): Quantity {
  return { value: formatNumber(dayCount), unit: JOURNEY_STRINGS.formatDaysUnit(dayCount) };
}

interface StatTileProps {
  icon: IconName;
  iconColor: ColorName;
  label: string;
  quantity: Quantity;
}

function StatTile({ icon, iconColor, label, quantity }: StatTileProps) {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();

  return (
    <Card
      accessible
      aria-label={`${label}: ${formatQuantity(quantity).trim()}`}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <View style={styles.value}>
        {width >= MIN_WINDOW_WIDTH_FOR_ICONS && (
          <Icon name={icon} size={17} color={colors[iconColor]} />
        )}
        <QuantityText quantity={quantity} color="text" />
      </View>
      <AppText variant="caption" weight="medium" color="textSecondary">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  tile: { flexGrow: 1, padding: SPACING.md, paddingRight: SPACING.xs, borderRadius: RADII.button },
  value: { flexDirection: "row", alignItems: "center", gap: 6 },
});
