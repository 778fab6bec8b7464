import { dispatchMapPress } from "./dispatchMapPress";
import { createPointFeature } from "../utils/overlayData";

const PRESS = { position: { lat: 43, lon: 7 }, point: { x: 100, y: 200 } };
const STYLE = {
  layers: [
    { id: "alternative-line", type: "line", source: "alternatives" },
    { id: "fog-fill", type: "fill", source: "fog" },
  ],
};

async function getEmittedEvents(queryFeatures) {
  const emitEvent = jest.fn();
  await dispatchMapPress(PRESS, { queryFeatures }, STYLE, emitEvent);
  return emitEvent.mock.calls;
}

function createQuery(featuresByLayerId) {
  return async (_corners, layerIds) => layerIds.flatMap((id) => featuresByLayerId[id] ?? []);
}

describe("dispatchMapPress", () => {
  const nearPlace = createPointFeature({ lat: 43.0001, lon: 7 }, { "name:latin": "Café" });
  const farPlace = createPointFeature({ lat: 43.0003, lon: 7 }, { name: "Bank" });

  it("prefers an overlay feature to a place icon", async () => {
    const feature = createPointFeature(PRESS.position, { routeIndex: 1 });
    const query = createQuery({ "alternative-line": [feature], "places-major": [nearPlace] });

    expect(await getEmittedEvents(query)).toEqual([
      ["overlayPress", { overlayId: "alternatives", feature }],
    ]);
  });

  it("emits the nearest of several place icons, at the icon's position", async () => {
    const query = createQuery({ "places-minor": [farPlace], "places-major": [nearPlace] });

    expect(await getEmittedEvents(query)).toEqual([
      ["placePress", { lat: 43.0001, lon: 7, name: "Café" }],
    ]);
  });

  it("ignores a place icon under solid fog", async () => {
    const fog = { properties: { opacity: 1 } };
    const query = createQuery({ "fog-fill": [fog], "places-major": [nearPlace] });

    expect(await getEmittedEvents(query)).toEqual([["backgroundPress", PRESS.position]]);
  });

  it("emits a place icon under thin fog", async () => {
    const fog = { properties: { opacity: 0.3 } };
    const query = createQuery({ "fog-fill": [fog], "places-major": [nearPlace] });

    expect(await getEmittedEvents(query)).toEqual([["placePress", expect.anything()]]);
  });

  it("emits a background press when nothing is hit", async () => {
    expect(await getEmittedEvents(createQuery({}))).toEqual([["backgroundPress", PRESS.position]]);
  });

  it("emits a background press when the query rejects", async () => {
    const query = () => Promise.reject(new Error("The style is not loaded."));
    expect(await getEmittedEvents(query)).toEqual([["backgroundPress", PRESS.position]]);
  });
});
