import type { StyleSpecification } from "@maplibre/maplibre-gl-style-spec";
import type { ComponentType } from "react";

export interface MapViewProps {
  mapStyle: StyleSpecification;
}

/** Draws a map from data: MapLibre Native on a phone, a stand-in elsewhere. */
export type MapViewComponent = ComponentType<MapViewProps>;
