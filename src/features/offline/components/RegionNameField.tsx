import { useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { AppText } from "@/src/components/common/AppText";
import { FONT_FAMILIES, MAX_FONT_SCALE, RADII, SIZES, SPACING } from "@/src/constant/theme";
import { createThemedStyles, useTheme } from "@/src/hooks/useTheme";

import { MAX_REGION_NAME_LENGTH } from "../constants/limits";
import { REGION_STRINGS } from "../constants/strings";
import { regionNameSchema } from "../utils/regionRules";

interface Props extends Pick<TextInputProps, "autoFocus" | "onSubmitEditing"> {
  value: string;
  onChangeText: (text: string) => void;
  onFocusChange?: (isFocused: boolean) => void;
}

/** The error takes the label's line, so that the field keeps its height. */
export function RegionNameField({ value, onFocusChange, ...inputProps }: Props) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isValid = regionNameSchema.safeParse(value).success;

  function handleFocusChange(nextIsFocused: boolean) {
    setIsFocused(nextIsFocused);
    onFocusChange?.(nextIsFocused);
  }

  return (
    <View style={[styles.field, isFocused && styles.focused, !isValid && styles.invalid]}>
      <View style={styles.labelRow}>
        <AppText
          variant="caption"
          color={isValid ? "textSecondary" : "danger"}
          aria-live="polite"
          style={styles.label}
        >
          {isValid ? REGION_STRINGS.nameLabel : REGION_STRINGS.nameError}
        </AppText>
        <AppText variant="caption" color="textSecondary" aria-hidden>
          {`${value.length}/${MAX_REGION_NAME_LENGTH}`}
        </AppText>
      </View>
      <TextInput
        {...inputProps}
        aria-label={REGION_STRINGS.nameLabel}
        value={value}
        maxLength={MAX_REGION_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        selectTextOnFocus
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? "dark" : "light"}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => handleFocusChange(true)}
        onBlur={() => handleFocusChange(false)}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { borderWidth: 1, borderColor: colors.outline, borderRadius: RADII.button },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  labelRow: {
    flexDirection: "row",
    gap: SPACING.sm,
    paddingTop: 10,
    paddingHorizontal: SPACING.lg,
  },
  label: { flex: 1 },
  // The input reaches under the label, so that it is a full touch target.
  input: {
    minHeight: SIZES.touchTarget,
    marginTop: -10,
    paddingTop: 10,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    outlineWidth: 0,
    outlineStyle: "solid",
    color: colors.text,
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 17,
  },
}));
