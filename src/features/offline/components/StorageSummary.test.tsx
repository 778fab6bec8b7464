import { render, screen } from "@testing-library/react-native";

import { ServicesContext } from "@/src/services/ServicesContext";
import { createTestEnvironment } from "@/test/support/createTestEnvironment";

import { StorageSummary } from "./StorageSummary";
import * as storedSize from "../storage/storedSize";

const READY_REGION = { id: "a", status: "ready", packState: "complete", storedSize: 50e6 };
const createDownload = (downloadedSize) => ({ id: "b", packState: "partial", downloadedSize });

function renderSummary(regions) {
  const { services } = createTestEnvironment();
  const createSummary = (shownRegions) => (
    <ServicesContext value={services}>
      <StorageSummary regions={shownRegions} freeSpace={1e9} />
    </ServicesContext>
  );
  render(createSummary(regions));
  return (nextRegions) => screen.rerender(createSummary(nextRegions));
}

beforeEach(() => {
  jest.spyOn(storedSize, "measureOverlapSizes").mockResolvedValue(new Map([["b", 20e6]]));
});
afterEach(() => jest.restoreAllMocks());

test("shows no size until the overlap is measured, and then subtracts it", async () => {
  renderSummary([READY_REGION, createDownload(30e6)]);

  expect(screen.getByLabelText(/Maps stored: –/)).toBeOnTheScreen();
  expect(await screen.findByLabelText("Maps stored: 60 MB")).toBeOnTheScreen();
});

test("follows a download's progress without measuring again", async () => {
  const setRegions = renderSummary([READY_REGION, createDownload(30e6)]);
  await screen.findByLabelText("Maps stored: 60 MB");

  setRegions([READY_REGION, createDownload(40e6)]);

  expect(screen.getByLabelText("Maps stored: 70 MB")).toBeOnTheScreen();
  expect(storedSize.measureOverlapSizes).toHaveBeenCalledTimes(1);
});

test("counts a region in full once the region that it overlaps is deleted", async () => {
  const setRegions = renderSummary([READY_REGION, createDownload(30e6)]);
  await screen.findByLabelText("Maps stored: 60 MB");

  setRegions([createDownload(30e6)]);

  expect(await screen.findByLabelText("Maps stored: 30 MB")).toBeOnTheScreen();
});
