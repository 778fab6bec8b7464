import { openNodeConnection } from "@/dev/node/openNodeConnection";
import { createDatabase } from "@/src/database/createDatabase";

import { createSavedPlacesStore } from "./savedPlacesStore";

const CAFE = {
  id: "node/1",
  name: 'L\'Escale "100%"',
  category: "cafe",
  lat: 43.73,
  lon: 7.42,
  address: "1 Quai Albert 1er",
  kbId: "Q1",
  openingHours: "24/7",
  phone: "+377 00 00 00 00",
  website: "https://example.org",
};
const PARK = { id: "way/2", name: "Park", category: "park", lat: 1, lon: 2, address: "" };

function createFixture() {
  const services = { database: createDatabase(openNodeConnection), clock: { getTime: () => 1000 } };
  return { services, store: createSavedPlacesStore(services) };
}

test("a saved place is loaded with every field after a restart", async () => {
  const { services, store } = createFixture();
  await store.savePlace(CAFE);

  const restartedStore = createSavedPlacesStore(services);
  await restartedStore.loadPlaces();

  expect(restartedStore.getState()).toEqual([{ ...CAFE, savedAt: 1000 }]);
});

test("the most recently saved place is first", async () => {
  const { store } = createFixture();

  await store.savePlace(CAFE);
  await store.savePlace(PARK);

  expect(store.getState().map((place) => place.id)).toEqual([PARK.id, CAFE.id]);
});

test("saving a place twice stores it once", async () => {
  const { store } = createFixture();

  await Promise.all([store.savePlace(CAFE), store.savePlace(CAFE)]);

  expect(store.getState()).toHaveLength(1);
});

test("unsavePlace removes only the given place", async () => {
  const { store } = createFixture();
  await store.savePlace(CAFE);
  await store.savePlace(PARK);

  await store.unsavePlace(CAFE.id);

  expect(store.getState().map((place) => place.id)).toEqual([PARK.id]);
});

test("a failed write rejects and leaves the state unchanged", async () => {
  const { services, store } = createFixture();
  jest.spyOn(services.database, "executeStatement").mockRejectedValue(new Error("disk full"));

  await expect(store.savePlace(CAFE)).rejects.toThrow("disk full");
  expect(store.getState()).toEqual([]);
});
