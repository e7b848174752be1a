import type { Thread } from "@taptrail/protocol/comments";
import { X } from "lucide";
import { createPicture } from "../stage/picture";
import { createElement } from "../ui/dom";
import { createIconButton } from "../ui/icon-button";
import { createPinHead, positionPin } from "./pins";

const TITLE = "The image this was written on";
const DIALOG_WIDTHS = { portrait: 400, landscape: 960 };

/** Opens a dialog in `parent` with the image that `thread` was written on, scrolled to its pin. */
export function showEarlierImage(parent: HTMLElement, linkPath: string, thread: Thread): void {
  const image = thread.earlierImage;
  if (!image) return;
  const picture = createPicture(
    image,
    (_key, name) => `${linkPath}/comments/${thread.id}/media/${name}`,
  );
  const pin = createElement("div", { class: "pin" }, createPinHead(thread));
  const scroller = createElement("div", { tabindex: "0" }, picture.element, pin);
  const closeButton = createIconButton("Close", X, () => dialog.close());
  const header = createElement("header", {}, createElement("h2", {}, TITLE), closeButton);
  const dialog = createElement(
    "dialog",
    { class: "earlier-image", "aria-label": TITLE },
    header,
    scroller,
  );
  dialog.style.width = `${DIALOG_WIDTHS[image.width > image.height ? "landscape" : "portrait"]}px`;
  const loadTiles = (): void => {
    const { height } = picture.element.getBoundingClientRect();
    void picture.showRange({ y: scroller.scrollTop / height, h: scroller.clientHeight / height });
  };
  // Runs once the dialog is open, and again when a rotation changes its width.
  const resizeObserver = new ResizeObserver(() => {
    const { width, height } = picture.element.getBoundingClientRect();
    positionPin(pin, { x: image.x * width, y: image.y * height }, width);
    scroller.scrollTop = image.y * height - scroller.clientHeight / 2;
    loadTiles();
  });
  resizeObserver.observe(picture.element);
  scroller.addEventListener("scroll", loadTiles);
  dialog.addEventListener("close", () => {
    resizeObserver.disconnect();
    dialog.remove();
  });
  parent.appendChild(dialog).showModal();
}
