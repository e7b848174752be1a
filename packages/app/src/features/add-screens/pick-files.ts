import { getDocumentAsync } from "expo-document-picker";
import {
  launchImageLibraryAsync,
  type ImagePickerAsset,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";
import { Platform } from "react-native";
import { openAsset } from "./open-asset";
import type { PickedFile } from "./picked-file";

/** Android's photo picker names a file after its row in the media store, as in "1000000034.png". */
const MEDIA_ID_NAME_PATTERN = /^[1-9]\d*\.\w+$/;

interface PickOptions {
  multiple: boolean;
}

/** Resolves with no files when the user cancels. `types` are media types. */
export async function pickDocuments({
  types,
  multiple,
}: PickOptions & { types: string[] }): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: types, multiple, base64: false });
  return (assets ?? []).map((asset) => openAsset(asset, asset.name));
}

/** Where the gallery gives no name, Android reports the random name of the picker's own copy. */
function getOriginalName({ uri, fileName }: ImagePickerAsset): string {
  if (!fileName || uri.endsWith(`/${fileName}`)) return "";
  return Platform.OS === "android" && MEDIA_ID_NAME_PATTERN.test(fileName) ? "" : fileName;
}

/** Resolves with no files when the user cancels. The system's picker needs no permission. */
export async function pickGalleryImages({ multiple }: PickOptions): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ["images"],
    allowsMultipleSelection: multiple,
    // Images with no name become screens in the order of selection.
    orderedSelection: true,
    quality: 1,
    // Otherwise iOS hands over HEIC.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return (assets ?? []).map((asset) => openAsset(asset, getOriginalName(asset)));
}
