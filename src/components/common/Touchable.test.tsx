import { fireEvent, render, screen } from "@testing-library/react-native";

import { tapButton } from "@/test/support/tapButton";

import { Touchable } from "./Touchable";

const onStart = jest.fn();
const onEnd = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  render(
    <>
      <Touchable aria-label="Start" onPress={onStart} />
      <Touchable aria-label="End" onPress={onEnd} />
    </>,
  );
  tapButton("Start");
});

test("ignores the second tap of a double tap on another control", () => {
  tapButton("End", { delayMs: 200 });
  expect(onEnd).not.toHaveBeenCalled();
});

test("accepts a later tap at the same position", () => {
  tapButton("End", { delayMs: 500 });
  expect(onEnd).toHaveBeenCalledTimes(1);
});

test("accepts an immediate tap at another position", () => {
  tapButton("End", { delayMs: 200, pageX: 250 });
  expect(onEnd).toHaveBeenCalledTimes(1);
});

test("accepts repeated taps on one control", () => {
  tapButton("Start", { delayMs: 200 });
  expect(onStart).toHaveBeenCalledTimes(2);
});

test("accepts a screen reader's activation after an ignored tap", () => {
  tapButton("End", { delayMs: 200 });
  fireEvent.press(screen.getByRole("button", { name: "End" }));
  expect(onEnd).toHaveBeenCalledTimes(1);
});
