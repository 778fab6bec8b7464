import { StyleSheet } from "react-native";

import { SkinnedCard } from "@/src/features/skins/components/SkinnedCard";
import { SkinnedText } from "@/src/features/skins/components/SkinnedText";
import { useIsLargeText } from "@/src/hooks/useIsLargeText";
import { useStoreSelector } from "@/src/hooks/useStore";

import { useNavigationController } from "../hooks/useNavigationController";
import type { Trip } from "../types/navigation.types";
import { getCurrentStreetName } from "../utils/tripProgress";

interface Props {
  trip: Trip;
}

export function CurrentStreetPill({ trip }: Props) {
  const streetName = useStoreSelector(useNavigationController().session, (session) =>
    session ? getCurrentStreetName(session, trip) : "",
  );
  const isLargeText = useIsLargeText();
  if (!streetName) return null;

  return (
    <SkinnedCard style={styles.pill}>
      <SkinnedText size={14} numberOfLines={isLargeText ? 2 : 1} style={styles.name}>
        {streetName}
      </SkinnedText>
    </SkinnedCard>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: "100%",
    paddingHorizontal: 14,
    paddingVertical: 5,

    pointerEvents: "none",
  },
  name: { textAlign: "center" },
});
