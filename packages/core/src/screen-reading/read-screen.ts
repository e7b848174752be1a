import type { Rect } from "@taptrail/protocol/entities/hotspot";
import {
  EMPTY_READING,
  type Appearance,
  type ScreenReading,
} from "@taptrail/protocol/screen-reading";
import { getCenter, type Size } from "../geometry/rect";
import { getArea, getOverlap } from "../geometry/rect-math";
import { inflateRect, isInside, scaleRect } from "../image-analysis/box-math";
import { getColorDistance } from "../image-analysis/color-distance";
import { computeGradientMap, type RgbImage } from "../image-analysis/gradient-map";
import { resolveViewport, type Viewport } from "../play/viewport";
import { findSidebarWidth, findTabs, listBorders } from "./bars";
import {
  findControlBox,
  findCornerIcon,
  findLogo,
  hasDisclosureMark,
  widenToSidebar,
} from "./controls";
import { drawGlyphs, findGlyphs, removeEnclosedGlyphs, type Glyph } from "./glyphs";
import { measureLettering } from "./lettering";
import { groupPhrases, isRunningText, type RecognizedWord } from "./phrases";
import { findTitle } from "./title";

// Sizes and rectangles are in points, until `toFractions`.
const MAX_PHRASE_COUNT = 600;
const MAX_BACKGROUND_DISTANCE = 12;
const HEADER_BOTTOMS: [number, number] = [40, 124];
const MIN_DESKTOP_WIDTH_PX = 720;
const FRAGMENT_PIXELS_PER_POINT = 2;
const COORDINATE_PRECISION = 100_000;

export interface ScreenInput {
  /** Scaled to `getAnalysisSize(sourceSize)`. */
  image: RgbImage;
  sourceSize: Size;
  /** The elements from `findBoxes`. */
  elements: Rect[];
}

/** Takes 8-bit gray pixels, and returns lines of words with rectangles in pixels. */
type RecognizeWords = (pixels: Uint8Array, size: Size) => Promise<RecognizedWord[][]>;

function measureAppearance(
  glyphs: readonly Glyph[],
  area: Rect,
  pixelsPerPoint: number,
): Appearance {
  const pixelArea = scaleRect(inflateRect(area, 3), pixelsPerPoint);
  const parts = glyphs
    .filter((glyph) => isInside(glyph, pixelArea))
    .map((glyph) => ({ glyph, opacity: glyph.opacities.reduce((sum, value) => sum + value, 0) }))
    .sort((first, second) => second.opacity - first.opacity);
  const totalOpacity = parts.reduce((sum, { opacity }) => sum + opacity, 0);
  return {
    color: parts[0]?.glyph.color ?? [0, 0, 0],
    background: parts[0]?.glyph.background ?? [0, 0, 0],
    inkArea: Math.round(totalOpacity / 255 / pixelsPerPoint ** 2),
  };
}

/** A wide image that is too small for a desktop is a fragment, such as a menu or a dialog. */
function guessViewport(sourceSize: Size): Viewport {
  const viewport = resolveViewport(null, [sourceSize]);
  if (viewport.kind !== "desktop" || sourceSize.width >= MIN_DESKTOP_WIDTH_PX) return viewport;
  return {
    kind: "phone",
    width: sourceSize.width / FRAGMENT_PIXELS_PER_POINT,
    height: sourceSize.height / FRAGMENT_PIXELS_PER_POINT,
  };
}

