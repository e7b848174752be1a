import type { PickerAsset } from "./picked-file";

export function openAsset({ uri, file }: PickerAsset): Blob {
  URL.revokeObjectURL(uri);
  if (!file) throw new Error("The picker returned an asset without `file`");
  return file;
}
