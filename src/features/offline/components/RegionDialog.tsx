import { useState } from "react";

import { Button } from "@/src/components/common/Button";
import { Dialog } from "@/src/components/common/Dialog";
import { COMMON_STRINGS } from "@/src/constant/strings";

import { RegionNameField } from "./RegionNameField";
import { REGION_STRINGS } from "../constants/strings";
import { reportFailure, useOfflineController } from "../hooks/useOfflineController";
import type { Region, RegionState } from "../types/region.types";
import { isRegionUsable, regionNameSchema } from "../utils/regionRules";

interface Props {
  region: Region;
  state: RegionState;
  onClose: () => void;
}

/**
 * A region's menu, with its rename and delete steps. They share one `Dialog`, because iOS cannot
 * present a modal while it dismisses another.
 */
export function RegionDialog({ region, state, onClose }: Props) {
  const controller = useOfflineController();
  const [step, setStep] = useState<"menu" | "rename" | "delete">("menu");
  const [name, setName] = useState(region.name);
  const isNameValid = regionNameSchema.safeParse(name).success;
  const cancelButton = <Button label={COMMON_STRINGS.cancel} variant="plain" onPress={onClose} />;

  function closeAndRun(command: (id: string) => Promise<void>) {
    onClose();
    void reportFailure(command(region.id));
  }

  async function saveName() {
    if (isNameValid && (await reportFailure(controller.renameRegion(region.id, name)))) onClose();
  }

  if (step === "rename") {
    return (
      <Dialog
        title={REGION_STRINGS.renameTitle}
        onDismiss={name === region.name ? onClose : undefined}
      >
        <RegionNameField autoFocus value={name} onChangeText={setName} onSubmitEditing={saveName} />
        <Button label={REGION_STRINGS.save} disabled={!isNameValid} onPress={saveName} />
        {cancelButton}
      </Dialog>
    );
  }

  if (step === "delete") {
    return (
      <Dialog
        icon="trash"
        iconTone="danger"
        title={REGION_STRINGS.formatDeleteTitle(region.name)}
        message={REGION_STRINGS.deleteMessage}
        onDismiss={onClose}
      >
        <Button
          label={REGION_STRINGS.delete}
          variant="danger"
          onPress={() => closeAndRun(controller.deleteRegion)}
        />
        {cancelButton}
      </Dialog>
    );
  }

  return (
    <Dialog
      title={region.name}
      message={state.name === "outdated" ? REGION_STRINGS.outdatedMessage : undefined}
      onDismiss={onClose}
    >
      {region.status === "ready" && (
        <Button
          label={REGION_STRINGS.update}
          icon="mdi:update"
          variant="secondary"
          onPress={() => closeAndRun(controller.updateRegion)}
        />
      )}
      {region.status !== "ready" && isRegionUsable(region) && (
        <Button
          label={REGION_STRINGS.cancelUpdate}
          icon="close-circle"
          variant="secondary"
          onPress={() => closeAndRun(controller.cancelUpdate)}
        />
      )}
      <Button
        label={REGION_STRINGS.rename}
        icon="pencil"
        variant="secondary"
        onPress={() => setStep("rename")}
      />
      <Button
        label={REGION_STRINGS.delete}
        icon="trash"
        variant="danger"
        onPress={() => setStep("delete")}
      />
      <Button label={COMMON_STRINGS.close} variant="plain" onPress={onClose} />
    </Dialog>
  );
}
