import { drawGroup, drawStroke } from "./shapes";

const GRID_SIZE = 24;

const ICON_PATHS = {
  arrow: "M4 12h16M14 6l6 6-6 6",
  back: "M15 5l-7 7 7 7",
  basket:
    "M3 10h18l-1.7 8.4a2 2 0 0 1-2 1.6H6.7a2 2 0 0 1-2-1.6zM7 10l3-6M17 10l-3-6M10 14v2M14 14v2",
  bell: "M4 17c1.5-1.5 2-3.5 2-7a6 6 0 0 1 12 0c0 3.5.5 5.5 2 7zM10 21h4",
  book: "M12 7C10 5 7 4.5 3 5v13c4-.5 7 0 9 2 2-2 5-2.5 9-2V5c-4-.5-7 0-9 2v13",
  card: "M5 5h14a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM3 10h18",
  check: "M5 12.5l4.5 4.5L19 7.5",
  chevron: "M9 5l7 7-7 7",
  close: "M6 6l12 12M18 6L6 18",
  drop: "M12 3c2 3.5 6.5 7 6.5 11.5a6.5 6.5 0 0 1-13 0C5.5 10 10 6.5 12 3z",
  external: "M7 17L17 7M8 7h9v9",
  filter: "M4 7h16M7 12h10M10 17h4",
  heart: "M12 20C6 16 3 12.5 3 9a4.6 4.6 0 0 1 9-1.4A4.6 4.6 0 0 1 21 9c0 3.5-3 7-9 11z",
  home: "M4 10.5L12 3.5l8 7V19a1.5 1.5 0 0 1-1.5 1.5H15V16a3 3 0 0 0-6 0v4.5H5.5A1.5 1.5 0 0 1 4 19z",
  leaf: "M6.5 17.5C2 10 9 4 20 4c0 11-6 18-13.5 13.5zM3.5 20.5L13 11",
  minus: "M6 12h12",
  pin: "M12 21c-4-3.5-7-7-7-11a7 7 0 0 1 14 0c0 4-3 7.5-7 11zM10 10a2 2 0 1 0 4 0 2 2 0 1 0-4 0",
  plus: "M6 12h12M12 6v12",
  ruler: "M12 3v18M8 7l4-4 4 4M8 17l4 4 4-4",
  search: "M4 11a7 7 0 1 0 14 0 7 7 0 1 0-14 0M16 16l4.5 4.5",
  sun: "M8 12a4 4 0 1 0 8 0 4 4 0 1 0-8 0M12 2v2M12 20v2M2 12h2M20 12h2M5 5l1.4 1.4M17.6 17.6L19 19M5 19l1.4-1.4M17.6 6.4L19 5",
  van: "M5 17H2V6h12v11H9M14 9h4l4 4v4h-3M5 17a2 2 0 1 0 4 0 2 2 0 1 0-4 0M15 17a2 2 0 1 0 4 0 2 2 0 1 0-4 0",
};

export type IconName = keyof typeof ICON_PATHS;

/** Draws an icon centred on (`x`, `y`). */
export function drawIcon(name: IconName, x: number, y: number, color: string, size = 22): string {
  const transform = { x: x - size / 2, y: y - size / 2, scale: size / GRID_SIZE };
  return drawGroup(transform, drawStroke(ICON_PATHS[name], color, 2));
}
