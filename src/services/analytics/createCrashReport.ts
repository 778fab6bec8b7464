import type { CrashReport } from "../types/analytics.types";

const ERROR_KIND_PATTERN = /^[A-Za-z]*Error$/;
const STACK_FRAME_PATTERN = /^\s+at /;

export function createCrashReport(error: unknown): CrashReport {
  if (!(error instanceof Error)) return { kind: "NonError", stackFrames: [] };

  // The stack starts with the message, whose own lines may look like frames.
  const stackLines = (error.stack ?? "").replace(error.message, "").split("\n").slice(1);
  return {
    kind: ERROR_KIND_PATTERN.test(error.name) ? error.name : "Error",
    stackFrames: stackLines
      .filter((line) => STACK_FRAME_PATTERN.test(line))
      .map((line) => line.trim()),
  };
}
