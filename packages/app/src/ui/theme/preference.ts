import { useLayoutEffect } from "react";
import { Appearance } from "react-native";
import { createStore, useStore } from "zustand";
import { overrideColorScheme } from "@/platform/color-scheme";
import { preferenceStore } from "@/platform/preference-store";

/** public/theme.js reads this key before the first paint. */
const THEME_KEY = "taptrail.theme";

type ThemeName = "light" | "dark";
export type ThemePreference = ThemeName | "system";

interface ThemeSettings {
  preference: ThemePreference;
  isDarkForced: boolean;
}

interface ThemeState extends ThemeSettings {
  themeName: ThemeName;
}

function readPreference(): ThemePreference {
  const value = preferenceStore.getItem(THEME_KEY);
  return value === "light" || value === "dark" ? value : "system";
}

function resolveTheme({ preference, isDarkForced }: ThemeSettings): ThemeState {
  const systemThemeName = Appearance.getColorScheme() === "dark" ? "dark" : "light";
  const preferredThemeName = preference === "system" ? systemThemeName : preference;
  return { preference, isDarkForced, themeName: isDarkForced ? "dark" : preferredThemeName };
}

function applyPreference(settings: ThemeSettings): ThemeState {
  overrideColorScheme(settings.preference === "system" ? "unspecified" : settings.preference);
  return resolveTheme(settings);
}

export const themeStore = createStore<ThemeState>(() =>
  applyPreference({ preference: readPreference(), isDarkForced: false }),
);

Appearance.addChangeListener(() => themeStore.setState(resolveTheme));

function setDarkForced(isDarkForced: boolean): void {
  themeStore.setState((state) => resolveTheme({ ...state, isDarkForced }));
}

/** Shows the whole app in the dark theme while `isEnabled`, whatever the preference. */
export function useForcedDarkTheme(isEnabled: boolean): void {
  useLayoutEffect(() => {
    if (!isEnabled) return;
    setDarkForced(true);
    return () => setDarkForced(false);
  }, [isEnabled]);
}

function setThemePreference(preference: ThemePreference): void {
  themeStore.setState(applyPreference({ ...themeStore.getState(), preference }));
  preferenceStore.setItem(THEME_KEY, preference);
}

export function useThemePreference(): [ThemePreference, (preference: ThemePreference) => void] {
  return [useStore(themeStore, (state) => state.preference), setThemePreference];
}
