import { PHONE, type ProjectDesign, type ScreenDesign } from "../screen-design";
import { drawElement, type Markup } from "../shapes";
import { PLANT_SHOP } from "./project";
import type { PlantShopScreenName } from "./theme";

/** Draws the rows of `screen` from `top` to `bottom`, moved up by `offset`. */
function drawBand(screen: ScreenDesign, top: number, bottom: number, offset = 0): Markup {
  const size = { width: PHONE.width, height: bottom - top };
  const viewBox = `0 ${top} ${size.width} ${size.height}`;
  return drawElement("svg", { y: top - offset, ...size, viewBox }, [screen.markup]);
}

/** Cuts the rows from `top` to `bottom` out of `screen`. The rest of its body moves up. */
function removeBand(screen: ScreenDesign, top: number, bottom: number): ScreenDesign {
  const { height = PHONE.height, footerHeight = 0 } = screen;
  const footerTop = height - footerHeight;
  const offset = bottom - top;
  const hotspots = Object.entries(screen.hotspots).map(([name, hotspot]) => {
    const { rect } = hotspot;
    const y = rect.y >= bottom && rect.y < footerTop ? rect.y - offset : rect.y;
    return [name, { ...hotspot, rect: { ...rect, y } }];
  });
  return {
    ...screen,
    hotspots: Object.fromEntries(hotspots),
    markup: [
      drawBand(screen, 0, top),
      drawBand(screen, bottom, footerTop, offset),
      drawBand(screen, footerTop, height),
    ],
  };
}

/** The draft lacks the shop's filters and the basket's delivery note. */
const DRAFTERS: Record<string, (screen: ScreenDesign) => ScreenDesign> = {
  Shop: (screen) => removeBand(screen, 294, 350),
  Basket: (screen) => removeBand(screen, 440, 532),
} satisfies { [Name in PlantShopScreenName]?: (screen: ScreenDesign) => ScreenDesign };

export const PLANT_SHOP_FIRST_DRAFT: ProjectDesign = {
  ...PLANT_SHOP,
  sections: PLANT_SHOP.sections.map((section) => ({
    ...section,
    screens: section.screens.map((screen) => DRAFTERS[screen.name]?.(screen) ?? screen),
  })),
};

/** The final designs of the screens that differ in the first draft. */
export const REVISED_SCREENS = PLANT_SHOP.sections
  .flatMap((section) => section.screens)
  .filter((screen) => screen.name in DRAFTERS);
