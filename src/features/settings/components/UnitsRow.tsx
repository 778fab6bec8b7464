import { StyleSheet } from "react-native";

import { PillToggle } from "@/src/components/common/PillToggle";
import { Row } from "@/src/components/common/Row";
import { SPACING } from "@/src/constant/theme";
import { useIsLargeText } from "@/src/hooks/useIsLargeText";
import { useSetting } from "@/src/hooks/useSetting";
import { useUpdateSettings } from "@/src/hooks/useUpdateSettings";

import { SETTINGS_STRINGS } from "../constants/strings";

const UNIT_OPTIONS = [
  { value: "metric", label: SETTINGS_STRINGS.metric },
  { value: "imperial", label: SETTINGS_STRINGS.imperial },
] as const;

export function UnitsRow() {
  const units = useSetting("units");
  const updateSettings = useUpdateSettings();
  const isLargeText = useIsLargeText();

  return (
    <Row
      icon="speedometer"
      title={SETTINGS_STRINGS.units}
      detail={
        <PillToggle
          size="compact"
          accessibilityLabel={SETTINGS_STRINGS.units}
          options={UNIT_OPTIONS}
          value={units}
          onChange={(value) => updateSettings({ units: value })}
          style={isLargeText ? styles.stackedToggle : styles.toggle}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  toggle: { width: 148 },
  stackedToggle: { marginVertical: SPACING.xs },
});
