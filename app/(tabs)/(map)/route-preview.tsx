import { router } from "expo-router";

import { getNavigationController } from "@/src/features/navigation/controller/navigationController";
import { getStartUnavailableReason } from "@/src/features/navigation/utils/getStartUnavailableReason";
import { RoutePreviewScreen } from "@/src/features/routing/screens/RoutePreviewScreen";
import { useLocationPermissions } from "@/src/hooks/useLocation";
import { useServices } from "@/src/services/ServicesContext";

export default function RoutePreviewRoute() {
  const services = useServices();

  return (
    <RoutePreviewScreen
      startUnavailableReason={getStartUnavailableReason(useLocationPermissions())}
      onStart={(route, destination) => {
        getNavigationController(services).startNavigation(route, destination);
        router.navigate("/navigation");
      }}
    />
  );
}
