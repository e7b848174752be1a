import {
  deleteItemAsync,
  getItem,
  setItem,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from "expo-secure-store";
import type { SettingsStore } from "@/data/services";

export const secureStore: SettingsStore = {
  getItem,
  // By default an iOS backup restores the session token onto another device.
  setItem: (key, value) =>
    setItem(key, value, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  removeItem: (key) => void deleteItemAsync(key),
};
