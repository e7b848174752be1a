import * as zipArchive from "@taptrail/core/images/zip-archive";

export async function loadZipModule(): Promise<typeof zipArchive> {
  return zipArchive;
}
