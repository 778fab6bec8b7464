import { setImmediate as flushPromises } from "node:timers/promises";

import { createStore } from "@/src/utils/store";

import { createLocationPipeline } from "./locationPipeline";

const NOW = 1_000_000;
const GRANTED = { foreground: "granted", background: "undetermined", isPrecise: true };
const PUCK = { accuracy: "balanced", continuesInBackground: false };
const GUIDANCE = { accuracy: "navigation", continuesInBackground: true };

function createFix(ts, overrides) {
  return { lat: 43.73, lon: 7.42, accuracyM: 5, ts, ...overrides };
}

async function createFixture(permissions = GRANTED) {
  const location = {
    getPermissions: jest.fn().mockResolvedValue(permissions),
    requestForegroundPermission: jest.fn().mockResolvedValue(GRANTED),
    openSystemSettings: jest.fn(),
    setFixListener: jest.fn(),
    startUpdates: jest.fn(),
    stopUpdates: jest.fn(),
  };
  const isForeground = createStore(true);
  const pipeline = createLocationPipeline({
    location,
    deviceStatus: { isForeground },
    clock: { getTime: () => NOW },
  });
  await flushPromises();
  location.stopUpdates.mockClear();

  return {
    location,
    pipeline,
    emitFixes: location.setFixListener.mock.calls[0][0],
    async addConsumer(options) {
      const handleFixes = jest.fn();
      const remove = pipeline.addConsumer({ handleFixes, ...options });
      await flushPromises();
      return { handleFixes, remove };
    },
    async setForeground(value) {
      isForeground.setState(value);
      await flushPromises();
    },
  };
}

describe("update options", () => {
  it("satisfy the most demanding consumer", async () => {
    const { location, addConsumer } = await createFixture();

    await addConsumer(GUIDANCE);
    await addConsumer(PUCK);

    expect(location.startUpdates.mock.calls).toEqual([[GUIDANCE]]);
  });

  it("drop navigation accuracy when its consumer is removed", async () => {
    const { location, addConsumer } = await createFixture();
    await addConsumer(PUCK);

    (await addConsumer(GUIDANCE)).remove();
    await flushPromises();

    expect(location.startUpdates).toHaveBeenLastCalledWith(PUCK);
  });

  it("stop updates when the last consumer is removed", async () => {
    const { location, addConsumer } = await createFixture();

    (await addConsumer(PUCK)).remove();
    await flushPromises();

    expect(location.stopUpdates).toHaveBeenCalledTimes(1);
  });

  it("stop foreground-only updates in the background", async () => {
    const { location, addConsumer, setForeground } = await createFixture();
    await addConsumer(PUCK);

    await setForeground(false);

    expect(location.stopUpdates).toHaveBeenCalledTimes(1);
  });

  it("are not applied without permission", async () => {
    const { location, addConsumer } = await createFixture({ ...GRANTED, foreground: "denied" });

    await addConsumer(GUIDANCE);

    expect(location.startUpdates).not.toHaveBeenCalled();
  });

  it("are applied again in the foreground after a rejection", async () => {
    const { location, addConsumer, setForeground } = await createFixture();
    await setForeground(false);
    location.startUpdates.mockRejectedValueOnce(new Error("Not allowed in the background"));
    await addConsumer(GUIDANCE);

    await setForeground(true);

    expect(location.startUpdates).toHaveBeenCalledTimes(2);
  });
});

describe("permissions", () => {
  it("are read again on return to the foreground", async () => {
    const { location, pipeline, setForeground } = await createFixture();
    await setForeground(false);
    location.getPermissions.mockResolvedValue({ ...GRANTED, isPrecise: false });

    await setForeground(true);

    expect(pipeline.permissions.getState().isPrecise).toBe(false);
  });

  it("clear the last fix when withdrawn", async () => {
    const { location, pipeline, emitFixes } = await createFixture();
    await emitFixes([createFix(1)]);
    location.getPermissions.mockResolvedValue({ ...GRANTED, foreground: "denied" });

    await pipeline.refreshPermissions();

    expect(pipeline.lastFix.getState()).toBeNull();
  });

  it.each([
    ["undetermined", "requestForegroundPermission"],
    ["denied", "openSystemSettings"],
  ])("that are %s make requestLocationAccess call %s", async (foreground, methodName) => {
    const { location, pipeline } = await createFixture({ ...GRANTED, foreground });

    await pipeline.requestLocationAccess();

    expect(location[methodName]).toHaveBeenCalledTimes(1);
  });
});

describe("delivery", () => {
  it("sorts a batch and keeps the most accurate of equal timestamps", async () => {
    const { addConsumer, emitFixes } = await createFixture();
    const { handleFixes } = await addConsumer(PUCK);

    await emitFixes([createFix(2, { accuracyM: 30 }), createFix(1), createFix(2)]);

    expect(handleFixes).toHaveBeenCalledWith([createFix(1), createFix(2)]);
  });

  it.each([
    { accuracyM: -1 },
    { accuracyM: 0 },
    { accuracyM: NaN },
    { lat: 91 },
    { lon: null },
    { lat: 0, lon: 0 },
    { ts: 1 },
  ])("drops a second fix with %o", async (overrides) => {
    const { pipeline, emitFixes } = await createFixture();
    await emitFixes([createFix(2)]);

    await emitFixes([createFix(3, overrides)]);

    expect(pipeline.lastFix.getState()).toEqual(createFix(2));
  });

  it("omits a negative speed and heading", async () => {
    const { pipeline, emitFixes } = await createFixture();

    await emitFixes([createFix(1, { speedMps: -1, headingDegrees: -1 })]);

    expect(pipeline.lastFix.getState()).toStrictEqual(createFix(1));
  });

  it("continues after a fix with a timestamp in the future", async () => {
    const { pipeline, emitFixes } = await createFixture();
    await emitFixes([createFix(NOW + 86_400_000)]);

    await emitFixes([createFix(NOW)]);

    expect(pipeline.lastFix.getState().ts).toBe(NOW);
  });

  it("settles only after the other consumers have finished when one throws", async () => {
    const { addConsumer, emitFixes } = await createFixture();
    const finishWrite = jest.fn();
    await addConsumer({ ...PUCK, handleFixes: () => Promise.reject(new Error("Disk full")) });
    await addConsumer({ ...PUCK, handleFixes: () => flushPromises().then(finishWrite) });

    await expect(emitFixes([createFix(1)])).rejects.toThrow("Disk full");

    expect(finishWrite).toHaveBeenCalled();
  });

  it("waits for a deferred registration", async () => {
    const { pipeline, emitFixes } = await createFixture();
    const handleFixes = jest.fn();
    pipeline.deferFixesUntil(
      flushPromises().then(() => pipeline.addConsumer({ ...PUCK, handleFixes })),
    );

    await emitFixes([createFix(1)]);

    expect(handleFixes).toHaveBeenCalledWith([createFix(1)]);
  });
});
