import { getExploredCells } from "@/src/features/fog/data/exploredCells";
import { getLocationPipeline } from "@/src/services/location/locationPipeline";
import {
  advanceTimers,
  CASINO,
  createMockHomeWidget,
  HARBOR,
  startWidget,
  startWidgetWithMap,
} from "@/test/support/widgetFixtures";

import { RENDER_INTERVAL_MS, RENDER_TIMEOUT_MS } from "./createWidgetController";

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
    const homeWidget = createMockHomeWidget();
    homeWidget.files.record = '{"version":1,"cur';

    const { getTimeline } = await startWidgetWithMap({ homeWidget });

    expect(getTimeline().current.kind).toBe("map");
  });
});

describe("rendering", () => {
  test("renders nothing while no widget is added", async () => {
    const homeWidget = createMockHomeWidget({ isWidgetAdded: async () => false });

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
    await advanceTimers(RENDER_INTERVAL_MS);

    await moveTo({ ...HARBOR, lat: HARBOR.lat + 0.0001 });

    expect(getTimeline().next).toBeUndefined();
  });

  test("renders again when fog has lifted", async () => {
    const { getTimeline, services } = await startWidgetWithMap({ settings: { fogEnabled: true } });
    await advanceTimers(RENDER_INTERVAL_MS);

    getExploredCells(services).publishChange();
    await advanceTimers();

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
    await advanceTimers(RENDER_TIMEOUT_MS);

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
    await advanceTimers();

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

    location.setConditions({ permission: "denied" });
    await getLocationPipeline(services).refreshPermissions();
    await advanceTimers();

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
    await advanceTimers(RENDER_TIMEOUT_MS);

    expectNoStoredPosition(homeWidget);
  });

  test("a snapshot that erasing aborted is not shown as a failure", async () => {
    const { controller, homeWidget, moveTo } = await startWidget();
    homeWidget.renderSnapshot.mockReturnValueOnce(new Promise(() => undefined));
    await moveTo(HARBOR);
    await controller.eraseData();

    await controller.renderPreview();

    expect(controller.renderStatus.getState()).toBe("idle");
  });

  test("the first fix after erasing draws a new map", async () => {
    const { controller, getLastStyle, getTimeline, moveTo } = await startWidgetWithMap();
    await controller.eraseData();
    await advanceTimers();

    await moveTo(CASINO);

    expect(getTimeline().current.kind).toBe("map");
    expect(getLastStyle().sources.puck.data.geometry.coordinates).toEqual([CASINO.lon, CASINO.lat]);
  });
});
