import { setTimeout as waitForDelay } from "node:timers/promises";

import { z } from "zod";

/** Asks the server to refuse a request while its replicas lag by more than this many seconds. */
const MAX_LAG_S = 5;
const MAX_ATTEMPT_COUNT = 5;
const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 10 * 60_000;
const REQUEST_TIMEOUT_MS = 60_000;
const RETRYABLE_ERROR_CODES = new Set(["maxlag", "ratelimited"]);

const errorResponseSchema = z.object({
  error: z.object({ code: z.string(), info: z.string().optional(), id: z.string().optional() }),
});

export interface MediaWikiOptions {
  /** The address of `api.php`. */
  apiUrl: string;
  /** An e-mail address or URL of the operator, which Wikimedia requires in the User-Agent. */
  contact?: string;
  reportProgress: (message: string) => void;
  wait?: (durationMs: number) => Promise<unknown>;
}

export interface MediaWikiClient {
  /** Rejects with `ApiError` when the API refuses the call. */
  callApi: <Result>(params: Record<string, string>, schema: z.ZodType<Result>) => Promise<Result>;
  downloadFile: (url: string) => Promise<{ bytes: Buffer; mimeType: string }>;
}

export class ApiError extends Error {
  readonly code: string;
  /** The entity that a "no-such-entity" error is about. */
  readonly entityId?: string;

  constructor({ code, info = "", id }: z.infer<typeof errorResponseSchema>["error"]) {
    super(`API error "${code}": ${info}`);
    this.code = code;
    this.entityId = id;
  }
}

class RetryableError extends Error {
  readonly retryAfterMs: number | null;

  constructor(message: string, response?: Response) {
    super(message);
    this.retryAfterMs = parseRetryAfterMs(response?.headers.get("retry-after") ?? null);
  }
}

/** The header holds either seconds or an HTTP date. */
function parseRetryAfterMs(value: string | null): number | null {
  if (value === null) return null;
  const delayMs = /^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.now();
  return Number.isNaN(delayMs) ? null : Math.max(0, delayMs);
}

function parseJson(bytes: Buffer): unknown {
  try {
    return JSON.parse(bytes.toString());
  } catch {
    throw new Error("the response is not JSON; expected the address of a Wikibase api.php");
  }
}

/** A client that follows MediaWiki's API etiquette, provided that its calls are made in series. */
export function createMediaWikiClient(options: MediaWikiOptions): MediaWikiClient {
  const { apiUrl, contact, reportProgress, wait = waitForDelay } = options;
  const userAgent = `WanderglyphDataBuildBot/1.0${contact ? ` (${contact})` : ""}`;

  async function fetchBytes(url: URL): Promise<{ response: Response; bytes: Buffer }> {
    let response: Response;
    let bytes: Buffer;
    try {
      const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
      response = await fetch(url, { headers: { "User-Agent": userAgent }, signal });
      bytes = Buffer.from(await response.arrayBuffer());
    } catch (error) {
      const { message, cause } = error as Error & { cause?: Error };
      throw new RetryableError(cause?.message || message);
    }
    const { status } = response;
    if (status === 429 || status >= 500) throw new RetryableError(`HTTP ${status}`, response);
    if (!response.ok) throw new Error(`HTTP ${status}`);
    return { response, bytes };
  }

  async function runWithRetries<Result>(request: () => Promise<Result>): Promise<Result> {
    for (let attemptCount = 1; ; attemptCount++) {
      try {
        return await request();
      } catch (error) {
        if (!(error instanceof RetryableError) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
        const delayMs = error.retryAfterMs ?? FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1);
        const delayText = `${Math.ceil(delayMs / 1000)} s`;
        if (delayMs > MAX_RETRY_DELAY_MS) {
          throw new Error(`${error.message}, and the server asks for a pause of ${delayText}`);
        }
        reportProgress(`${error.message}; retrying in ${delayText}`);
        await wait(delayMs);
      }
    }
  }

  return {
    callApi: (params, schema) =>
      runWithRetries(async () => {
        const url = new URL(apiUrl);
        const allParams = { ...params, format: "json", maxlag: String(MAX_LAG_S) };
        for (const [key, value] of Object.entries(allParams)) url.searchParams.set(key, value);
        const { response, bytes } = await fetchBytes(url);
        const body = parseJson(bytes);

        // The API reports its errors with HTTP status 200.
        const error = errorResponseSchema.safeParse(body).data?.error;
        if (error && RETRYABLE_ERROR_CODES.has(error.code)) {
          throw new RetryableError(`API error "${error.code}"`, response);
        }
        if (error) throw new ApiError(error);

        const result = schema.safeParse(body);
        if (!result.success) {
          throw new Error(`unexpected response: ${z.prettifyError(result.error)}`);
        }
        return result.data;
      }),

    downloadFile: (url) =>
      runWithRetries(async () => {
        const { response, bytes } = await fetchBytes(new URL(url, apiUrl));
        const [mimeType] = (response.headers.get("content-type") ?? "").split(";");
        return { bytes, mimeType };
      }),
  };
}
