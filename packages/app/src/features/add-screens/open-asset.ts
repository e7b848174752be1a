import { File } from "expo-file-system";
import type { PickedFile, PickerAsset } from "./picked-file";

export function openAsset({ uri }: PickerAsset, name: string): PickedFile {
  const file = new File(uri);
  return { name, size: file.size, readBytes: () => file.bytes(), openUri: async () => uri };
}
