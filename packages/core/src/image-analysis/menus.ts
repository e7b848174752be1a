import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { containsPoint, getCenter } from "../geometry/rect";
import { getGap, isInside, type Cluster } from "./box-math";
import { MAX_CONTROL_HEIGHT, MAX_PHONE_WIDTH } from "./control-sizes";
import {
  createRow,
  findRepeatedPitch,
  getPitch,
  isSingleLine,
  listBands,
  MENU_PITCH,
  MENU_WIDTH,
} from "./lists";
import type { PageFeatures } from "./page-features";

const SIDEBAR_WIDTH = { min: 150, max: 340 };
/** Leaves room for an icon rail between a sidebar and the side of the page. */
const MAX_SIDEBAR_MARGIN = 90;
const MIN_SIDEBAR_HEIGHT = 500;
const MAX_INDENT = 80;
const MAX_LOGO_CENTER_Y = 46;
/** Dense menus leave little more than this between their icons. */
const MIN_ITEM_GAP = 6;

/** True when `band` starts near one side of `menu`: the right one in a right-to-left script. */
function isMenuItem(band: Cluster, menu: Rect): boolean {
  const margins = [band.x - menu.x, menu.x + menu.w - band.x - band.w];
  return isSingleLine(band) && Math.min(...margins) >= 3 && Math.min(...margins) <= MAX_INDENT;
}

/** The items that follow `selectedRow` without a break. `bands` lead away from it. */
function takeSiblings(bands: Cluster[], selectedRow: Rect): Cluster[] {
  const endIndex = bands.findIndex((band, index) => {
    const pitch = getPitch(band, bands[index - 1] ?? selectedRow);
    const isAdjacent = pitch >= 0.8 * selectedRow.h && pitch <= selectedRow.h + 14;
    return !isAdjacent || !isMenuItem(band, selectedRow);
  });
  return endIndex < 0 ? bands : bands.slice(0, endIndex);
}

/** `surface` and the rows above and below it, when it is the highlight of a menu's selected item. */
function findHighlightedMenu(surface: Rect, { labels, surfaces }: PageFeatures): Rect[] {
  const bands = listBands(
    labels.filter((label) => getGap(label, surface).x < 0),
    MIN_ITEM_GAP,
  );
  const index = bands.findIndex((band) => isInside(band, surface));
  const selectedBand = bands[index];
  if (!selectedBand || !isMenuItem(selectedBand, surface)) return [];
  const siblings = [
    ...takeSiblings(bands.slice(0, index).reverse(), surface),
    ...takeSiblings(bands.slice(index + 1), surface),
  ].filter((band) => !isButtonBand(band, surfaces));
  const alignedCount = siblings.filter((band) => Math.abs(band.x - selectedBand.x) <= 5).length;
  if (alignedCount < (siblings.length > 2 ? 1 : 2)) return [];
  return [surface, ...siblings.map((band) => createRow(band, surface, surface.h))];
}

function isInButton(band: Rect, surfaces: Rect[]): boolean {
  return surfaces.some((surface) => surface.h <= MAX_CONTROL_HEIGHT && isInside(band, surface));
}

function isButtonBand({ members }: Cluster, surfaces: Rect[]): boolean {
  // The curved end of a pale outline can remain as a narrow label.
  return members.every((member) => member.w < 4 || isInButton(member, surfaces));
}

/** The columns between tall edges at either side of a desktop page. */
function findSidebars({ page, verticalEdges }: PageFeatures): Rect[] {
  if (page.w <= MAX_PHONE_WIDTH) return [];
  const tallEdges = verticalEdges.filter(({ h }) => h >= MIN_SIDEBAR_HEIGHT);
  const boundaries = [0, ...tallEdges.map((edge) => getCenter(edge).x), page.w].sort(
    (first, second) => first - second,
  );
  return boundaries
    .map((x, index) => ({ ...page, x, w: (boundaries[index + 1] ?? x) - x }))
    .filter(({ w }) => w >= SIDEBAR_WIDTH.min && w <= SIDEBAR_WIDTH.max)
    .filter(({ x, w }) => Math.min(x, page.w - x - w) <= MAX_SIDEBAR_MARGIN);
}

/** A row for the logo and for each line of `sidebar`, whatever headings and submenus part them. */
function findSidebarRows(sidebar: Rect, { labels, surfaces }: PageFeatures): Rect[] {
  const bands = listBands(
    labels.filter((label) => containsPoint(sidebar, getCenter(label))),
    MIN_ITEM_GAP,
  );
  const isItem = (band: Cluster): boolean => isMenuItem(band, sidebar);
  const pitch = findRepeatedPitch(bands, isItem);
  if (pitch === null || pitch < MENU_PITCH.min || pitch > MENU_PITCH.max) return [];
  return bands.flatMap((band, index) => {
    if (isInButton(band, surfaces)) return [];
    const centerY = getCenter(band).y;
    if (centerY <= MAX_LOGO_CENTER_Y) return createRow(band, sidebar, 2 * centerY);
    if (!isItem(band)) return [];
    // The items of a submenu are closer together than the others.
    const neighborPitches = [bands[index - 1], bands[index + 1]].map((neighbor) =>
      neighbor ? getPitch(band, neighbor) : pitch,
    );
    return createRow(
      band,
      sidebar,
      Math.min(pitch, Math.max(...neighborPitches), 1.3 * Math.min(...neighborPitches)),
    );
  });
}

/** The rows of each menu that a highlight or a sidebar identifies, in descending order of confidence. */
export function findMenus(features: PageFeatures): Rect[][] {
  const highlights = features.surfaces.filter(
    ({ w, h }) =>
      w >= MENU_WIDTH.min &&
      w <= Math.min(MENU_WIDTH.max, features.page.w - 4) &&
      h >= MENU_PITCH.min &&
      h <= MENU_PITCH.max,
  );
  return [
    ...highlights.map((surface) => findHighlightedMenu(surface, features)),
    ...findSidebars(features).map((sidebar) => findSidebarRows(sidebar, features)),
  ];
}
