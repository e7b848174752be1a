import { BADGE_SIZE, layoutBadge } from "./badge";
import { PAGE_COLORS, type Box, type Shape } from "./page-model";
import type { ScreenLink } from "./screen-links";
import { isRightToLeft, truncateLine } from "./text-layout";

/** An entry's measures at full size. */
const ENTRY_HEIGHT = 32;
const MIN_ENTRY_WIDTH = 200;
const TEXT_INDENT = 24;
const TITLE_LINE = { fontSize: 10.5, baseline: 11.5, color: PAGE_COLORS.text };
const DETAIL_LINE = { fontSize: 8.5, baseline: 23, color: PAGE_COLORS.muted };

function layoutEntry({ badge, title, detail, destination }: ScreenLink, box: Box): Shape[] {
  const scale = box.height / ENTRY_HEIGHT;
  const badgeSize = BADGE_SIZE * scale;
  const layoutLine = (text: string, line: typeof TITLE_LINE | typeof DETAIL_LINE): Shape => ({
    type: "text",
    text: truncateLine(text, line.fontSize, box.width / scale - TEXT_INDENT),
    isRightToLeft: isRightToLeft(text),
    x: box.x + TEXT_INDENT * scale,
    baseline: box.y + line.baseline * scale,
    fontSize: line.fontSize * scale,
    color: line.color,
  });
  const shapes = [
    ...layoutBadge(badge, { x: box.x + badgeSize / 2, y: box.y + badgeSize / 2 }, badgeSize),
    layoutLine(title, TITLE_LINE),
    layoutLine(detail, DETAIL_LINE),
  ];
  return destination ? [...shapes, { type: "link", box, destination }] : shapes;
}

/** Fits every link into `bounds`, in the number of columns that shrinks the entries least. */
export function layoutLinkList(links: ScreenLink[], bounds: Box): Shape[] {
  const getScale = (count: number): number =>
    Math.min(
      1,
      bounds.width / count / MIN_ENTRY_WIDTH,
      bounds.height / Math.ceil(links.length / count) / ENTRY_HEIGHT,
    );
  let columnCount = 1;
  while (getScale(columnCount + 1) > getScale(columnCount)) columnCount += 1;

  const rowCount = Math.ceil(links.length / columnCount);
  const width = bounds.width / columnCount;
  const height = ENTRY_HEIGHT * getScale(columnCount);
  return links.flatMap((link, index) => {
    const x = bounds.x + Math.floor(index / rowCount) * width;
    return layoutEntry(link, { x, y: bounds.y + (index % rowCount) * height, width, height });
  });
}
