import type { PickedFile } from "@/features/add-screens/picked-file";
import type { UploadForm } from "./upload-form";

export async function createUploadForm(file: PickedFile): Promise<UploadForm> {
  const form = new FormData();
  form.append("file", new Blob([await file.readBytes()]));
  return { form };
}
