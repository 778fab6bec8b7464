import { PillToggle } from "@/src/components/common/PillToggle";
import { RowGroup } from "@/src/components/common/RowGroup";
import { SwitchRow } from "@/src/components/common/SwitchRow";
import { useStore, useStoreSelector } from "@/src/hooks/useStore";
import { getLocationPipeline } from "@/src/services/location/locationPipeline";

import { PanelSection, type SectionProps } from "./PanelSection";
import type { SimulatedPermission } from "../location/createSimulatedLocation";

const PERMISSION_OPTIONS: { value: SimulatedPermission; label: string }[] = [
  { value: "undetermined", label: "Ask" },
  { value: "granted", label: "Allow" },
  { value: "approximate", label: "Approx." },
  { value: "denied", label: "Deny" },
];

export function DeviceSection({ environment: { services, location, network } }: SectionProps) {
  const permission = useStoreSelector(location.state, (state) => state.permission);
  const hasSignal = useStoreSelector(location.state, (state) => state.hasSignal);
  const isFlightMode = useStore(network.isFlightMode);

  function changePermission(nextPermission: SimulatedPermission) {
    location.setConditions({ permission: nextPermission });
    void getLocationPipeline(services).refreshPermissions();
  }

  return (
    <PanelSection title="Location permission and signal">
      <PillToggle
        accessibilityLabel="Location permission"
        size="compact"
        options={PERMISSION_OPTIONS}
        value={permission}
        onChange={changePermission}
      />
      <RowGroup>
        <SwitchRow
          icon="locate"
          title="GPS signal"
          value={hasSignal}
          onValueChange={(value) => location.setConditions({ hasSignal: value })}
        />
        <SwitchRow
          icon="airplane"
          title="Go offline"
          value={isFlightMode}
          onValueChange={network.isFlightMode.setState}
        />
      </RowGroup>
    </PanelSection>
  );
}
