import { render, screen } from "@testing-library/react-native";
import { loadAsync } from "expo-font";

import { APP_FONTS } from "@/src/constant/fonts";

import { DownloadStatus } from "./DownloadStatus";

const ENTRY = { name: "Patchwork", progress: 0.4, downloadBytes: 1_200_000 };

beforeAll(() => loadAsync(APP_FONTS));

test.each([
  ["notDownloaded", "1.2 MB"],
  ["downloading", "40%"],
  ["failed", "Retry"],
])("a skin in the asset state %s shows %s", (assetState, expectedText) => {
  render(<DownloadStatus entry={{ ...ENTRY, assetState }} />);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
