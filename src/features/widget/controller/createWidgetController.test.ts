import { getExploredCells } from "@/src/features/fog/data/exploredCells";
import { URL_PLACEHOLDERS } from "@/src/features/skins/utils/resolveStyleUrls";
import { getLocationPipeline } from "@/src/services/location/locationPipeline";
import { createStore } from "@/src/utils/store";
import { createTestEnvironment } from "@/test/support/createTestEnvironment";

import {
  createWidgetController,
  RENDER_INTERVAL_MS,
  RENDER_TIMEOUT_MS,
} from "./createWidgetController";
import { REFRESH_INTERVAL_MS } from "./widgetRecord";

const HARBOR = { lat: 43.7347, lon: 7.4246 };
const CASINO = { lat: 43.7392, lon: 7.428 };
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

/** The phone's side: shared storage, and a launcher that records what it was handed. */
function createHomeWidget(hostOverrides = {}) {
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

const advanceTime = (durationMs = 1000) => jest.advanceTimersByTimeAsync(durationMs);

async function startWidget({ homeWidget = createHomeWidget(), skinId = "coast", ...options } = {}) {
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
  await advanceTime();

  return {
    ...environment,
    controller,
    homeWidget,
    getTimeline: () => homeWidget.host.publishTimeline.mock.lastCall[0],
    getLastStyle: () => homeWidget.renderSnapshot.mock.lastCall[0].style,
    async moveTo(position) {
      await setFixListener.mock.lastCall[0]([{ ...position, accuracyM: 5, ts: Date.now() }]);
      await advanceTime();
    },
    async selectSkin(skinId) {
      activeLook.setState(createActiveLook(skinId));
      await advanceTime();
    },
  };
}

async function startWidgetWithMap(options) {
  const widget = await startWidget(options);
  await widget.moveTo(HARBOR);
  return widget;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("content", () => {
  test("invites the user to open the app while there is no position", async () => {
    const { getTimeline } = await startWidget();

    expect(getTimeline().current).toMatchObject({ kind: "message", title: "Ready to wander?" });
  });

  test("shows the first map at once, with attribution", async () => {
    const { getTimeline } = await startWidgetWithMap();

    expect(getTimeline().current).toMatchObject({
      kind: "map",
      attribution: expect.stringContaining("OpenStreetMap"),
    });
  });

  test("draws the puck at the position", async () => {
    const { getLastStyle } = await startWidgetWithMap();

    expect(getLastStyle().sources.puck.data.geometry.coordinates).toEqual([HARBOR.lon, HARBOR.lat]);
  });

  test.each([
    { fogEnabled: true, permission: "granted", hasFog: true },
    { fogEnabled: false, permission: "granted", hasFog: false },
    { fogEnabled: true, permission: "approximate", hasFog: false },
  ])("has fog: $hasFog with fogEnabled: $fogEnabled and location $permission", async (example) => {
    const { fogEnabled, permission, hasFog } = example;

    const { getLastStyle } = await startWidgetWithMap({ settings: { fogEnabled }, permission });

    expect(getLastStyle().sources.fog.data.features.length > 0).toBe(hasFog);
  });

  test("stores the position and the skin", async () => {
    const { homeWidget } = await startWidgetWithMap();

    expect(JSON.parse(homeWidget.files.record).current.scene).toMatchObject({
      position: HARBOR,
      skinId: "coast",
    });
  });

  test("treats an unreadable record as empty", async () => {
    const homeWidget = createHomeWidget();
    homeWidget.files.record = '{"version":1,"cur';

    const { getTimeline } = await startWidgetWithMap({ homeWidget });

    expect(getTimeline().current.kind).toBe("map");
  });
});

describe("refresh interval", () => {
  test("schedules a skin change 15 minutes after the last refresh", async () => {
    const { controller, getTimeline, selectSkin } = await startWidgetWithMap();

    await selectSkin("pixel");

    const { current, next } = getTimeline();
    expect(current.accessibilityLabel).toContain("coast");
    expect(next.content.accessibilityLabel).toContain("pixel");
    expect(next.startsAt).toBe(controller.record.getState().current.startsAt + REFRESH_INTERVAL_MS);
  });

  test("shows the latest of several skins when the refresh is due", async () => {
    const { getTimeline, selectSkin } = await startWidgetWithMap();
    await selectSkin("pixel");
    await selectSkin("voxel");

    await advanceTime(REFRESH_INTERVAL_MS);

    expect(getTimeline().current.accessibilityLabel).toContain("voxel");
  });

  test("keeps refreshes 15 minutes apart during an hour of movement", async () => {
    const { controller, moveTo } = await startWidget();
    const refreshTimes = new Map();
    controller.record.subscribe(() => {
      const { startsAt } = controller.record.getState().current;
      if (!refreshTimes.has(startsAt)) refreshTimes.set(startsAt, Date.now());
    });

    for (let minute = 0; minute < 60; minute++) {
      await moveTo({ ...HARBOR, lat: HARBOR.lat + minute * 0.001 });
      await advanceTime(59_000);
    }

    const times = [...refreshTimes.values()];
    const intervals = times.slice(1).map((time, index) => time - times[index]);
    expect(intervals).toEqual(Array(4).fill(REFRESH_INTERVAL_MS));
  });

  test("a clock that was set back delays a refresh by at most 15 minutes", async () => {
    const { clock, getTimeline, selectSkin } = await startWidgetWithMap();
    clock.advanceTime(-24 * 3_600_000);
    await selectSkin("pixel");

    await advanceTime(REFRESH_INTERVAL_MS);

    expect(getTimeline().current.accessibilityLabel).toContain("pixel");
  });

  test("a system update after a restart shows the scheduled frame", async () => {
    const { homeWidget, selectSkin } = await startWidgetWithMap();
    await selectSkin("pixel");
    const restartTime = Date.now() + REFRESH_INTERVAL_MS;
    jest.clearAllTimers();
    jest.setSystemTime(restartTime);
    const { getTimeline } = await startWidget({ homeWidget, skinId: "pixel" });
    homeWidget.host.publishTimeline.mockClear();

    await homeWidget.host.setUpdateListener.mock.lastCall[0]();

    expect(getTimeline().current.accessibilityLabel).toContain("pixel");
  });

  test("deletes the images of a replaced frame", async () => {
    const { getTimeline, homeWidget, selectSkin } = await startWidgetWithMap();
    await selectSkin("pixel");

    await advanceTime(REFRESH_INTERVAL_MS);

    expect([...homeWidget.files.images]).toEqual(Object.values(getTimeline().current.imageUris));
  });
});

describe("rendering", () => {
  test("renders nothing while no widget is added", async () => {
    const homeWidget = createHomeWidget({ isWidgetAdded: async () => false });

    await startWidgetWithMap({ homeWidget });

    expect(homeWidget.renderSnapshot).not.toHaveBeenCalled();
  });

  test("renders nothing in the background where the platform cannot", async () => {
    const { deviceStatus, homeWidget, moveTo } = await startWidget();
    deviceStatus.isForeground.setState(false);

    await moveTo(HARBOR);

    expect(homeWidget.renderSnapshot).not.toHaveBeenCalled();
  });

  test("renders nothing for a user who has not moved", async () => {
    const { getTimeline, moveTo } = await startWidgetWithMap();
    await advanceTime(RENDER_INTERVAL_MS);

    await moveTo({ ...HARBOR, lat: HARBOR.lat + 0.0001 });

    expect(getTimeline().next).toBeUndefined();
  });

  test("renders again when fog has lifted", async () => {
    const { getTimeline, services } = await startWidgetWithMap({ settings: { fogEnabled: true } });
    await advanceTime(RENDER_INTERVAL_MS);

    getExploredCells(services).publishChange("all");
    await advanceTime();

    expect(getTimeline().next).toBeDefined();
  });

  test.each([
    ["rejects", () => Promise.reject(new Error("No tiles"))],
    ["never settles", () => new Promise(() => undefined)],
  ])("keeps the last image when a snapshot %s", async (_name, renderSnapshot) => {
    const { controller, getTimeline, homeWidget, selectSkin } = await startWidgetWithMap();
    const previousTimeline = getTimeline();
    homeWidget.renderSnapshot.mockImplementation(renderSnapshot);

    await selectSkin("pixel");
    await advanceTime(RENDER_TIMEOUT_MS);

    expect(controller.renderStatus.getState()).toBe("failed");
    expect(getTimeline()).toEqual(previousTimeline);
    expect(homeWidget.files.images.size).toBe(2);
  });

  test("retries a failed snapshot when the network returns", async () => {
    const { deviceStatus, getTimeline, homeWidget, moveTo } = await startWidget();
    deviceStatus.isOnline.setState(false);
    homeWidget.renderSnapshot.mockRejectedValueOnce(new Error("No tiles"));
    await moveTo(HARBOR);

    deviceStatus.isOnline.setState(true);
    await advanceTime();

    expect(getTimeline().current.kind).toBe("map");
  });
});

describe("privacy", () => {
  function expectNoStoredPosition({ files }) {
    expect(JSON.parse(files.record)).toMatchObject({ current: null, next: null });
    expect(files.images.size).toBe(0);
  }

  test("denying location replaces the map at once and deletes it", async () => {
    const { getTimeline, homeWidget, location, services } = await startWidgetWithMap();

    location.configure({ permission: "denied" });
    await getLocationPipeline(services).refreshPermissions();
    await advanceTime();

    expect(getTimeline().current).toMatchObject({ kind: "message", title: "Location is off" });
    expectNoStoredPosition(homeWidget);
  });

  test("erasing deletes both frames, and the last fix does not restore them", async () => {
    const { controller, homeWidget, selectSkin } = await startWidgetWithMap();
    await selectSkin("pixel");

    await controller.eraseData();
    await selectSkin("voxel");

    expectNoStoredPosition(homeWidget);
  });

  test("erasing discards a snapshot that is still rendering", async () => {
    const { controller, homeWidget, moveTo } = await startWidget();
    homeWidget.renderSnapshot.mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, 5000, "data:image/png;base64,")),
    );
    await moveTo(HARBOR);

    await controller.eraseData();
    await advanceTime(RENDER_TIMEOUT_MS);

    expectNoStoredPosition(homeWidget);
  });

  test("the first fix after erasing draws a new map", async () => {
    const { controller, getLastStyle, getTimeline, moveTo } = await startWidgetWithMap();
    await controller.eraseData();
    await advanceTime();

    await moveTo(CASINO);

    expect(getTimeline().current.kind).toBe("map");
    expect(getLastStyle().sources.puck.data.geometry.coordinates).toEqual([CASINO.lon, CASINO.lat]);
  });
});
