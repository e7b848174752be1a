/** A file from a picker, a drop or the clipboard. */
export interface PickedFile {
  /** Empty when the source gives none, as for a pasted picture. */
  name: string;
  size: number;
  readBytes(): Promise<Uint8Array<ArrayBuffer>>;
}

/** What Expo's pickers return for one file. Browsers add the `file` itself. */
export interface PickerAsset {
  uri: string;
  file?: Blob;
}

export function createPickedFile(name: string, blob: Blob): PickedFile {
  return { name, size: blob.size, readBytes: async () => new Uint8Array(await blob.arrayBuffer()) };
}
