import { router } from "expo-router";

import { AppText } from "@/src/components/common/AppText";
import { Button } from "@/src/components/common/Button";
import { Sheet } from "@/src/components/common/Sheet";
import { SheetHeader } from "@/src/components/common/SheetHeader";
import { MapAttribution } from "@/src/features/map/components/MapAttribution";
import { useGoBack } from "@/src/hooks/useGoBack";

import { PLACE_STRINGS } from "../constants/strings";

export function InvalidLinkSheet() {
  const goBack = useGoBack();

  return (
    <Sheet
      accessory={<MapAttribution />}
      onClose={goBack}
      footer={
        <Button
          icon="search"
          label={PLACE_STRINGS.searchPlaces}
          onPress={() => router.replace("/search")}
        />
      }
    >
      <SheetHeader title={PLACE_STRINGS.invalidLinkTitle} onClose={goBack}>
        <AppText color="textSecondary">{PLACE_STRINGS.invalidLinkMessage}</AppText>
      </SheetHeader>
    </Sheet>
  );
}
