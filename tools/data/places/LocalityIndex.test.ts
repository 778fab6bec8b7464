import { LocalityIndex } from "./LocalityIndex";

function createSquare(min, max) {
  return [
    [min, min],
    [max, min],
    [max, max],
    [min, max],
    [min, min],
  ];
}

describe("LocalityIndex", () => {
  const localities = new LocalityIndex();
  localities.addMunicipality("Ring", [createSquare(1, 1.09), createSquare(1.03, 1.06)]);
  localities.addSettlement("Enclave", "village", { lat: 1.045, lon: 1.045 });
  localities.addSettlement("Metropolis", "city", { lat: 1.045, lon: 1.1 });

  it("prefers the municipality to a nearer settlement", () => {
    expect(localities.findLocality({ lat: 1.045, lon: 1.029 })).toBe("Ring");
  });

  it("uses the nearest settlement in a hole of the municipality", () => {
    expect(localities.findLocality({ lat: 1.05, lon: 1.05 })).toBe("Enclave");
  });

  it("returns undefined far from every settlement", () => {
    expect(localities.findLocality({ lat: 2, lon: 2 })).toBeUndefined();
  });
});
