import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ErrorView } from "@/src/components/common/StateViews";
import { createThemedStyles } from "@/src/hooks/useTheme";

interface Props {
  title: string;
  message: string;
  onRetry: () => void;
}

/** An error that replaces the whole app. */
export function ErrorScreen(errorProps: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}>
        <ErrorView {...errorProps} />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
