const BASE_URL_PATTERN = /^https?:\/\/[^\s/?#]+[^\s?#]*$/;

/** Validates the value of `EXPO_PUBLIC_MAP_DATA_URL`, and returns it without a trailing slash. */
export function parseMapDataUrl(value: string | undefined): string {
  if (value === undefined || !BASE_URL_PATTERN.test(value)) {
    throw new Error(
      `EXPO_PUBLIC_MAP_DATA_URL is ${JSON.stringify(value)}; expected the http(s) URL of a ` +
        "directory made by `npm run data:build`, without a query. See docs/map-data.md.",
    );
  }
  return value.replace(/\/+$/, "");
}
