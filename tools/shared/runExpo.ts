import { spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";

/** The Expo CLI contacts no hosted service and downloads no debugger with these. */
const OFFLINE_ENV = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

/** Runs the Expo CLI until it exits, and rejects when it fails or another process kills it. */
export async function runExpo(
  args: string[],
  { cwd, env }: { cwd: string; env?: Record<string, string> },
): Promise<void> {
  const options: SpawnOptions = {
    cwd,
    env: { ...process.env, ...OFFLINE_ENV, ...env },
    stdio: "inherit",
  };
  const child = spawn(process.execPath, [require.resolve("expo/bin/cli"), ...args], options);
  const stopChild = () => child.kill();
  process.once("SIGTERM", stopChild);
  const [exitCode, signal] = await once(child, "exit");
  process.off("SIGTERM", stopChild);
  if (signal && !child.killed) throw new Error(`expo ${args.join(" ")} was ended by ${signal}`);
  if (exitCode) throw new Error(`expo ${args.join(" ")} exited with code ${exitCode}`);
}
