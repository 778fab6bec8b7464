import type { IconName } from "@/src/types/icon.types";
import { createStore } from "@/src/utils/store";

interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". `null` omits the button, for a dialog that only informs. */
  cancelLabel?: string | null;
  icon?: IconName;
  isDestructive?: boolean;
}

interface PendingConfirmation extends ConfirmationOptions {
  resolveConfirmation: (isConfirmed: boolean) => void;
}

export const pendingConfirmation = createStore<PendingConfirmation | null>(null);

/**
 * Shows a dialog in `DialogHost` and resolves to whether the user confirmed. A new request resolves
 * the open one to false, so a double tap runs the confirmed action once.
 */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  pendingConfirmation.getState()?.resolveConfirmation(false);

  return new Promise((resolve) => {
    pendingConfirmation.setState({
      ...options,
      resolveConfirmation(isConfirmed) {
        pendingConfirmation.setState(null);
        resolve(isConfirmed);
      },
    });
  });
}
