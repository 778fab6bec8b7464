import { useLocationPermissions } from "@/src/hooks/useLocation";
import { useSetting } from "@/src/hooks/useSetting";

/** Approximate fixes lift no fog, so they count as no location. */
export function useIsFogAvailable(): boolean {
  const permissions = useLocationPermissions();
  return permissions?.foreground === "granted" && permissions.isPrecise;
}

export function useIsFogVisible(): boolean {
  const isAvailable = useIsFogAvailable();
  const isEnabled = useSetting("fogEnabled");
  return isAvailable && isEnabled;
}
