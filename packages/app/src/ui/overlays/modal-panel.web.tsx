import { useState, type CSSProperties, type PointerEvent, type ReactNode } from "react";
import { ScrollView } from "react-native";
import { MOTION_MS } from "../theme/tokens";
import { ExitView } from "./exit-view";
import {
  PanelFooter,
  PanelHeader,
  PanelSurface,
  usePanelBounds,
  type PanelProps,
} from "./panel-parts";
import { useScrollOverflow } from "./use-scroll-overflow";

const CLOSE_DISTANCE = 64;

const PANEL_STYLE: CSSProperties = {
  position: "absolute",
  inset: "auto 0 0",
  display: "flex",
  flexDirection: "column",
};

function animateEntrance(panel: HTMLElement | null): void {
  if (matchMedia("(prefers-reduced-motion: reduce)").matches) return;
  panel?.animate(
    { transform: ["translateY(100%)", "none"] },
    { duration: MOTION_MS.regular, easing: "ease-out" },
  );
}

/** Every page has sheets, and BottomPanel would add Reanimated to the first load. */
export function ModalPanel({ header, footer, onClose, children }: PanelProps): ReactNode {
  const { maxHeight, sideMargin } = usePanelBounds();
  const { hasContentAbove, hasContentBelow, scrollProps } = useScrollOverflow();
  const [drag, setDrag] = useState<{ startY: number; offset: number } | null>(null);

  function startDrag({ target, pointerId, clientY }: PointerEvent): void {
    // Capturing on the header itself would take the click from its buttons.
    if (target instanceof Element) target.setPointerCapture(pointerId);
    setDrag({ startY: clientY, offset: 0 });
  }

  function finishDrag(): void {
    if (drag && drag.offset > CLOSE_DISTANCE) onClose();
    setDrag(null);
  }

  return (
    <ExitView animation="slide">
      <div
        ref={animateEntrance}
        style={{
          ...PANEL_STYLE,
          maxHeight,
          marginInline: sideMargin,
          translate: `0 ${drag?.offset ?? 0}px`,
        }}
      >
        <PanelSurface>
          <div
            style={{ touchAction: "none", userSelect: "none", WebkitUserSelect: "none" }}
            onPointerDown={startDrag}
            onPointerMove={({ clientY }) =>
              setDrag(drag && { ...drag, offset: Math.max(clientY - drag.startY, 0) })
            }
            onPointerUp={finishDrag}
            onPointerCancel={() => setDrag(null)}
          >
            <PanelHeader hasContentAbove={hasContentAbove}>{header}</PanelHeader>
          </div>
          <ScrollView {...scrollProps} scrollEventThrottle={16}>
            {children}
          </ScrollView>
          <PanelFooter hasContentBelow={hasContentBelow}>{footer}</PanelFooter>
        </PanelSurface>
      </div>
    </ExitView>
  );
}
