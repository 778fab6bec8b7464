import { screen } from "expo-router/testing-library";

import { dismissToast } from "@/src/components/common/toast";
import { advanceTime } from "@/test/support/advanceTime";
import { openScreen, pressControl } from "@/test/support/screenActions";

const READ_DURATION_MS = 1000;
const GPX_BYTES = new TextEncoder().encode(
  '<gpx><trk><trkseg><trkpt lat="43.73" lon="7.42"/></trkseg></trk></gpx>',
);

const slowFile = {
  byteCount: GPX_BYTES.length,
  readBytes: (offset, length) =>
    new Promise((resolve) =>
      setTimeout(resolve, READ_DURATION_MS, GPX_BYTES.subarray(offset, offset + length)),
    ),
};

async function startImport(pickedFile) {
  const { fileExchange } = await openScreen("/backup");
  fileExchange.pickFile = async () => pickedFile;
  await pressControl(/Import GPX/);
}

beforeEach(dismissToast);

test("leaving the screen during an import reports the cancellation", async () => {
  await startImport(slowFile);

  await pressControl("Back");
  await advanceTime(2 * READ_DURATION_MS);

  expect(screen.getByText("Import cancelled")).toBeOnTheScreen();
});

test("closing the file picker reports no cancellation", async () => {
  await startImport(null);

  expect(screen.queryByText("Import cancelled")).toBeNull();
});
