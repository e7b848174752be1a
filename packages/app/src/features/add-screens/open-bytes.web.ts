import { openBlob } from "./open-asset.web";

/** A URI that an image view can show until `signal` aborts. */
export function openBytesUri(bytes: Uint8Array<ArrayBuffer>, signal: AbortSignal): Promise<string> {
  return openBlob(new Blob([bytes]), "").openUri(signal);
}
