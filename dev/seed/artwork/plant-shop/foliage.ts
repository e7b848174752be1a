// Foliage grows upward from the origin, which is the centre of the pot's rim.
import {
  createRect,
  drawCircle,
  drawElement,
  drawGroup,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  type Markup,
  type Transform,
} from "../shapes";
import { COLORS } from "./theme";

interface LeafColors {
  base: string;
  highlight: string;
}

const DARK = { base: "#0b5a41", highlight: "#106c4d" };
const MEDIUM = { base: "#148053", highlight: "#1e9862" };
const LIGHT = { base: "#35ac69", highlight: "#55c37e" };
const VEIN_COLOR = "#d9f7c8";

type Leaf = Transform & { colors: LeafColors };

function mirrorMarkup(markup: Markup): string {
  return drawElement("g", { transform: "scale(-1 1)" }, markup);
}

/** `halfOutline` is the right half of the blade. */
function drawBlade(halfOutline: string, { base, highlight }: LeafColors): Markup {
  return [
    drawPath(halfOutline, base, { stroke: base }),
    mirrorMarkup(drawPath(halfOutline, highlight)),
  ];
}

function drawStemmedLeaves(leaves: Leaf[], drawLeaf: (colors: LeafColors) => Markup): Markup {
  return [
    leaves.map(({ x, y }) =>
      drawStroke(`M${x / 6} 6Q${x / 5} ${y * 0.7} ${x} ${y}`, MEDIUM.base, 3.2),
    ),
    leaves.map((leaf) => drawGroup(leaf, drawLeaf(leaf.colors))),
  ];
}

function drawMonsteraLeaf(colors: LeafColors): Markup {
  const veins = drawStroke(
    "M0-8Q20-8 38 8M0-22Q24-28 47-22M0-40Q22-50 40-52M0-58Q12-70 24-76",
    VEIN_COLOR,
    0.8,
    { opacity: 0.3 },
  );
  return drawElement("g", { mask: "url(#monstera-slits)" }, [
    drawBlade("M0 0C8 26 52 26 54-22C55-62 24-84 0-102Z", colors),
    drawStroke("M0 0V-88", VEIN_COLOR, 1.6, { opacity: 0.55 }),
    [veins, mirrorMarkup(veins)],
  ]);
}

export function drawMonstera(): Markup {
  const slits = [
    drawPath("M60 6Q42-12 24-12a2.6 2.6 0 0 1 0-5.2Q44-16 62-2Z", "black"),
    drawPath("M60-36Q40-38 22-33a2.8 2.8 0 0 1-1-5.5Q40-43 60-43Z", "black"),
    drawPath("M48-68Q30-64 17-55a2.4 2.4 0 0 1-2.6-4Q28-68 44-74Z", "black"),
    drawStroke("M9-16h5M8-33l4-1.5", "black", 3.2),
  ];
  const mask = [drawRect(createRect(-70, -110, 140, 140), "white"), slits, mirrorMarkup(slits)];
  return [
    drawElement("mask", { id: "monstera-slits" }, mask),
    drawStemmedLeaves(
      [
        { x: -34, y: -122, angle: -26, scale: 0.88, colors: DARK },
        { x: 58, y: -62, angle: 68, scale: 0.76, colors: DARK },
        { x: 36, y: -132, angle: 22, scale: 0.98, colors: MEDIUM },
        { x: -58, y: -58, angle: -70, scale: 0.78, colors: MEDIUM },
        { x: 4, y: -52, angle: 6, scale: 0.7, colors: LIGHT },
      ],
      drawMonsteraLeaf,
    ),
  ];
}

export function drawPilea(): Markup {
  const leaves = [
    { x: -74, y: -52, scale: 0.9, colors: DARK },
    { x: 46, y: -142, scale: 1, colors: DARK },
    { x: -54, y: -116, scale: 1.1, colors: MEDIUM },
    { x: 80, y: -84, scale: 1, colors: MEDIUM },
    { x: -10, y: -168, scale: 0.9, colors: LIGHT },
    { x: 62, y: -30, scale: 0.72, colors: LIGHT },
    { x: 12, y: -92, scale: 0.95, colors: LIGHT },
    { x: -26, y: -44, scale: 0.6, colors: MEDIUM },
  ];
  return drawStemmedLeaves(
    leaves.map((leaf) => ({ ...leaf, angle: leaf.x * 0.7 })),
    (colors) => [
      drawBlade("M0 30A29 31 0 0 0 0-32Z", colors),
      drawCircle(0, 9, 3, VEIN_COLOR, 0.85),
    ],
  );
}

