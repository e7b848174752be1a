import { File, Paths } from "expo-file-system";
import type { ImportFile } from "./bundle-files";
import { generateId } from "@/platform/generate-id";
import type { UploadForm } from "./upload-form";

/** React Native uploads a file part only from a URI, so the bytes go to a temporary file. */
export async function createUploadForm(file: ImportFile): Promise<UploadForm> {
  const temporaryFile = new File(Paths.cache, `import-${generateId()}`);
  temporaryFile.create();
  temporaryFile.write(await file.readBytes());
  const form = new FormData();
  form.append("file", {
    uri: temporaryFile.uri,
    name: temporaryFile.name,
    type: "application/octet-stream",
  });
  return { form, dispose: () => temporaryFile.delete() };
}
