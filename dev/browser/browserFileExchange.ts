import type { FileExchange, PickedFile } from "@/src/services/types/fileExchange.types";

function toPickedFile(file: File): PickedFile {
  return {
    byteCount: file.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}

const objectUrls: string[] = [];

/** Stands in for the file picker with a file input, and for the share sheet with a download. */
export const browserFileExchange: FileExchange = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement("input");
      input.type = "file";
      input.onchange = () => resolve(input.files?.[0] ? toPickedFile(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    }),
  async shareFile({ name, mimeType, bytes }) {
    const link = document.createElement("a");
    link.download = name;
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    objectUrls.push(link.href);
    link.click();
    return true;
  },
  deleteTemporaryFiles() {
    for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
  },
};
