import { File, Paths } from "expo-file-system";
import { generateId } from "@/platform/generate-id";

/** A URI that an image view can show until `signal` aborts. */
export function openBytesUri(bytes: Uint8Array<ArrayBuffer>, signal: AbortSignal): Promise<string> {
  const file = new File(Paths.cache, generateId());
  file.create();
  file.write(bytes);
  signal.addEventListener("abort", () => file.delete());
  return Promise.resolve(file.uri);
}
