import { AppText } from "@/src/components/common/AppText";
import { useStore } from "@/src/hooks/useStore";

import { PanelSection, type SectionProps } from "./PanelSection";

const VISIBLE_TEXT_COUNT = 5;

export function SpeechSection({ environment }: SectionProps) {
  const recentTexts = useStore(environment.spokenTexts).slice(-VISIBLE_TEXT_COUNT);

  return (
    <PanelSection title="Voice prompts">
      <AppText variant="small">{recentTexts.join("\n") || "None yet"}</AppText>
    </PanelSection>
  );
}
