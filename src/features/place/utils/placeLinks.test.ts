import { getPhoneLink, getWebsiteLink } from "./placeLinks";

test.each([
  ["https://www.oceano.mc/en/?a=1", "oceano.mc", "https://www.oceano.mc/en/?a=1"],
  ["HTTP://example.org", "example.org", "http://example.org"],
  ["www.example.org/menu", "example.org", "https://www.example.org/menu"],
  ["example.org:8080/menu", "example.org:8080", "https://example.org:8080/menu"],
  ["https://a.example; https://b.example", "a.example", "https://a.example"],
])("getWebsiteLink accepts %s", (website, label, url) => {
  expect(getWebsiteLink(website)).toEqual({ label, url });
});

test.each([
  "javascript:alert(1)",
  "file:///data/app.db",
  "intent://scan.example",
  "wanderglyph://place",
  "mailto:info@example.org",
  "https://trusted.example@other.example",
  "see our page",
  "",
])("getWebsiteLink rejects %j", (website) => {
  expect(getWebsiteLink(website)).toBeNull();
});

test.each([
  ["+377 93 15 36 00", "tel:+37793153600"],
  ["(410) 555-0100", "tel:4105550100"],
  ["+44 (0)20 7946 0000", "tel:+442079460000"],
  ["+377 93 15 36 00; +377 93 15 36 01", "tel:+37793153600"],
])("getPhoneLink accepts %s", (phone, url) => {
  expect(getPhoneLink(phone)?.url).toBe(url);
});

test.each(["*#06#", "ask at the desk", ""])("getPhoneLink rejects %j", (phone) => {
  expect(getPhoneLink(phone)).toBeNull();
});
