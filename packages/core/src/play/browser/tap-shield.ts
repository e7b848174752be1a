import { TAP_SHIELD } from "../../input/tap-shield";

let lastPress: { event: PointerEvent; time: number } | null = null;

function recordPress(event: PointerEvent): void {
  lastPress = { event, time: performance.now() };
}

/** `shieldLastPress` needs this to have been called. Calling it again does nothing. */
export function trackPresses(): void {
  document.addEventListener("pointerdown", recordPress, { capture: true });
}

export function shieldLastPress(): void {
  if (!lastPress || performance.now() - lastPress.time > TAP_SHIELD.maxPressAgeMs) return;
  const { clientX, clientY, pointerType } = lastPress.event;
  const radius = pointerType === "mouse" ? TAP_SHIELD.mouseRadius : TAP_SHIELD.touchRadius;
  const shield = document.createElement("div");
  Object.assign(shield.style, {
    position: "fixed",
    zIndex: "100000",
    left: `${clientX - radius}px`,
    top: `${clientY - radius}px`,
    padding: `${radius}px`,
    touchAction: "manipulation",
  });
  // A field that the change focused keeps the focus.
  shield.addEventListener("mousedown", (event) => event.preventDefault());
  document.documentElement.append(shield);
  setTimeout(() => shield.remove(), TAP_SHIELD.durationMs);
  lastPress = null;
}
