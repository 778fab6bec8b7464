import type {
  KnowledgeBaseEntry,
  Thumbnail,
} from "@/src/features/search/engine/format/detailsTile";
import { getErrorMessage } from "@/src/utils/getErrorMessage";

import { createMediaWikiClient, type MediaWikiOptions } from "./createMediaWikiClient";
import { FileCache } from "./FileCache";
import {
  fetchEntitySummaries,
  fetchImageInfos,
  MAX_BATCH_SIZE,
  type EntitySummary,
  type ImageInfo,
} from "./wikibase.api";

const CACHE_VERSION = 1;
/** Titles are long once percent-encoded, and servers limit a URL to about 8 kB. */
const IMAGE_BATCH_SIZE = 10;
const MAX_THUMBNAIL_BYTES = 400_000;
const THUMBNAIL_MIME_TYPES = new Set(["image/jpeg", "image/png", "image/webp", "image/gif"]);

export interface KnowledgeBaseOptions extends MediaWikiOptions {
  /** Caches every response, so that a rerun requests only what is missing. */
  cacheDirectory: string;
}

/** Returns null for an entity that has neither a description nor a thumbnail. */
type EntryReader = (kbId: string) => KnowledgeBaseEntry | null;

type CachedThumbnail = Omit<Thumbnail, "bytes"> & { base64: string };

function splitIntoBatches(keys: string[], batchSize: number): string[][] {
  return Array.from({ length: Math.ceil(keys.length / batchSize) }, (_, index) =>
    keys.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/**
 * Downloads what the cache lacks for `kbIds`. A thumbnail that fails is reported and left out, and
 * the next run tries it again. Any other failure rejects.
 */
export async function downloadKnowledgeBase(
  kbIds: readonly string[],
  options: KnowledgeBaseOptions,
): Promise<EntryReader> {
  const { apiUrl, cacheDirectory, reportProgress } = options;
  const client = createMediaWikiClient(options);
  const namespace = `${CACHE_VERSION} ${apiUrl}`;
  const summaries = new FileCache<EntitySummary>(cacheDirectory, `${namespace} entity`);
  const thumbnails = new FileCache<CachedThumbnail | null>(cacheDirectory, `${namespace} image`);

  async function downloadSummaries(): Promise<void> {
    const batches = splitIntoBatches(
      kbIds.filter((id) => !summaries.has(id)),
      MAX_BATCH_SIZE,
    );
    for (const [index, ids] of batches.entries()) {
      reportProgress(`reading entities, batch ${index + 1} of ${batches.length}`);
      for (const [id, summary] of await fetchEntitySummaries(client, ids)) {
        summaries.set(id, summary);
      }
    }
  }

  async function downloadThumbnail({
    thumbnailUrl,
    ...credit
  }: ImageInfo): Promise<CachedThumbnail> {
    const { bytes, mimeType } = await client.downloadFile(thumbnailUrl);
    if (!THUMBNAIL_MIME_TYPES.has(mimeType)) throw new Error(`unsupported type "${mimeType}"`);
    if (bytes.length > MAX_THUMBNAIL_BYTES) {
      throw new Error(`${bytes.length} bytes exceed the limit of ${MAX_THUMBNAIL_BYTES}`);
    }
    return { ...credit, mimeType, base64: bytes.toString("base64") };
  }

  async function downloadThumbnails(): Promise<void> {
    const fileNames = new Set(kbIds.flatMap((id) => summaries.get(id)?.imageFileName ?? []));
    const missingNames = [...fileNames].filter((fileName) => !thumbnails.has(fileName));
    const batches = splitIntoBatches(missingNames, IMAGE_BATCH_SIZE);
    for (const [index, batch] of batches.entries()) {
      reportProgress(`reading images, batch ${index + 1} of ${batches.length}`);
      for (const [fileName, info] of await fetchImageInfos(client, batch)) {
        try {
          thumbnails.set(fileName, info && (await downloadThumbnail(info)));
        } catch (error) {
          reportProgress(`skipped image "${fileName}": ${getErrorMessage(error)}`);
        }
      }
    }
  }

  function readThumbnail(fileName: string): Thumbnail | undefined {
    const cachedThumbnail = thumbnails.get(fileName);
    if (!cachedThumbnail) return undefined;
    const { base64, ...fields } = cachedThumbnail;
    return { ...fields, bytes: Buffer.from(base64, "base64") };
  }

  try {
    await downloadSummaries();
    await downloadThumbnails();
  } catch (cause) {
    const reason = getErrorMessage(cause);
    throw new Error(`Cannot read the knowledge base at ${apiUrl}: ${reason}. A rerun resumes.`, {
      cause,
    });
  }

  return (kbId) => {
    const { description, imageFileName } = summaries.get(kbId) ?? {};
    const thumbnail = imageFileName ? readThumbnail(imageFileName) : undefined;
    return description || thumbnail ? { kbId, description, thumbnail } : null;
  };
}
