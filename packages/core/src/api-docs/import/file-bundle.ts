/** The files of a folder or a ZIP that an import reads. */
export const API_FILE_NAME_PATTERN = /\.(?:json|ya?ml|postman_collection|postman_environment)$/i;

/** True when a `$ref` in the file names another file. */
export function refersToOtherFiles(bytes: Uint8Array): boolean {
  return /\$ref["']?\s*:\s*["']?[^#\s"']/.test(new TextDecoder().decode(bytes));
}
