import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { createContext, use, type ReactNode } from "react";
import { useStore } from "zustand";
import { PageErrorBoundary } from "@/layout/fallback-pages";
import { useIsCompact } from "@/ui/density";
import { themeStore } from "@/ui/theme/preference";
import { THEMES } from "@/ui/theme/tokens";
import { useTapShield } from "@/ui/use-tap-shield";
import { PAGE_PRESENTATION, PageLayer } from "./page-layer";

/** The focused page, and the two that Back leads to. */
const MOUNTED_PAGE_COUNT = 3;

/** Pages that the drawer or a tab opens, which are not details of the page below them. */
const PEER_ROUTE_PATTERN = /(^settings|\[orgId]|\/(activity|members|flow|tests|api))(\/index)?$/;

/** The navigator needs its own background, or dark mode flashes white. */
const NAVIGATION_THEMES = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: THEMES.light.colors.page },
  },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: THEMES.dark.colors.page } },
};

const StackRoutesContext = createContext<readonly { key: string }[]>([]);

/** Keeps a page's history entry, but unmounts the page while it is deep in the stack. */
function StackPage({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactNode {
  const routes = use(StackRoutesContext);
  const depth = routes.length - 1 - routes.findIndex(({ key }) => key === routeKey);
  useTapShield(routes.at(-1)?.key);
  return depth < MOUNTED_PAGE_COUNT && <PageLayer isCovered={depth > 0}>{children}</PageLayer>;
}

/** Pages draw their own header, and in the wide layout their own sidebar, which must not slide. */
export function PageStack(): ReactNode {
  const isCompact = useIsCompact();
  const themeName = useStore(themeStore, (state) => state.themeName);
  return (
    <ThemeProvider value={NAVIGATION_THEMES[themeName]}>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          presentation: PAGE_PRESENTATION,
          animation: isCompact && !PEER_ROUTE_PATTERN.test(route.name) ? "default" : "none",
          // A replaced page leaves with its own animation, so that a change of tab has none.
          animationTypeForReplace: "pop",
          // iOS 26 swipes back from anywhere, which competes with the flow map and the timeline.
          fullScreenGestureEnabled: false,
        })}
        layout={({ state, children }) => (
          <StackRoutesContext value={state.routes}>{children}</StackRoutesContext>
        )}
        screenLayout={({ route, children }) => (
          <StackPage routeKey={route.key}>{children}</StackPage>
        )}
        unstable_screenErrorBoundary={PageErrorBoundary}
      />
    </ThemeProvider>
  );
}
