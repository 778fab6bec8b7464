import { MapScreen } from "@/src/features/map/screens/MapScreen";
import { OfflineChip } from "@/src/features/offline/components/OfflineChip";

export default function MapRoute() {
  return <MapScreen topChip={<OfflineChip />} />;
}
