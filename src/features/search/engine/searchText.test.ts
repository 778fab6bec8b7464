import { createIndexedPlace, searchNames } from "@/test/support/placeFixtures";

async function expectToFind(name, text) {
  const places = [createIndexedPlace("Unrelated Kiosk"), createIndexedPlace(name)];
  expect(await searchNames(places, text)).toEqual([name]);
}

function createAddress(houseNumber, street, locality, eastM = 0) {
  const name = `${street} ${houseNumber}, ${locality}`;
  const fields = { category: "address", names: [], importance: 0 };
  return createIndexedPlace(name, { ...fields, houseNumber, street, locality, eastM });
}

describe("spelling", () => {
  it.each([
    ["Musée Océanographique", "musee oceano"],
    ["Musee Oceanographique", "MUSÉE OCÉANO"],
    ["Sacré-Cœur", "sacre coeur"],
    ["Sacre Coeur", "cœur"],
    ["Weißes Rössl", "weisses rossl"],
    ["Weisses Roessl", "weißes"],
    ["Zur Mühle Köln", "muehle koeln"],
    ["Ħaġar Qim", "hagar qim"],
    ["Işıklar", "ISIKLAR"],
    ["L’Étoile", "l'etoile"],
    ["L'Étoile", "l’étoile"],
    ["McDonald's", "mcdonalds"],
    ["McDonalds", "McDonald’s"],
    ["Monte-Carlo Bay", "montecarlo"],
    ["Waterfront", "water front"],
  ])("finds %s by %s", expectToFind);
});

describe("scripts", () => {
  it.each([
    ["Зелёный Театр", "зеленый теа"],
    ["Третьяковская галерея", "галерея третяковская"],
    ["Ακρόπολης", "ΑΚΡΟΠΟΛΗΣ"],
    ["مَتْحَف الأهرام", "متحف الاهرام"],
    ["שׁוּק הכרמל", "שוק"],
    ["東京国立博物館", "国立博物"],
    ["東京タワー", "ﾀﾜｰ"],
    ["경복궁", "경보"],
    ["วัดพระแก้ว", "พระแก้ว"],
    ["लाल किला", "किला"],
  ])("finds %s by %s", expectToFind);
});

describe("partial and mistyped names", () => {
  it.each([
    ["a prefix", "harbour lig"],
    ["another word order", "lighthouse harbour"],
    ["an added letter", "harbour lightthouse"],
    ["a dropped letter", "hrbour lighthouse"],
    ["a changed first letter", "jarbour lighthouse"],
    ["two swapped letters", "harbour lihgthouse"],
    ["a typo in a prefix", "lihgtho"],
    ["a dropped space", "harbourlighthouse"],
    ["an extra short word", "the harbour lighthouse"],
  ])("finds a name with %s", (_description, text) => expectToFind("Harbour Lighthouse", text));

  it("finds nothing for unrelated text", async () => {
    expect(await searchNames([createIndexedPlace("Harbour Lighthouse")], "zebra crossing")).toEqual(
      [],
    );
  });

  it("finds a place once by any of its names", async () => {
    const place = createIndexedPlace("Красная площадь", {
      names: ["Красная площадь", "Red Square", "Red Plaza"],
    });
    expect(await searchNames([place], "red")).toEqual(["Красная площадь"]);
  });
});

describe("proximity phrases", () => {
  it.each([
    ["Starbucks", "starbucks near me"],
    ["Starbucks", "the nearest starbucks"],
    ["Lidl", "closest lidl to me"],
    ["Lidl", "lidl nearby"],
    ["Nearby", "nearby"],
    ["Near Me", "near me"],
  ])("finds %s by %s", expectToFind);
});

describe("abbreviations", () => {
  it.each([
    ["Boulevard Albert 1er", "Bd Albert"],
    ["Goethestraße", "Goethe Str"],
    ["Goethe-Straße", "Goethestr."],
    ["West Pratt Street", "W Pratt St"],
    ["St. Paul's Church", "saint pauls church"],
    ["Тверская улица", "ул Тверская"],
  ])("finds %s by %s", expectToFind);

  it("does not read a direction letter as the start of any word", async () => {
    const places = [createIndexedPlace("Weglein School", { street: "East Pratt Street" })];
    expect(await searchNames(places, "W Pratt St")).toEqual([]);
  });

  it("lists the nearer of two matching streets first", async () => {
    const places = [
      createIndexedPlace("Boulevard Albert Camus", { category: "street", eastM: 30_000 }),
      createIndexedPlace("Boulevard Albert Einstein", { category: "street", eastM: 500 }),
    ];
    expect((await searchNames(places, "Bd Albert"))[0]).toBe("Boulevard Albert Einstein");
  });
});

describe("punctuation and operators", () => {
  it.each([
    ["The Anchor", '"the anchor"'],
    ["100% Juice", "100% juice"],
    ["Star Deli", "star* deli"],
    ["Near East Grill", "NEAR east"],
    ["Rock OR Roll", "rock OR roll"],
    ["Pizza Roma", "🍕 pizza roma"],
    ["Constructor", "constructor"],
  ])("finds %s by %s", expectToFind);

  it.each(['""', "%%", "**", "🍕🍕", "'; --", "#shop$"])(
    "does not treat %s as a wildcard",
    async (text) => {
      expect(await searchNames([createIndexedPlace("Anchor", { category: "pub" })], text)).toEqual(
        [],
      );
    },
  );
});

