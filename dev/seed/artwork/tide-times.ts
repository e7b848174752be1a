import { drawIcon } from "./icons";
import { PHONE, type ProjectDesign, type ScreenDesign } from "./screen-design";
import {
  createRect,
  drawCircle,
  drawPanel,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  type Markup,
} from "./shapes";
import { drawSystemBars } from "./system-bars";
import { drawText, type TextStyle } from "./text";

type TideScreen = ScreenDesign<"Now" | "Week" | "Beaches" | "Moon">;

const COLORS = {
  night: "#0a1f3c",
  card: "#142f54",
  foam: "#7fe3e0",
  sand: "#ffe3b0",
  sunset: "#ff9d76",
  white: "#ffffff",
};
const SEA_COLORS = ["#3fb5c9", "#2286b0", "#175a8c", COLORS.night];

const TEXT = {
  title: { size: 30, weight: 800, color: COLORS.white },
  label: { size: 17, weight: 600, color: COLORS.white },
  caption: { size: 14, weight: 500, color: "#a9c3e0" },
} satisfies Record<string, TextStyle>;

const BACK_BUTTON = createRect(20, 54, 44, 44);
const WEEK_BUTTON = createRect(20, 750, 169, 56);
const BEACHES_BUTTON = createRect(201, 750, 169, 56);

function drawSea(y: number, spacing: number): Markup {
  return SEA_COLORS.map((color, index) => {
    const crests = `q50 ${-spacing / 2} 100 0${"t100 0".repeat(6)}`;
    return drawPath(`M${-index * 70} ${y + index * spacing}${crests}V${PHONE.height}H-210Z`, color);
  });
}

function drawHeader(title: string): Markup {
  return [
    drawSystemBars(COLORS.white),
    drawRect(BACK_BUTTON, COLORS.card, 22),
    drawIcon("back", 41, 76, COLORS.white, 20),
    drawText(title, 78, 87, TEXT.title),
  ];
}

const NOW_SCREEN: TideScreen = {
  name: "Now",
  background: COLORS.sand,
  markup: [
    [230, 170].map((radius) => drawCircle(250, 420, radius, COLORS.sunset, 0.2)),
    drawCircle(250, 420, 110, COLORS.sunset),
    drawText("Long Sands, rising", 20, 104, { ...TEXT.label, color: COLORS.night }),
    drawText("3.2 m", 16, 190, { ...TEXT.title, size: 88, color: COLORS.night }),
    drawSea(430, 50),
    drawText("High water", 20, 660, TEXT.caption),
    drawText("11:52", 20, 698, TEXT.title),
    drawText("Low water", 201, 660, TEXT.caption),
    drawText("18:07", 201, 698, TEXT.title),
    drawRect(WEEK_BUTTON, COLORS.foam, 16),
    drawText("This week", 104, 784, { ...TEXT.label, color: COLORS.night, align: "center" }),
    drawRect(BEACHES_BUTTON, COLORS.card, 16),
    drawText("Beaches", 286, 784, { ...TEXT.label, align: "center" }),
    drawSystemBars(COLORS.night),
  ],
  hotspots: {
    "This week": { rect: WEEK_BUTTON, target: "Week" },
    Beaches: { rect: BEACHES_BUTTON, target: "Beaches" },
  },
};

const WEEK_SCREEN: TideScreen = {
  name: "Week",
  background: COLORS.night,
  markup: [
    drawHeader("This week"),
    ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"].map((day, index) => {
      const y = 120 + index * 98;
      const curve = `M100 ${y + 44}q22 ${-24 - index * 5} 44 0${"t44 0".repeat(3)}`;
      return [
        drawRect(createRect(20, y, 350, 88), COLORS.card, 16),
        drawText(day, 38, y + 50, TEXT.label),
        drawStroke(curve, index === 0 ? COLORS.sunset : COLORS.foam, 3),
        drawText(`${(4.1 + index * 0.2).toFixed(1)} m`, 352, y + 50, {
          ...TEXT.label,
          align: "right",
        }),
      ];
    }),
  ],
  hotspots: { Back: { rect: BACK_BUTTON, targetType: "back" } },
};

const BEACHES = [
  { name: "Long Sands", time: "High at 11:52", skyColor: COLORS.sand },
  { name: "Shingle Cove", time: "High at 12:10", skyColor: "#cdeeff" },
  { name: "North Point", time: "High at 12:34", skyColor: "#ffd0d6" },
];

const BEACHES_SCREEN: TideScreen = {
  name: "Beaches",
  background: COLORS.night,
  markup: [
    drawHeader("Beaches"),
    BEACHES.map(({ name, time, skyColor }, index) => {
      const y = 120 + index * 230;
      return drawPanel(createRect(20, y, 350, 216), skyColor, 16, [
        drawCircle(290 - index * 95, y + 84, 50, COLORS.sunset),
        drawSea(y + 90, 28),
        drawRect(createRect(20, y + 162, 350, 54), COLORS.card),
        drawText(name, 38, y + 195, TEXT.label),
        drawText(time, 352, y + 194, { ...TEXT.caption, align: "right" }),
      ]);
    }),
  ],
  hotspots: {
    Back: { rect: BACK_BUTTON, targetType: "back" },
    "Long Sands": { rect: createRect(20, 120, 350, 216), target: "Now", transition: "fade" },
    "Shingle Cove": { rect: createRect(20, 350, 350, 216) },
  },
};

const MOON_SCREEN: TideScreen = {
  name: "Moon",
  background: COLORS.night,
  markup: [
    drawRepeated(40, (index) =>
      drawCircle((index * 149) % 390, 120 + ((index * index * 37) % 380), 1.2, COLORS.white, 0.6),
    ),
    [150, 124].map((radius) => drawCircle(195, 300, radius, COLORS.sand, 0.06)),
    drawCircle(195, 300, 100, COLORS.card),
    drawPath("M195 200a100 100 0 0 1 0 200a56 100 0 0 1 0-200Z", COLORS.sand),
    drawSea(530, 44),
    drawText("Waxing gibbous", 20, 750, TEXT.title),
    drawText("Spring tides arrive on Sunday", 20, 778, TEXT.caption),
    drawHeader("Moon"),
  ],
  hotspots: { Back: { rect: BACK_BUTTON, targetType: "back" } },
};

/** Has an orphan and an unlinked hotspot, so that the Prototype check has something to report. */
export const TIDE_TIMES: ProjectDesign = {
  name: "Tide times",
  sections: [
    { name: "First ideas", screens: [NOW_SCREEN, WEEK_SCREEN, BEACHES_SCREEN, MOON_SCREEN] },
  ],
};
