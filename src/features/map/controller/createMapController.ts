import { OVERLAY_IDS, type OverlayId } from "@/src/features/skins/types/overlay.types";
import type { MapCamera } from "@/src/services/types/mapView.types";
import { createEmitter, type Emitter, type Unsubscribe } from "@/src/utils/emitter";

import {
  type CameraBinding,
  type CameraController,
  createCameraController,
} from "./createCameraController";
import { createOverlayStore, type OverlayStore } from "./createOverlayStore";
import { WORLD_CAMERA } from "../constants/camera";
import type { MapEvents } from "../types/map.types";

export type MapEventListener<Name extends keyof MapEvents> = (event: MapEvents[Name]) => void;

/** The state of one map, outside React. A `SkinnedMap` draws it. */
export interface MapController extends CameraController {
  overlays: Record<OverlayId, OverlayStore>;
  addListener: <Name extends keyof MapEvents>(
    name: Name,
    listener: MapEventListener<Name>,
  ) => Unsubscribe;
  /** For `SkinnedMap` only. */
  binding: CameraBinding & {
    emitEvent: <Name extends keyof MapEvents>(name: Name, event: MapEvents[Name]) => void;
  };
}

export function createMapController(initialCamera: MapCamera = WORLD_CAMERA): MapController {
  const { camera, binding } = createCameraController(initialCamera);
  const overlayEntries = OVERLAY_IDS.map((overlayId) => [overlayId, createOverlayStore()]);
  const emitters: { [Name in keyof MapEvents]: Emitter<MapEvents[Name]> } = {
    gesture: createEmitter(),
    overlayPress: createEmitter(),
    placePress: createEmitter(),
    backgroundPress: createEmitter(),
    longPress: createEmitter(),
  };

  function emitEvent<Name extends keyof MapEvents>(name: Name, event: MapEvents[Name]) {
    emitters[name].emitEvent(event);
  }

  return {
    ...camera,
    overlays: Object.fromEntries(overlayEntries),
    addListener: (name, listener) => emitters[name].subscribe(listener),
    binding: {
      ...binding,
      emitEvent,
      handleGestureStart() {
        binding.handleGestureStart();
        emitEvent("gesture", undefined);
      },
    },
  };
}
