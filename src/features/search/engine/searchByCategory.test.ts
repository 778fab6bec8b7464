import { CATEGORY_CHIPS } from "@/src/features/place/constants/categories";
import { offsetPosition } from "@/src/utils/geo/spherical";
import {
  CENTER,
  createIndexedPlace,
  createPlacesBuild,
  createSearchOver,
  searchNames,
} from "@/test/support/placeFixtures";

describe("categories", () => {
  const places = [
    createIndexedPlace("Cash machine", { category: "atm", names: [], eastM: 900 }),
    createIndexedPlace("Union Bank", { category: "bank", extraCategoryIds: ["atm"], eastM: 300 }),
    createIndexedPlace("Private Bank", { category: "bank", eastM: 100 }),
    createIndexedPlace("Shell", { category: "fuel", eastM: 700 }),
    createIndexedPlace("Gas Street", { category: "street" }),
    createIndexedPlace("Luigi", { category: "restaurant", descriptors: ["pizza"], eastM: 200 }),
    createIndexedPlace("Old Fort", { category: "castle", eastM: 400 }),
  ];

  it.each([
    "cash machine",
    "ATM",
    "atms",
    "cashpoint",
    "cash point",
    "the nearest atm",
    "atm near me",
    "cash machine close to me",
  ])("lists cash machines and banks that have one, nearest first, for %s", async (text) => {
    expect(await searchNames(places, text)).toEqual(["Union Bank", "Cash machine"]);
  });

  it.each(["petrol", "gas station", "gas"])("lists fuel stations for %s", async (text) => {
    expect(await searchNames(places, text)).toEqual(["Shell"]);
  });

  it.each(["restaur", "resturant", "pizza", "luigi restaurant"])(
    "finds a restaurant by %s",
    async (text) => {
      expect(await searchNames(places, text)).toEqual(["Luigi"]);
    },
  );

  it.each(CATEGORY_CHIPS)(
    "orders the results of the $label chip by distance",
    async ({ label }) => {
      const placeSearch = createSearchOver(await createPlacesBuild(places));
      const { order } = await placeSearch.searchPlaces({ text: label, center: CENTER });
      expect(order).toBe("distance");
    },
  );

  it("sorts by distance from a user who is near the viewport", async () => {
    const userPosition = offsetPosition(CENTER, 90, 1000);
    expect(await searchNames(places, "atm", { userPosition })).toEqual([
      "Cash machine",
      "Union Bank",
    ]);
  });

  it("sorts by distance from the viewport when the user is far from it", async () => {
    const userPosition = offsetPosition(CENTER, 90, 50_000);
    expect(await searchNames(places, "atm", { userPosition })).toEqual([
      "Union Bank",
      "Cash machine",
    ]);
  });

  it("includes a place of another category that has exactly that name", async () => {
    const station = createIndexedPlace("Bank", { category: "metroStation" });
    expect(await searchNames([...places, station], "bank")).toEqual([
      "Bank",
      "Private Bank",
      "Union Bank",
    ]);
  });

  it("includes the places that are named after a landmark's category", async () => {
    const street = createIndexedPlace("Castle Lane", { category: "street" });
    expect(await searchNames([...places, street], "castle")).toEqual(["Castle Lane", "Old Fort"]);
  });

  it("includes a place that has a landmark's category only as a descriptor", async () => {
    const churches = [
      createIndexedPlace("Saint-Charles", { category: "placeOfWorship", descriptors: ["church"] }),
      createIndexedPlace("Anglican Church", { category: "placeOfWorship", eastM: 500 }),
    ];
    expect(await searchNames(churches, "church")).toEqual(["Saint-Charles", "Anglican Church"]);
  });

  it("does not read one category as a misspelling of another", async () => {
    expect(await searchNames(places, "metro")).toEqual([]);
  });

  it("does not read a word as a category with another first letter", async () => {
    expect(await searchNames(places, "light")).toEqual([]);
  });

  it.each(["public toilets", "bathroom"])("lists toilets for %s", async (text) => {
    const toilets = createIndexedPlace("Toilets", { category: "toilets", names: [] });
    expect(await searchNames([...places, toilets], text)).toEqual(["Toilets"]);
  });

  it("lists 30 places however many names each has", async () => {
    const museums = Array.from({ length: 40 }, (_, index) => {
      const names = ["Museum", "Musée", "Museo", "Музей"].map((word) => `${word} ${index}`);
      return createIndexedPlace(names[0], { category: "museum", names, eastM: 100 * index });
    });
    expect(await searchNames(museums, "landmark")).toHaveLength(30);
  });

  it("searches names when the category has no places", async () => {
    expect(await searchNames([createIndexedPlace("Marina Books")], "marina")).toEqual([
      "Marina Books",
    ]);
  });
});
