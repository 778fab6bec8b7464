import { ExploredAreaChip } from "@/src/features/fog/components/ExploredAreaChip";
import { FogButton } from "@/src/features/fog/components/FogButton";
import { MapScreen } from "@/src/features/map/screens/MapScreen";
import { OfflineChip } from "@/src/features/offline/components/OfflineChip";

export default function MapRoute() {
  return (
    <MapScreen
      topChip={<ExploredAreaChip />}
      extraButton={<FogButton />}
      bottomChip={<OfflineChip />}
    />
  );
}
