/** A file from a picker, a drop or the clipboard. */
export interface PickedFile {
  /** A path such as "Cart/Empty.png" inside a directory or a ZIP. Empty for a pasted picture. */
  name: string;
  size: number;
  readBytes(): Promise<Uint8Array<ArrayBuffer>>;
  /** A URI that an image view can show until `signal` aborts. */
  openUri(signal: AbortSignal): Promise<string>;
}

/** What Expo's pickers return for one file. Browsers add the `file` itself. */
export interface PickerAsset {
  uri: string;
  mimeType?: string | null;
  file?: Blob;
}
