import { act, screen } from "expo-router/testing-library";

import { unconfiguredBillingStore } from "@/src/services/purchases/unconfiguredBillingStore";

import { renderApp } from "./support/renderApp";
import { doublePressButton, pressControl } from "./support/screenActions";

const BUY_LIFETIME = "Buy lifetime for €24.99";

const renderPaywall = (options) => renderApp({ initialUrl: "/paywall", ...options });

function renderPaywallWithProducts(getProducts) {
  const purchases = {
    getProducts,
    restorePurchases: unconfiguredBillingStore.getOwnedPlan,
    getCurrentEntitlement: async () => ({ pro: false, plan: "none", checkedAt: 0 }),
  };
  return renderPaywall({ services: { purchases } });
}

describe("Paywall", () => {
  it.each([/^Lifetime, €24\.99 once/, /^Yearly, €9\.99 a year/])(
    "offers the plan %s",
    async (name) => {
      await renderPaywall();
      expect(screen.getByRole("radio", { name })).toBeEnabled();
    },
  );

  it("lists what stays free", async () => {
    await renderPaywall();
    const features =
      /^(Every skin in its default look|Turn-by-turn navigation|Offline maps|Fog of war)$/;
    expect(screen.getAllByText(features)).toHaveLength(4);
  });

  it("disables Buy while prices load", async () => {
    await renderPaywallWithProducts(() => new Promise(() => undefined));
    expect(screen.getByRole("button", { name: "Buy" })).toBeDisabled();
  });

  it("loads prices on Retry after the store was unreachable", async () => {
    const getProducts = jest
      .fn(async () => [{ id: "lifetime", plan: "lifetime", displayPrice: "¥3,800" }])
      .mockImplementationOnce(unconfiguredBillingStore.getProducts);
    await renderPaywallWithProducts(getProducts);

    await pressControl("Retry");

    expect(screen.getByRole("button", { name: "Buy lifetime for ¥3,800" })).toBeEnabled();
  });

  it("buys the selected plan and closes", async () => {
    const { services } = await renderPaywall();

    await pressControl(/^Yearly/, "radio");
    await pressControl(/^Buy yearly for €9.99/);

    expect((await services.purchases.getCurrentEntitlement()).plan).toBe("yearly");
    expect(screen).toHavePathname("/");
  });

  it("starts one purchase for a double tap", async () => {
    const { billingStore } = await renderPaywall();
    const buySpy = jest.spyOn(billingStore, "buyProduct");

    await doublePressButton(BUY_LIFETIME);

    expect(buySpy).toHaveBeenCalledTimes(1);
  });

  it.each([
    ["pending", "Waiting for approval"],
    ["cancelled", "Purchase cancelled"],
    ["refused", "The store declined the payment"],
    ["unreachable", "Can’t reach the store"],
  ])("explains a purchase that ends as %s", async (behavior, expectedTitle) => {
    const { billingStore } = await renderPaywall();
    billingStore.behavior.setState(behavior);

    await pressControl(BUY_LIFETIME);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it("drops the pending notice once the store confirms the payment", async () => {
    const { billingStore, deviceStatus } = await renderPaywall();
    billingStore.behavior.setState("pending");
    await pressControl(BUY_LIFETIME);
    await billingStore.grantPlan("lifetime");

    await act(async () => {
      deviceStatus.isForeground.setState(false);
      deviceStatus.isForeground.setState(true);
    });

    expect(screen.getByText("You have Pro")).toBeOnTheScreen();
    expect(screen.queryByText("Waiting for approval")).toBeNull();
  });

  it("says that there is nothing to restore", async () => {
    await renderPaywall();
    await pressControl("Restore purchases");
    expect(screen.getByText("Nothing to restore")).toBeOnTheScreen();
  });

  it("says that the account already owns Pro, and offers no purchase", async () => {
    const { billingStore } = await renderPaywall();
    await billingStore.grantPlan("lifetime");

    await pressControl(BUY_LIFETIME);

    expect(screen.getByText("You already own Pro")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Buy/ })).toBeNull();
  });
});
