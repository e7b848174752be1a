import { Directory, File, Paths } from "expo-file-system";

/**
 * The location for a new export, among the account's files so that wiping them removes it. The
 * previous export is deleted only now, because the receiving app may read it long after sharing.
 */
export function prepareExportFile(storageName: string, fileName: string): File {
  const directory = new Directory(Paths.document, storageName, "exports");
  if (directory.exists) directory.delete();
  directory.create({ intermediates: true });
  return new File(directory, fileName);
}
