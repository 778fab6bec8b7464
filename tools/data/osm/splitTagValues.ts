/** Returns the trimmed, non-empty items of a semicolon-separated tag value. */
export function splitTagValues(value = ""): string[] {
  return value
    .split(";")
    .map((item) => item.trim())
    .filter(Boolean);
}
