/** A hotspot's rectangle, a point inside it and a point outside every hotspot. */
export const BUTTON = { x: 0.2, y: 0.4, w: 0.6, h: 0.1 };
export const ON_BUTTON = [0.5, 0.45];
export const ON_NOTHING = [0.5, 0.75];

/** Red, linked to Blue, which goes back. */
export function buildLinkedScreens(link = {}) {
  return {
    Red: {
      image: { color: "red" },
      hotspots: [{ ...BUTTON, to: "Blue", transition: "none", ...link }],
    },
    Blue: { image: { color: "blue" }, hotspots: [{ ...BUTTON, targetType: "back" }] },
  };
}

const TALL_HEIGHT = 2400;

function drawBand(y: number, height: number, color: string) {
  return `<rect y="${y}" width="100%" height="${height}" fill="${color}"/>`;
}

/** A full-width hotspot on the tall screen, in its pixels. */
export function buildBand(y: number, height: number) {
  return { x: 0, w: 1, y: y / TALL_HEIGHT, h: height / TALL_HEIGHT, transition: "none" };
}

export const FOOTER_TAB = buildBand(2340, 60);
export const ON_FOOTER = [0.5, 0.97];

/** A yellow header of 80, a red band, a white body, a lime band and a cyan footer of 60. */
export function buildTallScreen(hotspots = []) {
  const shapes = [
    drawBand(0, 80, "yellow"),
    drawBand(80, 120, "red"),
    drawBand(2200, 140, "lime"),
    drawBand(2340, 60, "cyan"),
  ].join("");
  return {
    image: { height: TALL_HEIGHT, color: "white", shapes },
    headerPx: 80,
    footerPx: 60,
    hotspots,
  };
}
