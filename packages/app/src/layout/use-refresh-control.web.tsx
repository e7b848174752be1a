import type { ReactElement } from "react";
import type { RefreshControlProps } from "react-native";

/** react-native-web's RefreshControl has no gesture, and a browser has its own reload. */
export function useRefreshControl(): ReactElement<RefreshControlProps> | undefined {
  return undefined;
}
