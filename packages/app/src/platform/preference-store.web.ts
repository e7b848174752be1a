import type { SettingsStore } from "@/data/services";

export const preferenceStore: SettingsStore = localStorage;
