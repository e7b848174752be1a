import { createKeyProps } from "../controls/key-handler";

function moveFocus(offset: number): void {
  const items = [
    ...document.querySelectorAll<HTMLElement>(
      '[role="menu"] [role="menuitem"]:not([aria-disabled="true"])',
    ),
  ];
  const index = items.findIndex((item) => item === document.activeElement);
  items.at((index === -1 && offset < 0 ? -1 : index + offset) % items.length)?.focus();
}

/** Focuses the menu when it opens, and moves between its items with the arrow keys. */
export const MENU_KEY_PROPS: object = {
  tabIndex: -1,
  // Deferred, so that the Modal first records the element to return focus to.
  ref: (menu: HTMLElement | null) =>
    void requestAnimationFrame(() => menu?.focus({ preventScroll: true })),
  ...createKeyProps({ ArrowDown: () => moveFocus(1), ArrowUp: () => moveFocus(-1) }),
};
