import type { CanvasPoint } from "@taptrail/core/geometry/canvas-space";
import { IDLE } from "@taptrail/core/editor/gestures/gesture";
import { describeHover } from "@taptrail/core/editor/gestures/hover";
import { findHotspotAt } from "@taptrail/core/editor/press-target";
import { includesId, NO_MODIFIERS, type Modifiers, type Scene } from "@taptrail/core/editor/scene";
import { useEffect, useEffectEvent, type RefObject } from "react";
import type { View } from "react-native";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import { useEditor } from "../state/editor-context";
import type { LiveScene } from "./use-live-scene";

const MIDDLE_BUTTON_MASK = 4;

function getPointer(event: MouseEvent): CanvasPoint {
  return { left: event.offsetX, top: event.offsetY };
}

/** Adds the cursor, the hover outline and the context menu. Returns the held modifiers. */
export function useMouse(
  surfaceRef: RefObject<View | null>,
  { content }: LiveScene,
): SharedValue<Modifiers> {
  const { selection, store, camera, gesture } = useEditor();
  const modifiers = useSharedValue(NO_MODIFIERS);
  const getScene = (): Scene => ({ ...content.get(), ...camera.motion.getView() });

  const showHover = useEffectEvent((surface: HTMLElement, pointer: CanvasPoint | null) => {
    const hover = pointer && describeHover(gesture.get(), pointer, modifiers.get(), getScene());
    if (hover) surface.style.cursor = hover.cursor;
    // A gesture leaves the store alone, so that it renders nothing.
    if (gesture.get().name === "idle") store.setState({ hoveredRect: hover?.hoveredRect ?? null });
  });

  const openContextMenu = useEffectEvent((event: MouseEvent) => {
    event.preventDefault();
    const hotspot = findHotspotAt(getScene(), getPointer(event));
    if (!hotspot) store.selectHotspots([]);
    else if (!includesId(selection, hotspot.id)) store.selectHotspots([hotspot.id]);
    gesture.set(IDLE);
    store.setState({
      contextMenuAnchor: { x: event.clientX, y: event.clientY, width: 0, height: 0 },
    });
  });

  useEffect(() => {
    const surface = surfaceRef.current;
    if (!(surface instanceof HTMLElement)) return undefined;
    let mousePointer: CanvasPoint | null = null;
    let isSpaceDown = false;
    const refreshHover = (): void => showHover(surface, mousePointer);

    function trackPointer(event: PointerEvent): void {
      const isHovering = event.pointerType !== "touch" && event.type !== "pointerleave";
      mousePointer = isHovering ? getPointer(event) : null;
      modifiers.set({
        shift: event.shiftKey,
        alt: event.altKey,
        mod: event.ctrlKey || event.metaKey,
        pan: isSpaceDown || (event.buttons & MIDDLE_BUTTON_MASK) !== 0,
      });
      refreshHover();
    }

    // The space bar pans only while the mouse is in use here; after Tab it presses the focused control.
    function trackKey(event: KeyboardEvent): void {
      if (event.key === "Tab") mousePointer = null;
      if (event.key !== " " || event.target instanceof HTMLInputElement) return;
      isSpaceDown = event.type === "keydown" && mousePointer !== null;
      modifiers.set({ ...modifiers.get(), pan: isSpaceDown });
      refreshHover();
      if (!mousePointer) return;
      event.preventDefault();
      event.stopPropagation();
    }

    // The capture phase runs before gesture-handler's listeners, which read the modifiers.
    const controller = new AbortController();
    const options = { capture: true, passive: false, signal: controller.signal };
    for (const type of ["pointerdown", "pointermove", "pointerleave"] as const)
      surface.addEventListener(type, trackPointer, options);
    for (const type of ["keydown", "keyup"] as const)
      window.addEventListener(type, trackKey, options);

    surface.addEventListener(
      "contextmenu",
      (event) => mousePointer && openContextMenu(event),
      options,
    );
    controller.signal.addEventListener("abort", camera.store.subscribe(refreshHover));
    return () => controller.abort();
  }, [surfaceRef, camera, modifiers]);

  return modifiers;
}
