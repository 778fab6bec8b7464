import { createCameraController } from "./createCameraController";
import { WORLD_CAMERA } from "../constants/camera";

const MONACO = { lat: 43.7384, lon: 7.4246 };

function createViewport(camera) {
  return { center: MONACO, zoom: 14, bearing: 0, pitch: 0, bounds: [7, 43, 8, 44], ...camera };
}

function setUpCamera() {
  const { camera, binding } = createCameraController(WORLD_CAMERA);
  const moveCamera = jest.fn();
  const attachView = (overrides = {}) =>
    binding.setEnvironment({
      view: { moveCamera },
      size: { width: 400, height: 800 },
      supports3D: false,
      isMotionReduced: false,
      ...overrides,
    });
  return {
    camera,
    binding,
    attachView,
    moveCamera,
    getLastMove: () => moveCamera.mock.lastCall[0],
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("moveCamera", () => {
  it("runs the last early move as a jump when the view attaches", () => {
    const { camera, attachView, moveCamera } = setUpCamera();
    camera.moveCamera({ zoom: 5 });
    camera.moveCamera({ zoom: 12 });

    attachView();

    expect(moveCamera.mock.calls).toMatchObject([[{ zoom: 12, durationMs: 0 }]]);
  });

  it("takes an omitted zoom from the move in progress", () => {
    const { camera, binding, attachView, getLastMove } = setUpCamera();
    attachView();
    camera.moveCamera({ center: MONACO, zoom: 16 });
    binding.handleCameraIdle(createViewport({ zoom: 9 }));

    camera.moveCamera({ center: MONACO });

    expect(getLastMove().zoom).toBe(16);
  });

  it("takes an omitted zoom from the viewport after a gesture", () => {
    const { camera, binding, attachView, getLastMove } = setUpCamera();
    attachView();
    camera.moveCamera({ center: MONACO, zoom: 16 });
    binding.handleGestureStart();
    binding.handleCameraIdle(createViewport({ zoom: 9 }));

    camera.moveCamera({ center: MONACO });

    expect(getLastMove().zoom).toBe(9);
  });

  it("keeps a zoom change that was not reported as a gesture", () => {
    const { camera, binding, attachView, getLastMove } = setUpCamera();
    attachView();
    camera.moveCamera({ center: MONACO, zoom: 16 });
    binding.handleCameraIdle(createViewport({ zoom: 16 }));
    binding.handleCameraIdle(createViewport({ zoom: 17 }));

    camera.moveCamera({ center: MONACO });

    expect(getLastMove().zoom).toBe(17);
  });

  it("jumps when motion is reduced", () => {
    const { camera, attachView, getLastMove } = setUpCamera();
    attachView({ isMotionReduced: true });
    camera.moveCamera({ center: MONACO, durationMs: 900 });
    expect(getLastMove().durationMs).toBe(0);
  });
});

describe("fitBounds", () => {
  it("moves north up to the center of the bounds with the given padding", () => {
    const { camera, binding, attachView, getLastMove } = setUpCamera();
    attachView();
    binding.handleCameraIdle(createViewport({ bearing: 90 }));

    camera.fitBounds([6, -1, 8, 1], { padding: { bottom: 300 } });

    expect(getLastMove()).toMatchObject({
      center: { lat: 0, lon: 7 },
      bearing: 0,
      padding: { top: 0, right: 0, bottom: 300, left: 0 },
    });
  });
});

describe("setCoveredHeight", () => {
  it("moves the same camera above the sheet", () => {
    const { camera, binding, attachView, getLastMove } = setUpCamera();
    attachView();
    binding.handleCameraIdle(createViewport());
    camera.setCoveredHeight(600);
    expect(getLastMove()).toMatchObject({ center: MONACO, zoom: 14, padding: { bottom: 600 } });
  });

  it("reduces a later move's top padding to the room that is left", () => {
    const { camera, attachView, getLastMove } = setUpCamera();
    attachView();
    camera.setCoveredHeight(600);
    camera.moveCamera({ padding: { top: 400 } });
    expect(getLastMove().padding).toMatchObject({ top: 152, bottom: 600 });
  });

  it("restores the requested padding when the sheet closes", () => {
    const { camera, attachView, getLastMove } = setUpCamera();
    attachView();
    camera.moveCamera({ padding: { bottom: 200 } });
    camera.setCoveredHeight(600);
    camera.setCoveredHeight(0);
    expect(getLastMove().padding.bottom).toBe(200);
  });
});

describe("pitch", () => {
  it("is part of a move in a 3D skin", () => {
    const { camera, attachView, getLastMove } = setUpCamera();
    attachView({ supports3D: true });
    camera.moveCamera({ zoom: 18 });
    expect(getLastMove().pitch).toBe(60);
  });

  it("eases to the zoom's pitch after a gesture in a 3D skin", () => {
    const { binding, attachView, getLastMove } = setUpCamera();
    attachView({ supports3D: true });
    binding.handleCameraIdle(createViewport({ zoom: 18 }));
    expect(getLastMove()).toMatchObject({ center: MONACO, zoom: 18, pitch: 60, easing: "ease" });
  });

  it("is requested once when the view cannot reach it", () => {
    const { binding, attachView, moveCamera } = setUpCamera();
    attachView({ supports3D: true });
    binding.handleCameraIdle(createViewport({ zoom: 18 }));
    binding.handleCameraIdle(createViewport({ zoom: 18, pitch: 50 }));
    expect(moveCamera).toHaveBeenCalledTimes(1);
  });

  it("returns to 0 on a switch to a flat skin, and nothing else changes", () => {
    const { binding, attachView, getLastMove } = setUpCamera();
    attachView({ supports3D: true });
    binding.handleCameraIdle(createViewport({ zoom: 18, pitch: 60, bearing: 40 }));

    attachView({ supports3D: false });

    expect(getLastMove()).toMatchObject({ center: MONACO, zoom: 18, bearing: 40, pitch: 0 });
  });

  it("causes no move on a switch between flat skins", () => {
    const { binding, attachView, moveCamera } = setUpCamera();
    attachView();
    binding.handleCameraIdle(createViewport({ zoom: 18 }));
    attachView();
    expect(moveCamera).not.toHaveBeenCalled();
  });
});

describe("viewport", () => {
  it("publishes a continuous movement once per throttle interval", () => {
    const { camera, binding } = setUpCamera();
    const listener = jest.fn();
    camera.viewport.subscribe(listener);

    for (let frameIndex = 0; frameIndex < 50; frameIndex++) {
      binding.handleCameraMove(createViewport({ bearing: frameIndex }));
      jest.advanceTimersByTime(20);
    }

    expect(listener).toHaveBeenCalledTimes(2);
  });
});
