export const LISTBOX_PROPS: object = { role: "listbox" };

export function scrollIntoView(view: unknown): void {
  if (view instanceof HTMLElement) view.scrollIntoView({ block: "nearest" });
}
