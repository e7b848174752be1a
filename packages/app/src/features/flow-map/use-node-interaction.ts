import { revealNode } from "@taptrail/core/flow/camera";
import type { FlowLayout } from "@taptrail/core/flow/layout";
import { findNeighbour } from "@taptrail/core/flow/neighbours";
import type { FlowNode } from "@taptrail/core/flow/node-layout";
import type { PixelPoint } from "@taptrail/core/geometry/rect";
import { router } from "expo-router";
import { useCallback, useMemo, useRef, useState } from "react";
import { Keyboard } from "react-native";
import { paths } from "@/data/paths";
import { useCommands } from "@/layout/command-registry";
import type { MapCamera } from "./use-map-camera";

const PAN_STEP = 80;
/** A browser sends a click for the release that ends a drag, within this time. */
const CLICK_AFTER_PAN_MS = 100;

const ARROW_DIRECTIONS: Record<string, PixelPoint> = {
  arrowleft: { x: -1, y: 0 },
  arrowright: { x: 1, y: 0 },
  arrowup: { x: 0, y: -1 },
  arrowdown: { x: 0, y: 1 },
};

export interface NodeHandlers {
  onPress(node: FlowNode): void;
  /** A long press stands in for hovering on a touch screen. */
  onHover(node: FlowNode | null): void;
  onKeyboardFocus(node: FlowNode): void;
  onBlur(node: FlowNode): void;
}

interface NodeInteraction {
  handlers: NodeHandlers;
  hoveredId: string | null;
  focusedId: string | null;
  setIsPanning(isPanning: boolean): void;
}

/** Pressing, hovering and keyboard focus. The arrow keys move the focus, or else pan. */
export function useNodeInteraction(layout: FlowLayout, camera: MapCamera): NodeInteraction {
  const [hoveredId, setHoveredId] = useState<string | null>(null);
  const [focusedId, setFocusedId] = useState<string | null>(null);
  const pressBlockedUntilRef = useRef(0);

  const setIsPanning = useCallback((isPanning: boolean) => {
    pressBlockedUntilRef.current = isPanning ? Infinity : Date.now() + CLICK_AFTER_PAN_MS;
    Keyboard.dismiss();
  }, []);

  const handlers = useMemo(
    (): NodeHandlers => ({
      onPress({ screen }) {
        if (Date.now() >= pressBlockedUntilRef.current)
          router.push(paths.editor(screen.projectId, screen.id));
      },
      onHover: (node) => setHoveredId(node?.screen.id ?? null),
      onKeyboardFocus(node) {
        setHoveredId(null);
        setFocusedId(node.screen.id);
        camera.animateTo((view) => {
          "worklet";
          return revealNode(view, node);
        });
      },
      onBlur: (node) => setFocusedId((id) => (id === node.screen.id ? null : id)),
    }),
    [camera],
  );

  function handleArrowKey(shortcut = ""): void {
    const direction = ARROW_DIRECTIONS[shortcut];
    const focusedNode = layout.nodesById.get(focusedId ?? "");
    if (!direction) return;
    if (focusedNode)
      setFocusedId((findNeighbour(layout.nodes, focusedNode, direction) ?? focusedNode).screen.id);
    else camera.panBy({ left: -direction.x * PAN_STEP, top: -direction.y * PAN_STEP });
  }

  useCommands("Flow map", [
    {
      id: "move-on-map",
      label: "Go to a nearby screen, or pan",
      shortcuts: Object.keys(ARROW_DIRECTIONS),
      isKeyboardOnly: true,
      run: handleArrowKey,
    },
  ]);
  return { handlers, hoveredId, focusedId, setIsPanning };
}
