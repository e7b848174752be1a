import { Storage } from "expo-sqlite/kv-store";
import type { SettingsStore } from "@/data/services";

/** Device-wide, non-secret preferences, such as the theme. */
export const preferenceStore: SettingsStore = {
  getItem: (key) => Storage.getItemSync(key),
  setItem: (key, value) => Storage.setItemSync(key, value),
  removeItem: (key) => void Storage.removeItemSync(key),
};
