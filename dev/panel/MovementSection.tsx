import { useState } from "react";

import { PillToggle } from "@/src/components/common/PillToggle";
import { getMainMap } from "@/src/features/map/hooks/useMainMap";
import { getNavigationController } from "@/src/features/navigation/controller/navigationController";
import { useStoreSelector } from "@/src/hooks/useStore";

import { PanelSection, type SectionProps } from "./PanelSection";
import { SAMPLE_POSITION } from "../location/createSimulatedLocation";

const SPEED_OPTIONS = (["1", "4", "16"] as const).map((value) => ({ value, label: `${value}×` }));

export function MovementSection({ environment: { services, location } }: SectionProps) {
  const [speed, setSpeed] = useState<(typeof SPEED_OPTIONS)[number]["value"]>("4");
  const route = useStoreSelector(getNavigationController(services).trip, (trip) => trip?.route);
  const isMoving = useStoreSelector(location.state, (state) => state.isMoving);

  function travelRoute(timeScale: number) {
    if (!route) return;
    const speedMps = route.distanceM / route.durationS;
    void location.travelLine(route.geometry, { speedMps, timeScale });
  }

  function changeSpeed(nextSpeed: typeof speed) {
    setSpeed(nextSpeed);
    if (isMoving) travelRoute(Number(nextSpeed));
  }

  function leaveRoute() {
    if (route) void location.leaveLine(route.geometry, { timeScale: Number(speed) });
  }

  function moveToMapCenter() {
    void location.setPosition(getMainMap(services).viewport.getState().center);
  }

  return (
    <PanelSection
      title="Movement"
      actions={[
        { label: "Travel the route", onPress: () => travelRoute(Number(speed)), disabled: !route },
        { label: "Leave the route", onPress: leaveRoute, disabled: !route },
        { label: "Stop", onPress: location.stopMoving, disabled: !isMoving },
        { label: "Move to map centre", onPress: moveToMapCenter },
        { label: "Move to Monaco", onPress: () => void location.setPosition(SAMPLE_POSITION) },
      ]}
    >
      <PillToggle
        accessibilityLabel="Speed"
        size="compact"
        options={SPEED_OPTIONS}
        value={speed}
        onChange={changeSpeed}
      />
    </PanelSection>
  );
}
