import { shareAsync } from "expo-sharing";

export const CAN_SHARE_URL: boolean = "share" in navigator;

export async function shareUrl(url: string, title: string): Promise<void> {
  try {
    await shareAsync(url, { dialogTitle: title });
  } catch (error) {
    const isDismissed = error instanceof DOMException && error.name === "AbortError";
    if (!isDismissed) throw error;
  }
}
