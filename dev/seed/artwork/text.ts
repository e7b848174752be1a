import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import fontkit, { type Font } from "@pdf-lib/fontkit";
import { drawElement } from "./shapes";

const require = createRequire(import.meta.url);

function loadFont(path: string): Font {
  return fontkit.create(readFileSync(path));
}

const FONTS = {
  400: loadFont(require.resolve("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf")),
  500: loadFont(require.resolve("@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf")),
  600: loadFont(require.resolve("@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf")),
  800: loadFont(require.resolve("@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf")),
};

const ALIGN_FACTORS = { left: 0, center: 0.5, right: 1 };

export interface TextStyle {
  size: number;
  weight: keyof typeof FONTS;
  color: string;
  align?: keyof typeof ALIGN_FACTORS;
}

/** Draws one line as glyph outlines, so rendering needs no system font. `y` is the baseline. */
export function drawText(text: string, x: number, y: number, style: TextStyle): string {
  const font = FONTS[style.weight];
  const tracking = font.unitsPerEm * (style.size >= 20 ? -0.035 : -0.01);
  const { glyphs, positions } = font.layout(text);
  let advance = 0;
  const outlines = glyphs.map((glyph, index) => {
    const outline = drawElement("path", {
      d: glyph.path.toSVG(),
      transform: `translate(${advance})`,
    });
    advance += (positions[index]?.xAdvance ?? 0) + tracking;
    return outline;
  });
  const scale = style.size / font.unitsPerEm;
  const left = x - advance * scale * ALIGN_FACTORS[style.align ?? "left"];
  const transform = `translate(${left} ${y}) scale(${scale} ${-scale})`;
  return drawElement("g", { fill: style.color, transform }, outlines);
}

export function drawTextLines(lines: string[], x: number, y: number, style: TextStyle): string[] {
  const lineHeight = style.size * (style.size >= 20 ? 1.1 : 1.45);
  return lines.map((line, index) => drawText(line, x, y + index * lineHeight, style));
}
