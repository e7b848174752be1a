import type { PlayEngine } from "@taptrail/core/play/engine";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { BackHandler } from "react-native";

/**
 * Makes the system's Back pop the engine's history before it leaves the page. Returns the function
 * that leaves at once, through `leavePage`.
 */
export function useSystemBack(engine: PlayEngine, leavePage: () => void): () => void {
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        if (!engine.goBack()) leavePage();
        return true;
      });
      return () => subscription.remove();
    }, [engine, leavePage]),
  );
  return leavePage;
}

/** Leaves a page that has shown a player, so that the system's Back does not reopen it. */
export function leavePlayerPage(leavePage: () => void): void {
  leavePage();
}
