export type KeyActions = Record<string, () => void>;

/** Props that map keys to actions on a focused view. Phones use accessibility actions instead. */
export function createKeyProps(_actions: KeyActions): object {
  return {};
}
