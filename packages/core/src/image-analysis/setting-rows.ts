import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getGap, type Cluster } from "./box-math";
import type { Column } from "./columns";
import { isSubtitle } from "./label-boxes";
import { isText } from "./label-shapes";
import type { Label } from "./labels";
import { createRow, listBands, MENU_WIDTH } from "./lists";
import type { PageFeatures } from "./page-features";

const ROW_GAP = { min: 12, max: 48 };
const MAX_CONTENT_HEIGHT = 60;

interface Setting extends Rect {
  title: Rect;
}

/** A title with a subtitle below it or a switch beside it. */
function findSetting(band: Cluster, labels: Label[], switches: Rect[]): Setting | undefined {
  const ownLabels = labels.filter((label) => band.members.includes(label));
  const texts = ownLabels.filter(isText).sort((first, second) => first.y - second.y);
  const [title] = texts;
  if (!title || band.h > MAX_CONTENT_HEIGHT) return undefined;
  const isOneColumn = texts.every((text) => getGap(text, title).x < 0);
  const hasSubtitle = ownLabels.some((label) => label !== title && isSubtitle(title, label));
  const hasSwitch = switches.some((outline) => getGap(outline, band).y < 0 && outline.x > title.x);
  return isOneColumn && (hasSubtitle || hasSwitch) ? { ...band, title } : undefined;
}

/** The rows of a settings page with no dividers, which differ in height. */
export function findSettingRows(
  column: Column,
  labels: Label[],
  { switches, dividers }: PageFeatures,
): Rect[] {
  if (column.w < 2 * MENU_WIDTH.min || column.w > MENU_WIDTH.max) return [];
  const settings = listBands(column.items, ROW_GAP.min).flatMap(
    (band) => findSetting(band, labels, switches) ?? [],
  );
  function areAdjacent(first: Setting, second: Setting): boolean {
    const isDivided = dividers.some(({ y }) => y > first.y !== y > second.y);
    return first !== second && !isDivided && Math.abs(first.title.x - second.title.x) <= 2;
  }
  return settings.flatMap((setting) => {
    const neighbors = settings.filter((other) => areAdjacent(setting, other));
    const gap = Math.min(...neighbors.map((other) => getGap(setting, other).y));
    return gap <= ROW_GAP.max ? createRow(setting, column, setting.h + gap) : [];
  });
}
