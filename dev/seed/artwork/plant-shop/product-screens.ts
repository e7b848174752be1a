import { drawIcon } from "../icons";
import { createRect, drawCircle, drawPanel, drawRect } from "../shapes";
import { drawHomeIndicator, drawSystemBars } from "../system-bars";
import { drawText, drawTextLines } from "../text";
import {
  drawButton,
  drawCaptionedLabel,
  drawDivider,
  drawIconButton,
  drawOutlinedCard,
  drawPrice,
  FOOTER_HEIGHT,
  HEADER_HEIGHT,
  LEFT_BUTTON,
  MAIN_BUTTON,
  RIGHT_BUTTON,
} from "./controls";
import { drawPlant, PLANTS } from "./plants";
import { COLORS, TEXT, type PlantShopScreen } from "./theme";

const PRODUCT_HEIGHT = 1210;
const ADD_BUTTON = createRect(20, PRODUCT_HEIGHT - 94, 350, 56);
const CARE_LINK = createRect(20, 1004, 350, 76);

const CARE_FACTS = [
  { icon: "sun", label: "Bright shade", color: COLORS.butter },
  { icon: "drop", label: "Once a week", color: COLORS.sky },
  { icon: "ruler", label: "Up to 2 m", color: COLORS.mint },
] as const;

const SIZES = [
  { label: "Small", caption: "40 cm" },
  { label: "Medium", caption: "70 cm" },
  { label: "Large", caption: "110 cm" },
];

export const PRODUCT_SCREEN: PlantShopScreen = {
  name: "Monstera",
  background: COLORS.white,
  height: PRODUCT_HEIGHT,
  headerHeight: HEADER_HEIGHT,
  footerHeight: FOOTER_HEIGHT,
  markup: [
    drawRect(createRect(0, 0, 390, 540), COLORS.peach),
    drawCircle(195, 278, 152, COLORS.white, 0.5),
    drawPlant(PLANTS.monstera, { x: 195, y: 468, scale: 1.14 }),
    drawRect(createRect(0, 496, 390, 80), COLORS.white, 28),
    drawIconButton("back", LEFT_BUTTON, COLORS.white),
    drawIconButton("heart", RIGHT_BUTTON, COLORS.white),
    drawText("Monstera", 20, 550, TEXT.title),
    drawText("£38", 370, 550, { ...TEXT.title, align: "right" }),
    drawText("Swiss cheese plant, in a clay pot", 20, 577, TEXT.body),
    CARE_FACTS.map(({ icon, label, color }, index) => [
      drawRect(createRect(20 + index * 120, 600, 110, 84), color, 20),
      drawIcon(icon, 46 + index * 120, 627, COLORS.ink),
      drawText(label, 34 + index * 120, 667, { ...TEXT.label, size: 13.5 }),
    ]),
    drawText("About this plant", 20, 724, TEXT.heading),
    drawTextLines(
      [
        "A rainforest climber that is just as happy in a",
        "living room. Every new leaf unrolls larger",
        "than the last, and splits as it grows. Turn the",
        "pot now and then to keep it even.",
      ],
      20,
      756,
      TEXT.body,
    ),
    drawText("Size", 20, 880, TEXT.heading),
    SIZES.map(({ label, caption }, index) => [
      drawOutlinedCard(createRect(20 + index * 120, 898, 110, 76), index === 1),
      drawCaptionedLabel(label, caption, 36 + index * 120, 936),
    ]),
    drawRect(CARE_LINK, COLORS.field, 20),
    drawIconButton("book", createRect(36, 1020, 44, 44), COLORS.lilac),
    drawCaptionedLabel("Where it comes from", "Read more on Wikipedia", 94, 1042),
    drawIcon("external", 340, 1042, COLORS.ink),
    drawDivider(PRODUCT_HEIGHT - FOOTER_HEIGHT, 0),
    drawButton("Add to basket", ADD_BUTTON),
    drawSystemBars(COLORS.ink, PRODUCT_HEIGHT),
  ],
  hotspots: {
    Back: { rect: LEFT_BUTTON, targetType: "back" },
    "Read more": { rect: CARE_LINK, url: "https://en.wikipedia.org/wiki/Monstera_deliciosa" },
    "Add to basket": {
      rect: ADD_BUTTON,
      target: "Added to basket",
      transition: "slide-up",
      isOverlay: true,
      overlayKind: "sheet",
    },
    Save: { rect: RIGHT_BUTTON, target: "Saved", isOverlay: true, overlayKind: "toast" },
    Light: {
      rect: createRect(20, 600, 110, 84),
      trigger: "hover",
      target: "Light tip",
      isOverlay: true,
      overlayKind: "menu",
    },
  },
};

const VIEW_BASKET_BUTTON = createRect(20, 684, 350, 56);

export const ADDED_SCREEN: PlantShopScreen = {
  name: "Added to basket",
  background: "none",
  markup: [
    drawRect(createRect(0, 330, 390, 560), COLORS.white, 32),
    drawRect(createRect(175, 340, 40, 5), COLORS.divider, 2.5),
    drawIconButton("check", createRect(20, 366, 36, 36), COLORS.green, COLORS.white),
    drawText("Added to basket", 68, 393, { ...TEXT.title, size: 24 }),
    drawPanel(createRect(20, 422, 350, 180), COLORS.peach, 24, [
      drawCircle(195, 540, 104, COLORS.white, 0.5),
      drawPlant(PLANTS.monstera, { x: 195, y: 590, scale: 0.52 }),
    ]),
    drawCaptionedLabel("Monstera", "Medium, in a clay pot", 24, 638),
    drawPrice("£38", 366, 634),
    drawButton("View basket", VIEW_BASKET_BUTTON),
    drawButton("Keep browsing", MAIN_BUTTON, COLORS.field, COLORS.ink),
    drawHomeIndicator(COLORS.ink),
  ],
  hotspots: {
    "View basket": { rect: VIEW_BASKET_BUTTON, target: "Basket", transition: "slide-left" },
    "Keep browsing": { rect: MAIN_BUTTON, targetType: "back" },
  },
};
