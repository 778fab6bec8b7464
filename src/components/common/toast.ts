import type { IconName } from "@/src/types/icon.types";
import { createStore } from "@/src/utils/store";

interface Toast {
  message: string;
  /** A second, smaller line. */
  detail?: string;
  icon?: IconName;
}

/** The first entry is on screen. */
export const toastQueue = createStore<Toast[]>([]);

/** Queues `toast` for `ToastHost`, unless an identical one is already queued. */
export function showToast(toast: Toast): void {
  const queue = toastQueue.getState();
  const isQueued = queue.some(
    ({ message, detail }) => message === toast.message && detail === toast.detail,
  );
  if (!isQueued) toastQueue.setState([...queue, toast]);
}

export function showErrorToast(message: string): void {
  showToast({ message, icon: "alert-circle" });
}

export function dismissToast(): void {
  toastQueue.setState(toastQueue.getState().slice(1));
}
