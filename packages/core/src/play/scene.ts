import { listVisibleVisits, type PlayHistory, type Visit } from "./history";
import type { Alignment } from "./layout";
import { findScreen, type Prototype, type PrototypeScreen } from "./prototype";
import { HIDDEN_POSE, REST_POSE, TRANSITION_POSES, type Motion, type Pose } from "./transitions";

export const BACKDROP_COLOR = "rgba(0, 0, 0, 0.45)";

interface BaseLayer {
  key: string;
  pose: Pose;
  /** While set, the layer moves from `pose` to `animation.to`. */
  animation: { to: Pose; durationMs: number } | null;
}

export interface ScreenLayer extends BaseLayer {
  type: "screen";
  screen: PrototypeScreen;
  alignment: Alignment;
  /** The offset to mount at. Later offsets arrive as `scroll-request` events. */
  initialScrollY: number;
}

/** A backdrop dims everything beneath an overlay. */
export type Layer = ScreenLayer | (BaseLayer & { type: "backdrop" });

/** What a surface draws. */
export interface Scene {
  /** While `loading`, new layers are mounted out of sight until their images are decoded. */
  phase: "loading" | "animating" | "idle";
  /** Bottom first. */
  layers: Layer[];
  /** The layer that takes input. */
  activeLayerKey: string | null;
}

export function getLayerKey({ screenId, isOverlay }: Visit): string {
  return isOverlay ? `overlay:${screenId}` : screenId;
}

export function listLayers(prototype: Prototype, history: PlayHistory): Layer[] {
  return listVisibleVisits(history).flatMap((visit): Layer[] => {
    const screen = findScreen(prototype, visit.screenId);
    if (!screen) return [];
    const key = getLayerKey(visit);
    const atRest = { pose: REST_POSE, animation: null };
    const layer = { ...atRest, key, screen, initialScrollY: visit.scrollY };
    if (!visit.isOverlay) return [{ ...layer, type: "screen", alignment: "fill" }];
    const alignment = visit.transition === "slide-up" ? "bottom" : "center";
    return [
      { ...atRest, type: "backdrop", key: `backdrop:${key}` },
      { ...layer, type: "screen", alignment },
    ];
  });
}

/** Takes each layer's screen from `prototype`, unless it has been deleted there. */
export function refreshLayers(layers: Layer[], prototype: Prototype): Layer[] {
  return layers.map((layer) =>
    layer.type === "screen"
      ? { ...layer, screen: findScreen(prototype, layer.screen.id) ?? layer.screen }
      : layer,
  );
}

/** Merges two sets of layers for a transition. A layer that is in both stays at rest. */
export function listTransitionLayers(
  originLayers: Layer[],
  targetLayers: Layer[],
  { transition, durationMs, isReversed }: Motion,
): Layer[] {
  const { enterFrom, exitTo } = TRANSITION_POSES[transition];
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
      .map((layer) =>
        moveLayer(layer, layer.type === "backdrop" ? HIDDEN_POSE : enterFrom, REST_POSE),
      ),
  ];
}
