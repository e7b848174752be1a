import { drawIcon } from "../icons";
import { createRect, drawRect } from "../shapes";
import { drawText, drawTextLines } from "../text";
import {
  drawButton,
  drawCaptionedLabel,
  drawIconButton,
  drawOutlinedCard,
  FOOTER_HEIGHT,
} from "./controls";
import { drawPlantTile, PLANTS } from "./plants";
import { COLORS, TEXT, type PlantShopScreen } from "./theme";

const FILTER_ROWS = [
  { icon: "sun", label: "Light", caption: "Any", color: COLORS.butter },
  { icon: "drop", label: "Watering", caption: "Weekly or less", color: COLORS.sky },
  { icon: "ruler", label: "Height", caption: "Up to 2 m", color: COLORS.mint },
  { icon: "heart", label: "Pets", caption: "Any", color: COLORS.pink },
  { icon: "card", label: "Price", caption: "£10 to £60", color: COLORS.lilac },
] as const;
const SHOW_BUTTON = createRect(20, 750, 260, 56);

export const FILTERS_SCREEN: PlantShopScreen = {
  name: "Filters",
  background: COLORS.white,
  width: 300,
  footerHeight: FOOTER_HEIGHT,
  markup: [
    drawText("Filters", 20, 87, TEXT.title),
    FILTER_ROWS.map(({ icon, label, caption, color }, index) => [
      drawIconButton(icon, createRect(20, 126 + index * 72, 48, 48), color),
      drawCaptionedLabel(label, caption, 84, 150 + index * 72),
      drawIcon("chevron", 272, 150 + index * 72, COLORS.muted, 16),
    ]),
    drawButton("Show 6 plants", SHOW_BUTTON),
  ],
  hotspots: { "Show plants": { rect: SHOW_BUTTON, targetType: "back" } },
};

export const SAVED_SCREEN: PlantShopScreen = {
  name: "Saved",
  background: "none",
  width: 230,
  height: 48,
  markup: [
    drawRect(createRect(0, 0, 230, 48), COLORS.ink, 24),
    drawIcon("heart", 30, 24, COLORS.pink, 20),
    drawText("Saved to favourites", 52, 30, { ...TEXT.label, color: COLORS.white }),
  ],
  hotspots: {},
};

export const LIGHT_TIP_SCREEN: PlantShopScreen = {
  name: "Light tip",
  background: "none",
  width: 210,
  height: 62,
  markup: [
    drawRect(createRect(0, 0, 210, 62), COLORS.ink, 14),
    drawTextLines(["A metre or two from a window,", "out of the midday sun."], 14, 26, {
      ...TEXT.caption,
      color: COLORS.white,
    }),
  ],
  hotspots: {},
};

const MENU_ITEMS = [
  { icon: "book", label: "Care guides", color: COLORS.ink },
  { icon: "basket", label: "Find a new pot", color: COLORS.ink },
  { icon: "close", label: "Remove", color: COLORS.coral },
] as const;

export const PLANT_MENU_SCREEN: PlantShopScreen = {
  name: "Plant menu",
  background: "none",
  width: 200,
  height: 156,
  markup: [
    drawOutlinedCard(createRect(1, 1, 198, 154), true),
    MENU_ITEMS.map(({ icon, label, color }, index) => [
      drawIcon(icon, 30, 30 + index * 48, color, 20),
      drawText(label, 54, 36 + index * 48, { ...TEXT.label, color }),
    ]),
  ],
  hotspots: {
    "Care guides": { rect: createRect(6, 6, 188, 48), target: "Guides", transition: "fade" },
    "Find a new pot": { rect: createRect(6, 54, 188, 48), target: "Shop", transition: "fade" },
    Remove: {
      rect: createRect(6, 102, 188, 48),
      target: "Remove plant",
      isOverlay: true,
      overlayKind: "dialog",
    },
  },
};

const KEEP_BUTTON = createRect(20, 216, 130, 48);
const REMOVE_BUTTON = createRect(160, 216, 130, 48);

export const REMOVE_PLANT_SCREEN: PlantShopScreen = {
  name: "Remove plant",
  background: "none",
  width: 310,
  height: 284,
  markup: [
    drawRect(createRect(0, 0, 310, 284), COLORS.white, 28),
    drawPlantTile(PLANTS.palm, createRect(107, 24, 96, 96)),
    drawText("Remove this plant?", 155, 158, { ...TEXT.heading, align: "center" }),
    drawText("Its reminders will stop.", 155, 186, { ...TEXT.body, align: "center" }),
    drawButton("Keep", KEEP_BUTTON, COLORS.field, COLORS.ink),
    drawButton("Remove", REMOVE_BUTTON),
  ],
  hotspots: {
    Keep: { rect: KEEP_BUTTON, targetType: "back" },
    Remove: { rect: REMOVE_BUTTON, target: "My plants" },
  },
};
