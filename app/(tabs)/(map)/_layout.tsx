import { Slot } from "expo-router";

import { FogOverlay } from "@/src/features/fog/components/FogOverlay";
import { MainMapLayout } from "@/src/features/map/screens/MainMapLayout";
import { useActiveTripRedirect } from "@/src/features/navigation/hooks/useActiveTripRedirect";

/** A deep link into this group gets the Map screen beneath it to go back to. */
export const unstable_settings = { anchor: "index" };

export default function MapLayout() {
  useActiveTripRedirect();

  return (
    <MainMapLayout>
      <FogOverlay />
      <Slot />
    </MainMapLayout>
  );
}
