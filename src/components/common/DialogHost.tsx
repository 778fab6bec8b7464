import { COMMON_STRINGS } from "@/src/constant/strings";
import { useStore } from "@/src/hooks/useStore";

import { Button } from "./Button";
import { pendingConfirmation } from "./confirmation";
import { Dialog } from "./Dialog";

/** Shows the dialog that `requestConfirmation` opens. */
export function DialogHost() {
  const confirmation = useStore(pendingConfirmation);
  if (!confirmation) return null;

  const { cancelLabel = COMMON_STRINGS.cancel, isDestructive, resolveConfirmation } = confirmation;

  return (
    <Dialog
      title={confirmation.title}
      message={confirmation.message}
      icon={confirmation.icon}
      iconTone={isDestructive ? "danger" : "tint"}
      onDismiss={() => resolveConfirmation(false)}
    >
      <Button
        label={confirmation.confirmLabel}
        variant={isDestructive ? "danger" : "primary"}
        onPress={() => resolveConfirmation(true)}
      />
      {cancelLabel !== null && (
        <Button label={cancelLabel} variant="plain" onPress={() => resolveConfirmation(false)} />
      )}
    </Dialog>
  );
}
