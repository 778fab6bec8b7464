import { act, screen } from "expo-router/testing-library";

import { SAMPLE_POSITION } from "@/dev/location/createSimulatedLocation";
import { getMainMap } from "@/src/features/map/hooks/useMainMap";

import { advanceTime } from "./support/advanceTime";
import { FakeMapView } from "./support/FakeMapView";
import { renderApp } from "./support/renderApp";
import { fireLayout, pressControl } from "./support/screenActions";

const getMapViewProps = () => screen.UNSAFE_getByType(FakeMapView).props;

async function renderMapScreen(options) {
  const environment = await renderApp(options);
  fireLayout("map");
  await advanceTime(100);
  return { ...environment, map: getMainMap(environment.services) };
}

describe("Map screen", () => {
  it("does not render the map view for a new fix", async () => {
    const { location } = await renderMapScreen();
    const previousProps = getMapViewProps();

    await act(async () => location.setPosition({ lat: 43.735, lon: 7.42 }));

    expect(previousProps.overlays.puck.getState().geometry.coordinates).toEqual([7.42, 43.735]);
    expect(getMapViewProps()).toBe(previousProps);
  });

  it("returns to the user on Recentre", async () => {
    const { map } = await renderMapScreen();
    act(() => {
      getMapViewProps().onGestureStart();
      map.moveCamera({ center: { lat: 48, lon: 2 } });
    });

    await pressControl("Recentre");

    expect(map.viewport.getState().center).toMatchObject(SAMPLE_POSITION);
  });

  it("offers to point a rotated map north", async () => {
    const { map } = await renderMapScreen();
    act(() => map.moveCamera({ bearing: 70 }));

    await pressControl("Point the map north");

    expect(map.viewport.getState().bearing).toBe(0);
  });

  it("opens system settings from the banner when location is denied", async () => {
    const { location } = await renderMapScreen({ permission: "denied" });
    const openSettingsSpy = jest.spyOn(location, "openSystemSettings");

    await pressControl("Open location settings");

    expect(openSettingsSpy).toHaveBeenCalledTimes(1);
  });

  it("asks for location from the banner when it was never asked for", async () => {
    await renderMapScreen({ permission: "undetermined" });

    await pressControl("Allow location");

    expect(screen.queryByText("Location is off")).toBeNull();
  });
});

describe("Skin Picker", () => {
  it("changes the style and keeps the camera", async () => {
    const { map } = await renderMapScreen();
    const previousViewport = map.viewport.getState();
    await pressControl("Change skin");

    await pressControl("Sketch skin", "radio");

    expect(getMapViewProps().mapStyle.sprite).toContain("asset://skins/sketch/");
    expect(map.viewport.getState()).toBe(previousViewport);
  });
});
