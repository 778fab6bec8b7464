import { setImmediate as flushPromises } from "node:timers/promises";

import { render } from "@testing-library/react-native";
import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";
import { AppState } from "react-native";

import { closeSqliteConnection } from "./openSqliteConnection";
import { withRuntimeReload } from "./withRuntimeReload";

jest.mock("expo", () => ({ reloadAppAsync: jest.fn() }));
jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));
jest.mock("./openSqliteConnection", () => ({ closeSqliteConnection: jest.fn() }));

const setTimeZone = (timeZone) => getCalendars.mockReturnValue([{ timeZone }]);

async function setAppState(status) {
  AppState.currentState = status;
  AppState.addEventListener.mock.lastCall[1](status);
  await flushPromises();
}

let Root;

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = "active";
  closeSqliteConnection.mockResolvedValue();
  setTimeZone("Europe/London");
  Root = withRuntimeReload(() => null);
});

it("does not reload on a launch", async () => {
  render(<Root />);
  await setAppState("active");

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

it("reloads when a new activity mounts the root again", async () => {
  render(<Root />).unmount();

  render(<Root />);
  await flushPromises();

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it("waits for the new activity to resume before it reloads", async () => {
  render(<Root />).unmount();
  await setAppState("background");
  render(<Root />);
  await flushPromises();
  expect(reloadAppAsync).not.toHaveBeenCalled();

  await setAppState("active");

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it("reloads on a return to the foreground in another time zone", async () => {
  setTimeZone("Asia/Tokyo");

  await setAppState("active");

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it("does not reload on the way to the background", async () => {
  setTimeZone("Asia/Tokyo");

  await setAppState("background");

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

it("closes the database before it reloads", async () => {
  closeSqliteConnection.mockReturnValue(new Promise(() => undefined));
  setTimeZone("Asia/Tokyo");

  await setAppState("active");

  expect(closeSqliteConnection).toHaveBeenCalledTimes(1);
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

it("reloads when the database fails to close", async () => {
  closeSqliteConnection.mockRejectedValue(new Error("Access to closed resource"));
  setTimeZone("Asia/Tokyo");

  await setAppState("active");

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
