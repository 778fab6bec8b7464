import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/**
 * While the component is mounted and its screen is focused, Android's back button calls `onPress`
 * and does not navigate. Of several such components, the one that mounted last takes the press.
 */
export function useAndroidBackButton(onPress: () => void): void {
  const isFocused = useIsFocused();
  // The newest subscription wins, so neither a re-render nor a refocus may subscribe again.
  const handlePress = useEffectEvent(() => {
    if (isFocused) onPress();
    return isFocused;
  });

  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handlePress());
    return () => subscription.remove();
  }, []);
}
