import type { SettingsStore } from "@/data/services";

/** Browsers have no keychain. The server's CSP keeps foreign scripts away from localStorage. */
export const secureStore: SettingsStore = localStorage;
