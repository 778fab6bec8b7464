import type { Map as MapLibreMap, MapMouseEvent, MapTouchEvent } from "maplibre-gl";

const LONG_PRESS_DELAY_MS = 500;
const MOVE_TOLERANCE_PX = 6;

type PressEvent = MapMouseEvent | MapTouchEvent;

interface PressListeners {
  onPress: (event: PressEvent) => void;
  onLongPress: (event: PressEvent) => void;
}

/** maplibre-gl has no long press, so this derives one from mouse and touch events. */
export function addPressListeners(map: MapLibreMap, listeners: PressListeners): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let startEvent: PressEvent | undefined;
  let isLongPress = false;

  function cancelTimer() {
    clearTimeout(timer);
  }

  function handleStart(event: PressEvent) {
    cancelTimer();
    isLongPress = false;
    if ("points" in event && event.points.length > 1) return;
    startEvent = event;
    timer = setTimeout(() => {
      isLongPress = true;
      listeners.onLongPress(event);
    }, LONG_PRESS_DELAY_MS);
  }

  function handleMove(event: PressEvent) {
    if (startEvent && event.point.dist(startEvent.point) > MOVE_TOLERANCE_PX) cancelTimer();
  }

  map.on("mousedown", handleStart);
  map.on("touchstart", handleStart);
  map.on("mousemove", handleMove);
  map.on("touchmove", handleMove);
  for (const type of ["mouseup", "touchend", "touchcancel", "dragstart", "remove"] as const) {
    map.on(type, cancelTimer);
  }
  map.on("click", (event) => !isLongPress && listeners.onPress(event));
}
