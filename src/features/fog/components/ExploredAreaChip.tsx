import { router } from "expo-router";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "@/src/components/common/Icon";
import { Touchable } from "@/src/components/common/Touchable";
import { RADII, SIZES, SPACING } from "@/src/constant/theme";
import { SkinnedCard } from "@/src/features/skins/components/SkinnedCard";
import { SkinnedText } from "@/src/features/skins/components/SkinnedText";
import { useControlTheme } from "@/src/features/skins/hooks/useControlTheme";
import { useSetting } from "@/src/hooks/useSetting";
import { useServices } from "@/src/services/ServicesContext";
import { formatArea } from "@/src/utils/format";

import { FOG_STRINGS } from "../constants/strings";
import { getExploredCells } from "../data/exploredCells";
import { selectExploredTotals } from "../data/exploredCellsTable";
import { useIsFogVisible } from "../hooks/useIsFogVisible";

const CHIP_HEIGHT = 32;
const TARGET_PADDING = (SIZES.touchTarget - CHIP_HEIGHT) / 2;

/** Returns 0 until the first read. A failed read keeps the previous area. */
function useExploredAreaKm2(): number {
  const services = useServices();
  const [areaKm2, setAreaKm2] = useState(0);

  useEffect(() => {
    const readArea = () =>
      selectExploredTotals(services.database).then(
        (totals) => setAreaKm2(totals.areaKm2),
        () => undefined,
      );
    void readArea();
    return getExploredCells(services).subscribe(readArea);
  }, [services]);

  return areaKm2;
}

/** Floats over the map while the fog shows, and opens Journey. */
export function ExploredAreaChip() {
  const theme = useControlTheme();
  const units = useSetting("units");
  const isFogVisible = useIsFogVisible();
  const areaKm2 = useExploredAreaKm2();
  if (!isFogVisible || areaKm2 === 0) return null;

  return (
    <Touchable onPress={() => router.navigate("/journey")} style={styles.target}>
      <SkinnedCard style={styles.chip}>
        <Icon name="footsteps" size={16} color={theme.textColor} />
        <SkinnedText size={13}>
          {FOG_STRINGS.formatExploredArea(formatArea(areaKm2, units))}
        </SkinnedText>
      </SkinnedCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { paddingVertical: TARGET_PADDING },
  chip: {
    minHeight: CHIP_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
  },
});
