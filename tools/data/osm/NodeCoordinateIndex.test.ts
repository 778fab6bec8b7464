import { NodeCoordinateIndex } from "./NodeCoordinateIndex";

function createIndex() {
  const index = new NodeCoordinateIndex(Float64Array.of(12_000_000_001, -4, 7, 7));
  for (const id of [-4, 5, 12_000_000_001]) {
    index.storeNode({ type: "node", id, lat: -33.8567844, lon: 151.2152967 });
  }
  return index;
}

it.each([-4, 12_000_000_001])("returns the exact coordinate of node %d", (nodeId) => {
  expect(createIndex().getCoordinate(nodeId)).toEqual([151.2152967, -33.8567844]);
});

it("returns null for a node that the extract lacks", () => {
  expect(createIndex().getCoordinate(7)).toBeNull();
});

it("returns null for a node outside its set", () => {
  expect(createIndex().getCoordinate(5)).toBeNull();
});
