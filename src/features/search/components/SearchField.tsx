import { useRef, useState } from "react";
import { TextInput, View } from "react-native";

import { Icon } from "@/src/components/common/Icon";
import { IconButton } from "@/src/components/common/IconButton";
import { Touchable } from "@/src/components/common/Touchable";
import { COMMON_STRINGS } from "@/src/constant/strings";
import { FONT_FAMILIES, MAX_FONT_SCALE, RADII, SIZES, SPACING } from "@/src/constant/theme";
import { useGoBack } from "@/src/hooks/useGoBack";
import { createThemedStyles, useTheme } from "@/src/hooks/useTheme";

import { MAX_QUERY_LENGTH } from "../constants/searchLimits";
import { SEARCH_STRINGS } from "../constants/strings";

interface Props {
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function SearchField({ text, onChangeText, onSubmit }: Props) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const goBack = useGoBack();
  const inputRef = useRef<TextInput>(null);
  // On return from a place the keyboard would cover the results.
  const [isInitiallyEmpty] = useState(text === "");

  function clearText() {
    onChangeText("");
    inputRef.current?.focus();
  }

  return (
    <View style={styles.field}>
      <IconButton
        icon="chevron-back"
        tone="plain"
        accessibilityLabel={COMMON_STRINGS.back}
        onPress={goBack}
      />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={SEARCH_STRINGS.fieldLabel}
        placeholder={SEARCH_STRINGS.fieldLabel}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? "dark" : "light"}
        autoFocus={isInitiallyEmpty}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        maxLength={MAX_QUERY_LENGTH}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        style={styles.input}
      />
      {text !== "" && (
        <Touchable aria-label={SEARCH_STRINGS.clearText} onPress={clearText} style={styles.clear}>
          <Icon name="close-circle" color={colors.textSecondary} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  field: {
    minHeight: SIZES.searchBar,
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: SPACING.screenMargin,
    paddingHorizontal: 2,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: RADII.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    padding: 0,
    outlineWidth: 0,
    outlineStyle: "solid",
    color: colors.text,
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 17,
  },
  clear: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
}));
