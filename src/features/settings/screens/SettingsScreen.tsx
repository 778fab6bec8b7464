import { StyleSheet } from "react-native";

import { PillToggle } from "@/src/components/common/PillToggle";
import { Row } from "@/src/components/common/Row";
import { RowGroup } from "@/src/components/common/RowGroup";
import { Screen } from "@/src/components/common/Screen";
import { SwitchRow } from "@/src/components/common/SwitchRow";
import { useSetting } from "@/src/hooks/useSetting";
import { useUpdateSettings } from "@/src/hooks/useUpdateSettings";

import { SETTINGS_STRINGS } from "../constants/strings";

const UNIT_OPTIONS = [
  { value: "metric", label: SETTINGS_STRINGS.metric },
  { value: "imperial", label: SETTINGS_STRINGS.imperial },
] as const;

export function SettingsScreen() {
  const units = useSetting("units");
  const isVoiceEnabled = useSetting("voice");
  const updateSettings = useUpdateSettings();

  return (
    <Screen title={SETTINGS_STRINGS.title} variant="tab">
      <RowGroup title={SETTINGS_STRINGS.mapAndNavigation}>
        <Row
          icon="speedometer"
          title={SETTINGS_STRINGS.units}
          trailing={
            <PillToggle
              size="compact"
              accessibilityLabel={SETTINGS_STRINGS.units}
              options={UNIT_OPTIONS}
              value={units}
              onChange={(value) => updateSettings({ units: value })}
              style={styles.unitsToggle}
            />
          }
        />
        <SwitchRow
          icon="volume-high"
          title={SETTINGS_STRINGS.voice}
          value={isVoiceEnabled}
          onValueChange={(voice) => updateSettings({ voice })}
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  unitsToggle: { width: 148 },
});
