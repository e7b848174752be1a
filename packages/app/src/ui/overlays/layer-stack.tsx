import { useEffect, type ReactNode } from "react";
import { createStore, useStore } from "zustand";
import { PlainView } from "../plain-view";

// `aria-modal` confines only VoiceOver. For TalkBack, whatever is below the top layer hides itself.

const layerStore = createStore<{ layerIds: string[] }>(() => ({ layerIds: [] }));

function getImportance(isCovered: boolean): "auto" | "no-hide-descendants" {
  return isCovered ? "no-hide-descendants" : "auto";
}

/** Puts a layer on top while it is mounted, and returns its `importantForAccessibility`. */
export function useLayerImportance(layerId: string): ReturnType<typeof getImportance> {
  useEffect(() => {
    layerStore.setState(({ layerIds }) => ({ layerIds: [...layerIds, layerId] }));
    return () =>
      layerStore.setState(({ layerIds }) => ({
        layerIds: layerIds.filter((id) => id !== layerId),
      }));
  }, [layerId]);
  return useStore(layerStore, ({ layerIds }) =>
    getImportance(layerIds.slice(0, -1).includes(layerId)),
  );
}

/** Wraps the pages, which every layer covers. */
export function LayerBase({ children }: { children: ReactNode }): ReactNode {
  const importance = useStore(layerStore, ({ layerIds }) => getImportance(layerIds.length > 0));
  return (
    <PlainView collapsable={false} importantForAccessibility={importance} style={{ flex: 1 }}>
      {children}
    </PlainView>
  );
}