export function drawRubberPlant(): Markup {
  const leaves = [
    { x: -4, y: -22, angle: -72, scale: 0.95, colors: DARK },
    { x: 4, y: -40, angle: 68, scale: 1, colors: MEDIUM },
    { x: -4, y: -72, angle: -52, scale: 0.98, colors: MEDIUM },
    { x: 5, y: -94, angle: 48, scale: 0.9, colors: DARK },
    { x: -2, y: -124, angle: -28, scale: 0.78, colors: DARK },
    { x: 3, y: -140, angle: 20, scale: 0.7, colors: LIGHT },
  ];
  return drawStemmedLeaves(leaves, (colors) => [
    drawBlade("M0-4C36-12 34-70 0-100Z", colors),
    drawStroke("M0 0V-84", "#ffb3ad", 1.6),
  ]);
}

export function drawSnakePlant(): Markup {
  const leaves = [
    { x: -16, angle: -13, scale: 0.86, colors: DARK },
    { x: 16, angle: 12, scale: 0.92, colors: DARK },
    { x: 0, angle: -1, scale: 1.08, colors: MEDIUM },
    { x: -20, angle: -24, scale: 0.6, colors: MEDIUM },
    { x: 20, angle: 25, scale: 0.64, colors: MEDIUM },
    { x: 0, angle: 4, scale: 0.6, colors: DARK },
  ];
  return leaves.map((leaf) =>
    drawGroup({ ...leaf, y: 10 }, [
      drawPath("M-12 0C-26-80-24-150 0-212C24-150 26-80 12 0Z", "#c8dc5a"),
      drawBlade("M0 0H8C21-80 19-146 0-200Z", leaf.colors),
      drawRepeated(7, (index) =>
        drawStroke(`M-9 ${-34 - index * 18}l4.5-4 4.5 4 4.5-4 4.5 4`, VEIN_COLOR, 2.4, {
          opacity: 0.3,
        }),
      ),
    ]),
  );
}

function drawFrond(colors: LeafColors): Markup {
  const leafletPairs = drawRepeated(10, (index) => {
    const progress = 0.34 + index * 0.073;
    const position = { x: 40 * progress ** 2, y: -170 * progress, scale: 1.15 - 0.5 * progress };
    const spread = 78 - 60 * progress;
    return [-spread, spread].map((angle) =>
      drawGroup(
        { ...position, angle: angle + 25 * progress },
        drawBlade("M0 0Q9-24 0-50Z", colors),
      ),
    );
  });
  return [drawStroke("M0 0Q0-85 40-170", colors.base, 2.6), leafletPairs];
}

export function drawPalm(): Markup {
  const drawTilted = (angle: number, scale: number, colors: LeafColors): Markup =>
    drawGroup({ x: 4, y: 8, angle, scale }, drawFrond(colors));
  return [
    mirrorMarkup(drawTilted(8, 1.02, DARK)),
    drawTilted(30, 0.78, DARK),
    drawTilted(0, 1.12, MEDIUM),
    mirrorMarkup(drawTilted(30, 0.76, LIGHT)),
  ];
}

export function drawCactus(): Markup {
  const arms = "M-10-52H-30Q-54-52-54-76V-108M10-76H30Q54-76 54-100V-134";
  return [
    drawStroke(arms, MEDIUM.base, 30),
    drawStroke(arms, VEIN_COLOR, 1.6, { opacity: 0.3 }),
    drawRepeated(5, (index) =>
      drawGroup(
        { x: 0, y: -176, angle: index * 32 - 64 },
        drawPath("M0 0Q14-18 0-30Q-14-18 0 0", COLORS.coral),
      ),
    ),
    drawBlade("M0 8H27V-154A27 27 0 0 0 0-181Z", LIGHT),
    drawStroke("M-14-8V-160M0-16V-170M14-8V-160", COLORS.white, 2.4, {
      "stroke-dasharray": "1 15",
      opacity: 0.8,
    }),
  ];
}
