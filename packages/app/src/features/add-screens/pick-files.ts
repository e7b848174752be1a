import { getDocumentAsync } from "expo-document-picker";
import {
  launchImageLibraryAsync,
  type ImagePickerAsset,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";
import { openAsset } from "./open-asset";
import type { PickedFile } from "./picked-file";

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
  return fileName && !uri.endsWith(`/${fileName}`) ? fileName : "";
}

/** Resolves with no files when the user cancels. The system's picker needs no permission. */
export async function pickGalleryImages({ multiple }: PickOptions): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ["images"],
    allowsMultipleSelection: multiple,
    quality: 1,
    // Otherwise iOS hands over HEIC.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return (assets ?? []).map((asset) => openAsset(asset, getOriginalName(asset)));
}
