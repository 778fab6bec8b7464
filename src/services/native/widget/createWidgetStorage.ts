import { Directory, File } from "expo-file-system";

import type { WidgetStorage } from "../../types/homeWidget.types";

const RECORD_FILE_NAME = "widget.json";
const IMAGE_DIRECTORY_NAME = "maps";

export function createWidgetStorage(getDirectory: () => Directory): WidgetStorage {
  const getRecordFile = () => new File(getDirectory(), RECORD_FILE_NAME);
  const getImageDirectory = () => new Directory(getDirectory(), IMAGE_DIRECTORY_NAME);

  return {
    async readRecord() {
      const file = getRecordFile();
      return file.exists ? file.text() : null;
    },
    async writeRecord(json) {
      const file = getRecordFile();
      file.create({ intermediates: true, overwrite: true });
      file.write(json);
    },
    async writeImage(name, dataUri) {
      const file = new File(getImageDirectory(), `${name}.png`);
      file.create({ intermediates: true, overwrite: true });
      file.write(dataUri.slice(dataUri.indexOf(",") + 1), { encoding: "base64" });
      return file.uri;
    },
    async deleteImagesExcept(keptUris) {
      const directory = getImageDirectory();
      // By name, because a listing on iOS may resolve the symbolic link /var to /private/var.
      const keptNames = keptUris.map((uri) => new File(uri).name);
      for (const file of directory.exists ? directory.list() : []) {
        if (!keptNames.includes(file.name)) file.delete();
      }
    },
  };
}
