import type { PickedFile, PickerAsset } from "./picked-file";

export function openBlob(blob: Blob, name: string): PickedFile {
  return {
    name,
    size: blob.size,
    readBytes: async () => new Uint8Array(await blob.arrayBuffer()),
    async openUri(signal) {
      const objectUrl = URL.createObjectURL(blob);
      signal.addEventListener("abort", () => URL.revokeObjectURL(objectUrl));
      return objectUrl;
    },
  };
}

export function openAsset({ uri, file }: PickerAsset, name: string): PickedFile {
  URL.revokeObjectURL(uri);
  if (!file) throw new Error("The picker returned an asset without `file`");
  return openBlob(file, name);
}
