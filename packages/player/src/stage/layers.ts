import type { Size } from "@taptrail/core/geometry/rect";
import type { ExtensibleEngine } from "@taptrail/core/play/engine";
import { BACKDROP_COLOR, isModelessLayer, type Layer } from "@taptrail/core/play/scene";
import { TRANSITION_EASING, type Pose } from "@taptrail/core/play/transitions";
import { createElement } from "../ui/dom";
import type { GetImageUrl } from "./picture";
import { mountScreenView, type ScreenView } from "./screen-view";

interface MountedLayer {
  element: HTMLElement;
  screenView?: ScreenView;
  animation?: Animation;
}

export interface LayerStack {
  /** Brings the DOM in line with the engine's scene. */
  render(viewport: Size): void;
  applyPoses(layers: Layer[]): void;
  findScreenView(layerKey: string): ScreenView | undefined;
  listScreenViews(): ScreenView[];
}

function getPoseStyle({ x, y, opacity, scale }: Pose): Keyframe {
  return { translate: `${x * 100}% ${y * 100}%`, opacity, scale };
}

function applyPose(mounted: MountedLayer, { pose, animation }: Layer): void {
  Object.assign(mounted.element.style, getPoseStyle(pose));
  if (animation) {
    mounted.animation ??= mounted.element.animate([pose, animation.to].map(getPoseStyle), {
      duration: animation.durationMs,
      easing: `cubic-bezier(${TRANSITION_EASING.join()})`,
      fill: "forwards",
    });
  } else {
    mounted.animation?.cancel();
    mounted.animation = undefined;
  }
}

export function createLayerStack(
  stage: HTMLElement,
  engine: ExtensibleEngine,
  getImageUrl: GetImageUrl,
): LayerStack {
  const mountedLayers = new Map<string, MountedLayer>();

  async function reportWhenLoaded(layerKey: string, screenView: ScreenView): Promise<void> {
    await screenView.ready;
    if (mountedLayers.get(layerKey)?.screenView === screenView) engine.markLayerReady(layerKey);
  }

  function reportFailures(layerKey: string, element: HTMLElement): void {
    const report = (): void => engine.setLayerFailed(layerKey, element.matches(":has(.failed)"));
    // The timeout lets a tile's own listener mark it first.
    for (const type of ["load", "error"])
      element.addEventListener(type, () => setTimeout(report), { capture: true });
  }

  function mountLayer(layer: Layer, viewport: Size): MountedLayer {
    const element = stage.appendChild(createElement("div", { class: "layer" }));
    const mounted: MountedLayer = { element };
    mountedLayers.set(layer.key, mounted);
    if (layer.type === "screen") {
      mounted.screenView = mountScreenView(element, { engine, getImageUrl, layer, viewport });
      void reportWhenLoaded(layer.key, mounted.screenView);
      reportFailures(layer.key, element);
    } else element.style.background = BACKDROP_COLOR;
    return mounted;
  }

  return {
    findScreenView: (layerKey) => mountedLayers.get(layerKey)?.screenView,
    listScreenViews: () =>
      [...mountedLayers.values()].flatMap(({ screenView }) => screenView ?? []),
    applyPoses(layers) {
      for (const layer of layers) {
        const mounted = mountedLayers.get(layer.key);
        if (mounted) applyPose(mounted, layer);
      }
    },
    render(viewport) {
      const { layers, activeLayerKey } = engine.getScene();
      for (const [key, { element }] of mountedLayers) {
        if (layers.some((layer) => layer.key === key)) continue;
        element.remove();
        mountedLayers.delete(key);
      }
      layers.forEach((layer, index) => {
        if (layer.type === "screen")
          mountedLayers.get(layer.key)?.screenView?.update(layer, viewport);
        const mounted = mountedLayers.get(layer.key) ?? mountLayer(layer, viewport);
        // Moving an element would reset its scroll offset, so the order is a z-index.
        mounted.element.style.zIndex = String(index);
        mounted.element.inert =
          engine.isPassive || (layer.key !== activeLayerKey && !isModelessLayer(layer));
        mounted.element.classList.toggle("modeless", isModelessLayer(layer));
        applyPose(mounted, layer);
      });
    },
  };
}
