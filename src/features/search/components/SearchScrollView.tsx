import { type ReactNode, type RefObject, useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/src/constant/theme";

interface Props {
  ref: RefObject<ScrollView | null>;
  initialOffset: number;
  children: ReactNode;
}

export function SearchScrollView({ ref, initialOffset, children }: Props) {
  const insets = useSafeAreaInsets();
  const pendingOffsetRef = useRef(initialOffset);

  function restoreOffset() {
    if (pendingOffsetRef.current === 0) return;
    ref.current?.scrollTo({ y: pendingOffsetRef.current, animated: false });
    pendingOffsetRef.current = 0;
  }

  return (
    <ScrollView
      ref={ref}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={restoreOffset}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.xs, paddingHorizontal: SPACING.screenMargin },
});
