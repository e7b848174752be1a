import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { findMedian } from "../../collections/median";
import { clamp, getCenter } from "../../geometry/rect";
import { getBounds, getOverlap, pickRect } from "../../geometry/rect-math";
import { getColorDistance } from "../../image-analysis/color-distance";
import { findComponents } from "../../image-analysis/components";
import { layOutLayer } from "../layer-layout";
import { scaleRect } from "../layout";
import type { Pixels } from "../pixels";
import type { ScreenLayer } from "../scene";
import {
  BLACK,
  createSampledRegion,
  findDominantColor,
  formatColor,
  getLuminance,
  listColors,
  mixColors,
  readColor,
  WHITE,
  type Color,
  type SampledRegion,
} from "./colors";

/** A pixel that differs more than this from the background is part of a glyph, icon or border. */
const INK_THRESHOLD = 28;
/** Typed text is darker than a placeholder, so the sampled colour is raised to this contrast. */
const MIN_TEXT_CONTRAST = 10;
/** A shape that spans more than this fraction of the field is its border. */
const MAX_GLYPH_EXTENT = 0.8;
/** Anything lower is a full stop or a speck of a shadow. */
const MIN_GLYPH_HEIGHT_PX = 7;
/** A gap wider than this many letter heights separates text from an icon. */
const MAX_WORD_GAP = 0.6;
const LINE_HEIGHT = 1.4;
/** In points. */
const FONT_SIZE = { min: 13, max: 22, default: 16 };
const PADDING = 12;

export interface FieldAppearance {
  backgroundColor: string;
  textColor: string;
  /** Covers the drawn placeholder and no icon or border. In fractions of the hotspot. */
  textRect: Rect;
  /** A fraction of the hotspot's height. */
  fontSize: number;
}

export function getFieldRegion(layer: ScreenLayer, hotspot: Rect): SampledRegion {
  return createSampledRegion(
    layer.screen,
    layOutLayer(layer, layer.designViewport).width,
    pickRect(hotspot),
  );
}

function getContrast(first: Color, second: Color): number {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

function raiseContrast(color: Color, background: Color): Color {
  const extreme = getContrast(BLACK, background) > getContrast(WHITE, background) ? BLACK : WHITE;
  const candidates = [0, 0.2, 0.4, 0.6, 0.8].map((weight) => mixColors(color, extreme, weight));
  return (
    candidates.find((candidate) => getContrast(candidate, background) >= MIN_TEXT_CONTRAST) ??
    extreme
  );
}

/** The height of a typical letter, which neither an icon nor a full stop affects. */
function getMedianHeight(glyphs: Rect[]): number {
  return findMedian(glyphs.map(({ h }) => h)) ?? 0;
}

/** The glyphs and icons of the lowest line, from left to right. A label above it is left alone. */
function listGlyphs({ width, height }: Pixels, magnitudes: Uint8Array): Rect[] {
  const isGlyph = ({ x, y, w, h }: Rect): boolean =>
    h >= MIN_GLYPH_HEIGHT_PX &&
    x > 0 &&
    y > 0 &&
    x + w < width &&
    y + h < height &&
    w < width * MAX_GLYPH_EXTENT &&
    h < height * MAX_GLYPH_EXTENT;
  const glyphs = findComponents({ width, height, magnitudes }, INK_THRESHOLD)
    .filter(({ isEdge, bounds }) => isEdge && isGlyph(bounds))
    .map(({ bounds }) => bounds);
  const medianHeight = getMedianHeight(glyphs);
  const lowestGlyph = glyphs.filter(({ h }) => h >= 0.75 * medianHeight).at(-1);
  return glyphs
    .filter((glyph) => lowestGlyph && getOverlap(glyph, lowestGlyph).h > 0)
    .sort((first, second) => first.x - second.x);
}

/** Joins `glyphs` into runs of text and separate icons. */
function joinGlyphs(glyphs: Rect[]): Rect[] {
  const maxGap = getMedianHeight(glyphs) * MAX_WORD_GAP;
  const runs: Rect[] = [];
  for (const glyph of glyphs) {
    const run = runs.at(-1);
    if (run && glyph.x - run.x - run.w <= maxGap) runs.splice(-1, 1, getBounds([run, glyph]));
    else runs.push(glyph);
  }
  return runs;
}

function findInkColor(pixels: Pixels, { x, y, w, h }: Rect, background: Color): Color {
  const middleRow = Array.from({ length: w }, (_, index) =>
    readColor(pixels, x + index, y + h / 2),
  );
  return middleRow.reduce((best, color) =>
    getColorDistance(color, background) > getColorDistance(best, background) ? color : best,
  );
}

interface FieldContent {
  background: Color;
  ink: Color;
  placeholder?: Rect;
  leadingIcon?: Rect;
  trailingIcon?: Rect;
}

function findFieldContent(pixels: Pixels): FieldContent {
  const colors = listColors(pixels);
  const background = findDominantColor(colors);
  const magnitudes = Uint8Array.from(colors, (color) => getColorDistance(color, background));
  const runs = joinGlyphs(listGlyphs(pixels, magnitudes));
  const trailingIcon = runs.find(({ x, w, h }) => x > pixels.width * 0.75 && w < 3 * h);
  const [firstRun, secondRun] = runs.filter((run) => run !== trailingIcon);
  const leadingIcon = firstRun && firstRun.w < 1.4 * firstRun.h ? firstRun : undefined;
  const placeholder = leadingIcon ? secondRun : firstRun;
  const ink = placeholder ? findInkColor(pixels, placeholder, background) : background;
  return { background, ink, placeholder, leadingIcon, trailingIcon };
}

/** With null `pixels`, the result is that of an empty white field. */
export function measureField(region: SampledRegion, pixels: Pixels | null): FieldAppearance {
  const { width, height, pixelsPerPoint } = region;
  const content: FieldContent = pixels
    ? findFieldContent(pixels)
    : { background: WHITE, ink: WHITE };
  const { background, ink, placeholder, leadingIcon, trailingIcon } = content;
  const padding = Math.min(PADDING * pixelsPerPoint, width / 4);
  const pointSize = placeholder
    ? clamp((1.15 * placeholder.h) / pixelsPerPoint, FONT_SIZE.min, FONT_SIZE.max)
    : FONT_SIZE.default;
  const h = Math.min(
    Math.max(pointSize * pixelsPerPoint * LINE_HEIGHT, (placeholder?.h ?? 0) + 4),
    height,
  );
  const x = placeholder
    ? Math.max(placeholder.x - pixelsPerPoint, 0)
    : padding + (leadingIcon ? leadingIcon.x + leadingIcon.w : 0);
  const right = trailingIcon ? trailingIcon.x - padding / 2 : width - padding;
  const y = clamp((placeholder ? getCenter(placeholder).y : height / 2) - h / 2, 0, height - h);
  return {
    backgroundColor: formatColor(background),
    textColor: formatColor(raiseContrast(ink, background)),
    textRect: scaleRect({ x, y, w: Math.max(right - x, padding), h }, 1 / width, 1 / height),
    fontSize: Math.min((pointSize * pixelsPerPoint) / height, 1),
  };
}
