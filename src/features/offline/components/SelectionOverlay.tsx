import { useDeferredValue, useEffect, useMemo, useState } from "react";
import { KeyboardAvoidingView, type LayoutChangeEvent, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADII, SIZES, SPACING } from "@/src/constant/theme";
import { MapAttribution } from "@/src/features/map/components/MapAttribution";
import type { MapController } from "@/src/features/map/controller/createMapController";
import type { MapSize } from "@/src/features/map/types/map.types";
import { useStore } from "@/src/hooks/useStore";
import { createThemedStyles } from "@/src/hooks/useTheme";
import type { Bounds } from "@/src/types/geo.types";

import { SelectionForm } from "./SelectionForm";
import { SelectionFrame } from "./SelectionFrame";
import { SelectorHeader } from "./SelectorHeader";
import { exceedsAreaLimit } from "../utils/regionRules";
import { type Frame, getCameraForFrame, getFrameBounds, moveCorner } from "../utils/selectionFrame";

/** From the frame's limits to the screen's sides, the header and the panel, in points. */
const FRAME_MARGINS = { side: 36, top: 30, bottom: 50 };
const MAX_PANEL_HEIGHT_RATIO = 0.5;

interface Props {
  map: MapController;
  mapSize: MapSize;
  proposedBounds: Bounds | null;
}

/** Everything above the Region Selector's map. It re-renders on each frame of a drag or a pan. */
export function SelectionOverlay({ map, mapSize, proposedBounds }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const camera = useStore(map.liveViewport);
  const [panelHeight, setPanelHeight] = useState<number | null>(null);
  const [draggedFrame, setDraggedFrame] = useState<Frame | null>(null);
  const headerTop = Math.max(insets.top, SPACING.md);

  const limits = useMemo<Frame>(
    () => ({
      left: FRAME_MARGINS.side,
      top: headerTop + SIZES.mapButton + FRAME_MARGINS.top,
      right: mapSize.width - FRAME_MARGINS.side,
      bottom: mapSize.height - (panelHeight ?? 0) - FRAME_MARGINS.bottom,
    }),
    [headerTop, mapSize, panelHeight],
  );
  const frame = draggedFrame ?? limits;
  const bounds = useMemo(() => getFrameBounds(frame, camera, mapSize), [frame, camera, mapSize]);
  // The frame follows the finger even when the form's render takes longer than a frame.
  const formBounds = useDeferredValue(bounds);
  const isMeasured = panelHeight !== null;

  useEffect(() => {
    if (!proposedBounds || !isMeasured) return;
    map.moveCamera({ ...getCameraForFrame(proposedBounds, limits, mapSize), durationMs: 0 });
  }, [map, mapSize, proposedBounds, limits, isMeasured]);

  // Only the first height counts: the panel's text depends on the frame, and must not move it.
  function handlePanelLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setPanelHeight((height) => height ?? layout.height);
  }

  return (
    <>
      {isMeasured && (
        <SelectionFrame
          frame={frame}
          mapSize={mapSize}
          bounds={bounds}
          onMoveCorner={(corner, point) =>
            setDraggedFrame(moveCorner(frame, corner, point, limits))
          }
        />
      )}
      <KeyboardAvoidingView behavior="padding" style={[styles.controls, { paddingTop: headerTop }]}>
        <SelectorHeader isTooLarge={exceedsAreaLimit(bounds)} />
        <View style={styles.spacer} />
        <MapAttribution style={styles.attribution} />
        <View
          onLayout={handlePanelLayout}
          style={[styles.panel, { maxHeight: mapSize.height * MAX_PANEL_HEIGHT_RATIO }]}
          testID="selection-panel"
        >
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.panelContent,
              { paddingBottom: Math.max(insets.bottom, SPACING.lg) },
            ]}
          >
            <SelectionForm bounds={formBounds} />
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  controls: { flex: 1, pointerEvents: "box-none" },
  spacer: { flex: 1, pointerEvents: "none" },
  attribution: { marginLeft: SPACING.screenMargin, marginBottom: SPACING.sm },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.sheet,
  },
  panelContent: { paddingTop: SPACING.xl, paddingHorizontal: SPACING.screenMargin },
}));
