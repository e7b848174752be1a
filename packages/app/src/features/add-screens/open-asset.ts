import { File } from "expo-file-system";
import type { PickerAsset } from "./picked-file";

export function openAsset({ uri }: PickerAsset): Blob {
  return new File(uri);
}
