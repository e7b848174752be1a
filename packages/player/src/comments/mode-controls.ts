import { List, MessageCircle } from "lucide";
import { createButton, createElement, createIcon } from "../ui/dom";
import { createIconButton } from "../ui/icon-button";
import type { Viewer } from "../viewer/viewer";
import type { CommentState } from "./comment-client";
import { createSegmentedControl } from "./segmented-control";
import { AUDIENCE_NOTE, PRESS_VERB } from "./thread-panel";

interface ModeActions {
  onModeChange(isCommenting: boolean): void;
  onOpenList(): void;
}

interface ModeControls {
  menuItem: HTMLElement;
  render(state: CommentState, isCommenting: boolean): void;
}

/** The switch in a wide window's toolbar; on a phone, a menu item and a bar below the prototype. */
export function mountModeControls(
  viewer: Viewer,
  { onModeChange, onOpenList }: ModeActions,
): ModeControls {
  const modeSwitch = createSegmentedControl("Mode", onModeChange);
  const menuItem = createButton({ label: "", variant: "ghost", onPress: () => onModeChange(true) });
  const phoneBar = createElement(
    "footer",
    { class: "comment-bar phone-only" },
    createElement(
      "p",
      {},
      `${PRESS_VERB} a spot to comment`,
      createElement("span", { class: "comment-meta" }, AUDIENCE_NOTE),
    ),
    createIconButton("All comments", List, onOpenList),
    createButton({ label: "Play", onPress: () => onModeChange(false) }),
  );
  viewer.title.after(modeSwitch.element);
  viewer.element.append(phoneBar);

  function render({ status, threads }: CommentState, isCommenting: boolean): void {
    const openCount = threads.filter((thread) => !thread.isResolved).length;
    const label = openCount > 0 ? `Comment · ${openCount}` : "Comment";
    modeSwitch.render(["Play", label], isCommenting);
    menuItem.replaceChildren(createIcon(MessageCircle), label);
    modeSwitch.element.hidden = status === "disabled";
    menuItem.hidden = status === "disabled";
    phoneBar.hidden = !isCommenting;
    viewer.element.classList.toggle("commenting", isCommenting);
  }

  return { menuItem, render };
}
