import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { drawIcon } from "../icons";
import { createRect, drawCircle, drawPanel, drawPath, drawRect } from "../shapes";
import { drawText, drawTextLines } from "../text";
import { drawButton, drawCaptionedLabel, drawIconButton, RIGHT_BUTTON } from "./controls";
import { drawPlant, drawPlantTile, PLANTS } from "./plants";
import { createTabScreen } from "./tab-screen";
import { COLORS, TEXT, type PlantShopScreen } from "./theme";

const WATERING_SCHEDULE = [
  { plant: PLANTS.palm, caption: "Bedroom · Today", moisture: 0.12 },
  { plant: PLANTS.rubberPlant, caption: "Living room · In 3 days", moisture: 0.5 },
  { plant: PLANTS.cactus, caption: "Kitchen · In 2 weeks", moisture: 0.86 },
];

const WATER_BUTTONS = WATERING_SCHEDULE.map((_, index) => getWaterButton(index));

function getWaterButton(index: number): Rect {
  return createRect(326, 464 + index * 100, 44, 44);
}

export const MY_PLANTS_SCREEN = createTabScreen({
  name: "My plants",
  markup: [
    drawIconButton("plus", RIGHT_BUTTON),
    drawPanel(createRect(20, 114, 350, 268), COLORS.pink, 24, [
      drawCircle(304, 176, 34, COLORS.white, 0.7),
      drawRect(createRect(20, 346, 350, 36), "#f7b3cd"),
      drawPlant(PLANTS.palm, { x: 190, y: 360, scale: 0.74 }),
      drawPlant(PLANTS.rubberPlant, { x: 80, y: 366, scale: 0.5 }),
      drawPlant(PLANTS.cactus, { x: 312, y: 366, scale: 0.48 }),
    ]),
    drawText("Next to water", 20, 424, TEXT.heading),
    WATERING_SCHEDULE.map(({ plant, caption, moisture }, index) => {
      const y = 444 + index * 100;
      const isDue = index === 0;
      const button = getWaterButton(index);
      return [
        drawPlantTile(plant, createRect(20, y, 84, 84)),
        drawCaptionedLabel(plant.name, caption, 120, y + 30),
        drawRect(createRect(120, y + 62, 180, 6), COLORS.divider, 3),
        drawRect(
          createRect(120, y + 62, 180 * moisture, 6),
          isDue ? COLORS.coral : COLORS.violet,
          3,
        ),
        isDue
          ? drawIconButton("drop", button, COLORS.ink, COLORS.white)
          : drawIconButton("drop", button),
      ];
    }),
  ],
  hotspots: {
    "Add a plant": { rect: RIGHT_BUTTON, target: "Shop", transition: "slide-right" },
    Palm: {
      rect: createRect(20, 444, 290, 84),
      target: "Plant menu",
      isOverlay: true,
      overlayKind: "menu",
    },
    ...Object.fromEntries(
      WATER_BUTTONS.map((rect, index) => [
        `Water ${index + 1}`,
        { rect, targetType: "toggle", target: "Watered plants" },
      ]),
    ),
  },
});

/** The other state of the three toggles in My plants. */
export const WATERED_PLANTS_SCREEN: PlantShopScreen = {
  ...MY_PLANTS_SCREEN,
  name: "Watered plants",
  markup: [
    MY_PLANTS_SCREEN.markup,
    WATER_BUTTONS.map((rect) => [
      drawRect(rect, COLORS.white),
      drawIconButton("check", rect, COLORS.green, COLORS.white),
    ]),
  ],
  hotspots: {},
};

const FEATURED_GUIDE = createRect(20, 114, 350, 316);

const GUIDES = [
  { plant: PLANTS.snakePlant, title: "Plants for dark corners", caption: "3 min read" },
  { plant: PLANTS.monstera, title: "When to repot", caption: "5 min read" },
  { plant: PLANTS.cactus, title: "Watering in winter", caption: "2 min read" },
];

export const GUIDES_SCREEN = createTabScreen({
  name: "Guides",
  markup: [
    drawIconButton("search", RIGHT_BUTTON),
    drawPanel(FEATURED_GUIDE, COLORS.yellow, 24, [
      [190, 136, 84].map((radius) => drawCircle(340, 140, radius, COLORS.white, 0.22)),
      drawCircle(340, 140, 42, COLORS.coral),
      drawPath("M20 396H370V430H20Z", "#f2b01e"),
      drawPlant(PLANTS.pilea, { x: 268, y: 412, scale: 0.8 }),
      drawText("Start here", 40, 148, { ...TEXT.caption, color: COLORS.ink }),
      drawTextLines(["How much", "light is", "enough?"], 40, 184, TEXT.title),
      drawButton("Read guide", createRect(40, 276, 110, 36)),
    ]),
    drawText("Popular", 20, 472, TEXT.heading),
    GUIDES.map(({ plant, title, caption }, index) => [
      drawPlantTile(plant, createRect(20, 492 + index * 84, 72, 72), 18),
      drawCaptionedLabel(title, caption, 108, 528 + index * 84),
      drawIcon("chevron", 360, 528 + index * 84, COLORS.muted, 16),
    ]),
  ],
  hotspots: {
    "Read guide": { rect: FEATURED_GUIDE, url: "https://en.wikipedia.org/wiki/Houseplant_care" },
    Search: { rect: RIGHT_BUTTON, target: "Search", transition: "fade" },
    "Dark corners": { rect: createRect(20, 492, 350, 72), target: "Dark corners" },
    Repotting: { rect: createRect(20, 576, 350, 72), target: "Repotting" },
    Winter: { rect: createRect(20, 660, 350, 72), target: "Winter" },
  },
});
