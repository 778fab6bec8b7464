import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { type ReactNode, useEffect, useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { SlideOutDown, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADII, SPACING } from "@/src/constant/theme";
import { createThemedStyles } from "@/src/hooks/useTheme";

import { Divider } from "./Divider";

const HANDLE_HEIGHT = 20;
/** A footer that would take more of the sheet than this scrolls with the content. */
const MAX_PINNED_FOOTER_RATIO = 0.5;

interface Props {
  children: ReactNode;
  /** Stays visible below the scrolling content, unless it would leave that too little space. */
  footer?: ReactNode;
  /** Floats over the map directly above the sheet, and moves with it. */
  accessory?: ReactNode;
  /** Called after the user drags the sheet away. Without it the sheet cannot be dismissed. */
  onClose?: () => void;
  /** Receives the resting height in points, including the bottom inset. */
  onHeightChange?: (height: number) => void;
  /** The largest fraction of the window that the sheet covers before its content scrolls. */
  maxHeightRatio?: number;
  testID?: string;
}

// Screen readers announce the library's background and handle as sliders, which adjust nothing.
function SheetBackground({ style, pointerEvents }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View pointerEvents={pointerEvents} style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

/** A non-modal bottom sheet, as tall as its content. Its parent must fill the screen. */
export function Sheet({
  children,
  footer,
  accessory,
  onClose,
  onHeightChange,
  maxHeightRatio = 0.72,
  testID,
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const topPosition = useSharedValue(windowHeight);

  // The library's dynamic sizing measures only the scroll view, so it would omit the footer.
  const maxHeight = windowHeight * maxHeightRatio;
  const fullHeight = HANDLE_HEIGHT + contentHeight + footerHeight;
  const height = Math.round(Math.min(fullHeight, maxHeight));
  const isFooterPinned = footerHeight <= maxHeight * MAX_PINNED_FOOTER_RATIO;
  const snapPoints = useMemo(() => [height], [height]);
  const isMeasured = contentHeight > 0;
  const bottomPadding = { paddingBottom: Math.max(insets.bottom, SPACING.lg) };

  useEffect(() => {
    if (isMeasured) onHeightChange?.(height);
  }, [height, isMeasured, onHeightChange]);

  const accessoryStyle = useAnimatedStyle(
    () => ({ transform: [{ translateY: topPosition.get() }] }),
    [topPosition],
  );

  const footerView = (
    <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
      {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
    </View>
  );

  return (
    <>
      {accessory && (
        <Animated.View pointerEvents="box-none" style={[styles.accessory, accessoryStyle]}>
          {accessory}
        </Animated.View>
      )}
      <Animated.View
        pointerEvents="box-none"
        exiting={SlideOutDown}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animatedPosition={topPosition}
          snapPoints={snapPoints}
          enableDynamicSizing={false}
          enablePanDownToClose={onClose !== undefined}
          onClose={onClose}
          keyboardBlurBehavior="restore"
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
        >
          <View style={styles.body} testID={testID}>
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View
                onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
                style={[styles.content, !footer && bottomPadding]}
              >
                {children}
              </View>
              {!isFooterPinned && footerView}
            </BottomSheetScrollView>
            {isFooterPinned && footer && fullHeight > maxHeight && <Divider />}
            {isFooterPinned && footerView}
          </View>
        </BottomSheet>
      </Animated.View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  accessory: {
    position: "absolute",
    bottom: "100%",
    left: SPACING.screenMargin,
    right: SPACING.screenMargin,
    paddingBottom: SPACING.sm,
  },
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.sheet,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: "center", justifyContent: "center" },
  handleIndicator: {
    width: 40,
    height: 4,
    borderRadius: RADII.pill,
    opacity: 0.5,
    backgroundColor: colors.outline,
  },
  body: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.screenMargin },
  footer: { paddingTop: SPACING.md, paddingHorizontal: SPACING.screenMargin },
}));
