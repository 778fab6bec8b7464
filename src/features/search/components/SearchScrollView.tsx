import { type ReactNode, useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/src/constant/theme";

import type { SearchSession } from "../types/searchSession.types";

const SCROLL_THROTTLE_MS = 100;

interface Props {
  session: SearchSession;
  children: ReactNode;
}

/** Stores its scroll offset in `session`, and restores it on mount. */
export function SearchScrollView({ session, children }: Props) {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const pendingOffsetRef = useRef(session.getScrollOffset());

  function storeOffset(offset: number) {
    // A throttled event can arrive after unmount, when its offset is no longer valid.
    if (scrollViewRef.current) session.setScrollOffset(offset);
  }

  function restoreOffset() {
    if (pendingOffsetRef.current === 0) return;
    scrollViewRef.current?.scrollTo({ y: pendingOffsetRef.current, animated: false });
    pendingOffsetRef.current = 0;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={SCROLL_THROTTLE_MS}
      onScroll={(event) => storeOffset(event.nativeEvent.contentOffset.y)}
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
