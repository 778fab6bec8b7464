import { act, screen } from "expo-router/testing-library";

import { SAMPLE_POSITION } from "@/dev/location/createSimulatedLocation";
import { MAP_STRINGS } from "@/src/features/map/constants/strings";
import { getMainMap } from "@/src/features/map/hooks/useMainMap";
import { BACKGROUND_LOCATION_STRINGS } from "@/src/features/navigation/constants/strings";

import { advanceTime } from "./support/advanceTime";
import { FakeMapView } from "./support/FakeMapView";
import { renderApp } from "./support/renderApp";
import { fireLayout, openScreen, pressControl } from "./support/screenActions";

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

  it("opens the Place Sheet on a long press", async () => {
    await renderMapScreen();

    act(() => getMapViewProps().onLongPress({ position: { lat: 43.7384, lon: 7.4246 } }));
    await advanceTime();

    expect(screen.getByLabelText("Coordinates: 43.73840, 7.42460")).toBeOnTheScreen();
  });

  it("leads from the offline chip to Offline", async () => {
    const { deviceStatus } = await renderMapScreen();
    act(() => deviceStatus.isOnline.setState(false));

    await pressControl("Offline – download this area");

    expect(screen).toHavePathname("/offline");
  });
});

describe("fog", () => {
  it.each([
    ["granted", true],
    ["denied", false],
  ])("with location %s is drawn: %s", async (permission, isDrawn) => {
    const { map } = await renderMapScreen({ permission });

    expect(map.overlays.fog.getState().features.length > 0).toBe(isDrawn);
  });

  it("cannot be switched on while location is denied", async () => {
    await renderMapScreen({ permission: "denied" });

    expect(screen.getByRole("button", { name: "Fog of war" })).toBeDisabled();
  });

  it.each([true, false])(
    "decides whether background location is offered (fogEnabled: %s)",
    async (fogEnabled) => {
      await renderMapScreen({ settings: { fogEnabled, hasAskedBackgroundLocation: false } });

      await advanceTime(5000);

      expect(screen.queryByText(BACKGROUND_LOCATION_STRINGS.title) !== null).toBe(fogEnabled);
    },
  );
});

describe("attribution", () => {
  it.each(["/", "/place?lat=43.73&lon=7.42", "/route-preview?lat=43.73&lon=7.42"])(
    "is shown once on %s",
    async (href) => {
      await openScreen(href);

      expect(screen.getByText(MAP_STRINGS.attribution)).toBeVisible();
    },
  );

  it("is shown once over the Skin Picker", async () => {
    await renderMapScreen();

    await pressControl("Change skin");

    expect(screen.getByText(MAP_STRINGS.attribution)).toBeVisible();
  });
});

describe("Skin Picker", () => {
  async function openSkinPicker() {
    await renderMapScreen();
    await pressControl("Change skin");
  }

  it("lists the twelve launch skins", async () => {
    await openSkinPicker();

    expect(screen.getAllByRole("radio", { name: / skin$/ })).toHaveLength(12);
  });

  it("changes the style and keeps the camera", async () => {
    const { map } = await renderMapScreen();
    const previousViewport = map.viewport.getState();
    await pressControl("Change skin");

    await pressControl("Sketch skin", "radio");

    expect(getMapViewProps().mapStyle.sprite).toContain("asset://skins/sketch/");
    expect(map.viewport.getState()).toBe(previousViewport);
  });

  it("opens Paywall for a locked look", async () => {
    await openSkinPicker();

    await pressControl("Moonlight look, needs Pro", "radio");

    expect(screen).toHavePathname("/paywall");
  });

  it("applies the locked look after a purchase", async () => {
    await openSkinPicker();
    await pressControl("Moonlight look, needs Pro", "radio");

    await pressControl(/^Buy lifetime/);

    expect(getMapViewProps().mapStyle.sprite).toContain("coast-moonlight");
  });
});
