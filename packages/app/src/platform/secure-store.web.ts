import type { SettingsStore } from "@/data/services";

/** Browsers have no keychain. The server's CSP keeps foreign scripts away from localStorage. */
export const secureStore: SettingsStore = {
  getItem: (key) => localStorage.getItem(key),
  setItem: (key, value) => localStorage.setItem(key, value),
  removeItem: (key) => localStorage.removeItem(key),
  watchItem(key, onChange) {
    window.addEventListener("storage", (event) => {
      // A null key means that the whole store was cleared.
      if (event.key === key || event.key === null) onChange();
    });
  },
};
