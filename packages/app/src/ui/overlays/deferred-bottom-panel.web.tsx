import { useEffect, useState, type ReactNode } from "react";
import { createDeferredComponent } from "../deferred-component.web";
import { PlainView } from "../plain-view";
import { ErrorState, LoadingState } from "../states";
import { PanelSurface } from "./panel-parts";
import { Sheet } from "./sheet";

/** Code that is already on the device loads within this time, and shows no spinner. */
const SPINNER_DELAY_MS = 300;

function LoadingPanel(): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isVisible) return null;
  return (
    <PlainView style={{ position: "absolute", left: 0, right: 0, bottom: 0 }}>
      <PanelSurface>
        <LoadingState />
      </PanelSurface>
    </PlainView>
  );
}

export const BottomPanel = createDeferredComponent(
  async () => (await import("./bottom-panel")).BottomPanel,
  (state, { onClose }) =>
    state.error ? (
      <Sheet title="Options" onClose={onClose}>
        <ErrorState {...state} />
      </Sheet>
    ) : (
      <LoadingPanel />
    ),
);
