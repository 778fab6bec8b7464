import { useState } from "react";
import { ScrollView, View } from "react-native";

import { Icon } from "@/src/components/common/Icon";
import { SheetHeader } from "@/src/components/common/SheetHeader";
import { Touchable } from "@/src/components/common/Touchable";
import { RADII, SIZES, SPACING } from "@/src/constant/theme";
import { createThemedStyles, useTheme } from "@/src/hooks/useTheme";
import { ServicesContext } from "@/src/services/ServicesContext";

import { DeviceSection } from "./DeviceSection";
import { JourneySection } from "./JourneySection";
import { LogSection } from "./LogSection";
import { MovementSection } from "./MovementSection";
import { StorageSection } from "./StorageSection";
import type { DevEnvironment } from "../createDevEnvironment";
import { StoreSection } from "./StoreSection";
import { WidgetSection } from "./WidgetSection";

const SECTIONS = [
  MovementSection,
  JourneySection,
  DeviceSection,
  StorageSection,
  StoreSection,
  LogSection,
  WidgetSection,
];

interface Props {
  environment: DevEnvironment;
}

/** A tab at the left edge of the screen that opens the controls of the stand-ins. */
export function DevPanel({ environment }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  if (!isOpen) {
    return (
      <Touchable aria-label="Open dev panel" onPress={() => setIsOpen(true)} style={styles.opener}>
        <View style={styles.tab}>
          <Icon name="construct" size={14} color={colors.onNavy} />
        </View>
      </Touchable>
    );
  }

  return (
    <ServicesContext value={environment.services}>
      <View style={styles.panel}>
        <SheetHeader title="Dev panel" onClose={() => setIsOpen(false)} />
        <ScrollView contentContainerStyle={styles.sections}>
          {SECTIONS.map((Section) => (
            <Section key={Section.name} environment={environment} />
          ))}
        </ScrollView>
      </View>
    </ServicesContext>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  opener: { position: "absolute", top: "38%", left: 0, width: SIZES.touchTarget },
  tab: {
    width: 22,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderTopRightRadius: RADII.tile,
    borderBottomRightRadius: RADII.tile,
    backgroundColor: colors.navy,
    opacity: 0.75,
  },
  panel: {
    position: "absolute",
    bottom: 0,
    left: 0,
    right: 0,
    maxWidth: 440,
    height: "48%",
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.screenMargin,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
    boxShadow: shadows.sheet,
  },
  sections: { gap: SPACING.lg, paddingBottom: 40 },
}));
