import { act, fireEvent, screen } from "expo-router/testing-library";

import { MAP_DATA_ALIAS_URL, PACK_STYLE } from "@/src/api/formats/packStyle";
import { MAP_STRINGS } from "@/src/features/map/constants/strings";
import { BUNDLED_SKINS } from "@/src/features/skins/utils/bundledSkins";
import { resolveStyleUrls } from "@/src/features/skins/utils/resolveStyleUrls";
import { advanceTime } from "@/test/support/advanceTime";
import { renderApp } from "@/test/support/renderApp";
import { fireLayout, pressControl, WINDOW_SIZE } from "@/test/support/screenActions";
import { tapButton } from "@/test/support/tapButton";

import { getOfflineController } from "./controller/getOfflineController";

async function openSelectorOffline() {
  const environment = await renderApp({ initialUrl: "/offline?area=7.4,43.72,7.44,43.75" });
  await act(async () => environment.deviceStatus.isOnline.setState(false));
  await pressControl("Download this area");
  fireLayout("region-selector");
  fireLayout("map");
  fireLayout("selection-panel", { width: WINDOW_SIZE.width, height: 260 });
  await advanceTime();
  return environment;
}

test("every look draws from the URLs that a pack stores", () => {
  const listHostedUrls = ({ sources }) =>
    Object.values(sources)
      .flatMap((source) => source.tiles ?? source.data)
      .filter((url) => typeof url === "string" && url.startsWith(MAP_DATA_ALIAS_URL));

  for (const look of BUNDLED_SKINS.flatMap((skin) => skin.looks)) {
    const style = resolveStyleUrls(look.loadStyle(), {
      mapDataUrl: MAP_DATA_ALIAS_URL,
      skinAssetsUrl: "asset://skins",
    });
    expect(listHostedUrls(style)).toEqual(listHostedUrls(PACK_STYLE));
  }
});

test("the Region Selector shows the map's attribution", async () => {
  await openSelectorOffline();

  expect(screen.getByText(MAP_STRINGS.attribution)).toBeVisible();
});

test("a blank name shows its error and disables Download", async () => {
  await openSelectorOffline();
  fireEvent.changeText(screen.getByLabelText("Region name"), "  ");

  expect(screen.getByText("Enter a name of 1 to 40 characters.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Download when online" })).toBeDisabled();
});

test("a new suggested name appears only once the name field loses focus", async () => {
  const { services } = await openSelectorOffline();
  const nameField = screen.getByLabelText("Region name");
  fireEvent(nameField, "focus");

  // A region with the suggested name changes the suggestion.
  const region = { name: "My region", bounds: [7.4, 43.72, 7.44, 43.75], estimatedSize: 0 };
  await act(() => getOfflineController(services).addRegion(region));
  expect(nameField).toHaveDisplayValue("My region");

  fireEvent(nameField, "blur");
  expect(nameField).toHaveDisplayValue("My region 2");
});

test("a screen reader can shrink the selection", async () => {
  await openSelectorOffline();
  const readArea = () => parseFloat(screen.getByText(/km² selected/).props.children);
  const initialArea = readArea();
  fireEvent(screen.getByLabelText("Top left corner"), "accessibilityAction", {
    nativeEvent: { actionName: "decrement" },
  });

  expect(readArea()).toBeLessThan(initialArea);
});

test("a region whose host stays unreachable shows the failure and a retry button", async () => {
  const { deviceStatus } = await openSelectorOffline();
  await pressControl("Download when online");
  await act(async () => deviceStatus.isOnline.setState(true));
  await advanceTime(15_000);

  expect(screen.getByText("Map source unreachable")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Retry My region" })).toBeOnTheScreen();
});

describe("a region's menu", () => {
  async function openMenu() {
    const { services } = await openSelectorOffline();
    await pressControl("Download when online");
    await pressControl("More options for My region");
    return {
      getRegionNames: () =>
        getOfflineController(services)
          .regions.getState()
          .map(({ name }) => name),
    };
  }

  test("a double tap on Delete does not delete the region", async () => {
    const { getRegionNames } = await openMenu();

    tapButton("Delete");
    tapButton("Delete", { delayMs: 200 });
    await advanceTime();

    expect(getRegionNames()).toEqual(["My region"]);
    expect(screen.getByText("Delete My region?")).toBeOnTheScreen();
  });

  test("a later tap on the confirmation deletes the region", async () => {
    const { getRegionNames } = await openMenu();

    tapButton("Delete");
    tapButton("Delete", { delayMs: 500 });
    await advanceTime();

    expect(getRegionNames()).toEqual([]);
  });

  test("Rename stores the new name", async () => {
    const { getRegionNames } = await openMenu();
    await pressControl("Rename");
    fireEvent.changeText(screen.getByLabelText("Region name"), "Riviera");

    await pressControl("Save");

    expect(getRegionNames()).toEqual(["Riviera"]);
  });
});
