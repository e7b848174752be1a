import { useEffect, type ReactNode } from "react";
import { useProjectView } from "@/data/page-scope";
import { useGridState, useGridStore } from "../grid-store";
import { BarsSheet } from "./bars-sheet";
import { MoveToSectionMenu } from "./move-to-section-menu";
import { ScreenMenu } from "./screen-menu";
import { ViewportMenu } from "./viewport-menu";

export function GridOverlays(): ReactNode {
  const view = useProjectView();
  const store = useGridStore();
  const overlay = useGridState((state) => state.overlay);
  const screenIds = new Set(overlay && "screenIds" in overlay ? overlay.screenIds : []);
  const screens = view.screens.filter(({ id }) => screenIds.has(id));
  const areScreensDeleted = screenIds.size > 0 && screens.length === 0;
  const { closeOverlay } = store;
  useEffect(() => {
    if (areScreensDeleted) closeOverlay();
  }, [areScreensDeleted, closeOverlay]);

  if (!overlay || areScreensDeleted) return null;
  switch (overlay.kind) {
    case "screen-menu":
      return <ScreenMenu screens={screens} anchor={overlay.anchor} onClose={closeOverlay} />;
    case "move-to-section":
      return (
        <MoveToSectionMenu screens={screens} onMoved={store.resetMode} onClose={closeOverlay} />
      );
    case "bars":
      return <BarsSheet screens={screens} onClose={closeOverlay} />;
    case "viewport":
      return <ViewportMenu onClose={closeOverlay} />;
  }
}
