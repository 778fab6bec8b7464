import { createInterface } from "node:readline";

import { z } from "zod";

import { getErrorMessage } from "@/src/utils/getErrorMessage";

function formatError(error: unknown): string {
  if (error instanceof z.ZodError) return z.prettifyError(error);
  return getErrorMessage(error);
}

/**
 * Reads one JSON value per line of standard input and writes one per line of standard output:
 * the result of `handleInput`, or `{error}` when the line is invalid or `handleInput` rejects.
 */
export async function processJsonLines<Input>(
  inputSchema: z.ZodType<Input>,
  handleInput: (input: Input) => Promise<object>,
): Promise<void> {
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    const json = line.trim();
    if (json === "") continue;
    try {
      console.log(JSON.stringify(await handleInput(inputSchema.parse(JSON.parse(json)))));
    } catch (error) {
      console.log(JSON.stringify({ error: formatError(error) }));
    }
  }
}
