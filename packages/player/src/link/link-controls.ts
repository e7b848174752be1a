import type { ExtensibleEngine } from "@taptrail/core/play/engine";
import { listVisibleVisits } from "@taptrail/core/play/history";
import type { LinkComments } from "../comments/comments.lazy";
import type { GetImageUrl } from "../stage/picture";
import { createElement, createIcon } from "../ui/dom";
import type { Viewer } from "../viewer/viewer";
import "./link-controls.css";

/** Changing the address delays a frame, so it waits until the screen is painted. */
const ADDRESS_DELAY_MS = 50;

/** An overlay makes no sense alone, so the address names the screen beneath it. */
function bindScreenAddress(engine: ExtensibleEngine): void {
  function updateAddress(): void {
    const screenId = listVisibleVisits(engine.getHistory())[0]?.screenId;
    const search = screenId === engine.getPrototype().startScreenId ? "" : `?screen=${screenId}`;
    if (search !== location.search)
      history.replaceState(history.state, "", location.pathname + search);
  }

  engine.subscribe(({ type }) => type === "scene" && setTimeout(updateAddress, ADDRESS_DELAY_MS));
}

/** Adds what a link needs once it plays. Returns a function that loads or refreshes its comments. */
export function mountLinkControls(
  viewer: Viewer,
  linkPath: string,
  getImageUrl: GetImageUrl,
): () => Promise<void> {
  let comments: LinkComments | undefined;
  const menuButton = createElement(
    "button",
    { class: "menu-tab", "aria-label": "Menu" },
    createIcon([["path", { d: "M6 6h12M6 12h12M6 18h12" }]]),
  );
  menuButton.addEventListener("click", async () => {
    const { showPhoneMenu } = await import("./phone-menu.lazy");
    showPhoneMenu(viewer, getImageUrl, menuButton, comments?.menuItem);
  });
  viewer.element.append(menuButton);
  bindScreenAddress(viewer.engine);

  return async () => {
    const { mountComments } = await import("../comments/comments.lazy");
    comments ??= mountComments(viewer, linkPath);
    comments.refresh();
  };
}
