import { RowGroup } from "@/src/components/common/RowGroup";
import { SwitchRow } from "@/src/components/common/SwitchRow";
import { useStore } from "@/src/hooks/useStore";

import { PanelSection, type SectionProps } from "./PanelSection";
import { SIMULATED_FREE_SPACE } from "../offline/createSimulatedStorage";

export function StorageSection({ environment: { storage } }: SectionProps) {
  const isLow = useStore(storage.freeSpaceOverride) !== null;

  return (
    <PanelSection title="Storage">
      <RowGroup>
        <SwitchRow
          icon="save"
          title="Storage almost full"
          value={isLow}
          onValueChange={(value) =>
            storage.freeSpaceOverride.setState(value ? SIMULATED_FREE_SPACE.low : null)
          }
        />
      </RowGroup>
    </PanelSection>
  );
}
