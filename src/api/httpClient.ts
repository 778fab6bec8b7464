import axios, { type AxiosInstance } from "axios";

const REQUEST_TIMEOUT_MS = 10_000;

/** The app's only HTTP client. It sends plain GET requests for files under `mapDataUrl`. */
export function createHttpClient(mapDataUrl: string): AxiosInstance {
  return axios.create({
    baseURL: mapDataUrl,
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: "arraybuffer",
    // React Native sends cookies by default.
    withCredentials: false,
    transitional: { clarifyTimeoutError: true },
  });
}
