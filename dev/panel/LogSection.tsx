import { AppText } from "@/src/components/common/AppText";
import { useStore } from "@/src/hooks/useStore";

import { PanelSection, type SectionProps } from "./PanelSection";

const VISIBLE_LINE_COUNT = 5;

export function LogSection({ environment }: SectionProps) {
  const linesByTitle = {
    "Voice prompts": useStore(environment.spokenTexts),
    Analytics: useStore(environment.analyticsLog.entries).map((entry) => JSON.stringify(entry)),
  };

  return Object.entries(linesByTitle).map(([title, lines]) => (
    <PanelSection key={title} title={title}>
      <AppText variant="small">{lines.slice(-VISIBLE_LINE_COUNT).join("\n") || "None yet"}</AppText>
    </PanelSection>
  ));
}
