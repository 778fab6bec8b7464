import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";

import sirv from "sirv";

import { buildSampleMapData, SAMPLE_MAP_DATA_DIRECTORY } from "@/dev/node/buildSampleMapData";
import { startMapDataServer } from "@/dev/server/startMapDataServer";
import { withBrowserAssets } from "@/dev/server/withBrowserAssets";
import { runExpo } from "@/tools/shared/runExpo";

const DEV_DIRECTORY = path.join(__dirname, "../../../dev");
const PREVIEW_DIRECTORY = path.join(DEV_DIRECTORY, ".cache/preview");

function exportPreview() {
  return runExpo(
    ["export", "--platform", "web", "--no-minify", "--output-dir", PREVIEW_DIRECTORY],
    {
      cwd: DEV_DIRECTORY,
      env: { EXPO_UNSTABLE_HEADLESS: "1" },
    },
  );
}

/** Builds and serves the preview and the sample city. `E2E_SKIP_BUILD=1` reuses the last build. */
export default async function startServers() {
  if (!process.env.E2E_SKIP_BUILD) await Promise.all([exportPreview(), buildSampleMapData()]);

  const mapDataServer = await startMapDataServer({ directory: SAMPLE_MAP_DATA_DIRECTORY, port: 0 });
  const previewServer = createServer(withBrowserAssets(sirv(PREVIEW_DIRECTORY, { single: true })));
  await once(previewServer.listen(0, "127.0.0.1"), "listening");

  process.env.E2E_MAP_DATA_URL = mapDataServer.url;
  process.env.E2E_PREVIEW_URL = `http://127.0.0.1:${(previewServer.address() as AddressInfo).port}`;

  return async () => {
    previewServer.close();
    await mapDataServer.close();
  };
}
