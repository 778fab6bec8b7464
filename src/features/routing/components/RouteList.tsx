import { useEffect, useState } from "react";
import { View } from "react-native";

import { useServices } from "@/src/services/ServicesContext";
import type { Route } from "@/src/services/types/router.types";

import { RouteRow } from "./RouteRow";
import { ROUTE_PREVIEW_STRINGS } from "../constants/strings";
import { getRouteComparisons, getViaStreets } from "../utils/routeSummary";

const ARRIVAL_REFRESH_INTERVAL_MS = 15_000;

interface Props {
  routes: readonly Route[];
  selectedIndex: number;
  onSelect: (routeIndex: number) => void;
}

export function RouteList({ routes, selectedIndex, onSelect }: Props) {
  const { clock } = useServices();
  const [departureTime, setDepartureTime] = useState(() => clock.getTime());
  const viaStreets = getViaStreets(routes);
  const comparisons = getRouteComparisons(routes);

  useEffect(() => {
    const timer = setInterval(() => setDepartureTime(clock.getTime()), ARRIVAL_REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);

  return (
    <View role="radiogroup" aria-label={ROUTE_PREVIEW_STRINGS.routes}>
      {routes.map((route, index) => (
        <RouteRow
          key={route.id}
          route={route}
          departureTime={departureTime}
          viaStreet={viaStreets[index]}
          comparison={comparisons[index]}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(index)}
        />
      ))}
    </View>
  );
}
