import { OPENING_HOURS_WORDS } from "../constants/strings";

/**
 * Converts an OpenStreetMap `opening_hours` value to one readable line per rule. Syntax that it
 * does not know stays as it is.
 */
export function formatOpeningHours(openingHours: string): string {
  return openingHours
    .split(/;|\|\||(?<=\d:\d\d),\s*(?=[A-Z])/)
    .map((rule) => rule.trim())
    .filter(Boolean)
    .map(formatRule)
    .join("\n");
}

function formatRule(rule: string): string {
  return rule
    .replace(/"[^"]*"|24\/7|\b[A-Za-z]+\b|-|,\s*/g, (token) => {
      if (token.startsWith('"')) return token.slice(1, -1);
      if (token.startsWith(",")) return ", ";
      if (token === "-") return "–";
      return OPENING_HOURS_WORDS.get(token) ?? token;
    })
    .replace(/^./, (initial) => initial.toUpperCase());
}
