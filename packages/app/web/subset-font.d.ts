// @types/subset-font lacks `keepAllGlyphs`.
declare module "subset-font" {
  interface SubsetOptions {
    targetFormat: "woff2";
    keepAllGlyphs: true;
    variationAxes: Record<string, { min: number; max: number }>;
  }

  export default function subsetFont(
    font: Buffer,
    text: null,
    options: SubsetOptions,
  ): Promise<Buffer>;
}
