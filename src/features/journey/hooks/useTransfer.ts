import { useEffect, useRef, useState } from "react";

import { showToast } from "@/src/components/common/toast";

import { TRANSFER_STRINGS } from "../constants/strings";
import type { ImportSummary, TransferOptions } from "../types/transfer.types";
import type { TransferKind } from "../utils/transferMessages";

export type TransferState =
  | { status: "idle" }
  | { status: "running"; kind: TransferKind; progress: number }
  | { status: "imported"; kind: TransferKind; summary: ImportSummary }
  | { status: "failed"; kind: TransferKind; error: unknown };

type Transfer = (options: TransferOptions) => Promise<ImportSummary | boolean | null>;

const IDLE: TransferState = { status: "idle" };

/** A toast, because the screen that showed the progress may have closed. */
function showCancelledImportToast(kind: TransferKind): void {
  const { importCancelled, restoreCancelled, unchanged } = TRANSFER_STRINGS;
  const message = kind === "importGpx" ? importCancelled : restoreCancelled;
  showToast({ message, detail: unchanged, icon: "close-circle" });
}

/** Runs one transfer at a time, and cancels it when the caller unmounts. */
export function useTransfer() {
  const [state, setState] = useState<TransferState>(IDLE);
  const abortControllerRef = useRef<AbortController>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function startTransfer(kind: TransferKind, transfer: Transfer) {
    if (abortControllerRef.current) return;
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setState({ status: "running", kind, progress: 0 });
    try {
      const result = await transfer({
        signal,
        onProgress: (progress) => setState({ status: "running", kind, progress }),
      });
      if (result === null && signal.aborted) showCancelledImportToast(kind);
      const hasSummary = typeof result === "object" && result !== null;
      setState(hasSummary ? { status: "imported", kind, summary: result } : IDLE);
    } catch (error) {
      setState({ status: "failed", kind, error });
    }
    abortControllerRef.current = null;
  }

  /** Cancels a running transfer, or clears the outcome of the last one. */
  function dismissTransfer() {
    if (abortControllerRef.current) abortControllerRef.current.abort();
    else setState(IDLE);
  }

  return { state, startTransfer, dismissTransfer };
}

export type TransferControls = ReturnType<typeof useTransfer>;
