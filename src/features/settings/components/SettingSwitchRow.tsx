import type { ComponentProps } from "react";

import { SwitchRow } from "@/src/components/common/SwitchRow";
import { useSetting } from "@/src/hooks/useSetting";
import { useUpdateSettings } from "@/src/hooks/useUpdateSettings";

interface Props extends Pick<ComponentProps<typeof SwitchRow>, "icon" | "title" | "caption"> {
  setting: "voice" | "fogEnabled" | "recordJourney" | "analytics";
}

export function SettingSwitchRow({ setting, ...rowProps }: Props) {
  const value = useSetting(setting);
  const updateSettings = useUpdateSettings();

  return (
    <SwitchRow
      {...rowProps}
      value={value}
      onValueChange={(nextValue) => updateSettings({ [setting]: nextValue })}
    />
  );
}
