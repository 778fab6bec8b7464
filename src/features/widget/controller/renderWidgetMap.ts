import type { SourceSpecification, StyleSpecification } from "@maplibre/maplibre-gl-style-spec";
import type { GeoJSON } from "geojson";

import widgetConfig from "@/src/constant/widget.json";
import { getExploredCells } from "@/src/features/fog/data/exploredCells";
import { getChunkRange } from "@/src/features/fog/geometry/chunkLayout";
import { createFogFeatures } from "@/src/features/fog/geometry/createFogFeatures";
import { createFogTracer } from "@/src/features/fog/geometry/createFogTracer";
import { STREET_ZOOM } from "@/src/features/map/constants/camera";
import { MAP_STRINGS } from "@/src/features/map/constants/strings";
import { getPitchForZoom } from "@/src/features/map/utils/cameraMath";
import { createPuckFeature } from "@/src/features/map/utils/overlayData";
import { getLookStyle } from "@/src/features/skins/catalog/getLookStyle";
import type { ActiveLook } from "@/src/features/skins/catalog/skinLibrary.types";
import type { WidgetMapContent, WidgetSize } from "@/src/services/types/homeWidget.types";
import type { Services } from "@/src/services/types/services.types";
import type { LatLon } from "@/src/types/geo.types";
import { getBoundsAround } from "@/src/utils/geo/bounds";
import {
  fromMercatorX,
  fromMercatorY,
  toMercatorX,
  toMercatorY,
  WORLD_SIZE,
} from "@/src/utils/geo/tiles";

import type { WidgetScene } from "./widgetRecord";
import { WIDGET_STRINGS } from "../constants/strings";

/** The width of the world at `STREET_ZOOM`, in points. */
const STREET_WORLD_SIZE = WORLD_SIZE * 2 ** STREET_ZOOM;
/** Covers the medium image at the equator, where a point spans the most meters. */
const FOG_RADIUS_M = 450;
/** In points from the center. They keep the puck clear of the area name. */
const PUCK_OFFSETS = { small: { x: 0, y: 10 }, medium: { x: -44, y: 4 } };

export interface RenderedMap extends Omit<WidgetMapContent, "imageUris"> {
  dataUris: Record<WidgetSize, string>;
}

async function traceFog(services: Services, position: LatLon): Promise<GeoJSON> {
  const range = getChunkRange(getBoundsAround(position, FOG_RADIUS_M));
  const chunks = await createFogTracer(getExploredCells(services).readGrid)(range);
  return createFogFeatures(range, chunks, 1);
}

/** Also drops each `attribution`: the snapshotter would draw it under the widget's own. */
function fillSources(
  style: StyleSpecification,
  overlays: Record<string, GeoJSON | null>,
): StyleSpecification {
  const sources = Object.entries(style.sources).map(([id, source]) => {
    const data = overlays[id];
    const filledSource: SourceSpecification = { ...source, ...(data && { data }) };
    if ("attribution" in filledSource) delete filledSource.attribution;
    return [id, filledSource];
  });
  return { ...style, sources: Object.fromEntries(sources) };
}

/** The widget names the area itself, and a district's label would cover much of the image. */
function removePlaceLabels(style: StyleSpecification): StyleSpecification {
  const layers = style.layers.filter(
    (layer) => layer.type !== "symbol" || layer["source-layer"] !== "place",
  );
  return { ...style, layers };
}

function getCenter({ lat, lon }: LatLon, puckOffset: { x: number; y: number }): LatLon {
  return {
    lat: fromMercatorY(toMercatorY(lat) - puckOffset.y / STREET_WORLD_SIZE),
    lon: fromMercatorX(toMercatorX(lon) - puckOffset.x / STREET_WORLD_SIZE),
  };
}

/** Renders `scene` at each widget size. It may never settle, so the caller aborts `signal`. */
export async function renderWidgetMap(
  services: Services,
  { position, hasFog }: WidgetScene,
  { skin, look }: ActiveLook,
  signal: AbortSignal,
): Promise<RenderedMap> {
  const style = fillSources(removePlaceLabels(getLookStyle(services, look)), {
    puck: createPuckFeature(position),
    fog: hasFog ? await traceFog(services, position) : null,
  });

  function renderImage(size: WidgetSize): Promise<string> {
    const { width, height } = widgetConfig.imageSizes[size];
    const center = getCenter(position, PUCK_OFFSETS[size]);
    const pitch = skin.supports3D ? getPitchForZoom(STREET_ZOOM) : 0;
    return services.homeWidget.renderSnapshot(
      { style, center, zoom: STREET_ZOOM, pitch, width, height },
      signal,
    );
  }

  // One at a time, so that the second image reads its tiles from the cache.
  const dataUris = { medium: await renderImage("medium"), small: await renderImage("small") };
  // The name is optional, so unreachable place tiles count as having none.
  const areaName = (await services.placeSearch.findAreaName(position).catch(() => null)) ?? "";
  const { surfaceColor, textColor, borderColor, borderWidth } = look.controls;
  return {
    kind: "map",
    dataUris,
    areaName,
    attribution: MAP_STRINGS.attribution,
    accessibilityLabel: WIDGET_STRINGS.describeMap(skin.name, areaName),
    surfaceColor,
    textColor,
    borderColor,
    borderWidth,
  };
}
