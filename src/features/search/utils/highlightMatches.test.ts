import fc from "fast-check";

import { splitAtMatches } from "./highlightMatches";

function markMatches(name, queryText) {
  return splitAtMatches(name, queryText)
    .map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
    .join("");
}

test.each([
  ["Jardins du Casino", "CASINO", "Jardins du [Casino]"],
  ["Musée océanographique", "oceano musee", "[Musée] [océano]graphique"],
  ["Goethestraße", "goethestrasse", "[Goethestraße]"],
  ["Красная площадь", "площ", "Красная [площ]адь"],
  ["Occasion", "cas", "Occasion"],
  ["Café (bar)", "(.*", "Café (bar)"],
])("%s searched as %j is %s", (name, queryText, expected) => {
  expect(markMatches(name, queryText)).toBe(expected);
});

test("the segments concatenate to the name", () => {
  const text = fc.string({ unit: "grapheme", maxLength: 12 });

  fc.assert(
    fc.property(text, text, (start, end) => {
      const name = `${start} ${end}`;
      const segments = splitAtMatches(name, end);
      expect(segments.map((segment) => segment.text).join("")).toBe(name);
    }),
    { seed: 1 },
  );
});
