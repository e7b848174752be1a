import { createCacheFile } from "../support/picked-files";

/** A red image of 39 by 84 pixels. */
const JPEG_BYTES = Uint8Array.from(
  Buffer.from(
    "/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCABUACcDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAf/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFgEBAQEAAAAAAAAAAAAAAAAAAAYI/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AnQCOaRAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAf//Z",
    "base64",
  ),
);

export const SaveFormat = { JPEG: "jpeg" };

const renderedImage = {
  saveAsync: async () => ({ uri: createCacheFile(JPEG_BYTES).uri }),
  release() {},
};

export const ImageManipulator = {
  manipulate: () => ({ renderAsync: async () => renderedImage, release() {} }),
};
