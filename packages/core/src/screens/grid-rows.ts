import type { Screen } from "@taptrail/protocol/entities/screen";
import type { ScreenGroup } from "../documents/project-view";

/** One row of the screen grid. An `empty` row stands for a section with no screens. */
export interface GridRow {
  kind: "header" | "screens" | "empty";
  key: string;
  group: ScreenGroup;
  screens: Screen[];
  /** The index in `group` of the row's first screen. */
  startIndex: number;
  top: number;
  height: number;
}

export interface GridRowOptions {
  columnCount: number;
  rowHeights: Record<GridRow["kind"], number>;
}

export function getGroupKey(group: ScreenGroup): string {
  return group.section?.id ?? "no-section";
}

export function getGroupName(group: ScreenGroup): string {
  return group.section?.name ?? "No section";
}

/** A project without sections has no headers, and so nothing to collapse. */
export function layOutGridRows(
  groups: ScreenGroup[],
  collapsedKeys: ReadonlySet<string>,
  { columnCount, rowHeights }: GridRowOptions,
): GridRow[] {
  const rows: GridRow[] = [];
  let top = 0;
  function appendRow(kind: GridRow["kind"], group: ScreenGroup, startIndex = 0): void {
    const screens =
      kind === "screens" ? group.screens.slice(startIndex, startIndex + columnCount) : [];
    const key = `${getGroupKey(group)}/${kind}/${startIndex}`;
    rows.push({ kind, key, group, screens, startIndex, top, height: rowHeights[kind] });
    top += rowHeights[kind];
  }

  const hasHeaders = groups.length > 1;
  for (const group of groups) {
    if (!group.section && group.screens.length === 0) continue;
    if (hasHeaders) appendRow("header", group);
    if (hasHeaders && collapsedKeys.has(getGroupKey(group))) continue;
    if (group.screens.length === 0) appendRow("empty", group);
    for (let index = 0; index < group.screens.length; index += columnCount)
      appendRow("screens", group, index);
  }
  return rows;
}

/** The screen in the same column of the row above (-1) or below (1), or that row's last. */
export function findVerticalNeighbour(
  rows: GridRow[],
  screen: Screen,
  step: -1 | 1,
): Screen | undefined {
  const screenRows = rows.filter((row) => row.kind === "screens").map((row) => row.screens);
  const rowIndex = screenRows.findIndex((screens) => screens.includes(screen));
  const column = screenRows[rowIndex]?.indexOf(screen) ?? 0;
  const adjacentRow = screenRows[rowIndex + step];
  return adjacentRow?.[column] ?? adjacentRow?.at(-1);
}

/** The visible screen that takes the focus when `removedScreens` go: the next, or else the previous. */
export function findFocusSuccessor(
  groups: ScreenGroup[],
  collapsedKeys: ReadonlySet<string>,
  removedScreens: Screen[],
): Screen | undefined {
  const removedIds = new Set(removedScreens.map(({ id }) => id));
  const screens = groups
    .filter((group) => groups.length === 1 || !collapsedKeys.has(getGroupKey(group)))
    .flatMap((group) => group.screens);
  const remainingScreens = screens.filter(({ id }) => !removedIds.has(id));
  return (
    remainingScreens[screens.findIndex(({ id }) => removedIds.has(id))] ?? remainingScreens.at(-1)
  );
}
