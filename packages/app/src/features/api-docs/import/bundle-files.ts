import {
  API_FILE_NAME_PATTERN,
  refersToOtherFiles,
} from "@taptrail/core/api-docs/import/file-bundle";
import { formatCount } from "@taptrail/core/text/format";
import { IMPORT_LIMITS } from "@taptrail/protocol/routes/api-docs";
import type { PickedFile } from "@/features/add-screens/picked-file";
import { loadZipModule } from "@/platform/deferred-zip";

export type ImportFile = Omit<PickedFile, "openUri">;

/** The uploads for `files`: one ZIP for a folder or for files that refer to each other, else one each. */
export async function bundleFiles(files: readonly ImportFile[]): Promise<readonly ImportFile[]> {
  const apiFiles = files.filter(({ name }) => API_FILE_NAME_PATTERN.test(name));
  const directoryName = files.find(({ name }) => name.includes("/"))?.name.split("/")[0];
  const size = apiFiles.reduce((byteCount, file) => byteCount + file.size, 0);
  const readEntries = (): Promise<[string, Uint8Array][]> =>
    Promise.all(apiFiles.map(async (file) => [file.name, await file.readBytes()]));

  const mayBeSplit = apiFiles.length > 1 && size <= IMPORT_LIMITS.fileBytes;
  const isBundle =
    directoryName !== undefined ||
    (mayBeSplit && (await readEntries()).some(([, bytes]) => refersToOtherFiles(bytes)));
  if (!isBundle) return files;
  const bundle: ImportFile = {
    name: directoryName ?? formatCount(apiFiles.length, "file"),
    size,
    async readBytes() {
      const { packFiles } = await loadZipModule();
      return packFiles(Object.fromEntries(await readEntries()));
    },
  };
  return [bundle, ...files.filter((file) => !apiFiles.includes(file) && !file.name.includes("/"))];
}
