import { Redirect } from "expo-router";
import type { ReactNode } from "react";

/** Other apps share only with the phone app. */
export function SharedImagesPage(): ReactNode {
  return <Redirect href="/" />;
}
