import type { Rect } from "@taptrail/protocol/entities/hotspot";
import type { Size } from "../geometry/rect";
import type { RgbImage } from "../image-analysis/gradient-map";
import { resolveViewport } from "../play/viewport";
import { sumValues } from "./context";
import { sumPatchScores, type ImagePair } from "./correlation";
import { computeFeatureMap, listKeypointsIn, sampleEvenly } from "./feature-map";
import { computeLuminance, resampleArea } from "./gray-image";
import { listResizedMatches } from "./match-resized";
import { voteForOffsets } from "./offset-votes";

const MAX_ANALYSIS_PIXELS = 12_000_000;
const EXPORT_SCALES = [1, 2, 3, 4];
/** The range of the ratio between two frame widths of one kind of device, such as 375 and 430. */
const FRAME_RATIO_RANGE = { min: 0.72, max: 1.38 };
/** The agreement from which the scale is taken as right, with no search for a better one. */
const SUFFICIENT_AGREEMENT = 0.6;
const PROBE_COUNT = 12;
const PROBE_SIZE = { w: 96, h: 24 };

function scaleToWidth(image: Size, width: number): Size {
  return { width, height: Math.max(Math.round((image.height * width) / image.width), 1) };
}

/** The sizes at which two images are compared: of one width, at about one pixel per point. */
export function getPairAnalysisSizes(source: Size, target: Size): { source: Size; target: Size } {
  const maxWidths = [source, target].map(({ width, height }) =>
    Math.min(width, Math.ceil(Math.sqrt((MAX_ANALYSIS_PIXELS * width) / height))),
  );
  const width = Math.min(resolveViewport(null, [source]).width, ...maxWidths);
  return { source: scaleToWidth(source, width), target: scaleToWidth(target, width) };
}

/** Two images, decoded at `getPairAnalysisSizes`. */
export interface DecodedPair {
  source: RgbImage;
  target: RgbImage;
  /** The width of the source file over that of the target file. */
  widthRatio: number;
}

/** The sizes of the target's content against the source's, if the frame has another width. */
function listFrameScales(widthRatio: number): number[] {
  if (widthRatio === 1) return [];
  const exportRatios = EXPORT_SCALES.flatMap((first) =>
    EXPORT_SCALES.map((second) => first / second),
  );
  return [...new Set(exportRatios)]
    .map((exportRatio) => exportRatio * widthRatio)
    .filter((scale) => scale > FRAME_RATIO_RANGE.min && scale < FRAME_RATIO_RANGE.max)
    .filter((scale) => Math.abs(scale - 1) > 0.004);
}

/** Word-sized samples of the source. */
function listProbes({ source }: ImagePair): Rect[] {
  const { w, h } = PROBE_SIZE;
  return sampleEvenly(source.keypoints, PROBE_COUNT).map(({ x, y }) => ({
    x: x - w / 2,
    y: y - h / 2,
    w,
    h,
  }));
}

/** The fraction of the probes that the target has. */
function measureAgreement(pair: ImagePair): number {
  const scores = listProbes(pair).map((probe) => {
    const keypoints = listKeypointsIn(pair.source, probe);
    const [offset] = voteForOffsets(pair, keypoints, 1);
    return offset ? sumPatchScores(pair, keypoints, offset) / keypoints.length : 0;
  });
  return sumValues(scores) / PROBE_COUNT;
}

/** The median scale at which the target shows the probes. */
function estimateScale(pair: ImagePair): number | undefined {
  const scales = listProbes(pair).flatMap(
    (probe) => listResizedMatches(pair, probe)[0]?.scale ?? [],
  );
  return scales.sort((first, second) => first - second)[scales.length >> 1];
}

function scaleSource({ source, target }: ImagePair, scale: number): ImagePair {
  const area = { x: 0, y: 0, w: source.width, h: source.height };
  return { source: computeFeatureMap(resampleArea(source.original, area, scale)), target };
}

function selectBetterPair(first: ImagePair, second: ImagePair): ImagePair {
  return measureAgreement(second) > measureAgreement(first) ? second : first;
}

export function createEqualWidthPair(source: RgbImage, target: RgbImage): ImagePair {
  return {
    source: computeFeatureMap(computeLuminance(source)),
    target: computeFeatureMap(computeLuminance(target)),
  };
}

/** Brings both images to the same pixels per point, which their widths alone do not tell. */
export function createImagePair({ source, target, widthRatio }: DecodedPair): ImagePair {
  const equalWidthPair = createEqualWidthPair(source, target);
  const pair = listFrameScales(widthRatio)
    .map((scale) => scaleSource(equalWidthPair, scale))
    .reduce(selectBetterPair, equalWidthPair);
  if (measureAgreement(pair) >= SUFFICIENT_AGREEMENT) return pair;
  const scale = estimateScale(equalWidthPair);
  return scale ? selectBetterPair(pair, scaleSource(equalWidthPair, scale)) : pair;
}
