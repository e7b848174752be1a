import { Platform, Share } from "react-native";

export const CAN_SHARE_URL: boolean = true;

/** expo-sharing takes only files on Android, whose share sheet reads a link from `message`. */
export async function shareUrl(url: string, title: string): Promise<void> {
  await Share.share(Platform.OS === "ios" ? { url, title } : { message: url, title });
}
