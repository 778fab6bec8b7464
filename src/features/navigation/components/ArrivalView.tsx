import { format } from "date-fns/format";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/common/AppText";
import { Button } from "@/src/components/common/Button";
import { FigureTile } from "@/src/components/common/FigureTile";
import { Icon } from "@/src/components/common/Icon";
import { Sheet } from "@/src/components/common/Sheet";
import { SheetHeader } from "@/src/components/common/SheetHeader";
import { SPACING } from "@/src/constant/theme";
import { MapAttribution } from "@/src/features/map/components/MapAttribution";
import { SaveButton } from "@/src/features/place/components/SaveButton";
import { SkinnedText } from "@/src/features/skins/components/SkinnedText";
import { useControlTheme } from "@/src/features/skins/hooks/useControlTheme";
import { useSetting } from "@/src/hooks/useSetting";
import { getDistanceQuantity, getDurationQuantities } from "@/src/utils/format";

import { BannerCard } from "./BannerCard";
import { NAVIGATION_STRINGS } from "../constants/strings";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { useIsCompact } from "../hooks/useIsCompact";
import { useNavigationController } from "../hooks/useNavigationController";
import { useScreenPadding } from "../hooks/useScreenPadding";
import type { NavSession } from "../types/guidance.types";
import type { Trip } from "../types/navigation.types";
import { getTripTotals } from "../utils/tripProgress";

/** Slots for features that this one cannot import. Each receives the arrived session. */
export interface ArrivalSlots {
  /** A `FigureTile` after the distance and the time. */
  renderArrivalStat?: (session: NavSession) => ReactNode;
  /** Content below the row of figures. */
  renderArrivalDetails?: (session: NavSession) => ReactNode;
}

interface Props extends ArrivalSlots {
  trip: Trip;
  session: NavSession;
  onSheetHeightChange: (height: number) => void;
}

export function ArrivalView({
  trip,
  session,
  onSheetHeightChange,
  renderArrivalStat,
  renderArrivalDetails,
}: Props) {
  const { endNavigation } = useNavigationController();
  const { bannerTextColor } = useControlTheme();
  const screenPadding = useScreenPadding();
  const isCompact = useIsCompact();
  const units = useSetting("units");
  const isVoiceOn = useSetting("voice");
  const { route, destination, originName } = trip;
  const { distanceM, durationS } = getTripTotals(session);
  const side = route.steps.at(-1)?.arrivalSide;
  const sideText = side ? NAVIGATION_STRINGS.formatArrivalSide(side) : destination.name;
  const announcement = `${NAVIGATION_STRINGS.arrivedTitle} ${sideText}`;
  const date = format(session.startedAt, "EEE\u00A0d\u00A0MMMM");

  useAnnouncement(session.id, isVoiceOn ? null : announcement);

  return (
    <View style={styles.screen}>
      <View style={[styles.header, screenPadding]}>
        <BannerCard
          testID="arrival-banner"
          accessibilityLabel={announcement}
          tileSize={56}
          renderIcon={(color) => <Icon name="mdi:flag-checkered" size={36} color={color} />}
        >
          <SkinnedText font="display" size={isCompact ? 19 : 25} color={bannerTextColor}>
            {NAVIGATION_STRINGS.arrivedTitle}
          </SkinnedText>
          <SkinnedText size={16} color={bannerTextColor} numberOfLines={2}>
            {sideText}
          </SkinnedText>
        </BannerCard>
      </View>
      <Sheet
        testID="arrival-sheet"
        maxHeightRatio={0.6}
        accessory={<MapAttribution style={styles.attribution} />}
        onClose={endNavigation}
        onHeightChange={onSheetHeightChange}
        footer={
          <View style={styles.row}>
            <Button label={NAVIGATION_STRINGS.done} onPress={endNavigation} style={styles.done} />
            <SaveButton place={destination} />
          </View>
        }
      >
        <SheetHeader title={destination.name}>
          <AppText color="textSecondary">
            {NAVIGATION_STRINGS.formatTripCaption(route.request.mode, originName, date)}
          </AppText>
        </SheetHeader>
        <View style={styles.row}>
          <FigureTile
            quantity={getDistanceQuantity(distanceM, units)}
            label={NAVIGATION_STRINGS.distance}
          />
          <FigureTile quantity={getDurationQuantities(durationS)} label={NAVIGATION_STRINGS.time} />
          {renderArrivalStat?.(session)}
        </View>
        {renderArrivalDetails?.(session)}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, pointerEvents: "box-none" },
  header: { pointerEvents: "box-none" },
  attribution: { alignSelf: "flex-end" },
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  done: { flexGrow: 1 },
});
