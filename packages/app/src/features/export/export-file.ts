import { Directory, File, Paths } from "expo-file-system";

/**
 * The location for a new export. The previous export is deleted only now, because the app that it
 * was shared with may read it after the share sheet has closed.
 */
export function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, "exports");
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName);
}
