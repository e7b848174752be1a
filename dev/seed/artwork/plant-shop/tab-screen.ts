import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { drawIcon } from "../icons";
import { PHONE } from "../screen-design";
import { createRect, drawRect, type Markup } from "../shapes";
import { drawSystemBars } from "../system-bars";
import { drawText } from "../text";
import { drawDivider, HEADER_HEIGHT } from "./controls";
import { COLORS, TEXT, type PlantShopScreen } from "./theme";

const TAB_BAR_HEIGHT = 88;

const TABS = [
  { name: "Shop", icon: "home" },
  { name: "My plants", icon: "leaf" },
  { name: "Guides", icon: "book" },
  { name: "Basket", icon: "basket" },
] as const;

function getTabRect(index: number, screenHeight: number): Rect {
  return createRect(17 + index * 91, screenHeight - TAB_BAR_HEIGHT + 5, 83, 58);
}

function drawTabs(selectedName: string, screenHeight: number): Markup {
  return TABS.map(({ name, icon }, index) => {
    const { x, y, w } = getTabRect(index, screenHeight);
    const isSelected = name === selectedName;
    const color = isSelected ? COLORS.ink : COLORS.muted;
    return [
      drawRect(createRect(x + w / 2 - 29, y + 4, 58, 32), isSelected ? COLORS.lilac : "none", 16),
      drawIcon(icon, x + w / 2, y + 20, color),
      drawText(name, x + w / 2, y + 51, { size: 11.5, weight: 600, color, align: "center" }),
    ];
  });
}

/** Adds the fixed title and the shared tab bar. Its hotspots are named "Shop tab" and so on. */
export function createTabScreen(screen: Omit<PlantShopScreen, "background">): PlantShopScreen {
  const { name, height = PHONE.height } = screen;
  const hotspots = { ...screen.hotspots };
  TABS.forEach((tab, index) => {
    const rect = getTabRect(index, height);
    hotspots[`${tab.name} tab`] = { rect, target: tab.name, transition: "none", isShared: true };
  });
  return {
    ...screen,
    hotspots,
    background: COLORS.white,
    headerHeight: HEADER_HEIGHT,
    footerHeight: TAB_BAR_HEIGHT,
    markup: [
      screen.markup,
      drawText(name, 20, 87, TEXT.title),
      drawDivider(height - TAB_BAR_HEIGHT, 0),
      drawTabs(name, height),
      drawSystemBars(COLORS.ink, height),
    ],
  };
}
