import { render } from "@testing-library/react-native";
import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";
import { AppState } from "react-native";

import { withRuntimeReload } from "./withRuntimeReload";

jest.mock("expo", () => ({ reloadAppAsync: jest.fn() }));
jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));

const setTimeZone = (timeZone) => getCalendars.mockReturnValue([{ timeZone }]);

function setAppState(status) {
  AppState.currentState = status;
  AppState.addEventListener.mock.lastCall[1](status);
}

let Root;

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = "active";
  setTimeZone("Europe/London");
  Root = withRuntimeReload(() => null);
});

it("does not reload on a launch", () => {
  render(<Root />);
  setAppState("active");

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

it("reloads when a new activity mounts the root again", () => {
  render(<Root />).unmount();

  render(<Root />);

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it("waits for the new activity to resume before it reloads", () => {
  render(<Root />).unmount();
  setAppState("background");
  render(<Root />);
  expect(reloadAppAsync).not.toHaveBeenCalled();

  setAppState("active");

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it("reloads on a return to the foreground in another time zone", () => {
  setTimeZone("Asia/Tokyo");

  setAppState("active");

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it("does not reload on the way to the background", () => {
  setTimeZone("Asia/Tokyo");

  setAppState("background");

  expect(reloadAppAsync).not.toHaveBeenCalled();
});
