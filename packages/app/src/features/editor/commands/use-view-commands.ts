import { getContentArea, getZoom } from "@taptrail/core/editor/camera";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { Command } from "@/ui/command";
import { listZoomCommands } from "@/ui/zoom-controls";
import { useEditor } from "../state/editor-context";

/** Page Up and Page Down leave some of the previous view on show. */
const PAGE_FRACTION = 0.8;

interface ViewCommands {
  zoomCommands: Command[];
  scroll: Command;
}

export function useViewCommands(): ViewCommands {
  const { camera } = useEditor();

  function zoomToDeviceSize(): void {
    const { view } = camera.store.getState();
    camera.stopAnimation();
    if (view) camera.zoomBy(1 / getZoom(view.frame, view.layout));
  }

  function scrollPage(shortcut?: string): void {
    const { view } = camera.store.getState();
    const direction = shortcut === "pageup" ? 1 : -1;
    if (view) camera.panBy(0, direction * PAGE_FRACTION * getContentArea(view.layout).height);
  }

  return {
    zoomCommands: [
      ...listZoomCommands(camera),
      {
        id: "zoom-to-device-size",
        label: "Zoom to 100%",
        icon: Smartphone,
        shortcuts: ["shift+0"],
        run: zoomToDeviceSize,
      },
    ],
    scroll: {
      id: "scroll-screen",
      label: "Scroll a tall screen",
      shortcuts: ["pageup", "pagedown"],
      isKeyboardOnly: true,
      run: scrollPage,
    },
  };
}
