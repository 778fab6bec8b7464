import type { StyleSpecification } from "@maplibre/maplibre-gl-style-spec";

interface StyleBaseUrls {
  /** Base URL of the map data directory, without a trailing slash. */
  mapDataUrl: string;
  /** Base URL of the bundled skin assets, without a trailing slash. */
  skinAssetsUrl: string;
  /** Base URL of a downloaded skin's directory. Bundled skins do not use it. */
  downloadedSkinUrl?: string;
}

/** The prefixes that stand for each base URL in a built style. */
export const URL_PLACEHOLDERS: Record<keyof StyleBaseUrls, string> = {
  mapDataUrl: "{mapDataUrl}",
  skinAssetsUrl: "{skinAssetsUrl}",
  downloadedSkinUrl: "{downloadedSkinUrl}",
};

function resolveUrl(url: string, baseUrls: StyleBaseUrls): string {
  const names = Object.keys(URL_PLACEHOLDERS) as (keyof StyleBaseUrls)[];
  const name = names.find((candidate) => url.startsWith(`${URL_PLACEHOLDERS[candidate]}/`));
  const baseUrl = name && baseUrls[name];
  if (!name || !baseUrl) {
    throw new Error(`Style URL "${url}" does not start with the placeholder of a given base URL.`);
  }
  return baseUrl + url.slice(URL_PLACEHOLDERS[name].length);
}

/**
 * Returns a copy of `style` with absolute tile, GeoJSON, sprite and glyph URLs.
 * Throws when a URL has no placeholder, so a style cannot make the app contact another origin.
 */
export function resolveStyleUrls(
  style: StyleSpecification,
  baseUrls: StyleBaseUrls,
): StyleSpecification {
  const resolveStyleUrl = (url: string) => resolveUrl(url, baseUrls);

  const sources = Object.entries(style.sources).map(([sourceId, source]) => {
    if (source.type === "vector" && source.tiles && !source.url) {
      return [sourceId, { ...source, tiles: source.tiles.map(resolveStyleUrl) }];
    }
    if (source.type === "geojson") {
      const { data } = source;
      return [
        sourceId,
        typeof data === "string" ? { ...source, data: resolveStyleUrl(data) } : source,
      ];
    }
    throw new Error(`Source "${sourceId}" must be GeoJSON or a vector source with "tiles".`);
  });

  const { glyphs, sprite } = style;
  if (typeof glyphs !== "string" || typeof sprite !== "string") {
    throw new Error('A style needs one "glyphs" URL and one "sprite" URL.');
  }
  return {
    ...style,
    sources: Object.fromEntries(sources),
    glyphs: resolveStyleUrl(glyphs),
    sprite: resolveStyleUrl(sprite),
  };
}
