import { router } from "expo-router";

/** Pops the stack. A page that was opened by its URL has nothing below it, and goes to `parentHref`. */
export function goBack(parentHref: string): void {
  if (router.canGoBack()) router.back();
  else router.replace(parentHref);
}
