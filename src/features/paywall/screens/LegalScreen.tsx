import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/common/AppText";
import { Card } from "@/src/components/common/Card";
import { Screen } from "@/src/components/common/Screen";
import { SPACING } from "@/src/constant/theme";

import type { LegalDocument } from "../constants/legalDocuments";

interface Props {
  legalDocument: LegalDocument;
}

export function LegalScreen({ legalDocument: { title, summary, sections } }: Props) {
  return (
    <Screen title={title} variant="detail">
      <AppText variant="section" style={styles.summary}>
        {summary}
      </AppText>
      <Card style={styles.card}>
        {sections.map(({ heading, body }) => (
          <View key={heading} style={styles.section}>
            <AppText weight="bold" color="primary" role="heading">
              {heading}
            </AppText>
            <AppText>{body}</AppText>
          </View>
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { padding: SPACING.xs },
  card: { gap: SPACING.xl },
  section: { gap: SPACING.xs },
});
