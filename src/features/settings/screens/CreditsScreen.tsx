import { useState } from "react";
import { SectionList, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ListCardItem } from "@/src/components/common/ListCardItem";
import { Screen } from "@/src/components/common/Screen";
import { SectionHeader } from "@/src/components/common/SectionHeader";
import { SPACING } from "@/src/constant/theme";

import { CreditRow } from "../components/CreditRow";
import { DATA_CREDITS } from "../constants/dataCredits";
import { CREDITS_STRINGS, SETTINGS_STRINGS } from "../constants/strings";
import type { Credits } from "../types/credits.types";

function loadSections() {
  const { fonts, libraries }: Credits = require("@/assets/generated/credits.json");
  return [
    { title: CREDITS_STRINGS.data, data: DATA_CREDITS },
    { title: CREDITS_STRINGS.fonts, data: fonts },
    { title: CREDITS_STRINGS.libraries, data: libraries },
  ];
}

export function CreditsScreen() {
  const insets = useSafeAreaInsets();
  const [sections] = useState(loadSections);

  return (
    <Screen title={SETTINGS_STRINGS.credits} variant="detail" isScrollable={false}>
      <SectionList
        sections={sections}
        keyExtractor={(credit) => credit.name}
        initialNumToRender={16}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        renderSectionHeader={({ section }) => <SectionHeader title={section.title} />}
        renderItem={({ item, index, section }) => (
          <ListCardItem index={index} itemCount={section.data.length}>
            <CreditRow credit={item} />
          </ListCardItem>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screenMargin },
});
