import { v4 as generateId } from "uuid";

const KEY_PREFIX = "taptrail.visitor.";

/** Holds the values for as long as the page lives, where site data is blocked or full. */
const memoryValues = new Map<string, string>();

/** Empty for a key that has no value. */
export function readVisitorValue(key: string): string {
  try {
    return memoryValues.get(key) ?? localStorage.getItem(KEY_PREFIX + key) ?? "";
  } catch {
    return "";
  }
}

/** An empty `value` deletes the key. */
export function writeVisitorValue(key: string, value: string): void {
  try {
    if (value === "") localStorage.removeItem(KEY_PREFIX + key);
    else localStorage.setItem(KEY_PREFIX + key, value);
    memoryValues.delete(key);
  } catch {
    memoryValues.set(key, value);
  }
}

/** The key is created with the first comment, so a visitor who only plays leaves nothing behind. */
export function ensureVisitorKey(): void {
  if (!readVisitorValue("key")) writeVisitorValue("key", generateId());
}
