const URL_SCHEME = /^[a-z][a-z\d+-]*:(?!\d+(\/|$))/i;
const WEB_URL = /^https?:\/\/(?:www\.)?([^\s/?#@\\]+\.[^\s/?#@\\]+)(?:[/?#]\S*)?$/i;
const PHONE_SEPARATORS = /[\s\-–./()]/g;
const DIALABLE_NUMBER = /^\+?\d{3,17}$/;

interface PlaceLink {
  label: string;
  url: string;
}

/** OpenStreetMap separates several values of one tag with semicolons. */
function getFirstValue(tagValue: string): string {
  return tagValue.split(";")[0].trim();
}

/** Returns an http(s) link labeled with its host, or null for any other `website`. */
export function getWebsiteLink(website: string): PlaceLink | null {
  const address = getFirstValue(website);
  const url = URL_SCHEME.test(address) ? address : `https://${address}`;
  const host = WEB_URL.exec(url)?.[1];
  if (!host) return null;

  // Android matches URL schemes case-sensitively.
  return { label: host, url: url.replace(/^https?/i, (scheme) => scheme.toLowerCase()) };
}

/** Returns a tel: link, or null when `phone` holds anything but a number. */
export function getPhoneLink(phone: string): PlaceLink | null {
  const label = getFirstValue(phone.replaceAll(",", ";"));
  // "+44 (0)20 …": the trunk prefix is not dialed after a country code.
  const number = label.replace(/^(\+\d+\s*)\(0\)/, "$1").replace(PHONE_SEPARATORS, "");
  return DIALABLE_NUMBER.test(number) ? { label, url: `tel:${number}` } : null;
}
