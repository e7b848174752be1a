import { zipSync } from "fflate";

/** The files of a folder or a ZIP that an import reads. */
export const API_FILE_NAME_PATTERN = /\.(?:json|ya?ml|postman_collection|postman_environment)$/i;

/** True when a `$ref` in the file names another file. */
export function refersToOtherFiles(bytes: Uint8Array): boolean {
  return /\$ref["']?\s*:\s*["']?[^#\s"']/.test(new TextDecoder().decode(bytes));
}

/** Packs files that must be read together into one upload. */
export function packFiles(bytesByPath: Record<string, Uint8Array>): Uint8Array<ArrayBuffer> {
  return zipSync(bytesByPath, { level: 0 });
}
