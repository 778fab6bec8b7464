import { spawn } from "node:child_process";
import { EventEmitter } from "node:events";

import { runExpo } from "./runExpo";

jest.mock("node:child_process", () => ({ spawn: jest.fn() }));

function runExpoUntilExit({ exitCode = null, signal = null, killed = false }) {
  const child = Object.assign(new EventEmitter(), { killed });
  spawn.mockReturnValue(child);
  const result = runExpo(["export"], { cwd: "." });
  child.emit("exit", exitCode, signal);
  return result;
}

test("resolves for exit code 0", async () => {
  await expect(runExpoUntilExit({ exitCode: 0 })).resolves.toBeUndefined();
});

test("rejects for another exit code", async () => {
  await expect(runExpoUntilExit({ exitCode: 1 })).rejects.toThrow("exited with code 1");
});

test("rejects when another process kills the Expo CLI", async () => {
  await expect(runExpoUntilExit({ signal: "SIGKILL" })).rejects.toThrow("was ended by SIGKILL");
});

test("resolves when a forwarded SIGTERM ends the Expo CLI", async () => {
  await expect(runExpoUntilExit({ signal: "SIGTERM", killed: true })).resolves.toBeUndefined();
});
