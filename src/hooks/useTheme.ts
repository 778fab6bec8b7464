import { StyleSheet, useColorScheme } from "react-native";

import { DARK_THEME, LIGHT_THEME, type Theme } from "@/src/constant/theme";

export function useTheme(): Theme {
  return useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;
}

/** Builds one StyleSheet per color scheme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(defineStyles(DARK_THEME));

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
