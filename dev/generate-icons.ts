// Derives every icon from the mark. Run `npm run icons` after changing core/brand/logo.ts.
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { LOGO_COLOR, renderLogoSvg } from "@taptrail/core/brand/logo";
import sharp from "sharp";
import { THEMES } from "../packages/app/src/ui/theme/tokens";

const APP_DIRECTORY = join(import.meta.dirname, "../packages/app");

interface IconDesign {
  markColor: string;
  /** The mark's width as a fraction of the icon's. */
  markScale?: number;
  backgroundColor?: string;
  /** As a fraction of the icon's width. */
  cornerRadius?: number;
}

const TILE: IconDesign = { markColor: "#ffffff", markScale: 0.64, backgroundColor: LOGO_COLOR };
const FAVICON: IconDesign = { ...TILE, markScale: 0.78, cornerRadius: 0.22 };

const PNG_ICONS: { path: string; size: number; design: IconDesign }[] = [
  { path: "assets/icon.png", size: 1024, design: TILE },
  // Launchers may crop an adaptive icon to a circle of 61% of its width, and a maskable one to 80%.
  {
    path: "assets/adaptive-icon.png",
    size: 1024,
    design: { markColor: "#ffffff", markScale: 0.44 },
  },
  { path: "public/app-icon.png", size: 512, design: TILE },
  { path: "assets/splash-light.png", size: 512, design: { markColor: LOGO_COLOR } },
  { path: "assets/splash-dark.png", size: 512, design: { markColor: THEMES.dark.colors.accent } },
  { path: "assets/favicon.png", size: 48, design: FAVICON },
  { path: "public/mail-logo.png", size: 96, design: { markColor: LOGO_COLOR } },
];

function renderIconSvg(design: IconDesign, size: number): string {
  const { markColor, markScale = 1, backgroundColor = "none", cornerRadius = 0 } = design;
  const markSize = Math.round(size * markScale);
  const margin = (size - markSize) / 2;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">`,
    `<rect width="${size}" height="${size}" rx="${Math.round(size * cornerRadius)}" fill="${backgroundColor}"/>`,
    `<svg x="${margin}" y="${margin}" width="${markSize}" height="${markSize}">`,
    renderLogoSvg(markColor),
    "</svg></svg>\n",
  ].join("");
}

await writeFile(join(APP_DIRECTORY, "public/favicon.svg"), renderIconSvg(FAVICON, 48));
for (const { path, size, design } of PNG_ICONS) {
  const image = sharp(Buffer.from(renderIconSvg(design, size)));
  // The App Store refuses an icon that has an alpha channel.
  if (design === TILE) image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(join(APP_DIRECTORY, path));
}
