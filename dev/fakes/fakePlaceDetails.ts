import type { PlaceDetails, PlaceImage } from "@/src/services/types/place.types";

import { MONACO_LANDMARKS } from "./monacoLandmarks";

function toPlaceImage(svg: string): PlaceImage {
  return { uri: `data:image/svg+xml;base64,${btoa(svg)}`, author: "Wanderglyph", license: "CC0" };
}

/** Fixed records for Monaco's best-known landmarks. */
export const fakePlaceDetails: PlaceDetails = {
  async getDescription({ kbId }) {
    const landmark = MONACO_LANDMARKS.find(({ place }) => place.kbId === kbId);
    if (!landmark) return null;
    const { description, picture } = landmark;
    return { description, image: picture ? toPlaceImage(picture) : undefined };
  },
};
