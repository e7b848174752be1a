import { listTiles, type RenditionName } from "@taptrail/core/images/renditions";
import {
  getHeatColor,
  getMaxCount,
  HEAT_BITMAP_SIZE,
  renderHeatPixels,
} from "@taptrail/core/results/heat-pixels";
import type { ReportImage, ReportTask } from "@taptrail/core/results/report";
import { formatCount } from "@taptrail/core/text/format";
import { createElement } from "../ui/dom";
import { createBlock } from "./blocks";

const RAMP_INTENSITIES = [0, 0.25, 0.5, 0.75, 1];

function getImageUrl({ imageKey }: ReportImage, name: RenditionName): string {
  return `${location.pathname.replace(/\/$/, "")}/media/${imageKey}/${name}`;
}

/** An image that fails to load becomes a plain block, without the browser's broken-image icon. */
function createImage(src: string, style: string): HTMLImageElement {
  const image = createElement("img", { src, alt: "", style });
  image.addEventListener("error", () =>
    image.replaceWith(createElement("div", { class: "missing-image", style })),
  );
  return image;
}

function getOrientation(aspectRatio: number): string {
  return aspectRatio > 1 ? "landscape" : "portrait";
}

export function createFlow(nodes: ReportTask["flow"], aspectRatio: number): HTMLElement {
  const items = nodes.map(({ image, label, bypassText, dropOffText, outflow }) => {
    const link = createBlock("flow-link", createBlock("drop-off", dropOffText));
    if (outflow) {
      const style = `--fraction:${outflow.fraction}`;
      link.prepend(createElement("div", { class: "band", style }, String(outflow.count)));
    }
    const src = getImageUrl(image, "thumbnail");
    // A long screen shows its top, and a cropped overlay its whole width.
    const objectFit = image.width / image.height > aspectRatio ? "contain" : "cover";
    return createElement(
      "li",
      {},
      createImage(src, `aspect-ratio:${aspectRatio};object-fit:${objectFit}`),
      createBlock("flow-label", label, createBlock("muted", bypassText)),
      link,
    );
  });
  const className = `flow ${getOrientation(aspectRatio)}`;
  return createBlock("card", createElement("ol", { class: className }, ...items));
}

function createHeatmap({ image, caption, cells }: ReportTask["heatmaps"][number]): HTMLElement {
  const size = String(HEAT_BITMAP_SIZE);
  const canvas = createElement("canvas", { width: size, height: size });
  const pixels = new Uint8ClampedArray(renderHeatPixels(cells, image).buffer);
  canvas.getContext("2d")?.putImageData(new ImageData(pixels, HEAT_BITMAP_SIZE), 0, 0);
  const tiles = listTiles(image).map(({ name, y, h }) =>
    createImage(getImageUrl(image, name), `top:${100 * y}%;height:${100 * h}%`),
  );
  const attributes = {
    class: "heatmap",
    role: "img",
    "aria-label": `Heatmap of ${image.name}`,
    style: `--ratio:${image.width / image.height}`,
  };
  const colors = RAMP_INTENSITIES.map((intensity) => `rgb(${getHeatColor(intensity).join()})`);
  const ramp = createElement("span", {
    class: "ramp",
    style: `background:linear-gradient(90deg,${colors.join()})`,
  });
  return createElement(
    "figure",
    {},
    createElement("div", attributes, ...tiles, canvas),
    createElement(
      "figcaption",
      {},
      image.name,
      createBlock("caption", caption),
      createBlock("caption", ramp, `up to ${formatCount(getMaxCount(cells), "tap")}`),
    ),
  );
}

export function createHeatmaps(heatmaps: ReportTask["heatmaps"], aspectRatio: number): HTMLElement {
  return createBlock(`heatmaps ${getOrientation(aspectRatio)}`, ...heatmaps.map(createHeatmap));
}
