import { parseFragment, type DefaultTreeAdapterMap } from "parse5";
import { z } from "zod";

import { ApiError, type MediaWikiClient } from "./createMediaWikiClient";

/** The most ids or titles that the API takes in one call without a bot account. */
export const MAX_BATCH_SIZE = 50;

const LANGUAGE = "en";
const IMAGE_PROPERTY = "P18";
/** Wikimedia serves thumbnails only at certain widths, of which this is one. */
const THUMBNAIL_WIDTH = 500;
const MAX_AUTHOR_LENGTH = 120;
const UNKNOWN_AUTHOR = "Unknown author";

export interface EntitySummary {
  description?: string;
  imageFileName?: string;
}

export interface ImageInfo {
  thumbnailUrl: string;
  author: string;
  license: string;
}

/** PHP serializes an empty map as `[]`, and `formatversion` decides if pages are a map or a list. */
function createMapSchema<Value>(valueSchema: z.ZodType<Value>) {
  return z.preprocess(
    (value) => (Array.isArray(value) ? { ...value } : value),
    z.record(z.string(), valueSchema),
  );
}

const statementSchema = z.object({
  rank: z.string().optional(),
  mainsnak: z.object({ datavalue: z.object({ value: z.unknown() }).optional() }),
});
const entitySchema = z.object({
  redirects: z.object({ from: z.string() }).optional(),
  descriptions: createMapSchema(z.object({ value: z.string() })).optional(),
  claims: createMapSchema(z.array(statementSchema)).optional(),
});
const entitiesResponseSchema = z.object({ entities: createMapSchema(entitySchema) });

const titleChangesSchema = z.array(z.object({ from: z.string(), to: z.string() })).default([]);
const imageInfoSchema = z.object({
  thumburl: z.string().optional(),
  extmetadata: createMapSchema(z.object({ value: z.coerce.string() })).optional(),
});
const imagesResponseSchema = z.object({
  query: z.object({
    normalized: titleChangesSchema,
    redirects: titleChangesSchema,
    pages: createMapSchema(
      z.object({ title: z.string(), imageinfo: z.array(imageInfoSchema).optional() }),
    ).default({}),
  }),
});

function summarizeEntity({ descriptions, claims }: z.infer<typeof entitySchema>): EntitySummary {
  const text = descriptions?.[LANGUAGE]?.value;
  const statements = (claims?.[IMAGE_PROPERTY] ?? []).filter(
    ({ rank, mainsnak }) => rank !== "deprecated" && mainsnak.datavalue,
  );
  const statement = statements.find(({ rank }) => rank === "preferred") ?? statements.at(0);
  const fileName = statement?.mainsnak.datavalue?.value;
  return {
    // Wikibase descriptions start in lower case.
    description: text && text[0].toUpperCase() + text.slice(1),
    imageFileName: typeof fileName === "string" ? fileName : undefined,
  };
}

/** Resolves with a summary per requested id, which is empty for a missing entity. */
export async function fetchEntitySummaries(
  client: MediaWikiClient,
  ids: readonly string[],
): Promise<Map<string, EntitySummary>> {
  const summaries = new Map<string, EntitySummary>(ids.map((id) => [id, {}]));
  if (ids.length === 0) return summaries;
  try {
    const { entities } = await client.callApi(
      {
        action: "wbgetentities",
        ids: ids.join("|"),
        props: "descriptions|claims",
        languages: LANGUAGE,
        languagefallback: "1",
        redirects: "yes",
      },
      entitiesResponseSchema,
    );
    for (const [id, entity] of Object.entries(entities)) {
      summaries.set(id, summarizeEntity(entity));
      if (entity.redirects) summaries.set(entity.redirects.from, summarizeEntity(entity));
    }
    return summaries;
  } catch (error) {
    // One id that the API cannot parse fails its whole batch.
    const isBadId = error instanceof ApiError && error.code === "no-such-entity";
    const otherIds = isBadId ? ids.filter((id) => id !== error.entityId) : ids;
    if (otherIds.length === ids.length) throw error;
    return new Map([...summaries, ...(await fetchEntitySummaries(client, otherIds))]);
  }
}

function getNodeText(node: DefaultTreeAdapterMap["node"]): string {
  if ("value" in node) return node.value;
  const isVisible = "childNodes" in node && node.nodeName !== "style";
  return isVisible ? node.childNodes.map(getNodeText).join("") : "";
}

function convertHtmlToText(html = ""): string {
  return getNodeText(parseFragment(html)).replace(/\s+/g, " ").trim();
}

function toImageInfo({ thumburl, extmetadata }: z.infer<typeof imageInfoSchema>): ImageInfo | null {
  const license = convertHtmlToText(extmetadata?.LicenseShortName?.value);
  if (!thumburl || !license) return null;
  const author = convertHtmlToText(extmetadata?.Artist?.value).slice(0, MAX_AUTHOR_LENGTH);
  return { thumbnailUrl: thumburl, author: author || UNKNOWN_AUTHOR, license };
}

/**
 * Resolves with the image of each file name, or null for a file that is missing or has no license.
 * A Wikibase site answers for the files of its shared repository, such as Wikimedia Commons.
 */
export async function fetchImageInfos(
  client: MediaWikiClient,
  fileNames: readonly string[],
): Promise<Map<string, ImageInfo | null>> {
  const toTitle = (fileName: string) => `File:${fileName}`;
  const { query } = await client.callApi(
    {
      action: "query",
      prop: "imageinfo",
      titles: fileNames.map(toTitle).join("|"),
      iiprop: "url|extmetadata",
      iiurlwidth: String(THUMBNAIL_WIDTH),
      iiextmetadatafilter: "Artist|LicenseShortName",
      redirects: "1",
    },
    imagesResponseSchema,
  );

  const pages = Object.values(query.pages);
  return new Map(
    fileNames.map((fileName) => {
      const finalTitle = [...query.normalized, ...query.redirects].reduce(
        (title, { from, to }) => (title === from ? to : title),
        toTitle(fileName),
      );
      const info = pages.find(({ title }) => title === finalTitle)?.imageinfo?.[0];
      return [fileName, info ? toImageInfo(info) : null];
    }),
  );
}
