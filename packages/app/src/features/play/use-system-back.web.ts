import {
  bindHistory,
  rewindEntries,
  type HistoryBinding,
} from "@taptrail/core/play/browser/history";
import type { PlayEngine } from "@taptrail/core/play/engine";
import { useFocusEffect, useNavigationContainerRef } from "expo-router";
import { useCallback, useRef } from "react";

export function useSystemBack(engine: PlayEngine, leavePage: () => void): () => void {
  const navigation = useNavigationContainerRef();
  const bindingRef = useRef<HistoryBinding>(null);

  useFocusEffect(
    useCallback(() => {
      const binding = bindHistory(engine, bindingRef.current?.getDepth());
      bindingRef.current = binding;
      let stampTimeout: ReturnType<typeof setTimeout> | undefined;
      // The router overwrites the current entry's state right after each of its state events.
      const unsubscribe = navigation.addListener("state", () => {
        clearTimeout(stampTimeout);
        stampTimeout = setTimeout(binding.stampEntry);
      });
      return () => {
        clearTimeout(stampTimeout);
        unsubscribe();
        binding.unbind();
      };
    }, [engine, navigation]),
  );

  // The router counts Play as one entry, so the entries of its screens are popped first.
  return useCallback(() => bindingRef.current?.rewind(leavePage), [leavePage]);
}

export function leavePlayerPage(leavePage: () => void): void {
  rewindEntries(history.state?.playDepth ?? 0, leavePage);
}
