export { encodePixels, readPixels } from "@taptrail/core/play/browser/read-pixels";
