import { classifyWay, getRoadLabel } from "./classifyWay";

/** Returns "drive cycle walk", each as its open directions: "<>", ">", "<" or "-". */
function getDirections(tags) {
  const [forward, backward] = classifyWay(tags)?.traversals ?? [{}, {}];
  const describeMode = (mode) => `${backward[mode] ? "<" : ""}${forward[mode] ? ">" : ""}` || "-";
  return ["drive", "cycle", "walk"].map(describeMode).join(" ");
}

const STREET = { highway: "residential" };

it.each([
  [{ highway: "motorway" }, "> - -"],
  [{ highway: "motorway", foot: "yes" }, "> - -"],
  [{ highway: "motorway_link" }, "> - -"],
  [{ highway: "motorway", oneway: "no" }, "<> - -"],
  [{ highway: "trunk", motorroad: "yes" }, "<> - -"],
  [{ highway: "primary" }, "<> <> <>"],
  [{ highway: "cycleway" }, "- <> <>"],
  [{ highway: "footway", bicycle: "no" }, "- - <>"],
  [{ highway: "footway", access: "yes" }, "- <> <>"],
  [{ highway: "pedestrian", motor_vehicle: "destination" }, "<> <> <>"],
  [{ highway: "construction" }, "- - -"],
  [{ highway: "proposed" }, "- - -"],
  [{ building: "yes" }, "- - -"],
  [{ ...STREET, access: "no" }, "- - -"],
  [{ ...STREET, access: "no", foot: "yes" }, "- - <>"],
  [{ ...STREET, access: "no", vehicle: "yes" }, "<> <> -"],
  [{ ...STREET, vehicle: "no", bicycle: "yes" }, "- <> <>"],
  [{ ...STREET, motor_vehicle: "no", motorcar: "yes" }, "<> <> <>"],
  [{ ...STREET, motor_vehicle: "agricultural" }, "- <> <>"],
  [{ ...STREET, motor_vehicle: "agricultural;destination" }, "<> <> <>"],
  [{ ...STREET, "motor_vehicle:forward": "no" }, "< <> <>"],
  [{ ...STREET, oneway: "yes" }, "> > <>"],
  [{ ...STREET, oneway: "-1" }, "< < <>"],
  [{ ...STREET, oneway: "reversible" }, "- - <>"],
  [{ ...STREET, junction: "roundabout" }, "> > <>"],
  [{ ...STREET, oneway: "yes", "oneway:bicycle": "no" }, "> <> <>"],
  [{ ...STREET, oneway: "yes", cycleway: "opposite_lane" }, "> <> <>"],
  [{ ...STREET, oneway: "yes", "cycleway:left": "lane", "cycleway:left:oneway": "-1" }, "> <> <>"],
  [{ ...STREET, oneway: "yes", "cycleway:right": "lane" }, "> > <>"],
  [{ route: "ferry" }, "<> <> <>"],
  [{ route: "ferry", foot: "yes" }, "- <> <>"],
  [{ route: "ferry", foot: "yes", motorcar: "yes" }, "<> <> <>"],
])("classifyWay opens %j to drive, cycle and walk as %s", (tags, expectedDirections) => {
  expect(getDirections(tags)).toBe(expectedDirections);
});

describe("classifyWay's driving speed", () => {
  const getSpeedKmh = (tags) =>
    classifyWay({ highway: "primary", ...tags }).traversals[0].drive.speedKmh;

  it.each([
    [{ maxspeed: "50 mph" }, { maxspeed: "80.5" }],
    [{ maxspeed: "30mph" }, { maxspeed: "48.3" }],
    [{ maxspeed: "50 km/h" }, { maxspeed: "50" }],
    [{ maxspeed: "DE:urban" }, { maxspeed: "50" }],
    [{ maxspeed: "DE:zone30" }, { maxspeed: "30" }],
    [{ maxspeed: "100", "maxspeed:forward": "30" }, { maxspeed: "30" }],
    [{ maxspeed: "signals" }, {}],
    [{ maxspeed: "0" }, {}],
  ])("is the same for %j as for %j", (tags, equivalentTags) => {
    expect(getSpeedKmh(tags)).toBeCloseTo(getSpeedKmh(equivalentTags), 0);
  });

  it.each([{ maxspeed: "30" }, { surface: "gravel" }, { tracktype: "grade4" }])(
    "is lower for %j",
    (tags) => {
      expect(getSpeedKmh(tags)).toBeLessThan(getSpeedKmh({}));
    },
  );
});

it.each([
  [{ destination: "Basel; Freiburg" }, ["Basel, Freiburg", ""]],
  [{ destination: "Basel", "destination:ref": "A 5" }, ["A 5, Basel", ""]],
  [{ destination: "Basel", oneway: "-1" }, ["", "Basel"]],
  [{ "destination:forward": "Basel", "destination:backward": "Bern" }, ["Basel", "Bern"]],
])("getRoadLabel reads the signposts of %j", (tags, expectedSignposts) => {
  expect(getRoadLabel(tags).signposts).toEqual(expectedSignposts);
});
