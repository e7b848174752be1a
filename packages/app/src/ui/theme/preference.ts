import { Appearance } from "react-native";
import { createStore, useStore } from "zustand";
import { overrideColorScheme } from "@/platform/color-scheme";
import { preferenceStore } from "@/platform/preference-store";

/** public/theme.js reads this key before the first paint. */
const THEME_KEY = "taptrail.theme";

type ThemeName = "light" | "dark";
export type ThemePreference = ThemeName | "system";

interface ThemeState {
  preference: ThemePreference;
  themeName: ThemeName;
}

function readPreference(): ThemePreference {
  const value = preferenceStore.getItem(THEME_KEY);
  return value === "light" || value === "dark" ? value : "system";
}

function resolveTheme(preference: ThemePreference): ThemeState {
  const systemThemeName = Appearance.getColorScheme() === "dark" ? "dark" : "light";
  return { preference, themeName: preference === "system" ? systemThemeName : preference };
}

function applyPreference(preference: ThemePreference): ThemeState {
  overrideColorScheme(preference === "system" ? "unspecified" : preference);
  return resolveTheme(preference);
}

export const themeStore = createStore<ThemeState>(() => applyPreference(readPreference()));

Appearance.addChangeListener(() =>
  themeStore.setState(({ preference }) => resolveTheme(preference)),
);

function setThemePreference(preference: ThemePreference): void {
  themeStore.setState(applyPreference(preference));
  preferenceStore.setItem(THEME_KEY, preference);
}

export function useThemePreference(): [ThemePreference, (preference: ThemePreference) => void] {
  return [useStore(themeStore, (state) => state.preference), setThemePreference];
}
