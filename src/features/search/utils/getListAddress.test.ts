import { getListAddress } from "./getListAddress";

const PLACE = { lat: 43.7392, lon: 7.4281, address: "Place du Casino, Monaco" };
const NEAR_POSITION = { lat: 43.7343, lon: 7.4196 };

describe("getListAddress", () => {
  it("omits the town of a place near the user", () => {
    expect(getListAddress(PLACE, NEAR_POSITION)).toBe("Place du Casino");
  });

  it("keeps the town of a distant place", () => {
    expect(getListAddress(PLACE, { lat: 43.7, lon: 7.27 })).toBe(PLACE.address);
  });

  it("keeps the town when the user's position is unknown", () => {
    expect(getListAddress(PLACE, null)).toBe(PLACE.address);
  });

  it("keeps an address that is only a town", () => {
    expect(getListAddress({ ...PLACE, address: "Monaco" }, NEAR_POSITION)).toBe("Monaco");
  });
});