/** Finds the text, the back or close icon and the bars of one screen. */
export async function readScreen(
  { image, sourceSize, elements }: ScreenInput,
  recognizeWords: RecognizeWords,
): Promise<ScreenReading> {
  const viewport = guessViewport(sourceSize);
  const pixelsPerPoint = image.width / viewport.width;
  if (pixelsPerPoint < 1) return EMPTY_READING;
  const page = { width: viewport.width, height: image.height / pixelsPerPoint };
  const toPoints = (rect: Rect): Rect => scaleRect(rect, 1 / pixelsPerPoint);

  function toFractions(rect: Rect): Rect {
    const scaledRect = scaleRect(rect, 1 / page.width, 1 / page.height);
    const { x, y, w, h } = getOverlap(scaledRect, { x: 0, y: 0, w: 1, h: 1 });
    const roundDown = (value: number): number =>
      Math.floor(value * COORDINATE_PRECISION) / COORDINATE_PRECISION;
    return { x: roundDown(x), y: roundDown(y), w: roundDown(w), h: roundDown(h) };
  }

  const map = computeGradientMap(image);
  const allGlyphs = findGlyphs(image, map, pixelsPerPoint);
  const glyphs = removeEnclosedGlyphs(allGlyphs);
  const lines = glyphs.length > 0 ? await recognizeWords(drawGlyphs(glyphs, image), image) : [];
  const phrases = groupPhrases(lines)
    .map((phrase) => ({ ...toPoints(phrase), text: phrase.text }))
    .filter((phrase) => getArea(toFractions(phrase)) > 0)
    .slice(0, MAX_PHRASE_COUNT);
  const isDesktop = viewport.kind === "desktop";
  const sidebarWidth = isDesktop ? findSidebarWidth(map, pixelsPerPoint) : 0;

  function isMenuHeading(phrase: Rect): boolean {
    const { background } = measureAppearance(glyphs, phrase, pixelsPerPoint);
    // The digit of a badge is as small as a chevron, but has a background of its own.
    const marks = glyphs.filter(
      (glyph) => getColorDistance(glyph.background, background) < MAX_BACKGROUND_DISTANCE,
    );
    return hasDisclosureMark(phrase, marks.map(toPoints), sidebarWidth);
  }

  const labels = phrases.filter(
    (phrase) => !isRunningText(phrase, phrases) && !(isDesktop && isMenuHeading(phrase)),
  );
  const elementBoxes = elements.map((element) => scaleRect(element, page.width, page.height));
  const cornerIcon = findCornerIcon(allGlyphs, phrases, page, pixelsPerPoint);
  const glyphBoxes = glyphs.map((glyph) => ({ ...glyph, ...toPoints(glyph) }));
  const surroundings = { glyphs: glyphBoxes, elements: elementBoxes, map, pixelsPerPoint };
  const logo = isDesktop && !cornerIcon ? findLogo(glyphBoxes) : undefined;
  const icon = cornerIcon ?? logo;
  const title = findTitle(
    labels.filter((label) => !logo || !isInside(label, logo)),
    cornerIcon,
    viewport,
    (label) => measureLettering(label, surroundings),
  );
  const tabs = isDesktop ? [] : findTabs(glyphBoxes, page);

  const barContent = cornerIcon ?? title;
  const headerBottom = listBorders(map, pixelsPerPoint, HEADER_BOTTOMS).find(
    (y) => barContent && y > getCenter(barContent).y + 12 && y < getCenter(barContent).y + 40,
  );
  const tabTop = tabs[0]?.y ?? page.height;
  const footerTop = listBorders(map, pixelsPerPoint, [tabTop - 14, tabTop + 4])[0] ?? tabTop;
  return {
    title: title?.text ?? null,
    phrases: phrases.map((phrase) => ({
      ...toFractions(phrase),
      text: phrase.text,
      control: labels.includes(phrase)
        ? {
            ...toFractions(
              widenToSidebar(findControlBox(phrase, phrases, elementBoxes), sidebarWidth),
            ),
            ...measureAppearance(glyphs, phrase, pixelsPerPoint),
          }
        : null,
    })),
    icons: icon ? [{ ...toFractions(icon), kind: icon.kind }] : [],
    tabs: tabs.map((tab) => ({
      ...toFractions(tab),
      ...measureAppearance(glyphs, tab, pixelsPerPoint),
    })),
    headerHeight: (headerBottom ?? 0) / page.height,
    footerHeight: tabs.length > 0 ? 1 - footerTop / page.height : 0,
  };
}
