import { networkInterfaces } from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";

import getPort, { portNumbers } from "get-port";

import { runCommand } from "@/tools/shared/runCommand";
import { runExpo } from "@/tools/shared/runExpo";

import { buildSampleMapData, SAMPLE_MAP_DATA_DIRECTORY } from "../node/buildSampleMapData";
import { startMapDataServer } from "../server/startMapDataServer";

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanEntry = addresses.find(({ family, internal }) => family === "IPv4" && !internal);
  return lanEntry?.address ?? "localhost";
}

runCommand(async () => {
  const { values: flags } = parseArgs({
    options: {
      data: { type: "string" },
      fakes: { type: "boolean", default: false },
      gps: { type: "boolean", default: false },
    },
  });

  if (flags.data === undefined) {
    console.error("Building the sample city");
    await buildSampleMapData();
  }
  const mapDataServer = await startMapDataServer({
    directory: flags.data ?? SAMPLE_MAP_DATA_DIRECTORY,
    port: await getPort({ port: portNumbers(8091, 8099) }),
    host: "0.0.0.0",
  });
  const expoPort = await getPort({ port: portNumbers(8081, 8089) });
  const lanAddress = getLanAddress();

  console.log(`
  Browser preview   http://localhost:${expoPort}
  Phone             http://${lanAddress}:${expoPort} (open it in a development build)
  Map data          http://${lanAddress}:${mapDataServer.port}
`);

  try {
    await runExpo(["start", "--dev-client", "--port", String(expoPort)], {
      cwd: path.join(__dirname, ".."),
      env: {
        EXPO_PUBLIC_DEV_MAP_DATA_PORT: String(mapDataServer.port),
        EXPO_PUBLIC_DEV_FAKES: String(flags.fakes),
        EXPO_PUBLIC_DEV_GPS: String(flags.gps),
      },
    });
  } finally {
    await mapDataServer.close();
  }
});
