import type { Point } from "../geometry/rect";
import type { Navigation } from "./history";
import type { PrototypeHotspot } from "./prototype";
import type { Edge } from "./reveal";
import type { Layer } from "./scene";

/** `jump` is a restart, a pick from the screen list, a replayed step or a deleted screen. */
export type NavigationCause =
  | "start"
  | "hotspot"
  | "hover"
  | "dismiss"
  | "timer"
  | "back"
  | "forward"
  | "jump";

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
  /** `hotspotId` is null for a swipe that closes a sheet or a drawer. */
  | { type: "swipe"; screenId: string; x: number; y: number; hotspotId: string | null }
  /** Typing began in an empty field. The text is in no event. */
  | { type: "input"; screenId: string; hotspotId: string }
  | { type: "scroll"; screenId: string; y: number }
  /** Emitted when the screen starts to appear, which is after its image is decoded. */
  | ({ type: "navigate"; screenId: string; cause: NavigationCause } & Navigation);

/** What the surface must do. */
type SurfaceEvent =
  | { type: "scene" }
  /** The poses under a moving finger. The scene keeps its identity meanwhile. */
  | { type: "drag"; layers: Layer[] }
  | { type: "controls" }
  /** A toggle or a text field was activated. */
  | { type: "control-press"; hotspot: PrototypeHotspot }
  | { type: "restart" }
  | { type: "ripple"; point: Point }
  | { type: "reveal"; layerKey: string; glowingEdges: Edge[] }
  | { type: "scroll-request"; layerKey: string; scrollY: number; isAnimated: boolean }
  | { type: "open-url"; url: string };

export type PlayEvent = InteractionEvent | SurfaceEvent;

export type PlayListener = (event: PlayEvent) => void;
