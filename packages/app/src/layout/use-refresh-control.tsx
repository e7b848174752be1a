import { useState, type ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useStore } from "zustand";
import { useClient } from "@/data/account";
import { showErrorToast } from "@/ui/overlays/toast";
import { themeStore } from "@/ui/theme/preference";
import { THEMES } from "@/ui/theme/tokens";

/** The `refreshControl` of a list that the server fills. A pull also sends what is queued. */
export function useRefreshControl(): ReactElement<RefreshControlProps> | undefined {
  const client = useClient();
  const { colors } = THEMES[useStore(themeStore, (state) => state.themeName)];
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQueries(): Promise<void> {
    setIsRefreshing(true);
    client.reconnect();
    await client.queryClient
      .refetchQueries({ type: "active" }, { throwOnError: true, cancelRefetch: false })
      .catch(showErrorToast);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshQueries}
      tintColor={colors.muted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}
