export interface KeyPress {
  key: string;
  code: string;
  ctrlKey: boolean;
  metaKey: boolean;
  altKey: boolean;
  shiftKey: boolean;
}

const KEY_LABELS: Record<string, string> = {
  mod: "Ctrl",
  escape: "Esc",
  delete: "Del",
  pageup: "PgUp",
  pagedown: "PgDn",
  arrowleft: "←",
  arrowright: "→",
  arrowup: "↑",
  arrowdown: "↓",
};

const APPLE_KEY_LABELS: Record<string, string> = {
  ...KEY_LABELS,
  mod: "⌘",
  alt: "⌥",
  shift: "⇧",
  backspace: "⌫",
};

/** "mod++" gives "mod" and "+". */
function splitShortcut(shortcut: string): string[] {
  return shortcut.split(/\+(?!$)/);
}

/** On a non-Latin layout, or with Option held, a letter is named by its physical key. */
function getKeyName({ key, code }: KeyPress): string {
  const physicalLetter = /^Key([A-Z])$/.exec(code)?.[1];
  if (key === " ") return "space";
  return (physicalLetter && !/^[!-~]$/.test(key) ? physicalLetter : key).toLowerCase();
}

export function matchesShortcut(shortcut: string, press: KeyPress, isApple: boolean): boolean {
  const parts = splitShortcut(shortcut);
  const key = parts.at(-1) ?? "";
  // Whether a symbol such as "?" needs Shift depends on the keyboard layout.
  const isSymbol = /^[^a-z\d]$/.test(key);
  const [isModDown, isOtherModDown] = isApple
    ? [press.metaKey, press.ctrlKey]
    : [press.ctrlKey, press.metaKey];
  return (
    (getKeyName(press) === key || press.code === `Digit${key}`) &&
    !isOtherModDown &&
    isModDown === parts.includes("mod") &&
    press.altKey === parts.includes("alt") &&
    (isSymbol || press.shiftKey === parts.includes("shift"))
  );
}

/** The labels of the keys in `shortcut`, such as ["Ctrl", "Shift", "Z"]. */
export function listKeyLabels(shortcut: string, isApple: boolean): string[] {
  const labels = isApple ? APPLE_KEY_LABELS : KEY_LABELS;
  return splitShortcut(shortcut).map(
    (part) => labels[part] ?? part.charAt(0).toUpperCase() + part.slice(1),
  );
}

/** The key labels of each alternative. Arrow keys with the same modifiers join into one. */
export function listAlternativeKeyLabels(shortcuts: string[], isApple: boolean): string[][] {
  const labelsByPattern = new Map<string, string[]>();
  for (const shortcut of shortcuts) {
    const pattern = shortcut.replace(/arrow\w+$/, "arrow");
    const labels = [...(labelsByPattern.get(pattern) ?? []), ...listKeyLabels(shortcut, isApple)];
    labelsByPattern.set(pattern, [...new Set(labels)]);
  }
  return [...labelsByPattern.values()];
}
