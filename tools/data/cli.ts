import { fork } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

import { PROJECT_DIRECTORY } from "@/tools/shared/projectDirectory";
import { runCommand } from "@/tools/shared/runCommand";

import type { BuildOptions } from "./buildMapData";
import { removeUnfinishedOutput } from "./outputDirectory";

const USAGE =
  "usage: npm run data:build -- EXTRACT.osm.pbf --output DIR [--tiles FILE.mbtiles] [--knowledge-base URL]";
const KNOWLEDGE_BASE_CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, ".cache/knowledge-base");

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

function getKnowledgeBaseOptions(apiUrl: string | undefined): BuildOptions["knowledgeBase"] {
  if (apiUrl === undefined) return undefined;
  if (!/^https?:\/\//.test(apiUrl) || !URL.canParse(apiUrl)) {
    throw new Error(
      `--knowledge-base must be the http(s) URL of a Wikibase api.php; got "${apiUrl}"`,
    );
  }
  const contact = process.env.KNOWLEDGE_BASE_CONTACT;
  return { apiUrl, contact, cacheDirectory: KNOWLEDGE_BASE_CACHE_DIRECTORY };
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      output: { type: "string" },
      tiles: { type: "string" },
      "knowledge-base": { type: "string" },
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
    knowledgeBase: getKnowledgeBaseOptions(values["knowledge-base"]),
  });
});
