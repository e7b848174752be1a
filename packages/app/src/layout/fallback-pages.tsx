import { reloadAppAsync } from "expo";
import { router } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/ui/controls/button";
import { EmptyState } from "@/ui/states";
import { useDocumentTitle } from "./use-document-title";

export function HomeButton(): ReactNode {
  return <Button label="Go to your projects" onPress={() => router.replace("/")} />;
}

function ErrorPage({ children }: { children?: ReactNode }): ReactNode {
  return (
    <View role="main" style={styles.page}>
      <EmptyState
        icon={CircleAlert}
        title="Something went wrong"
        description="This page couldn't be shown. Check your connection, then reload Taptrail."
      >
        {children}
        <Button variant="primary" label="Reload" onPress={reloadAppAsync} />
      </EmptyState>
    </View>
  );
}

/** Replaces one page that failed to load or render. Navigation and syncing go on. */
export function PageErrorBoundary(): ReactNode {
  return (
    <ErrorPage>
      <HomeButton />
    </ErrorPage>
  );
}

/** Replaces the whole app, so it can use no provider and no navigator. */
export function AppErrorBoundary(): ReactNode {
  return <ErrorPage />;
}

export function NotFoundPage(): ReactNode {
  useDocumentTitle("Page not found");
  return (
    <View role="main" style={styles.page}>
      <EmptyState
        icon={SearchX}
        title="Page not found"
        description="There is nothing at this address. Check the link, or start again from your projects."
      >
        <HomeButton />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  page: { flex: 1, backgroundColor: theme.colors.page },
}));
