import { createOverlayStore } from "./createOverlayStore";
import { createPointFeature } from "../utils/overlayData";

const firstPoint = createPointFeature({ lat: 1, lon: 1 });
const secondPoint = createPointFeature({ lat: 2, lon: 2 });

describe("createOverlayStore", () => {
  it("publishes an empty collection for null data", () => {
    const overlay = createOverlayStore();
    overlay.acquireClaim(firstPoint).setData(null);
    expect(overlay.getState()).toEqual({ type: "FeatureCollection", features: [] });
  });

  it("does not notify subscribers of default data while a claim is held", () => {
    const overlay = createOverlayStore();
    const listener = jest.fn();
    overlay.acquireClaim(firstPoint);
    overlay.subscribe(listener);

    overlay.setDefaultData(secondPoint);

    expect(listener).not.toHaveBeenCalled();
  });

  it("restores the latest default data when the claim is released", () => {
    const overlay = createOverlayStore();
    const claim = overlay.acquireClaim(firstPoint);
    overlay.setDefaultData(secondPoint);

    claim.releaseClaim();

    expect(overlay.getState()).toBe(secondPoint);
  });

  it("keeps the newer claim when an older one is released", () => {
    const overlay = createOverlayStore();
    const olderClaim = overlay.acquireClaim(firstPoint);
    overlay.acquireClaim(secondPoint);

    olderClaim.releaseClaim();

    expect(overlay.getState()).toBe(secondPoint);
  });
});
