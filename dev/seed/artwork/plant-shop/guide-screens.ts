import { drawIcon } from "../icons";
import { PHONE } from "../screen-design";
import { createRect, drawCircle, drawRect } from "../shapes";
import { drawSystemBars } from "../system-bars";
import { drawText, drawTextLines } from "../text";
import { drawCaptionedLabel, drawIconButton, drawNavigationBar, LEFT_BUTTON } from "./controls";
import { drawPlant, drawPlantTile, PLANTS } from "./plants";
import { COLORS, TEXT, type PlantShopScreen } from "./theme";

const SEARCH_FIELD = createRect(20, 120, 350, 52);

export const SEARCH_SCREEN: PlantShopScreen = {
  name: "Search",
  background: COLORS.white,
  markup: [
    drawNavigationBar("Search"),
    drawRect(SEARCH_FIELD, COLORS.field, 26),
    drawIcon("search", 48, 146, COLORS.muted, 20),
    drawText("Plants and guides", 70, 152, TEXT.body),
    drawText("Most searched", 20, 220, TEXT.heading),
    Object.values(PLANTS).map((plant, index) => [
      drawPlantTile(plant, createRect(20, 240 + index * 84, 72, 72), 18),
      drawCaptionedLabel(plant.name, plant.description, 108, 276 + index * 84),
    ]),
  ],
  hotspots: {
    Back: { rect: LEFT_BUTTON, targetType: "back" },
    Query: { rect: SEARCH_FIELD, targetType: "input", target: "Monstera" },
    Monstera: { rect: createRect(20, 240, 350, 72), target: "Monstera" },
  },
};

const WHOLE_SCREEN = createRect(0, 0, PHONE.width, PHONE.height);

const TIPS = [
  {
    name: "Dark corners",
    plant: PLANTS.snakePlant,
    lines: ["If you can read there at noon,", "a snake plant can live there."],
  },
  {
    name: "Repotting",
    plant: PLANTS.monstera,
    lines: ["When roots show under the pot,", "go one size up in spring."],
  },
  {
    name: "Winter",
    plant: PLANTS.cactus,
    lines: ["Growth slows with the light,", "so water half as often."],
  },
] as const;

/** A carousel. */
export const TIP_SCREENS = TIPS.map(({ name, plant, lines }, index): PlantShopScreen => {
  const [previousTip, nextTip] = [TIPS[index - 1], TIPS[index + 1]];
  return {
    name,
    background: plant.backdropColor,
    markup: [
      drawCircle(195, 340, 160, COLORS.white, 0.5),
      drawPlant(plant, { x: 195, y: 520, scale: 1.1 }),
      drawText(name, 195, 624, { ...TEXT.display, align: "center" }),
      drawTextLines([...lines], 195, 662, { ...TEXT.body, color: COLORS.ink, align: "center" }),
      TIPS.map((_, dotIndex) =>
        drawCircle(177 + dotIndex * 18, 760, 4.5, COLORS.ink, dotIndex === index ? 1 : 0.2),
      ),
      drawIconButton("back", LEFT_BUTTON, COLORS.white),
      drawSystemBars(COLORS.ink),
    ],
    hotspots: {
      Back: { rect: LEFT_BUTTON, targetType: "back" },
      ...(previousTip && {
        Previous: { rect: WHOLE_SCREEN, trigger: "swipe-right", target: previousTip.name },
      }),
      ...(nextTip && { Next: { rect: WHOLE_SCREEN, trigger: "swipe-left", target: nextTip.name } }),
    },
  };
});
