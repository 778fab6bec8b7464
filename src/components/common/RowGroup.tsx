import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/src/constant/theme";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { Divider } from "./Divider";

interface Props {
  title?: string;
  children: ReactNode;
}

/** A card of rows with dividers between them, under an optional overline. */
export function RowGroup({ title, children }: Props) {
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText variant="overline" color="textSecondary" role="heading" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  title: { marginHorizontal: SPACING.xs },
  card: { padding: 0, paddingVertical: 2 },
});
