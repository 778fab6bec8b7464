import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/common/AppText";
import { Banner } from "@/src/components/common/Banner";
import { Button } from "@/src/components/common/Button";
import { requestConfirmation } from "@/src/components/common/confirmation";
import { FigureTile } from "@/src/components/common/FigureTile";
import { Sheet } from "@/src/components/common/Sheet";
import { SheetHeader } from "@/src/components/common/SheetHeader";
import { showErrorToast, showToast } from "@/src/components/common/toast";
import { SPACING } from "@/src/constant/theme";
import { MapAttribution } from "@/src/features/map/components/MapAttribution";
import { useGoBack } from "@/src/hooks/useGoBack";
import { useSetting } from "@/src/hooks/useSetting";
import { useServices } from "@/src/services/ServicesContext";
import { formatNumber, getDistanceQuantity, getDurationQuantities } from "@/src/utils/format";
import { formatClockTime } from "@/src/utils/formatClockTime";

import { TransferStatus } from "./TransferStatus";
import { DAY_STRINGS } from "../constants/strings";
import { getCountryName } from "../data/countryNames";
import { getJourney } from "../data/journey";
import { useTransfer } from "../hooks/useTransfer";
import { getJourneyTransfers } from "../transfer/journeyTransfers";
import type { DayKey, JourneyDay, TrackPoint } from "../types/journey.types";
import { formatDayKey, formatDayTitle } from "../utils/dayLabels";
import { getMovingDurationS } from "../utils/trackFigures";

interface Props {
  day: JourneyDay;
  segments: TrackPoint[][];
  todayKey: DayKey;
  onHeightChange: (height: number) => void;
}

export function DaySheet({ day, segments, todayKey, onHeightChange }: Props) {
  const services = useServices();
  const units = useSetting("units");
  const goBack = useGoBack();
  const transfer = useTransfer();
  const [isDeleting, setIsDeleting] = useState(false);
  const { dayKey, distanceM, routeCount, countryCodes } = day;
  const hasTrack = segments.length > 0;
  const movingDurationS = getMovingDurationS(segments);
  const details = [formatTimeRange(segments), countryCodes.map(getCountryName).join(", ")];

  function exportDay() {
    const transfers = getJourneyTransfers(services);
    void transfer.startTransfer("exportDayGpx", (options) =>
      transfers.exportDayGpx(dayKey, options),
    );
  }

  async function deleteDay() {
    const isConfirmed = await requestConfirmation({
      icon: "trash",
      title: DAY_STRINGS.deleteTitle,
      message: DAY_STRINGS.formatDeleteMessage(formatDayKey(dayKey, "d MMMM yyyy")),
      confirmLabel: DAY_STRINGS.deleteDay,
      isDestructive: true,
    });
    if (!isConfirmed) return;

    setIsDeleting(true);
    try {
      await getJourney(services).deleteDay(dayKey);
      showToast({ message: DAY_STRINGS.deleted });
      goBack();
    } catch {
      showErrorToast(DAY_STRINGS.deleteFailed);
      setIsDeleting(false);
    }
  }

  const actions = (
    <View style={styles.row}>
      <Button
        label={DAY_STRINGS.exportGpx}
        icon="share-outline"
        disabled={!hasTrack || isDeleting}
        onPress={exportDay}
        style={styles.exportButton}
      />
      <Button
        label={DAY_STRINGS.delete}
        variant="danger"
        isLoading={isDeleting}
        onPress={deleteDay}
        style={styles.deleteButton}
      />
    </View>
  );

  return (
    <Sheet
      testID="day-sheet"
      maxHeightRatio={0.6}
      accessory={<MapAttribution />}
      onHeightChange={onHeightChange}
      footer={
        transfer.state.status === "idle" ? (
          actions
        ) : (
          <TransferStatus state={transfer.state} onDismiss={transfer.dismissTransfer} />
        )
      }
    >
      <SheetHeader title={formatDayTitle(dayKey, todayKey)}>
        <AppText color="textSecondary">{details.filter(Boolean).join(" · ")}</AppText>
      </SheetHeader>
      <View style={styles.row}>
        <FigureTile label={DAY_STRINGS.distance} quantity={getDistanceQuantity(distanceM, units)} />
        {movingDurationS > 0 && (
          <FigureTile
            label={DAY_STRINGS.movingTime}
            quantity={getDurationQuantities(movingDurationS)}
          />
        )}
        <FigureTile
          label={DAY_STRINGS.formatRoutesUnit(routeCount)}
          quantity={{ value: formatNumber(routeCount), unit: "" }}
        />
      </View>
      {!hasTrack && <Banner tone="tint" icon="information-circle" title={DAY_STRINGS.noTrack} />}
    </Sheet>
  );
}

function formatTimeRange(segments: TrackPoint[][]): string {
  const first = segments.at(0)?.at(0);
  const last = segments.at(-1)?.at(-1);
  return first && last ? `${formatClockTime(first.ts)} – ${formatClockTime(last.ts)}` : "";
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  exportButton: { flexGrow: 4 },
  deleteButton: { flexGrow: 1 },
});
