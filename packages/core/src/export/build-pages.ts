import type { Screen } from "@taptrail/protocol/entities/screen";
import { findLiveRow } from "../documents/document";
import type { ProjectView } from "../documents/project-view";
import { formatCount } from "../text/format";
import { layoutCaption, type Caption } from "./caption-layout";
import {
  insetBox,
  PAGE_COLORS,
  PAGE_MARGIN,
  PAGE_SIZE,
  type Box,
  type PdfPage,
} from "./page-model";
import { layoutHotspots, layoutPicture, wrapPicture } from "./picture-layout";
import { listScreenLinks } from "./screen-links";

const CONTENT_BOX = insetBox({ x: 0, y: 0, ...PAGE_SIZE }, PAGE_MARGIN);
const PANEL_PADDING = 18;
const PANEL_BOX: Box = { ...CONTENT_BOX, width: 524 };
const CAPTION_BOX: Box = {
  x: PANEL_BOX.x + PANEL_BOX.width + 28,
  y: CONTENT_BOX.y + PANEL_PADDING,
  width: 242,
  height: CONTENT_BOX.height - 2 * PANEL_PADDING,
};

function describeTraits({ project }: ProjectView, screen: Screen, linkCount: number): string {
  return [
    screen.id === project.startScreenId && "Start screen",
    screen.isLoading && "Loading screen",
    screen.headerPx > 0 && "Fixed header",
    screen.footerPx > 0 && "Fixed footer",
    linkCount === 0 ? "No links" : formatCount(linkCount, "link"),
  ]
    .filter(Boolean)
    .join(" · ");
}

function layoutPage(screen: Screen, caption: Caption): PdfPage {
  const columns = wrapPicture(screen, insetBox(PANEL_BOX, PANEL_PADDING));
  return [
    { type: "rect", box: PANEL_BOX, radius: 8, fill: { color: PAGE_COLORS.panel } },
    ...layoutCaption(caption, CAPTION_BOX),
    ...layoutPicture(screen, columns),
    ...layoutHotspots(caption.links, columns),
  ];
}

/** One page per screen, in project order. Pages are laid out on demand, between the caller's awaits. */
export function* buildPages(view: ProjectView): Generator<PdfPage> {
  const { project, screens, tables } = view;
  const pageNumbers = new Map(screens.map((screen, index) => [screen.id, index + 1]));
  for (const [index, screen] of screens.entries()) {
    const links = listScreenLinks(view, screen, pageNumbers);
    yield layoutPage(screen, {
      sectionName: findLiveRow(tables.section, screen.sectionId)?.name ?? "",
      screenName: screen.name,
      traits: describeTraits(view, screen, links.length),
      links,
      projectName: project.name,
      pageLabel: `${index + 1} / ${screens.length}`,
    });
  }
}
