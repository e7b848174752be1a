import { MARK_COLORS } from "../../brand/mark-colors";
import { MARK_KINDS, type MarkKind } from "./mark-kind";

const GUIDE_COLOR = "#f0289b";
const FOLD_COLOR = "#55555e";
const FILL_OPACITY = { idle: 0.14, selected: 0.24, marquee: 0.08 };
const DASH = [4, 3];

export type ShapeName =
  | "fold"
  | "bars"
  | "hover"
  | "guides"
  | "drawing"
  | "selecting"
  | `${"idle" | "selected" | "handles"}-${MarkKind}`;

/** One way of painting the path of `shape`. Without `strokeWidth` the path is filled. */
export interface OverlayPaint {
  shape: ShapeName;
  color: string;
  opacity: number;
  strokeWidth?: number;
  dash?: number[];
}

function listLinePaints(
  shape: ShapeName,
  color: string,
  strokeWidth: number,
  dash?: number[],
): OverlayPaint[] {
  return [
    { shape, dash, color: MARK_COLORS.halo, opacity: 0.85, strokeWidth: strokeWidth + 1.5 },
    { shape, dash, color, opacity: 1, strokeWidth },
  ];
}

function listBoxPaints(
  shape: ShapeName,
  color: string,
  fillOpacity: number,
  dash?: number[],
): OverlayPaint[] {
  return [{ shape, color, opacity: fillOpacity }, ...listLinePaints(shape, color, 1.5, dash)];
}

/** Back to front. The list is constant, so a painter mounts once and only its paths change. */
export const OVERLAY_PAINTS: OverlayPaint[] = [
  ...listLinePaints("fold", FOLD_COLOR, 1, DASH),
  ...listLinePaints("bars", MARK_COLORS.hotspot, 1, DASH),
  ...listBoxPaints("hover", MARK_COLORS.hotspot, FILL_OPACITY.marquee, DASH),
  ...(["idle", "selected"] as const).flatMap((state) =>
    MARK_KINDS.flatMap((kind) =>
      listBoxPaints(
        `${state}-${kind}`,
        MARK_COLORS[kind],
        FILL_OPACITY[state],
        kind === "needsCheck" ? DASH : undefined,
      ),
    ),
  ),
  { shape: "guides", color: GUIDE_COLOR, opacity: 1, strokeWidth: 1 },
  ...listBoxPaints("drawing", MARK_COLORS.hotspot, FILL_OPACITY.selected),
  ...listBoxPaints("selecting", MARK_COLORS.hotspot, FILL_OPACITY.marquee),
  ...MARK_KINDS.flatMap((kind): OverlayPaint[] => [
    { shape: `handles-${kind}`, color: MARK_COLORS.halo, opacity: 1 },
    { shape: `handles-${kind}`, color: MARK_COLORS[kind], opacity: 1, strokeWidth: 1.5 },
  ]),
];
