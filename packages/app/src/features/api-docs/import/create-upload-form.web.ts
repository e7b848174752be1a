import type { ImportFile } from "./bundle-files";
import type { UploadForm } from "./upload-form";

export async function createUploadForm(file: ImportFile): Promise<UploadForm> {
  const form = new FormData();
  form.append("file", new Blob([await file.readBytes()]));
  return { form };
}
