import { millisecondsInDay } from "date-fns/constants";

import { createFakeBillingStore } from "@/dev/fakes/createFakeBillingStore";
import { createStore } from "@/src/utils/store";
import { createMemoryStorage } from "@/test/support/createMemoryStorage";

import { createPurchases } from "./createPurchases";
import { createEntitlementController } from "./entitlementController";
import { unconfiguredBillingStore } from "./unconfiguredBillingStore";

function setUpDevice() {
  const clock = { getTime: () => Date.now() };
  const keyValueStorage = createMemoryStorage();
  const deviceStatus = { isOnline: createStore(true), isForeground: createStore(true) };
  const fakeStore = createFakeBillingStore({
    keyValueStorage: createMemoryStorage(),
    clock,
    isOnline: deviceStatus.isOnline,
  });

  async function launchApp(billingStore = fakeStore) {
    const purchases = createPurchases({ billingStore, keyValueStorage, clock });
    const controller = createEntitlementController({ purchases, clock, deviceStatus });
    await jest.advanceTimersByTimeAsync(0);
    return { ...controller, getEntitlement: controller.entitlement.getState };
  }

  return { keyValueStorage, deviceStatus, fakeStore, launchApp };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("buyProduct", () => {
  it("grants a lifetime plan that persists across an offline restart", async () => {
    const { deviceStatus, launchApp } = setUpDevice();
    expect(await (await launchApp()).buyProduct("pro.lifetime")).toBe("purchased");

    deviceStatus.isOnline.setState(false);

    expect((await launchApp()).getEntitlement()).toMatchObject({ pro: true, plan: "lifetime" });
  });

  it.each(["cancelled", "pending", "refused", "unreachable"])(
    "leaves the entitlement unchanged when the purchase is %s",
    async (behavior) => {
      const { fakeStore, launchApp } = setUpDevice();
      const app = await launchApp();
      const previousEntitlement = app.getEntitlement();
      fakeStore.behavior.setState(behavior);

      expect(await app.buyProduct("pro.yearly")).toBe(behavior);
      expect(app.getEntitlement()).toEqual(previousEntitlement);
    },
  );

  it("restores a plan that the account already owns", async () => {
    const { fakeStore, launchApp } = setUpDevice();
    const app = await launchApp();
    await fakeStore.grantPlan("lifetime");

    expect(await app.buyProduct("pro.yearly")).toBe("alreadyOwned");
    expect(app.getEntitlement().plan).toBe("lifetime");
  });

  it("grants the plan when the phone's storage fails", async () => {
    const { keyValueStorage, launchApp } = setUpDevice();
    const app = await launchApp();
    jest.spyOn(keyValueStorage, "setItem").mockRejectedValue(new Error("Disk full"));

    await app.buyProduct("pro.lifetime");

    expect(app.getEntitlement().pro).toBe(true);
  });

  it("is not undone by the late answer to an earlier check", async () => {
    const { fakeStore, launchApp } = setUpDevice();
    const getOwnedPlan = () => new Promise((resolve) => setTimeout(() => resolve(null), 5000));
    const app = await launchApp({ ...fakeStore, getOwnedPlan });

    void app.buyProduct("pro.lifetime");
    await jest.advanceTimersByTimeAsync(5000);

    expect(app.getEntitlement().pro).toBe(true);
  });
});

describe("restorePurchases", () => {
  it("reports nothing to restore for an account without a plan", async () => {
    const app = await setUpDevice().launchApp();
    expect(await app.restorePurchases()).toBe("nothingToRestore");
  });

  it("withdraws a refunded plan", async () => {
    const { fakeStore, launchApp } = setUpDevice();
    const app = await launchApp();
    await app.buyProduct("pro.lifetime");
    await fakeStore.expirePlan();

    await app.restorePurchases();

    expect(app.getEntitlement().pro).toBe(false);
  });

  it.each(["isOnline", "isForeground"])("runs when %s becomes true", async (statusName) => {
    const { deviceStatus, fakeStore, launchApp } = setUpDevice();
    deviceStatus[statusName].setState(false);
    const app = await launchApp();
    await fakeStore.grantPlan("lifetime");

    deviceStatus[statusName].setState(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(app.getEntitlement().pro).toBe(true);
  });
});

describe("a yearly plan", () => {
  it("lasts until its expiry while the store is unreachable, and no longer", async () => {
    const { fakeStore, launchApp } = setUpDevice();
    const app = await launchApp();
    await app.buyProduct("pro.yearly");
    fakeStore.behavior.setState("unreachable");

    jest.advanceTimersByTime(365 * millisecondsInDay - 1);
    expect(app.getEntitlement().pro).toBe(true);
    jest.advanceTimersByTime(1);
    expect(app.getEntitlement()).toMatchObject({ pro: false, plan: "none" });
  });

  it("continues when the store renewed it", async () => {
    const { fakeStore, launchApp } = setUpDevice();
    const app = await launchApp();
    await app.buyProduct("pro.yearly");
    jest.advanceTimersByTime(365 * millisecondsInDay - 1);
    await fakeStore.grantPlan("yearly");

    await jest.advanceTimersByTimeAsync(1);

    expect(app.getEntitlement().pro).toBe(true);
  });
});

describe("the production store", () => {
  it("never grants pro", async () => {
    const app = await setUpDevice().launchApp(unconfiguredBillingStore);

    const outcomes = [await app.buyProduct("pro.lifetime"), await app.restorePurchases()];

    expect(outcomes).toEqual(["unreachable", "unreachable"]);
    expect(app.getEntitlement().pro).toBe(false);
  });

  it.each([
    "{",
    '{"pro":true,"plan":"none","checkedAt":1}',
    '{"pro":true,"plan":"yearly","checkedAt":1}',
  ])("reads the stored value %s as no plan", async (json) => {
    const { keyValueStorage, launchApp } = setUpDevice();
    await keyValueStorage.setItem("entitlement.v1", json);
    expect((await launchApp(unconfiguredBillingStore)).getEntitlement().pro).toBe(false);
  });
});
