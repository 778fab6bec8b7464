import { buf as computeCrc32 } from "crc-32";

import type { PickedFile } from "@/src/services/types/fileExchange.types";

import { TransferError } from "./transferError";

/** The header is this signature, then the version and the body's CRC-32 as little-endian int32. */
const SIGNATURE = new TextEncoder().encode("WANDERGLYPH\0");
const VERSION_OFFSET = SIGNATURE.length;
const CHECKSUM_OFFSET = VERSION_OFFSET + 4;
const HEADER_BYTE_COUNT = CHECKSUM_OFFSET + 4;
const FORMAT_VERSION = 1;

export function wrapBackupBody(body: Uint8Array): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(HEADER_BYTE_COUNT + body.length);
  const header = new DataView(bytes.buffer);
  bytes.set(SIGNATURE);
  header.setInt32(VERSION_OFFSET, FORMAT_VERSION, true);
  header.setInt32(CHECKSUM_OFFSET, computeCrc32(body), true);
  bytes.set(body, HEADER_BYTE_COUNT);
  return bytes;
}

/** Checks the header before it reads the body, so that a large wrong file is refused quickly. */
export async function readBackupBody(file: PickedFile): Promise<Uint8Array> {
  const bytes = await file.readBytes(0, Math.min(HEADER_BYTE_COUNT, file.byteCount));
  if (SIGNATURE.some((byte, index) => bytes[index] !== byte)) {
    throw new TransferError("wrongType", "File does not start with the backup signature");
  }
  if (file.byteCount <= HEADER_BYTE_COUNT) {
    throw new TransferError("damaged", `Backup is truncated at ${file.byteCount} bytes`);
  }

  const header = new DataView(bytes.buffer, bytes.byteOffset);
  const version = header.getInt32(VERSION_OFFSET, true);
  if (version !== FORMAT_VERSION) {
    throw new TransferError(
      version > FORMAT_VERSION ? "newerVersion" : "damaged",
      `Backup format version is ${version}; expected ${FORMAT_VERSION}`,
    );
  }

  const body = await file.readBytes(HEADER_BYTE_COUNT, file.byteCount - HEADER_BYTE_COUNT);
  if (computeCrc32(body) !== header.getInt32(CHECKSUM_OFFSET, true)) {
    throw new TransferError("damaged", "Backup checksum does not match its content");
  }
  return body;
}
