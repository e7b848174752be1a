import { ArrowLeftRight, LayoutGrid, RotateCcw, X, type IconNode } from "lucide";
import type { GetImageUrl } from "../stage/picture";
import { createButton, createElement } from "../ui/dom";
import { createIconButton } from "../ui/icon-button";
import { createScreenList, type ScreenList } from "../viewer/screen-list.lazy";
import type { Viewer } from "../viewer/viewer";
import "./phone-menu.css";

let screenList: ScreenList | undefined;

/** Opens a bottom sheet that closes on its backdrop and on any of its buttons. */
function showSheet(parent: HTMLElement, title: string, content: HTMLElement): HTMLDialogElement {
  const header = createElement(
    "header",
    {},
    createElement("h2", { class: "ellipsis" }, title),
    createIconButton("Close", X, () => sheet.close()),
  );
  const body = createElement("div", { tabindex: "-1", autofocus: "" }, header, content);
  const sheet = createElement("dialog", { class: "link-sheet", "aria-label": title }, body);
  sheet.addEventListener("click", (event) => {
    const isOnButton = event.composedPath().some((node) => node instanceof HTMLButtonElement);
    if (event.target === sheet || isOnButton) sheet.close();
  });
  sheet.addEventListener("close", () => sheet.remove());
  parent.appendChild(sheet).showModal();
  return sheet;
}

function showScreenList({ engine, element }: Viewer, getImageUrl: GetImageUrl): void {
  screenList ??= createScreenList(engine, getImageUrl);
  showSheet(element, "Screens", screenList.element).addEventListener("close", screenList.toggle);
  screenList.toggle();
}

function createItem(label: string, icon: IconNode, onPress: () => void): HTMLElement {
  return createButton({ label, icon, variant: "ghost", onPress });
}

export function showPhoneMenu(
  viewer: Viewer,
  getImageUrl: GetImageUrl,
  menuButton: HTMLElement,
  commentItem?: HTMLElement,
): void {
  const items = createElement(
    "div",
    { class: "menu-items" },
    commentItem ?? "",
    createItem("Restart", RotateCcw, viewer.engine.restart),
    createItem("Screens", LayoutGrid, () => showScreenList(viewer, getImageUrl)),
    createItem("Move the tab to the other side", ArrowLeftRight, () =>
      menuButton.classList.toggle("on-left"),
    ),
  );
  showSheet(viewer.element, viewer.title.textContent ?? "", items);
}
