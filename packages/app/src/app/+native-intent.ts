/** expo-sharing opens this URL when another app shares something with this one. */
const INCOMING_SHARE_URL = "taptrail://expo-sharing";

export function redirectSystemPath({ path }: { path: string }): string {
  return path.startsWith(INCOMING_SHARE_URL) ? "/org/shared-images" : path;
}
