import { layoutLinkList } from "./link-list-layout";
import { PAGE_COLORS, type Box, type Shape, type TextShape } from "./page-model";
import type { ScreenLink } from "./screen-links";
import { isRightToLeft, truncateLine, wrapLines } from "./text-layout";

const LINE_HEIGHT = 1.3;
const TITLE_FONT_SIZE = 22;
const LONG_TITLE_FONT_SIZE = 14;
const BLOCK_GAP = 4;
const RULE_MARGIN = 14;
const FOOTER_FONT_SIZE = 8.5;
const FOOTER_HEIGHT = 24;
const PAGE_NUMBER_WIDTH = 64;

type TextBlock = Pick<TextShape, "text" | "fontSize" | "color" | "isBold">;

export interface Caption {
  sectionName: string;
  screenName: string;
  /** Such as "Start screen · Fixed header". */
  traits: string;
  links: ScreenLink[];
  projectName: string;
  pageLabel: string;
}

function layoutHeading(
  { sectionName, screenName, traits }: Caption,
  bounds: Box,
): { shapes: Shape[]; bottom: number } {
  const isLongName = wrapLines(screenName, TITLE_FONT_SIZE, bounds.width).length > 2;
  const blocks: TextBlock[] = [
    { text: sectionName, fontSize: 10, color: PAGE_COLORS.muted },
    {
      text: screenName,
      fontSize: isLongName ? LONG_TITLE_FONT_SIZE : TITLE_FONT_SIZE,
      color: PAGE_COLORS.text,
      isBold: true,
    },
    { text: traits, fontSize: 9, color: PAGE_COLORS.muted },
  ];
  const shapes: Shape[] = [];
  let top = bounds.y;
  for (const block of blocks) {
    for (const text of wrapLines(block.text, block.fontSize, bounds.width)) {
      shapes.push({
        ...block,
        type: "text",
        text,
        isRightToLeft: isRightToLeft(block.text),
        x: bounds.x,
        baseline: top + block.fontSize,
      });
      top += block.fontSize * LINE_HEIGHT;
    }
    top += BLOCK_GAP;
  }
  return { shapes, bottom: top };
}

function layoutFooter({ projectName, pageLabel }: Caption, bounds: Box): Shape[] {
  const line = {
    baseline: bounds.y + bounds.height,
    fontSize: FOOTER_FONT_SIZE,
    color: PAGE_COLORS.muted,
  };
  const text = truncateLine(projectName, FOOTER_FONT_SIZE, bounds.width - PAGE_NUMBER_WIDTH);
  return [
    { ...line, type: "text", text, isRightToLeft: isRightToLeft(projectName), x: bounds.x },
    { ...line, type: "text", text: pageLabel, x: bounds.x + bounds.width, anchor: "end" },
  ];
}

/** The column beside the picture: heading, link list and footer. */
export function layoutCaption(caption: Caption, bounds: Box): Shape[] {
  const heading = layoutHeading(caption, bounds);
  const ruleY = heading.bottom + RULE_MARGIN - BLOCK_GAP;
  const listTop = ruleY + RULE_MARGIN;
  const listHeight = bounds.y + bounds.height - FOOTER_HEIGHT - listTop;
  return [
    ...heading.shapes,
    { type: "rect", box: { ...bounds, y: ruleY, height: 0.75 }, fill: { color: PAGE_COLORS.rule } },
    ...layoutLinkList(caption.links, { ...bounds, y: listTop, height: listHeight }),
    ...layoutFooter(caption, bounds),
  ];
}
