import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Makes Android's Back run `onBack`, if there is one, instead of leaving the focused page. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const isEnabled = useIsFocused() && Platform.OS === "android" && onBack !== undefined;
  const goBack = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
