import { useState, type CSSProperties, type ReactNode } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PlainView } from "../plain-view";
import { MOTION_MS } from "../theme/tokens";
import { PANEL_BOTTOM_PADDING, PANEL_TOP_MARGIN, PanelHandle, PanelSurface } from "./panel-parts";

const CLOSE_DISTANCE = 64;

const PANEL_STYLE: CSSProperties = {
  position: "absolute",
  inset: "auto 0 0",
  display: "flex",
  flexDirection: "column",
  maxHeight: `calc(100% - ${PANEL_TOP_MARGIN}px - env(safe-area-inset-top))`,
};

function animateEntrance(panel: HTMLElement | null): void {
  if (matchMedia("(prefers-reduced-motion: reduce)").matches) return;
  panel?.animate(
    { transform: ["translateY(100%)", "none"] },
    { duration: MOTION_MS.regular, easing: "ease-out" },
  );
}

/** Every page has sheets, and BottomPanel would add Reanimated to the first load. */
export function ModalPanel({
  onClose,
  children,
}: {
  onClose(): void;
  children: ReactNode;
}): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, PANEL_BOTTOM_PADDING);
  const [drag, setDrag] = useState<{ startY: number; offset: number } | null>(null);

  function finishDrag(): void {
    if (drag && drag.offset > CLOSE_DISTANCE) onClose();
    setDrag(null);
  }

  return (
    <div ref={animateEntrance} style={{ ...PANEL_STYLE, translate: `0 ${drag?.offset ?? 0}px` }}>
      <PanelSurface>
        <div
          style={{ touchAction: "none" }}
          onPointerDown={({ currentTarget, pointerId, clientY }) => {
            currentTarget.setPointerCapture(pointerId);
            setDrag({ startY: clientY, offset: 0 });
          }}
          onPointerMove={({ clientY }) =>
            setDrag(drag && { ...drag, offset: Math.max(clientY - drag.startY, 0) })
          }
          onPointerUp={finishDrag}
          onPointerCancel={() => setDrag(null)}
        >
          <PanelHandle />
        </div>
        <ScrollView>
          <PlainView style={{ paddingBottom }}>{children}</PlainView>
        </ScrollView>
      </PanelSurface>
    </div>
  );
}
