import { useEffect } from "react";

import { useLastFix } from "@/src/hooks/useLocation";

import { useMainMap } from "../hooks/useMainMap";
import { createPuckFeature } from "../utils/overlayData";

/** Feeds the main map's puck. It is a component so that a fix renders nothing else. */
export function LocationPuck() {
  const { puck } = useMainMap().overlays;
  const fix = useLastFix();

  useEffect(() => {
    puck.setDefaultData(fix && createPuckFeature(fix, fix.headingDegrees));
  }, [fix, puck]);

  return null;
}
