import type {
  GeoJSONSourceSpecification,
  LayerSpecification,
  StyleSpecification,
} from "@maplibre/maplibre-gl-style-spec";

export interface OverlayDefinition {
  sourceId: string;
  sourceOptions: Pick<
    GeoJSONSourceSpecification,
    "buffer" | "lineMetrics" | "maxzoom" | "tolerance"
  >;
  /** The base style's hidden layer that this overlay's layers are inserted below. */
  anchorId: string;
  layers: LayerSpecification[];
  /** Equal for two styles exactly when they draw this overlay with the same layers. */
  layersKey: string;
}

interface SplitStyle {
  baseStyleJson: string;
  overlays: OverlayDefinition[];
}

function getAnchorId(sourceId: string): string {
  return `${sourceId}-anchor`;
}

function getSourceId(layer: LayerSpecification): string | undefined {
  return "source" in layer ? layer.source : undefined;
}

function createAnchorLayer(sourceId: string): LayerSpecification {
  return { id: getAnchorId(sourceId), type: "background", layout: { visibility: "none" } };
}

/** Android's `Layer` reads a constant "icon-padding" as an array, and crashes on a number. */
function expandIconPadding(layer: LayerSpecification): LayerSpecification {
  if (layer.type !== "symbol") return layer;
  const padding = layer.layout?.["icon-padding"];
  if (typeof padding !== "number") return layer;
  return {
    ...layer,
    layout: { ...layer.layout, "icon-padding": [padding, padding, padding, padding] },
  };
}

function defineOverlay(style: StyleSpecification, sourceId: string): OverlayDefinition {
  const source = style.sources[sourceId];
  if (source?.type !== "geojson") {
    throw new Error(`Style "${style.name}" has no GeoJSON source with the id "${sourceId}".`);
  }
  const { buffer, lineMetrics, maxzoom, tolerance } = source;
  const layers = style.layers
    .filter((layer) => getSourceId(layer) === sourceId)
    .map(expandIconPadding);
  return {
    sourceId,
    sourceOptions: { buffer, lineMetrics, maxzoom, tolerance },
    anchorId: getAnchorId(sourceId),
    layers,
    layersKey: JSON.stringify(layers),
  };
}

/**
 * Takes the sources in `sourceIds` and their layers out of `style`, and leaves one anchor layer
 * per source in their position. The layers of each source must be contiguous.
 *
 * After a style change Android adds sources back in hash order, so only an anchor that every
 * style has keeps the overlays in draw order.
 */
export function splitStyle(style: StyleSpecification, sourceIds: readonly string[]): SplitStyle {
  const overlays = sourceIds.map((sourceId) => defineOverlay(style, sourceId));

  const baseLayers = style.layers.flatMap((layer) => {
    const overlay = overlays.find(({ sourceId }) => sourceId === getSourceId(layer));
    if (!overlay) return [layer];
    return layer.id === overlay.layers[0].id ? [createAnchorLayer(overlay.sourceId)] : [];
  });
  // The previous style's layers can be added back before React replaces them, so an overlay
  // without layers needs its anchor too.
  const unusedAnchors = overlays
    .filter(({ layers }) => layers.length === 0)
    .map(({ sourceId }) => createAnchorLayer(sourceId));
  const baseSources = Object.entries(style.sources).filter(([id]) => !sourceIds.includes(id));

  return {
    baseStyleJson: JSON.stringify({
      ...style,
      sources: Object.fromEntries(baseSources),
      layers: [...baseLayers, ...unusedAnchors],
    }),
    overlays,
  };
}
