import { parseMapDataUrl } from "./parseMapDataUrl";

test("parseMapDataUrl removes a trailing slash", () => {
  expect(parseMapDataUrl("https://maps.example/data/")).toBe("https://maps.example/data");
});

test.each([undefined, "", "maps.example", "file:///data", "https://maps.example/?key=1"])(
  "parseMapDataUrl rejects %p and names the variable",
  (value) => {
    expect(() => parseMapDataUrl(value)).toThrow("EXPO_PUBLIC_MAP_DATA_URL");
  },
);
