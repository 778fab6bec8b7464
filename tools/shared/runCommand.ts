import { getErrorMessage } from "@/src/utils/getErrorMessage";

/** Runs a command's `main`. A rejection prints its message, without a stack, and sets exit code 1. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(`error: ${getErrorMessage(error)}`);
    process.exitCode = 1;
  });
}
