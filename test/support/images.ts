import { LIMITS } from "@taptrail/protocol/limits";
import { uploadMediaRoute, type UploadedImage } from "@taptrail/protocol/routes/media";
import sharp from "sharp";
import type { TestMember } from "./accounts";
import { sendEdits } from "./content";
import { buildCreate } from "./edits";

export interface TestImage {
  width?: number;
  height?: number;
  /** Any CSS colour; "none" leaves the background transparent. */
  color?: string;
  /** SVG elements drawn over the background, in image pixels. */
  shapes?: string;
  format?: "png" | "jpeg";
}

export function renderImage({
  width = 390,
  height = 844,
  color = "#dbeafe",
  shapes = "",
  format = "png",
}: TestImage = {}) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="${color}"/>${shapes}</svg>`;
  return sharp(Buffer.from(svg)).toFormat(format).toBuffer();
}

export function buildUploadForm(fields: Record<string, string>, bytes, fileName = "screen.png") {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append("file", new Blob([bytes]), fileName);
  return form;
}

/** Uploads the bytes of a PNG or JPG, or an image rendered from a description. */
export async function uploadImage(member: TestMember, image: TestImage | Buffer = {}) {
  const bytes = Buffer.isBuffer(image) ? image : await renderImage(image);
  const options = {
    rawBody: buildUploadForm({ orgId: member.orgId }, bytes),
    timeoutMs: LIMITS.uploadTimeoutMs,
  };
  return (await member.backend.call(uploadMediaRoute, {}, options)) as UploadedImage;
}

/** Uploads `image` and creates a screen with it and the other `fields`. */
export async function addScreen(
  member: TestMember,
  projectId: string,
  { image, ...fields }: { image?: TestImage | Buffer; [field: string]: unknown } = {},
) {
  const uploadedImage = await uploadImage(member, image);
  const edit = buildCreate("screen", { projectId, name: "Screen", ...uploadedImage, ...fields });
  await sendEdits(member, projectId, [edit]);
  return { id: edit.id, ...uploadedImage };
}

/** POST /media as a raw call that resolves for every status. */
export function postImage(member: TestMember, bytes, { fileName = "screen.png", ...fields } = {}) {
  const form = buildUploadForm({ orgId: member.orgId, ...fields }, bytes, fileName);
  return member.request("POST", "/media", form);
}

export async function fetchRendition(member: TestMember, imageKey: string, name = "tile-0") {
  return (await member.request("GET", `/media/${imageKey}/renditions/${name}`)).bytes;
}

/** The RGBA value of one pixel of an encoded image. */
export async function readPixel(bytes: Buffer, left: number, top: number) {
  const pixel = sharp(bytes).extract({ left, top, width: 1, height: 1 });
  return [...(await pixel.ensureAlpha().raw().toBuffer())];
}

/** The largest difference in any channel of `expected`. */
export function getColorDistance(actual: number[], expected: number[]) {
  return Math.max(...expected.map((value, channel) => Math.abs(value - actual[channel])));
}
