import {
  useEffect,
  useRef,
  useState,
  type CSSProperties,
  type PointerEvent,
  type ReactNode,
} from "react";
import { createPortal } from "react-dom";
import { FONT_FAMILIES } from "../theme/font-families";
import { RADIUS } from "../theme/tokens";

const SHOW_DELAY_MS = 600;
const OFFSET = 6;
const EDGE_MARGIN = 80;

const BUBBLE_STYLE: CSSProperties = {
  position: "fixed",
  zIndex: 10_001,
  maxWidth: 280,
  padding: "4px 8px",
  borderRadius: RADIUS.control,
  font: `12px/16px ${FONT_FAMILIES.regular}`,
  color: "var(--colors-page)",
  background: "var(--colors-text)",
  whiteSpace: "nowrap",
  overflow: "hidden",
  textOverflow: "ellipsis",
  pointerEvents: "none",
};

function getBubblePosition(anchor: DOMRect): CSSProperties {
  const isNearBottom = anchor.bottom > innerHeight - EDGE_MARGIN;
  const vertical = isNearBottom
    ? { bottom: innerHeight - anchor.top + OFFSET }
    : { top: anchor.bottom + OFFSET };
  if (anchor.right > innerWidth - EDGE_MARGIN)
    return { ...vertical, right: innerWidth - anchor.right };
  if (anchor.left < EDGE_MARGIN) return { ...vertical, left: anchor.left };
  return { ...vertical, left: anchor.left + anchor.width / 2, translate: "-50%" };
}

function Bubble({ text, anchor }: { text: string; anchor: DOMRect }): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SHOW_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isVisible &&
    createPortal(
      <div aria-hidden style={{ ...BUBBLE_STYLE, ...getBubblePosition(anchor) }}>
        {text}
      </div>,
      document.body,
    )
  );
}

export function Tooltip({ text, children }: { text: string; children: ReactNode }): ReactNode {
  const [anchor, setAnchor] = useState<DOMRect | undefined>();
  // A control that appears under a resting pointer gets pointerenter, but no pointermove.
  const hasJustEnteredRef = useRef(false);
  function hideBubble(): void {
    hasJustEnteredRef.current = false;
    setAnchor(undefined);
  }
  function handlePointerEnter(event: PointerEvent): void {
    hasJustEnteredRef.current = event.pointerType === "mouse";
  }
  function handlePointerMove(event: PointerEvent): void {
    if (!hasJustEnteredRef.current) return;
    hasJustEnteredRef.current = false;
    setAnchor(event.currentTarget.firstElementChild?.getBoundingClientRect());
  }
  return (
    <div
      style={{ display: "contents" }}
      onPointerEnter={handlePointerEnter}
      onPointerMove={handlePointerMove}
      onPointerLeave={hideBubble}
      onPointerDown={hideBubble}
    >
      {children}
      {anchor && <Bubble text={text} anchor={anchor} />}
    </div>
  );
}
