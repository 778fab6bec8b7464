import { getExploredCells } from "@/src/features/fog/data/exploredCells";
import type { SkinLibrary } from "@/src/features/skins/catalog/createSkinLibrary";
import { getLocationPipeline } from "@/src/services/location/locationPipeline";
import type { Services } from "@/src/services/types/services.types";
import { rejectOnAbort } from "@/src/utils/abort";
import { createCoalescedTask } from "@/src/utils/coalescedTask";
import { getDistanceM } from "@/src/utils/geo/spherical";
import { createSerialQueue } from "@/src/utils/serialQueue";
import { createStore, type ReadableStore } from "@/src/utils/store";

import { createRecordStore } from "./createRecordStore";
import { type RenderedMap, renderWidgetMap } from "./renderWidgetMap";
import {
  advanceRecord,
  EMPTY_RECORD,
  scheduleFrame,
  type WidgetRecord,
  type WidgetScene,
} from "./widgetRecord";

/** Android ends a widget's background task after 30 s. */
export const RENDER_TIMEOUT_MS = 20_000;
/** Limits the renders that movement causes, and the retries of a failed render. */
export const RENDER_INTERVAL_MS = 5 * 60_000;
const MIN_MOVEMENT_M = 30;

type RenderStatus = "idle" | "rendering" | "failed";

export interface WidgetController {
  record: ReadableStore<WidgetRecord>;
  renderStatus: ReadableStore<RenderStatus>;
  /** Follows the position, the look and the fog from now on. */
  startUpdates: () => void;
  /** Renders what has changed, even when no widget is added. Never rejects. */
  renderPreview: () => Promise<void>;
  /** Shows a frame that is due, and renders what has changed. Never rejects. */
  updateWidget: () => Promise<void>;
  /** Deletes the stored position and images. The next map is drawn from a later fix. */
  eraseData: () => Promise<void>;
}

