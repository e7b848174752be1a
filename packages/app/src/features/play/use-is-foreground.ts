import { useIsFocused } from "expo-router";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

function getIsAppActive(): boolean {
  return AppState.currentState !== "background" && AppState.currentState !== "inactive";
}

/** False while the app is in the background or another page covers this one. */
export function useIsForeground(): boolean {
  const isAppActive = useSyncExternalStore(subscribeToAppState, getIsAppActive);
  return useIsFocused() && isAppActive;
}
