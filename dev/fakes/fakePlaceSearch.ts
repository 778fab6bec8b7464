import type { Place, PlaceSearch } from "@/src/services/types/place.types";
import { getDistanceM } from "@/src/utils/geo/spherical";

import { MONACO_LANDMARKS } from "./monacoLandmarks";

const CASH_MACHINE: Place = {
  id: "fake/atm",
  name: "Cash machine",
  category: "atm",
  lat: 43.7386,
  lon: 7.4249,
  address: "Avenue de la Costa, Monaco",
};

const PLACES = [CASH_MACHINE, ...MONACO_LANDMARKS.map(({ place }) => place)];

/** Answers every query with the same places in Monaco, nearest first. */
export const fakePlaceSearch: PlaceSearch = {
  async searchPlaces({ center }) {
    const places = [...PLACES].sort(
      (first, second) => getDistanceM(center, first) - getDistanceM(center, second),
    );
    return { places, order: "distance", isLimited: false };
  },
  findNearestAddress: async () => "Place du Casino, Monaco",
  findAreaName: async () => "Monte-Carlo",
  findPlaceAt: async (_position, name) => PLACES.find((place) => place.name === name) ?? null,
};
