import type { Credit } from "../types/credits.types";

export const DATA_CREDITS: Credit[] = [
  {
    name: "OpenStreetMap",
    license: "ODbL 1.0",
    notice:
      "Streets, places and routes © OpenStreetMap contributors, under the Open Database Licence. See openstreetmap.org/copyright.",
  },
  {
    name: "OpenMapTiles",
    license: "CC BY 4.0",
    notice: "Map tile schema © OpenMapTiles. See openmaptiles.org.",
  },
  {
    name: "Natural Earth",
    license: "Public domain",
    notice: "The world’s coasts and borders are made with Natural Earth. See naturalearthdata.com.",
  },
  {
    name: "GeoNames",
    license: "CC BY 4.0",
    notice: "The world’s cities come from GeoNames. See geonames.org.",
  },
  {
    name: "Wikidata and Wikimedia Commons",
    license: "CC0, and each picture’s own licence",
    notice:
      "Place descriptions come from Wikidata. Pictures come from Wikimedia Commons, and each shows its author and licence.",
  },
];
