import {
  advanceTimers,
  HARBOR,
  startWidget,
  startWidgetWithMap,
} from "@/test/support/widgetFixtures";

import { REFRESH_INTERVAL_MS } from "./widgetRecord";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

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

    await advanceTimers(REFRESH_INTERVAL_MS);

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
      await advanceTimers(59_000);
    }

    const times = [...refreshTimes.values()];
    const intervals = times.slice(1).map((time, index) => time - times[index]);
    expect(intervals).toEqual(Array(4).fill(REFRESH_INTERVAL_MS));
  });

  test("a clock that was set back delays a refresh by at most 15 minutes", async () => {
    const { clock, getTimeline, selectSkin } = await startWidgetWithMap();
    clock.advanceTime(-24 * 3_600_000);
    await selectSkin("pixel");

    await advanceTimers(REFRESH_INTERVAL_MS);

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

    await advanceTimers(REFRESH_INTERVAL_MS);

    expect([...homeWidget.files.images]).toEqual(Object.values(getTimeline().current.imageUris));
  });
});
