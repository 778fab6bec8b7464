import { ScrollView, StyleSheet } from "react-native";

import { Chip } from "@/src/components/common/Chip";
import { SPACING } from "@/src/constant/theme";
import { CATEGORY_CHIPS, type CategoryGroup } from "@/src/features/place/constants/categories";
import { useCategoryTints } from "@/src/features/place/hooks/useCategoryTints";

const CHIP_GROUPS: Record<string, CategoryGroup> = {
  food: "food",
  atm: "money",
  fuel: "transport",
  landmark: "landmark",
};

interface Props {
  text: string;
  /** Receives the chip's search text, or "" when the selected chip is pressed again. */
  onSelect: (text: string) => void;
}

export function CategoryChips({ text, onSelect }: Props) {
  const getTint = useCategoryTints();

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {CATEGORY_CHIPS.map(({ id, label, icon }) => {
        const isSelected = text.trim().toLowerCase() === label.toLowerCase();
        return (
          <Chip
            key={id}
            label={label}
            icon={`mdi:${icon}`}
            iconColor={getTint(CHIP_GROUPS[id]).color}
            isSelected={isSelected}
            onPress={() => onSelect(isSelected ? "" : label)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: {
    flexGrow: 1,
    justifyContent: "space-between",
    gap: 6,
    paddingHorizontal: SPACING.screenMargin,
  },
});
