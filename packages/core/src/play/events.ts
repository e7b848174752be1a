import type { Point } from "../geometry/rect";
import type { Navigation } from "./history";
import type { Edge } from "./reveal";

/** `jump` is a restart, a pick from the screen list, a replayed step or a deleted screen. */
export type NavigationCause = "start" | "hotspot" | "timer" | "back" | "jump";

/** What the person did. `x` and `y` are fractions of the whole image. */
type InteractionEvent =
  | {
      type: "tap";
      screenId: string;
      x: number;
      y: number;
      hotspotId: string | null;
      isMiss: boolean;
    }
  | { type: "scroll"; screenId: string; y: number }
  /** Emitted when the screen starts to appear, which is after its image is decoded. */
  | ({ type: "navigate"; screenId: string; cause: NavigationCause } & Navigation);

/** What the surface must do. */
type SurfaceEvent =
  | { type: "scene" }
  | { type: "ripple"; point: Point }
  | { type: "reveal"; layerKey: string; glowingEdges: Edge[] }
  | { type: "scroll-request"; layerKey: string; scrollY: number; isAnimated: boolean }
  | { type: "open-url"; url: string };

export type PlayEvent = InteractionEvent | SurfaceEvent;

export type PlayListener = (event: PlayEvent) => void;
