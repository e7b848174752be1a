export type ImageFormat = "png" | "jpeg";

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

export const MAX_SIGNATURE_BYTES = PNG_SIGNATURE.length;

/** The format that the leading `bytes` of a file declare, or null for any other file. */
export function detectImageFormat(bytes: Uint8Array): ImageFormat | null {
  const startsWith = (signature: number[]): boolean =>
    signature.every((byte, index) => bytes[index] === byte);
  if (startsWith(PNG_SIGNATURE)) return "png";
  return startsWith(JPEG_SIGNATURE) ? "jpeg" : null;
}
