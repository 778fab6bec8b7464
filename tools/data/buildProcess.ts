import { runCommand } from "@/tools/shared/runCommand";

import { buildMapData, type BuildOptions } from "./buildMapData";

// The child process of cli.ts. Its only argument is the build options as JSON.
runCommand(async () => {
  const options: BuildOptions = JSON.parse(process.argv[2]);
  const reportProgress = (message: string) =>
    console.error(`[${process.uptime().toFixed(1)} s] ${message}`);

  const { buildId } = await buildMapData({ ...options, reportProgress });
  reportProgress(`wrote build ${buildId} to ${options.outputDirectory}`);
});
