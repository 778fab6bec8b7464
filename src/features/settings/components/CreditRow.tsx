import { useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/src/components/common/AppText";
import { Icon } from "@/src/components/common/Icon";
import { Row } from "@/src/components/common/Row";
import { Touchable } from "@/src/components/common/Touchable";
import { SPACING } from "@/src/constant/theme";
import { useTheme } from "@/src/hooks/useTheme";

import type { Credit } from "../types/credits.types";

interface Props {
  credit: Credit;
}

export function CreditRow({ credit: { name, license, notice } }: Props) {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const icon = isExpanded ? "chevron-up" : "chevron-down";

  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Row
          title={name}
          caption={license}
          trailing={<Icon name={icon} size={18} color={colors.textSecondary} />}
        />
      </Touchable>
      {isExpanded && (
        <AppText variant="small" selectable style={styles.notice}>
          {notice}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
