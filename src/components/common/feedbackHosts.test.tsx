import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { loadAsync } from "expo-font";

import { APP_FONTS } from "@/src/constant/fonts";

import { requestConfirmation } from "./confirmation";
import { DialogHost } from "./DialogHost";
import { showToast, toastQueue } from "./toast";
import { ToastHost } from "./ToastHost";

// As the root layout does. Otherwise an icon loads its font, and renders again after the test.
beforeAll(() => loadAsync(APP_FONTS));

describe("ToastHost", () => {
  beforeEach(() => {
    jest.useFakeTimers();
    toastQueue.setState([]);
    render(<ToastHost />);
  });
  afterEach(() => jest.useRealTimers());

  test("shows queued toasts one at a time, in order", () => {
    act(() => ["Saved", "Removed"].forEach((message) => showToast({ message })));
    expect(screen.getByText("Saved")).toBeOnTheScreen();
    expect(screen.queryByText("Removed")).toBeNull();

    act(() => jest.advanceTimersByTime(4000));
    expect(screen.getByText("Removed")).toBeOnTheScreen();
  });

  test("shows a duplicate toast once", () => {
    act(() => ["Saved", "Saved"].forEach((message) => showToast({ message })));
    act(() => jest.advanceTimersByTime(4000));
    expect(screen.queryByText("Saved")).toBeNull();
  });
});

describe("DialogHost", () => {
  function openDialog() {
    let result;
    act(() => {
      result = requestConfirmation({ title: "Delete day?", message: "", confirmLabel: "Delete" });
    });
    return result;
  }

  beforeEach(() => void render(<DialogHost />));

  test.each([
    ["Delete", true],
    ["Cancel", false],
  ])("%s closes the dialog and resolves to %s", async (name, expected) => {
    const result = openDialog();
    fireEvent.press(screen.getByRole("button", { name }));
    await expect(result).resolves.toBe(expected);
    expect(screen.queryByText("Delete day?")).toBeNull();
  });

  test("two overlapping requests confirm only the second", async () => {
    const results = [openDialog(), openDialog()];
    fireEvent.press(screen.getByRole("button", { name: "Delete" }));
    await expect(Promise.all(results)).resolves.toEqual([false, true]);
  });
});
