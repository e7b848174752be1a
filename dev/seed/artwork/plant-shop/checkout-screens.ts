import { drawIcon } from "../icons";
import { createRect, drawCircle, drawGroup, drawPanel, drawRect, type Markup } from "../shapes";
import { drawText } from "../text";
import {
  drawButton,
  drawCaptionedLabel,
  drawDivider,
  drawIconButton,
  drawNavigationBar,
  drawOutlinedCard,
  drawPrice,
  FOOTER_HEIGHT,
  HEADER_HEIGHT,
  LEFT_BUTTON,
  MAIN_BUTTON,
} from "./controls";
import { drawPlantTile, PLANTS } from "./plants";
import { drawMapPin, drawStreetMap } from "./street-map";
import { createTabScreen } from "./tab-screen";
import { COLORS, TEXT, type PlantShopScreen } from "./theme";

function drawTotals(y: number): Markup {
  return [
    drawText("2 plants", 20, y, TEXT.body),
    drawPrice("£52", 370, y),
    drawText("Delivery", 20, y + 32, TEXT.body),
    drawPrice("Free", 370, y + 32),
    drawDivider(y + 52),
    drawText("Total", 20, y + 86, TEXT.heading),
    drawText("£52", 370, y + 86, { ...TEXT.heading, align: "right" }),
  ];
}

const CHECKOUT_BUTTON = createRect(20, 682, 350, 56);

const BASKET_ITEMS = [
  { plant: PLANTS.monstera, caption: "Medium, in a clay pot" },
  { plant: PLANTS.pilea, caption: "Small, in a glazed pot" },
];

export const BASKET_SCREEN = createTabScreen({
  name: "Basket",
  markup: [
    BASKET_ITEMS.map(({ plant, caption }, index) => {
      const y = 114 + index * 166;
      return [
        drawPlantTile(plant, createRect(20, y, 132, 150)),
        drawCaptionedLabel(plant.name, caption, 170, y + 34),
        drawPrice(plant.price, 370, y + 30),
        drawButton("1", createRect(170, y + 96, 112, 40), COLORS.field, COLORS.ink),
        drawIcon("minus", 192, y + 116, COLORS.ink, 18),
        drawIcon("plus", 260, y + 116, COLORS.ink, 18),
      ];
    }),
    drawRect(createRect(20, 450, 350, 76), COLORS.mint, 20),
    drawIconButton("van", createRect(36, 466, 44, 44), COLORS.white),
    drawCaptionedLabel("Delivery is on us", "Free on orders over £50", 94, 488),
    drawTotals(568),
    drawButton("Check out", CHECKOUT_BUTTON),
  ],
  hotspots: { "Check out": { rect: CHECKOUT_BUTTON, target: "Delivery" } },
});

const ADDRESS_CARD = createRect(20, 118, 350, 232);

const TIME_SLOTS = [
  { label: "Morning", caption: "8:00 to 12:00" },
  { label: "Evening", caption: "17:00 to 21:00" },
];

export const DELIVERY_SCREEN: PlantShopScreen = {
  name: "Delivery",
  background: COLORS.white,
  headerHeight: HEADER_HEIGHT,
  footerHeight: FOOTER_HEIGHT,
  markup: [
    drawNavigationBar("Delivery"),
    drawPanel(ADDRESS_CARD, COLORS.field, 24, [
      drawGroup({ x: -40, y: 0, scale: 1.1 }, drawStreetMap()),
      drawMapPin("home", 202, 198, COLORS.coral),
      drawRect(createRect(20, 278, 350, 72), COLORS.butter),
      drawIconButton("pin", createRect(36, 292, 44, 44), COLORS.white),
      drawCaptionedLabel("Home", "Leave in the porch if no one is in", 94, 314),
    ]),
    drawRect(ADDRESS_CARD, "none", 24, { stroke: COLORS.divider, "stroke-width": 1.5 }),
    drawText("Pick a day", 20, 394, TEXT.heading),
    ["Tue", "Wed", "Thu", "Fri", "Sat"].map((day, index) => {
      const isSelected = day === "Thu";
      const x = 20 + index * 72;
      const color = isSelected ? COLORS.white : COLORS.ink;
      return [
        drawRect(createRect(x, 412, 62, 80), isSelected ? COLORS.violet : COLORS.field, 20),
        drawText(day, x + 31, 442, { ...TEXT.caption, color, align: "center" }),
        drawText(String(12 + index), x + 31, 470, { ...TEXT.heading, color, align: "center" }),
      ];
    }),
    drawText("Pick a time", 20, 540, TEXT.heading),
    TIME_SLOTS.map(({ label, caption }, index) => [
      drawOutlinedCard(createRect(20, 558 + index * 84, 350, 72), index === 0),
      drawCaptionedLabel(label, caption, 40, 594 + index * 84),
      drawCircle(338, 594 + index * 84, 13, COLORS.divider),
    ]),
    drawIconButton("check", createRect(324, 580, 28, 28), COLORS.ink, COLORS.white),
    drawButton("Continue", MAIN_BUTTON),
  ],
  hotspots: {
    Back: { rect: LEFT_BUTTON, targetType: "back" },
    Continue: { rect: MAIN_BUTTON, target: "Payment" },
  },
};

const DELIVERY_SUMMARY = createRect(20, 356, 350, 76);

export const PAYMENT_SCREEN: PlantShopScreen = {
  name: "Payment",
  background: COLORS.white,
  headerHeight: HEADER_HEIGHT,
  footerHeight: FOOTER_HEIGHT,
  markup: [
    drawNavigationBar("Payment"),
    drawPanel(createRect(20, 118, 350, 216), COLORS.ink, 24, [
      drawCircle(326, 286, 124, COLORS.lilac),
      drawGroup({ x: 312, y: 352, scale: 0.68, angle: -4 }, PLANTS.palm.foliage),
      drawText("Everyday card", 44, 160, { ...TEXT.label, color: COLORS.white }),
      drawRect(createRect(44, 200, 42, 32), COLORS.butter, 7),
      drawText("•••• 0412", 44, 284, { ...TEXT.title, size: 24, weight: 600, color: COLORS.white }),
      drawText("Expires 08/31", 44, 309, { ...TEXT.caption, color: COLORS.lilac }),
    ]),
    drawOutlinedCard(DELIVERY_SUMMARY),
    drawIconButton("van", createRect(36, 372, 44, 44), COLORS.mint),
    drawCaptionedLabel("Thursday 14", "8:00 to 12:00, to Home", 94, 394),
    drawText("Change", 352, 399, { ...TEXT.label, size: 14, color: COLORS.violet, align: "right" }),
    BASKET_ITEMS.map(({ plant, caption }, index) => [
      drawPlantTile(plant, createRect(20, 454 + index * 76, 64, 64), 16),
      drawCaptionedLabel(plant.name, caption, 100, 486 + index * 76),
      drawPrice(plant.price, 370, 482 + index * 76),
    ]),
    drawTotals(636),
    drawButton("Pay £52", MAIN_BUTTON),
  ],
  hotspots: {
    Back: { rect: LEFT_BUTTON, targetType: "back" },
    Change: { rect: DELIVERY_SUMMARY, target: "Delivery", transition: "slide-right" },
    Pay: { rect: MAIN_BUTTON, target: "Placing order", transition: "fade" },
  },
};