describe("ranking", () => {
  it("puts the exact name before a nearer, longer name", async () => {
    const places = [
      createIndexedPlace("Rialto Annex"),
      createIndexedPlace("Rialto", { eastM: 5000 }),
    ];
    expect(await searchNames(places, "rialto")).toEqual(["Rialto", "Rialto Annex"]);
  });

  it("puts a prefix match before a typo", async () => {
    const places = [createIndexedPlace("Mint"), createIndexedPlace("Montage", { eastM: 500 })];
    expect((await searchNames(places, "mont"))[0]).toBe("Montage");
  });

  it("puts the more important of two equal matches first", async () => {
    const places = [
      createIndexedPlace("Opera Stop", { importance: 0.1 }),
      createIndexedPlace("Opera Hall", { importance: 0.6, eastM: 500 }),
    ];
    expect(await searchNames(places, "opera")).toEqual(["Opera Hall", "Opera Stop"]);
  });

  it.each(["mcdonalds", "mc donalds"])(
    "puts the nearer branch first for %s whether or not its name has an apostrophe",
    async (text) => {
      const places = [
        createIndexedPlace("McDonalds", { eastM: 5000 }),
        createIndexedPlace("McDonald's", { eastM: 300 }),
      ];
      expect(await searchNames(places, text)).toEqual(["McDonald's", "McDonalds"]);
    },
  );

  it("does not match the last letter against a word that is already typed", async () => {
    const places = [
      createIndexedPlace("Valley Road"),
      createIndexedPlace("Valley View", { eastM: 9000 }),
    ];
    expect((await searchNames(places, "valley v"))[0]).toBe("Valley View");
  });
});

describe("duplicates", () => {
  it.each([
    [
      "the parts of a street",
      { category: "street", id: "way/1" },
      { category: "street", id: "way/1", eastM: 20_000 },
    ],
    ["an interrupted street", { category: "street" }, { category: "street", eastM: 3000 }],
    ["the two sides of a bus stop", { category: "busStop" }, { category: "busStop", eastM: 90 }],
    ["a shop and its building", {}, { category: "building", eastM: 20 }],
    ["a town and its boundary", { category: "town" }, { category: "region", eastM: 2000 }],
  ])("lists %s once", async (_description, first, second) => {
    const places = [createIndexedPlace("Linden", first), createIndexedPlace("Linden", second)];
    expect(await searchNames(places, "linden")).toHaveLength(1);
  });

  it("lists each branch of a chain", async () => {
    const places = [createIndexedPlace("Spar"), createIndexedPlace("Spar", { eastM: 300 })];
    expect(await searchNames(places, "spar")).toHaveLength(2);
  });
});

describe("addresses", () => {
  const places = [
    createIndexedPlace("Landstrasse", { category: "street", locality: "Vaduz", eastM: 4000 }),
    createAddress("12", "Landstrasse", "Schaan"),
    createAddress("120", "Landstrasse", "Vaduz", 3800),
    createAddress("12", "Landstrasse", "Vaduz", 4000),
    createAddress("7 A", "Landstrasse", "Vaduz", 4200),
    createAddress("12", "Kirchweg", "Vaduz", 4400),
  ];

  it.each([
    "Vaduz Landstrasse 12",
    "Vaduz 12 Landstrasse",
    "Landstrasse 12, Vaduz",
    "Landstrasse Vaduz 12",
    "12 Landstrasse Vaduz",
    "12 Vaduz Landstrasse",
    "Landstrasse 12, Vaduz, FL 9490, Liechtenstein",
  ])("finds the same address by %s", async (text) => {
    expect((await searchNames(places, text))[0]).toBe("Landstrasse 12, Vaduz");
  });

  it.each(["Landstrasse 7a", "Landstrasse 7 A"])("finds a lettered number by %s", async (text) => {
    expect((await searchNames(places, text))[0]).toBe("Landstrasse 7 A, Vaduz");
  });

  it("lists the street and none of its houses without a number", async () => {
    expect(await searchNames(places, "Landstrasse")).toEqual(["Landstrasse"]);
  });

  it("falls back to the street for an unknown number", async () => {
    expect(await searchNames(places, "Landstrasse 99")).toEqual(["Landstrasse"]);
  });
});

describe("town names", () => {
  const FAR_M = 900_000;
  const places = [
    createIndexedPlace("Local Chemist", { category: "pharmacy" }),
    createIndexedPlace("Central Books"),
    createIndexedPlace("Valletta", { category: "city", importance: 0.9, eastM: FAR_M }),
    createIndexedPlace("Royal", { category: "pharmacy", eastM: FAR_M + 900 }),
    createIndexedPlace("Empire", { category: "pharmacy", eastM: FAR_M + 200 }),
    createIndexedPlace("Central Optics", { eastM: FAR_M + 300 }),
  ];

  it.each(["pharmacy Valletta", "Valletta pharmacy", "pharmacies in Valletta", "pharmacy Valetta"])(
    "moves a category search to the town for %s",
    async (text) => {
      expect(await searchNames(places, text)).toEqual(["Empire", "Royal"]);
    },
  );

  it("moves a name search to the town", async () => {
    expect((await searchNames(places, "central valletta"))[0]).toBe("Central Optics");
  });

  it.each(["in", "near"])("ignores the word %s before the town of a name search", async (word) => {
    const localShop = createIndexedPlace(`Central ${word} Style`);
    const [name] = await searchNames([...places, localShop], `central ${word} valletta`);
    expect(name).toBe("Central Optics");
  });

  it("puts a place that is named like the query before the town's places", async () => {
    const namedPlace = createIndexedPlace("Valletta Pharmacy", {
      category: "pharmacy",
      eastM: 100,
    });
    expect(await searchNames([...places, namedPlace], "Valletta Pharmacy")).toEqual([
      "Valletta Pharmacy",
      "Empire",
      "Royal",
    ]);
  });
});
