import { describePlace } from "./describeElement";

describe("describePlace", () => {
  it.each([
    [{ amenity: "cafe", building: "yes" }, "cafe"],
    [{ shop: "florist" }, "shop"],
    [{ railway: "station", station: "subway" }, "metroStation"],
    [{ tourism: "attraction", historic: "castle" }, "castle"],
    [{ amenity: "prison", boundary: "wall" }, "place"],
    [{ amenity: "constructor" }, "place"],
  ])("classifies %j as %s", (tags, category) => {
    expect(describePlace({ name: "A", ...tags }).fields.category).toBe(category);
  });

  it.each([
    [{ amenity: "bank", atm: "yes" }, ["atm"]],
    [{ amenity: "parking;fuel" }, ["fuel"]],
  ])("gives %j the extra categories %j", (tags, expected) => {
    expect(describePlace({ name: "A", ...tags }).extraCategoryIds).toEqual(expected);
  });

  it("lists an unnamed amenity under its category's label", () => {
    expect(describePlace({ amenity: "atm" })).toMatchObject({
      fields: { name: "Cash machine" },
      names: [],
    });
  });

  it("names a place by its brand when it has no name", () => {
    expect(describePlace({ amenity: "fuel", brand: "Esso" }).fields.name).toBe("Esso");
  });

  it("collects the local, English and alternative names and the brand", () => {
    const tags = {
      name: "A",
      "name:en": "B",
      brand: "C",
      alt_name: "D; E",
      "name:fr": "F",
      "name:etymology": "G",
    };
    expect(describePlace(tags).names).toEqual(["A", "B", "C", "D", "E", "F"]);
  });

  it("keeps the contact details and the knowledge base id", () => {
    const tags = {
      name: "A",
      opening_hours: "24/7",
      "contact:phone": "+1 2;+3 4",
      website: "https://a.example",
      wikidata: "Q42",
    };
    expect(describePlace(tags).fields).toMatchObject({
      openingHours: "24/7",
      phone: "+1 2",
      website: "https://a.example",
      kbId: "Q42",
    });
  });

  it("drops a malformed knowledge base id", () => {
    expect(describePlace({ name: "A", wikidata: "Q1|Q2" }).fields.kbId).toBeUndefined();
  });

  it.each([
    ["an unnamed building", { building: "yes" }],
    ["a private, unnamed car park", { amenity: "parking", access: "private" }],
    ["a railway line", { railway: "rail", name: "Main Line" }],
    ["a ferry route", { route: "ferry", name: "A - B" }],
  ])("returns null for %s", (_description, tags) => {
    expect(describePlace(tags)).toBeNull();
  });
});
