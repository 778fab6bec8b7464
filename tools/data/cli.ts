import { constants } from "node:os";
import { parseArgs } from "node:util";

import { runCommand } from "@/tools/shared/runCommand";

import { buildMapData } from "./buildMapData";

const USAGE = "usage: npm run data:build -- EXTRACT.osm.pbf --output DIR [--tiles FILE.mbtiles]";

// Node's default handlers skip the "exit" listener that removes the staging directory.
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"] as const) {
  process.once(signal, () => process.exit(128 + constants.signals[signal]));
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      output: { type: "string" },
      tiles: { type: "string" },
      help: { type: "boolean", short: "h" },
    },
  });
  if (values.help) return console.log(USAGE);
  if (positionals.length !== 1) {
    throw new Error(`Expected one extract path, got ${positionals.length}\n${USAGE}`);
  }
  if (!values.output) throw new Error(`--output is required\n${USAGE}`);

  const reportProgress = (message: string) =>
    console.error(`[${process.uptime().toFixed(1)} s] ${message}`);

  const { buildId } = await buildMapData({
    extractPath: positionals[0],
    outputDirectory: values.output,
    tilesPath: values.tiles,
    reportProgress,
  });
  reportProgress(`wrote build ${buildId} to ${values.output}`);
});
