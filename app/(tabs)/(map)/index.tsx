import { MapScreen } from "@/src/features/map/screens/MapScreen";

export default function MapRoute() {
  return <MapScreen />;
}
