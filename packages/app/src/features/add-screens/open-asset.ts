import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { PickedFile, PickerAsset } from "./picked-file";

const HEIC_MEDIA_TYPE_PATTERN = /^image\/hei[cf]/;
const HEIC_EXTENSION_PATTERN = /\.hei[cf]$/i;
const JPEG_QUALITY = 0.92;

async function convertToJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync();
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    // Both hold the decoded bitmap until they are garbage collected.
    context.release();
    image.release();
  }
}

/** Converts on the first read, so that an import decodes one photo at a time and shows progress. */
function openHeicFile({ uri, size }: File, name: string): PickedFile {
  let conversion: Promise<string> | undefined;
  const getJpegUri = (): Promise<string> => (conversion ??= convertToJpeg(uri));
  return {
    name: name.replace(HEIC_EXTENSION_PATTERN, ".jpg"),
    size,
    readBytes: async () => new File(await getJpegUri()).bytes(),
    openUri: getJpegUri,
  };
}

export function openAsset({ uri, mimeType }: PickerAsset, name: string): PickedFile {
  const file = new File(uri);
  if (HEIC_MEDIA_TYPE_PATTERN.test(mimeType ?? "")) return openHeicFile(file, name);
  return { name, size: file.size, readBytes: () => file.bytes(), openUri: async () => uri };
}
