const items = new Map<string, string>();

export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 6;
export const getItem = (key) => items.get(key) ?? null;
export const setItem = (key, value) => void items.set(key, value);
export const deleteItemAsync = async (key) => void items.delete(key);
