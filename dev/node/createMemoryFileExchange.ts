import type { FileExchange, OutgoingFile } from "@/src/services/types/fileExchange.types";

interface MemoryFileExchange extends FileExchange {
  sharedFiles: OutgoingFile[];
  /** Sets the content of the file that the picker returns. Null, the default, cancels it. */
  setPickedFile: (content: Uint8Array | string | null) => void;
}

/** Stands in for the file picker and the share sheet under Node. */
export function createMemoryFileExchange(): MemoryFileExchange {
  const sharedFiles: OutgoingFile[] = [];
  let pickedBytes: Uint8Array | null = null;

  return {
    sharedFiles,
    setPickedFile(content) {
      pickedBytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
    },
    async pickFile() {
      const bytes = pickedBytes;
      if (!bytes) return null;
      return {
        byteCount: bytes.length,
        readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
      };
    },
    async shareFile(file) {
      sharedFiles.push(file);
      return true;
    },
    deleteTemporaryFiles: () => undefined,
  };
}
