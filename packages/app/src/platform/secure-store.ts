import { deleteItemAsync, getItem, setItem } from "expo-secure-store";
import type { SettingsStore } from "@/data/services";

export const secureStore: SettingsStore = {
  getItem,
  setItem,
  removeItem: (key) => void deleteItemAsync(key),
};
