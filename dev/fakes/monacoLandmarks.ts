import type { Place } from "@/src/services/types/place.types";

import { LANDMARK_PICTURES } from "./landmarkPictures";

interface Landmark {
  /** As in the sample city's place tiles. */
  place: Place;
  description: string;
  /** An SVG document. */
  picture?: string;
}

export const MONACO_LANDMARKS: readonly Landmark[] = [
  {
    place: {
      id: "node/4416197079",
      name: "Casino de Monte Carlo",
      category: "casino",
      lat: 43.7391605,
      lon: 7.428023,
      address: "Place du Casino, Monaco",
      kbId: "Q1779905",
    },
    description: "Belle Époque gambling house, with an opera hall by Charles Garnier.",
    picture: LANDMARK_PICTURES.casino,
  },
  {
    place: {
      id: "way/23715051",
      name: "Musée Océanographique",
      category: "museum",
      lat: 43.7306626,
      lon: 7.4255337,
      address: "Avenue Saint-Martin, Monaco",
      kbId: "Q851527",
    },
    description:
      "Marine science museum and aquarium on the cliff of the Rock, opened in 1910 by Prince Albert I.",
    picture: LANDMARK_PICTURES.museum,
  },
  {
    place: {
      id: "relation/393226",
      name: "Palais princier de Monaco",
      category: "castle",
      lat: 43.7312589,
      lon: 7.4201628,
      address: "Place du Palais, Monaco",
      kbId: "Q1164788",
    },
    description: "Official residence of the Prince of Monaco, first built as a Genoese fortress.",
    picture: LANDMARK_PICTURES.palace,
  },
  {
    place: {
      id: "way/362871296",
      name: "Cathédrale Notre-Dame-Immaculée",
      category: "placeOfWorship",
      lat: 43.7303423,
      lon: 7.4227245,
      address: "Allée Saint-Jean-Paul II, Monaco",
      kbId: "Q667450",
    },
    description:
      "Romanesque Revival cathedral in white stone, where many of the Grimaldi family are buried.",
    picture: LANDMARK_PICTURES.cathedral,
  },
  {
    place: {
      id: "way/157455610",
      name: "Jardin Exotique",
      category: "park",
      lat: 43.7312886,
      lon: 7.4137936,
      address: "62 Boulevard du Jardin Exotique, Monaco",
      kbId: "Q1384208",
    },
    description: "Cliffside botanical garden of cacti and other succulents, high above the sea.",
    picture: LANDMARK_PICTURES.garden,
  },
  {
    place: {
      id: "relation/2221179",
      name: "Port Hercule de Monaco",
      category: "marina",
      lat: 43.7351687,
      lon: 7.4268726,
      address: "Monaco",
      kbId: "Q7230673",
    },
    description: "Monaco’s deep-water harbour, skirted by the Grand Prix circuit.",
    picture: LANDMARK_PICTURES.harbor,
  },
  {
    place: {
      id: "way/49209155",
      name: "Stade Louis-II",
      category: "stadium",
      lat: 43.7275386,
      lon: 7.4154737,
      address: "Fontvieille",
      kbId: "Q318851",
    },
    description: "Stadium in Fontvieille and home ground of AS Monaco.",
  },
  {
    place: {
      id: "node/11339077004",
      name: "Hôtel de Paris",
      category: "hotel",
      lat: 43.7390094,
      lon: 7.4274682,
      address: "Place du Casino, Monaco",
      kbId: "Q1279896",
    },
    description: "Grand hotel that has stood beside the casino since the 1860s.",
  },
];