export function createWidgetController(
  services: Services,
  skinLibrary: Pick<SkinLibrary, "activeLook" | "waitUntilLoaded">,
): WidgetController {
  const { clock, deviceStatus, homeWidget, settings } = services;
  const { lastFix, permissions } = getLocationPipeline(services);
  const record = createRecordStore(homeWidget);
  const renderStatus = createStore<RenderStatus>("idle");
  const enqueueUpdate = createSerialQueue();
  let renderAbortController = new AbortController();
  let nextFrameTimer: ReturnType<typeof setTimeout> | undefined;
  let lastAttemptAt = -Infinity;
  let erasedAt = -Infinity;
  let hasFogChanged = false;

  const isLocationDenied = () => permissions.getState()?.foreground === "denied";

  /** Returns null when the newest frame is up to date, or when there is no position. */
  function getChangedScene(): WidgetScene | null {
    const { current, next } = record.getState();
    const previous = (next ?? current)?.scene;
    const fix = lastFix.getState();
    const position = fix && fix.ts > erasedAt ? { lat: fix.lat, lon: fix.lon } : previous?.position;
    const access = permissions.getState();
    if (!position || access?.foreground !== "granted") return null;

    const { skinId, id: lookId } = skinLibrary.activeLook.getState().look;
    const hasFog = settings.getState().fogEnabled && access.isPrecise;
    const isUnchanged =
      previous?.lookId === lookId &&
      previous.hasFog === hasFog &&
      !(hasFog && hasFogChanged) &&
      getDistanceM(previous.position, position) < MIN_MOVEMENT_M;
    return isUnchanged ? null : { position, skinId, lookId, hasFog };
  }

  function storeFrame(scene: WidgetScene, { dataUris, ...map }: RenderedMap, signal: AbortSignal) {
    return record.updateRecord(async (previous) => {
      if (signal.aborted) return previous;
      const now = clock.getTime();
      const imageUris = {
        small: await homeWidget.storage.writeImage(`${now}-small`, dataUris.small),
        medium: await homeWidget.storage.writeImage(`${now}-medium`, dataUris.medium),
      };
      return scheduleFrame(previous, { scene, content: { ...map, imageUris } }, now);
    });
  }

  async function renderFrame(scene: WidgetScene): Promise<void> {
    const abortController = (renderAbortController = new AbortController());
    const { signal } = abortController;
    const timer = setTimeout(() => abortController.abort(), RENDER_TIMEOUT_MS);
    const activeLook = skinLibrary.activeLook.getState();
    const hadFogChanged = hasFogChanged;
    hasFogChanged = false;
    renderStatus.setState("rendering");
    try {
      const map = await rejectOnAbort(renderWidgetMap(services, scene, activeLook, signal), signal);
      await storeFrame(scene, map, signal);
      renderStatus.setState("idle");
    } catch {
      // The widget keeps its last image, and a later update retries.
      hasFogChanged ||= hadFogChanged;
      renderStatus.setState("failed");
    } finally {
      clearTimeout(timer);
    }
  }

  /** A denial discards the frames at once, without regard to the refresh interval. */
  function applyTimeAndPermission(previous: WidgetRecord): WidgetRecord {
    const isDenied = permissions.getState() ? isLocationDenied() : previous.isLocationDenied;
    if (isDenied !== previous.isLocationDenied) {
      return { ...EMPTY_RECORD, isLocationDenied: isDenied };
    }
    return advanceRecord(previous, clock.getTime());
  }

  async function runUpdate(isPreview: boolean): Promise<void> {
    await Promise.all([settings.waitUntilLoaded(), skinLibrary.waitUntilLoaded()]);
    await record.updateRecord(applyTimeAndPermission);
    // An earlier failure leaves nothing to retry once the scene is erased or up to date.
    if (!getChangedScene()) return renderStatus.setState("idle");

    const now = clock.getTime();
    const canRender = deviceStatus.isForeground.getState() || homeWidget.host.canRenderInBackground;
    const isThrottled = !isPreview && Math.abs(now - lastAttemptAt) < RENDER_INTERVAL_MS;
    if (!canRender || isThrottled) return;

    lastAttemptAt = now;
    if (!isPreview && !(await homeWidget.host.isWidgetAdded())) return;
    const scene = getChangedScene();
    if (scene) await renderFrame(scene);
  }

  function enqueueRun(isPreview: boolean): Promise<void> {
    return enqueueUpdate(() => runUpdate(isPreview)).catch(() => renderStatus.setState("failed"));
  }

  const requestUpdate = createCoalescedTask(() => enqueueRun(false));

  function requestUnthrottledUpdate(): void {
    lastAttemptAt = -Infinity;
    requestUpdate();
  }

  function updateWidget(): Promise<void> {
    lastAttemptAt = -Infinity;
    return enqueueRun(false);
  }

  function scheduleNextFrame(): void {
    clearTimeout(nextFrameTimer);
    const { next } = record.getState();
    if (next) nextFrameTimer = setTimeout(requestUpdate, next.startsAt - clock.getTime());
  }

  async function handleSystemUpdate(): Promise<void> {
    await record.updateRecord(applyTimeAndPermission);
    await record.publishRecord();
    await updateWidget();
  }

  return {
    record,
    renderStatus,
    updateWidget,
    renderPreview: () => enqueueRun(true),
    startUpdates() {
      homeWidget.host.setUpdateListener(handleSystemUpdate);
      record.subscribe(scheduleNextFrame);
      lastFix.subscribe(requestUpdate);
      getExploredCells(services).subscribe(() => {
        hasFogChanged = true;
        requestUpdate();
      });
      permissions.subscribe(() => {
        if (isLocationDenied()) renderAbortController.abort();
        requestUnthrottledUpdate();
      });
      const { isForeground, isOnline } = deviceStatus;
      for (const store of [settings, skinLibrary.activeLook, isForeground, isOnline]) {
        store.subscribe(requestUnthrottledUpdate);
      }
      requestUpdate();
    },
    eraseData() {
      erasedAt = clock.getTime();
      lastAttemptAt = -Infinity;
      renderAbortController.abort();
      return record.updateRecord(({ isLocationDenied }) => ({ ...EMPTY_RECORD, isLocationDenied }));
    },
  };
}
