export { decodePixels } from "@taptrail/core/play/browser/decode-pixels";
