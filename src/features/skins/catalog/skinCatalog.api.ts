import type { AxiosInstance } from "axios";

import { type CatalogSkin, decodeSkinCatalog, SKIN_CATALOG_PATH } from "./skinCatalogSchema";

export async function fetchSkinCatalog(client: AxiosInstance): Promise<CatalogSkin[]> {
  const response = await client.get<string>(SKIN_CATALOG_PATH, { responseType: "text" });
  return decodeSkinCatalog(response.data);
}
