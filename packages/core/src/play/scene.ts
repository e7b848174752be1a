import type { Rect } from "@taptrail/protocol/entities/hotspot";
import type { OverlayKind } from "@taptrail/protocol/interactions";
import type { Size } from "../geometry/rect";
import {
  isModeless,
  listVisibleVisits,
  type OverlaySource,
  type PlayHistory,
  type Visit,
} from "./history";
import { layOutLayer } from "./layer-layout";
import type { OverlayShape } from "./overlay-shape";
import { findScreen, type Prototype, type PrototypeScreen } from "./prototype";
import {
  HIDDEN_POSE,
  interpolatePose,
  REST_POSE,
  TRANSITION_POSES,
  type Motion,
  type Pose,
} from "./transitions";

const UNDIMMED_KINDS: OverlayKind[] = ["menu", "toast"];

export const BACKDROP_COLOR = "rgba(0, 0, 0, 0.45)";

interface BaseLayer {
  key: string;
  pose: Pose;
  /** While set, the layer moves from `pose` to `animation.to`. */
  animation: { to: Pose; durationMs: number } | null;
}

export interface Overlay extends Partial<OverlaySource> {
  kind: OverlayKind;
  slidesUp: boolean;
  isModeless: boolean;
  /** The layer that holds the hotspot which opened it. */
  parent: ScreenLayer;
  /** Undefined until a surface has measured the image. */
  shape: OverlayShape | undefined;
  getFrame: OverlayGeometry["getFrame"];
}

/** What an engine knows of the overlays' geometry. */
export interface OverlayGeometry {
  shapesByImageKey: Map<string, OverlayShape>;
  /** Undefined until the engine is extended. */
  getFrame?(layer: ScreenLayer, overlay: Overlay, viewport: Size): Rect;
}

export interface ScreenLayer extends BaseLayer {
  type: "screen";
  screen: PrototypeScreen;
  designViewport: Size;
  overlay: Overlay | null;
  /** The offset to mount at. Later offsets arrive as `scroll-request` events. */
  initialScrollY: number;
}

/** A backdrop dims everything beneath an overlay. */
export type Layer = ScreenLayer | (BaseLayer & { type: "backdrop" });

/** What a surface draws. */
export interface Scene {
  /** While `loading`, new layers are mounted out of sight until their images are decoded. */
  phase: "loading" | "dragging" | "animating" | "idle";
  /** Bottom first. */
  layers: Layer[];
  /** The layer that takes input. A modeless overlay above it takes only the taps on itself. */
  activeLayerKey: string | null;
}

export function getLayerKey({ screenId, isOverlay }: Visit): string {
  return isOverlay ? `overlay:${screenId}` : screenId;
}

/** The layers of `history` at rest. */
export function listLayers(
  prototype: Prototype,
  history: PlayHistory,
  { shapesByImageKey, getFrame }: OverlayGeometry,
): Layer[] {
  /** Topmost first. */
  const lowerLayers: ScreenLayer[] = [];

  function createOverlay(visit: Visit, { imageKey }: PrototypeScreen): Overlay | null {
    const holdsSource = ({ screen }: ScreenLayer): boolean =>
      screen.hotspots.some(({ id }) => id === visit.source?.hotspotId);
    const parent = lowerLayers.find(holdsSource) ?? lowerLayers[0];
    if (!parent) return null;
    return {
      kind: "full",
      ...visit.source,
      slidesUp: visit.transition === "slide-up",
      isModeless: isModeless(visit),
      parent,
      shape: shapesByImageKey.get(imageKey),
      getFrame,
    };
  }

  return listVisibleVisits(history).flatMap((visit): Layer[] => {
    const screen = findScreen(prototype, visit.screenId);
    if (!screen) return [];
    const key = getLayerKey(visit);
    const atRest = { pose: REST_POSE, animation: null };
    const overlay = createOverlay(visit, screen);
    const layer: ScreenLayer = {
      ...atRest,
      type: "screen",
      key,
      screen,
      designViewport: prototype.viewport,
      overlay,
      initialScrollY: visit.scrollY,
    };
    lowerLayers.unshift(layer);
    if (!overlay || UNDIMMED_KINDS.includes(overlay.kind)) return [layer];
    return [{ ...atRest, type: "backdrop", key: `backdrop:${key}` }, layer];
  });
}

export function isModelessLayer(layer: Layer): boolean {
  return layer.type === "screen" && layer.overlay?.isModeless === true;
}

/** Takes each layer's screen from `prototype`, unless it has been deleted there. */
export function refreshLayers(
  layers: Layer[],
  prototype: Prototype,
  { shapesByImageKey, getFrame }: OverlayGeometry,
): Layer[] {
  function refreshLayer(layer: ScreenLayer): ScreenLayer {
    const screen = findScreen(prototype, layer.screen.id) ?? layer.screen;
    const overlay = layer.overlay && {
      ...layer.overlay,
      parent: refreshLayer(layer.overlay.parent),
      shape: shapesByImageKey.get(screen.imageKey),
      getFrame,
    };
    return { ...layer, screen, overlay, designViewport: prototype.viewport };
  }

  return layers.map((layer) => (layer.type === "screen" ? refreshLayer(layer) : layer));
}

/** A sheet or a drawer starts just beyond its edge of the viewport. */
function getEntryPose(layer: Layer, { transition }: Motion, viewport: Size): Pose {
  if (layer.type === "backdrop") return HIDDEN_POSE;
  const { enterFrom } = TRANSITION_POSES[transition];
  const { frameLeft, frameTop, width } = layOutLayer(layer, viewport);
  if (transition === "sheet") return { ...enterFrom, y: 1 - frameTop / viewport.height };
  if (transition === "drawer-left")
    return { ...enterFrom, x: -(frameLeft + width) / viewport.width };
  if (transition === "drawer-right") return { ...enterFrom, x: 1 - frameLeft / viewport.width };
  return enterFrom;
}

/** Merges two sets of layers for a transition. A layer that is in both stays at rest. */
export function listTransitionLayers(
  originLayers: Layer[],
  targetLayers: Layer[],
  motion: Motion,
  viewport: Size,
): Layer[] {
  const { transition, durationMs, isReversed } = motion;
  const { exitTo } = TRANSITION_POSES[transition];
  const lowerLayers = isReversed ? targetLayers : originLayers;
  const upperLayers = isReversed ? originLayers : targetLayers;
  const isIn = (layers: Layer[], { key }: Layer): boolean =>
    layers.some((layer) => layer.key === key);

  function moveLayer(layer: Layer, start: Pose, end: Pose): Layer {
    const [pose, to] = isReversed ? [end, start] : [start, end];
    return { ...layer, pose, animation: pose === to ? null : { to, durationMs } };
  }

  return [
    ...lowerLayers.map((layer) =>
      isIn(upperLayers, layer) ? layer : moveLayer(layer, REST_POSE, exitTo),
    ),
    ...upperLayers
      .filter((layer) => !isIn(lowerLayers, layer))
      .map((layer) => moveLayer(layer, getEntryPose(layer, motion, viewport), REST_POSE)),
  ];
}

/** Puts each moving layer `progress` of the way along, from where it moves to `destination`. */
export function seekLayers(
  layers: Layer[],
  progress: number,
  destination?: "start" | "end",
): Layer[] {
  return layers.map((layer) => {
    const { pose, animation } = layer;
    if (!animation) return layer;
    const to = destination === "start" ? pose : animation.to;
    return {
      ...layer,
      pose: interpolatePose(pose, animation.to, progress),
      animation: destination ? { ...animation, to } : null,
    };
  });
}
