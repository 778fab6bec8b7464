import { URL_PLACEHOLDERS } from "@/src/features/skins/utils/resolveStyleUrls";
import { createWidgetController } from "@/src/features/widget/controller/createWidgetController";
import { createStore } from "@/src/utils/store";

import { advanceTimers } from "./advanceTimers";
import { createTestEnvironment } from "./createTestEnvironment";

export const HARBOR = { lat: 43.7347, lon: 7.4246 };
export const CASINO = { lat: 43.7392, lon: 7.428 };
const FIX_INTERVAL_MS = 1000;
const EMPTY_SOURCE = { type: "geojson", data: { type: "FeatureCollection", features: [] } };

function createActiveLook(skinId) {
  const style = {
    version: 8,
    glyphs: `${URL_PLACEHOLDERS.skinAssetsUrl}/glyphs`,
    sprite: `${URL_PLACEHOLDERS.skinAssetsUrl}/sprite`,
    sources: { puck: EMPTY_SOURCE, fog: EMPTY_SOURCE },
    layers: [],
  };
  const controls = { surfaceColor: "#FFF", textColor: "#000", borderColor: "#000", borderWidth: 0 };
  const look = { id: `${skinId}-default`, skinId, controls, loadStyle: () => style };
  return { skin: { id: skinId, name: skinId, supports3D: false }, look };
}

/** A `HomeWidget` with in-memory storage and a mock host. */
export function createMockHomeWidget(hostOverrides = {}) {
  const files = { record: null, images: new Set() };
  return {
    files,
    renderSnapshot: jest.fn(async () => "data:image/png;base64,"),
    storage: {
      readRecord: async () => files.record,
      writeRecord: async (json) => void (files.record = json),
      async writeImage(name) {
        files.images.add(name);
        return name;
      },
      async deleteImagesExcept(keptUris) {
        files.images = new Set([...files.images].filter((uri) => keptUris.includes(uri)));
      },
    },
    host: {
      canRenderInBackground: false,
      isWidgetAdded: async () => true,
      publishTimeline: jest.fn(async () => undefined),
      setUpdateListener: jest.fn(),
      ...hostOverrides,
    },
  };
}

export { advanceTimers };

export async function startWidget({
  homeWidget = createMockHomeWidget(),
  skinId = "coast",
  ...options
} = {}) {
  const environment = createTestEnvironment({
    settings: { fogEnabled: false },
    ...options,
    services: { homeWidget },
  });
  const { services, location } = environment;
  const setFixListener = jest.spyOn(location, "setFixListener");
  const activeLook = createStore(createActiveLook(skinId));
  const controller = createWidgetController(services, {
    activeLook,
    waitUntilLoaded: async () => undefined,
  });
  controller.startUpdates();
  await advanceTimers();

  return {
    ...environment,
    controller,
    homeWidget,
    getTimeline: () => homeWidget.host.publishTimeline.mock.lastCall[0],
    getLastStyle: () => homeWidget.renderSnapshot.mock.lastCall[0].style,
    /** Delivers a fix that is newer than every earlier call, and waits until the next is due. */
    async moveTo(position) {
      await setFixListener.mock.lastCall[0]([{ ...position, accuracyM: 5, ts: Date.now() + 1 }]);
      await advanceTimers(FIX_INTERVAL_MS);
    },
    async selectSkin(skinId) {
      activeLook.setState(createActiveLook(skinId));
      await advanceTimers();
    },
  };
}

export async function startWidgetWithMap(options) {
  const widget = await startWidget(options);
  await widget.moveTo(HARBOR);
  return widget;
}
