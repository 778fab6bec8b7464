import type { StyleSpecification } from "@maplibre/maplibre-gl-style-spec";
import type { Feature } from "geojson";

import type { OverlayId } from "@/src/features/skins/types/overlay.types";
import { getPlaceFeatureName, PLACE_LAYER_IDS } from "@/src/features/skins/utils/placeLayers";
import type { MapPress, MapViewHandle } from "@/src/services/types/mapView.types";
import { getDistanceM, toLatLon } from "@/src/utils/geo/spherical";

import type { MapController } from "./createMapController";
import type { MapPlace } from "../types/map.types";

/** Topmost first. */
const PRESSABLE_OVERLAY_IDS: readonly OverlayId[] = ["results", "routeLabels", "alternatives"];
/** Extends an icon of about 24 points to a touch target of 44. */
const HIT_SLOP = 10;
const FOG_HIT_SLOP = 1;

function getSourceLayerIds(style: StyleSpecification, sourceId: string): string[] {
  return style.layers
    .filter((layer) => "source" in layer && layer.source === sourceId)
    .map(({ id }) => id);
}

function toMapPlaces({ geometry, properties }: Feature): MapPlace[] {
  if (geometry.type !== "Point") return [];
  const [lon, lat] = geometry.coordinates;
  return [{ ...toLatLon([lon, lat]), name: getPlaceFeatureName(properties) || undefined }];
}

/** Emits one event for `press`: on an overlay, on the nearest visible place icon, or on the background. */
export async function dispatchMapPress(
  { position, point }: MapPress,
  view: Pick<MapViewHandle, "queryFeatures">,
  style: StyleSpecification,
  emitEvent: MapController["binding"]["emitEvent"],
): Promise<void> {
  // A query rejects while the native style reloads, which counts as hitting nothing.
  const queryLayers = (layerIds: string[], hitSlop = HIT_SLOP) =>
    view
      .queryFeatures(
        [
          { x: point.x - hitSlop, y: point.y - hitSlop },
          { x: point.x + hitSlop, y: point.y + hitSlop },
        ],
        layerIds,
      )
      .catch((): Feature[] => []);

  // MapLibre Native does not report a feature's layer, so each overlay needs its own query.
  for (const overlayId of PRESSABLE_OVERLAY_IDS) {
    const [feature] = await queryLayers(getSourceLayerIds(style, overlayId));
    if (feature) return emitEvent("overlayPress", { overlayId, feature });
  }

  // A query also returns the icons that other layers cover.
  const fogFeatures = await queryLayers(getSourceLayerIds(style, "fog"), FOG_HIT_SLOP);
  const isUnderSolidFog = fogFeatures.some(({ properties }) => properties?.opacity === 1);
  if (isUnderSolidFog) return emitEvent("backgroundPress", position);

  const [nearestPlace] = (await queryLayers([...PLACE_LAYER_IDS]))
    .flatMap(toMapPlaces)
    .sort((first, second) => getDistanceM(position, first) - getDistanceM(position, second));
  if (nearestPlace) emitEvent("placePress", nearestPlace);
  else emitEvent("backgroundPress", position);
}
