import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** While the component is mounted, Android's back button calls `onPress` and does not navigate. */
export function useAndroidBackButton(onPress: () => void): void {
  // The newest subscription wins, so a re-render must not subscribe again.
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
