import { NATIVE_SOCIAL_RETURN_URL, SOCIAL_RETURN_PATH } from "@taptrail/protocol/routes/auth";
import { router } from "expo-router";
import { openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";

/** Opens the provider in the system's browser sheet. Its response leads to SocialReturnPage. */
export async function openProvider(authorizationUrl: string): Promise<"redirected" | "cancelled"> {
  const result = await openAuthSessionAsync(authorizationUrl, NATIVE_SOCIAL_RETURN_URL);
  if (result.type !== "success") return "cancelled";
  // Android delivers the redirect as a deep link, which the router has already followed.
  if (Platform.OS === "ios") router.push(SOCIAL_RETURN_PATH + new URL(result.url).search);
  return "redirected";
}
