import type { CanvasPoint } from "@taptrail/core/editor/canvas-space";
import { describeHover } from "@taptrail/core/editor/gestures/hover";
import { findHotspotAt } from "@taptrail/core/editor/press-target";
import { includesId, NO_MODIFIERS, type Modifiers } from "@taptrail/core/editor/scene";
import { useEffect, useEffectEvent, useRef, type RefObject } from "react";
import type { View } from "react-native";
import { useEditor } from "../state/editor-context";
import { useSceneContent } from "./use-scene-content";

const MIDDLE_BUTTON_MASK = 4;

function getPointer(event: MouseEvent): CanvasPoint {
  return { left: event.offsetX, top: event.offsetY };
}

/** Adds the cursor, the hover outline and the context menu. Returns the held modifiers. */
export function useMouse(surfaceRef: RefObject<View | null>): () => Modifiers {
  const { store, camera } = useEditor();
  const content = useSceneContent();
  const modifiersRef = useRef(NO_MODIFIERS);

  const showHover = useEffectEvent((surface: HTMLElement, pointer: CanvasPoint | null) => {
    const { view } = camera.store.getState();
    if (!view || !pointer) return store.setState({ hoveredRect: null });
    const scene = { ...content, ...view };
    const hover = describeHover(store.getState().gesture, pointer, modifiersRef.current, scene);
    surface.style.cursor = hover.cursor;
    store.setState({ hoveredRect: hover.hoveredRect });
  });

  const openContextMenu = useEffectEvent((event: MouseEvent) => {
    const { view } = camera.store.getState();
    const hotspot = view && findHotspotAt({ ...content, ...view }, getPointer(event));
    if (!hotspot) store.selectHotspots([]);
    else if (!includesId(content.selection, hotspot.id)) store.selectHotspots([hotspot.id]);
    store.cancelGesture();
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
      modifiersRef.current = {
        shift: event.shiftKey,
        alt: event.altKey,
        mod: event.ctrlKey || event.metaKey,
        pan: isSpaceDown || (event.buttons & MIDDLE_BUTTON_MASK) !== 0,
      };
      refreshHover();
    }

    // The space bar pans only while the mouse is in use here; after Tab it presses the focused control.
    function trackKey(event: KeyboardEvent): void {
      if (event.key === "Tab") mousePointer = null;
      if (event.key !== " " || event.target instanceof HTMLInputElement) return;
      isSpaceDown = event.type === "keydown" && mousePointer !== null;
      modifiersRef.current = { ...modifiersRef.current, pan: isSpaceDown };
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
  }, [surfaceRef, camera]);

  return () => modifiersRef.current;
}
