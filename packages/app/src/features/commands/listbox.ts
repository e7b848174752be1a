/** React Native has no listbox role. */
export const LISTBOX_PROPS: object = { role: "list" };

/** Only arrow keys move the palette's selection out of view, and a phone reports none. */
export function scrollIntoView(_view: unknown): void {}
