import { fork } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { parseArgs } from "node:util";

import { runCommand } from "@/tools/shared/runCommand";

import type { BuildOptions } from "./buildMapData";
import { removeUnfinishedOutput } from "./outputDirectory";

const USAGE = "usage: npm run data:build -- EXTRACT.osm.pbf --output DIR [--tiles FILE.mbtiles]";

/**
 * A build blocks its event loop for long periods and can run out of memory. This process stays
 * free to handle a signal at once, and to clean up however the build ends.
 */
async function runBuildProcess(options: BuildOptions): Promise<void> {
  const isNewDirectory = !existsSync(options.outputDirectory);
  const child = fork(require.resolve("./buildProcess"), [JSON.stringify(options)]);
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"] as const) {
    process.on(signal, () => child.kill(signal));
  }

  const [exitCode, signal] = await once(child, "exit");
  if (signal) {
    await removeUnfinishedOutput(options.outputDirectory, isNewDirectory);
    throw new Error(`The build was ended by ${signal}; ${options.outputDirectory} is unchanged`);
  }
  process.exitCode = exitCode;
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

  await runBuildProcess({
    extractPath: positionals[0],
    outputDirectory: values.output,
    tilesPath: values.tiles,
  });
});
