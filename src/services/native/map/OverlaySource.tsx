import { GeoJSONSource, Layer, type LayerProps } from "@maplibre/maplibre-react-native";
import type { GeoJSON } from "geojson";
import { memo } from "react";

import { useStore } from "@/src/hooks/useStore";
import type { ReadableStore } from "@/src/utils/store";

import type { OverlayDefinition } from "./splitStyle";

interface Props {
  definition: OverlayDefinition;
  store: ReadableStore<GeoJSON>;
}

/** Memoized, because `Layer` converts its paint and layout again on every render. */
const OverlayLayers = memo(function OverlayLayers({ definition }: Pick<Props, "definition">) {
  return definition.layers.map((layer) => (
    // The library bundles an older version of the style specification's types.
    <Layer key={layer.id} {...(layer as LayerProps)} beforeId={definition.anchorId} />
  ));
});

/** One GeoJSON source with its layers nested in it; Android drops standalone layers. */
export const OverlaySource = memo(function OverlaySource({ definition, store }: Props) {
  const data = useStore(store);

  return (
    <GeoJSONSource id={definition.sourceId} data={data} {...definition.sourceOptions}>
      {/* A native layer never changes its type and never resets a removed property, and iOS
          appends new layers regardless of their index. So the key replaces all of them. */}
      <OverlayLayers key={definition.layersKey} definition={definition} />
    </GeoJSONSource>
  );
});
