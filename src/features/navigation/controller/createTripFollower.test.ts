import { measureLine } from "@/src/utils/geo/measuredLine";
import { getDistanceM, toLatLon } from "@/src/utils/geo/spherical";
import { createStore } from "@/src/utils/store";
import { createRoute, START_TS, toPosition } from "@/test/support/navigationFixtures";

import { createTripFollower } from "./createTripFollower";
import { measureRoute } from "../guidance/measuredRoute";
import { createSession } from "../guidance/session";

// prettier-ignore
const LONG_CORNER = [[0, 0], [0, 100], [50_000, 100]];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createFixture(points, isMotionReduced = true) {
  const route = createRoute(points);
  const session = createStore(createSession(route, START_TS));
  const dependencies = {
    navigation: { trip: createStore(measureRoute(route)), session },
    map: { moveCamera: jest.fn() },
    isForeground: createStore(true),
    isMotionReduced,
    setPuck: jest.fn(),
    setTravelled: jest.fn(),
  };
  const follower = createTripFollower(dependencies);
  follower.startFollowing();
  follower.setCameraPadding({});

  return {
    ...dependencies,
    follower,
    updateSession(changes) {
      jest.advanceTimersByTime(1200);
      session.setState({ ...session.getState(), ...changes });
    },
    getCameraMove: () => dependencies.map.moveCamera.mock.lastCall[0],
    getTravelledLengthM: () =>
      dependencies.setTravelled.mock.lastCall[0].features.reduce(
        (sum, { geometry }) => sum + measureLine(geometry.coordinates).lengthM,
        0,
      ),
  };
}

describe("puck", () => {
  it("is interpolated along the route through a corner", () => {
    const { setPuck, updateSession } = createFixture(LONG_CORNER, false);
    updateSession({ progressM: 80 });
    updateSession({ progressM: 120 });

    jest.advanceTimersByTime(550);

    const position = toLatLon(setPuck.mock.lastCall[0].geometry.coordinates);
    expect(getDistanceM(position, toPosition([0, 100]))).toBeLessThan(1);
  });

  it("is not drawn in the background", () => {
    const { setPuck, isForeground, updateSession } = createFixture(LONG_CORNER);
    isForeground.setState(false);
    setPuck.mockClear();

    updateSession({ progressM: 80 });

    expect(setPuck).not.toHaveBeenCalled();
  });
});

describe("camera", () => {
  it("turns to the direction of travel", () => {
    const { updateSession, getCameraMove } = createFixture(LONG_CORNER);

    updateSession({ progressM: 200 });

    expect(getCameraMove().bearing).toBeCloseTo(90, 0);
  });

  it("zooms out one level when the speed doubles", () => {
    const { updateSession, getCameraMove } = createFixture(LONG_CORNER);
    updateSession({ progressM: 200, speedMps: 15 });
    const { zoom } = getCameraMove();

    updateSession({ progressM: 230, speedMps: 30 });

    expect(getCameraMove().zoom).toBeCloseTo(zoom - 1);
  });

  it("zooms out while the user is far from the route", () => {
    const { updateSession, getCameraMove } = createFixture(LONG_CORNER);
    const { zoom } = getCameraMove();

    updateSession({ offRouteFixCount: 3, lastFix: toPosition([-180, 0]) });

    expect(getCameraMove().zoom).toBeCloseTo(zoom - 2);
  });
});

describe("travelled line", () => {
  it("covers only the last 3 km while the camera follows", () => {
    const { updateSession, getTravelledLengthM } = createFixture(LONG_CORNER);

    updateSession({ progressM: 40_000 });

    expect(getTravelledLengthM()).toBeCloseTo(3000, -1);
  });

  it("covers everything once the camera is released", () => {
    const { follower, updateSession, getTravelledLengthM } = createFixture(LONG_CORNER);
    updateSession({ progressM: 40_000 });

    follower.setCameraPadding(null);

    expect(getTravelledLengthM()).toBeCloseTo(40_000, -1);
  });

  it("leaves out a part that the route covers again", () => {
    // prettier-ignore
    const outAndBack = [[0, 0], [0, 100], [0, 500], [0, 100], [300, 100]];
    const { updateSession, getTravelledLengthM } = createFixture(outAndBack);

    updateSession({ progressM: 400 });

    expect(getTravelledLengthM()).toBeCloseTo(100, 0);
  });
});
