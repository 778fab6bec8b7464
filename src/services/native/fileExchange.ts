import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

import type { FileExchange, PickedFile } from "../types/fileExchange.types";

/** expo-document-picker copies a picked file here, on both platforms. */
const PICKED_DIRECTORY_NAME = "DocumentPicker";
const SHARED_DIRECTORY_NAME = "shared";

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

function toPickedFile(file: File): PickedFile {
  return {
    byteCount: file.size,
    async readBytes(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}

export const nativeFileExchange: FileExchange = {
  async pickFile() {
    // No type filter: providers report GPX and backup files under many MIME types.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    return assets ? toPickedFile(new File(assets[0].uri)) : null;
  },

  /** The file stays until the next call, because an Android receiver may read it much later. */
  async shareFile({ name, mimeType, bytes }) {
    deleteCacheDirectory(SHARED_DIRECTORY_NAME);
    const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, name);
    file.create({ intermediates: true });
    file.write(bytes);

    // React Native's sheet reports a cancellation, but shares files only on iOS.
    if (Platform.OS === "ios") {
      const { action } = await Share.share({ url: file.uri });
      return action === Share.sharedAction;
    }
    await shareAsync(file.uri, { mimeType });
    return true;
  },

  deleteTemporaryFiles() {
    deleteCacheDirectory(PICKED_DIRECTORY_NAME);
    deleteCacheDirectory(SHARED_DIRECTORY_NAME);
  },
};
