import { StaticMapImageManager } from "@maplibre/maplibre-react-native";
import { File, Paths } from "expo-file-system";

import { rejectOnAbort } from "@/src/utils/abort";
import { toCoordinate } from "@/src/utils/geo/spherical";

import type { MapSnapshotRequest } from "../../types/homeWidget.types";

const STYLE_FILE_NAME = "widget-style.json";

/**
 * The style holds the position, so no copy of it or of the image may outlive the call. On iOS the
 * library keeps an inline style in a temporary file, and a "file" output in Documents.
 */
export async function renderMapSnapshot(
  { style, center, ...camera }: MapSnapshotRequest,
  signal: AbortSignal,
): Promise<string> {
  const styleFile = new File(Paths.cache, STYLE_FILE_NAME);
  styleFile.create({ overwrite: true });
  try {
    styleFile.write(JSON.stringify(style));
    const snapshot = StaticMapImageManager.createImage({
      ...camera,
      center: toCoordinate(center),
      mapStyle: styleFile.uri,
      output: "base64",
      logo: false,
    });
    // Android never settles the promise of a failed snapshot.
    return await rejectOnAbort(snapshot, signal);
  } finally {
    styleFile.delete();
  }
}
