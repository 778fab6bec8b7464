import { offsetPosition } from "@/src/utils/geo/spherical";
import { createStore } from "@/src/utils/store";

import { createLocationFollower } from "./createLocationFollower";
import { createMapController } from "./createMapController";
import { STREET_ZOOM, WORLD_CAMERA } from "../constants/camera";

const MONACO = { lat: 43.7384, lon: 7.4246 };
const NEARBY = offsetPosition(MONACO, 0, 30);
const DISTANT = offsetPosition(MONACO, 0, 900);

function setUpFollower(initialFix = MONACO) {
  const map = createMapController();
  map.binding.setEnvironment({
    view: { moveCamera: (move) => map.binding.handleCameraIdle({ ...move, bounds: [0, 0, 1, 1] }) },
    size: { width: 400, height: 800 },
    supports3D: false,
    isMotionReduced: false,
  });
  const lastFix = createStore(initialFix);
  const follower = createLocationFollower(map, lastFix);
  const stopFollowing = follower.startFollowing();
  return { map, lastFix, follower, stopFollowing, getCamera: map.viewport.getState };
}

describe("createLocationFollower", () => {
  it("keeps the world view without a fix", () => {
    expect(setUpFollower(null).getCamera()).toMatchObject(WORLD_CAMERA);
  });

  it("jumps to the first fix at street zoom", () => {
    const { lastFix, getCamera } = setUpFollower(null);
    lastFix.setState(MONACO);
    expect(getCamera()).toMatchObject({ center: MONACO, zoom: STREET_ZOOM, durationMs: 0 });
  });

  it("follows later fixes", () => {
    const { lastFix, getCamera } = setUpFollower();
    lastFix.setState(NEARBY);
    expect(getCamera().center).toEqual(NEARBY);
  });

  it("stops following after a gesture", () => {
    const { map, lastFix, getCamera } = setUpFollower();
    map.binding.handleGestureStart();
    lastFix.setState(NEARBY);
    expect(getCamera().center).toEqual(MONACO);
  });

  it("returns to the user at street zoom, north up, on recenter", () => {
    const { map, follower, getCamera } = setUpFollower();
    map.binding.handleGestureStart();
    map.moveCamera({ center: DISTANT, zoom: 8, bearing: 45 });

    follower.recenterCamera();

    expect(getCamera()).toMatchObject({ center: MONACO, zoom: STREET_ZOOM, bearing: 0 });
  });

  it("leaves the camera alone while inactive", () => {
    const { lastFix, stopFollowing, getCamera } = setUpFollower();
    stopFollowing();
    lastFix.setState(NEARBY);
    expect(getCamera().center).toEqual(MONACO);
  });

  it("stays where another screen moved the camera", () => {
    const { map, lastFix, follower, stopFollowing, getCamera } = setUpFollower();
    stopFollowing();
    map.moveCamera({ center: DISTANT });

    follower.startFollowing();
    lastFix.setState(NEARBY);

    expect(getCamera().center).toEqual(DISTANT);
  });

  it("resumes north up when another screen left the camera on the user", () => {
    const { map, follower, stopFollowing, getCamera } = setUpFollower();
    stopFollowing();
    map.moveCamera({ center: NEARBY, bearing: 120 });

    follower.startFollowing();

    expect(getCamera()).toMatchObject({ center: MONACO, bearing: 0 });
  });

  it("returns to the world view when the permission is withdrawn", () => {
    const { lastFix, getCamera } = setUpFollower();
    lastFix.setState(null);
    expect(getCamera()).toMatchObject(WORLD_CAMERA);
  });
});
