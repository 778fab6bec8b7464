import { View } from "react-native";

import { createThemedStyles } from "@/src/hooks/useTheme";

interface Props {
  /** Left margin in points. */
  inset?: number;
}

export function Divider({ inset = 0 }: Props) {
  const styles = useStyles();
  return <View style={[styles.divider, { marginLeft: inset }]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.divider },
}));
