import { zoomFrame } from "@taptrail/core/camera/frame";
import { getCameraLimits, getContentArea, getZoom } from "@taptrail/core/editor/camera";
import { getCanvasCenter } from "@taptrail/core/geometry/canvas-space";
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
    camera.animateTo(({ frame, layout }) => {
      "worklet";
      const limits = getCameraLimits(layout);
      return zoomFrame(frame, 1 / getZoom(frame, layout), getCanvasCenter(limits.area), limits);
    });
  }

  function scrollPage(shortcut?: string): void {
    const { height } = getContentArea(camera.store.getState().view.layout);
    const direction = shortcut === "pageup" ? 1 : -1;
    camera.panBy({ left: 0, top: direction * PAGE_FRACTION * height });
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
