import { useEffect, useEffectEvent, useRef } from "react";

import type { MapViewProps } from "@/src/services/types/mapView.types";

import { type BrowserMap, createBrowserMap } from "./createBrowserMap";

/** The browser preview's stand-in for the phone's map, on maplibre-gl. */
export function BrowserMapView(props: MapViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<BrowserMap>(null);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    if (!containerRef.current) return;
    const map = createBrowserMap(containerRef.current, () => getProps());
    mapRef.current = map;
    return map.removeMap;
  }, []);

  useEffect(() => void mapRef.current?.setStyle(props.mapStyle), [props.mapStyle]);

  return <div ref={containerRef} style={{ position: "absolute", inset: 0, overflow: "hidden" }} />;
}
