import { randomUUID } from "node:crypto";
import { File, Paths } from "expo-file-system";

let nextAssets = null;

export function createCacheFile(content: string | Uint8Array) {
  const file = new File(Paths.cache, randomUUID());
  file.create();
  file.write(content);
  return file;
}

/** Sets what the user chooses in the next gallery or document picker. Without it, they cancel. */
export function choosePickedFiles(
  files: { name: string | null; content: string | Uint8Array; mimeType?: string }[],
) {
  nextAssets = files.map(({ name, content, mimeType }) => {
    const file = createCacheFile(content);
    return { uri: file.uri, name, fileName: name, mimeType, size: file.size };
  });
}

export async function takePickerResult() {
  const assets = nextAssets;
  nextAssets = null;
  return { canceled: assets === null, assets };
}
