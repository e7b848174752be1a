import {
  getCommenterName,
  getLeadComment,
  groupThreadsByScreen,
  summarizeThread,
} from "@taptrail/core/comments/threads";
import type { PrototypeScreen } from "@taptrail/core/play/prototype";
import type { Thread } from "@taptrail/protocol/comments";
import { Plus, X } from "lucide";
import { createButton, createElement } from "../ui/dom";
import { createIconButton } from "../ui/icon-button";
import type { CommentState } from "./comment-client";
import { createPinHead } from "./pins";
import { createSegmentedControl } from "./segmented-control";

const PAGE_SIZE = 100;

export const PRESS_VERB = matchMedia("(pointer: coarse)").matches ? "Tap" : "Click";
export const AUDIENCE_NOTE = "Everyone with this link can read it.";

interface PanelActions {
  onFilter(showsResolved: boolean): void;
  onSelect(threadId: string): void;
  onAdd(): void;
  onClose(): void;
  onRetry(): void;
}

interface PanelState extends CommentState {
  screens: PrototypeScreen[];
  showsResolved: boolean;
  selectedId: string | undefined;
}

interface ThreadPanel {
  element: HTMLElement;
  render(state: PanelState): void;
}

function describeEmptyList({ status, showsResolved }: PanelState): string {
  if (status === "loading") return "Loading comments…";
  if (status === "failed") return "Couldn't load the comments. Check your connection.";
  return showsResolved ? "Comments that the team resolves appear here." : "No open comments.";
}

/** Every thread, grouped by screen: a column in a wide window, and a page of its own on a phone. */
export function createThreadPanel(actions: PanelActions): ThreadPanel {
  const filter = createSegmentedControl("Show", actions.onFilter);
  const closeButton = createIconButton("Close", X, actions.onClose);
  const addButton = createIconButton("Comment on this screen", Plus, actions.onAdd);
  const list = createElement("div", { class: "thread-list" });
  const element = createElement(
    "aside",
    { class: "thread-panel", "aria-label": "Comments" },
    createElement("header", {}, filter.element, addButton, closeButton),
    list,
    createElement(
      "p",
      { class: "comment-meta" },
      `${PRESS_VERB} anywhere on the screen to comment. ${AUDIENCE_NOTE}`,
    ),
  );
  let rowLimit = PAGE_SIZE;
  closeButton.classList.add("phone-only");

  function createRow(thread: Thread, isSelected: boolean): HTMLElement {
    const comment = getLeadComment(thread);
    const row = createElement(
      "button",
      { class: "thread-row", id: `thread-${thread.id}`, "aria-current": String(isSelected) },
      createPinHead(thread),
      createElement("bdi", { class: "ellipsis" }, getCommenterName(comment)),
      createElement("span", { class: "thread-excerpt", dir: "auto" }, comment.text),
      createElement("span", { class: "comment-meta" }, summarizeThread(thread, Date.now())),
    );
    row.addEventListener("click", () => actions.onSelect(thread.id));
    return row;
  }

  function render(state: PanelState): void {
    const { threads, screens, showsResolved, selectedId } = state;
    const resolvedCount = threads.filter((thread) => thread.isResolved).length;
    const hasCounts = state.status === "ready" || threads.length > 0;
    filter.render(
      hasCounts
        ? [`Open ${threads.length - resolvedCount}`, `Resolved ${resolvedCount}`]
        : ["Open", "Resolved"],
      showsResolved,
    );
    const threadsByScreenId = groupThreadsByScreen(
      threads
        .filter((thread) => thread.isResolved === showsResolved)
        .sort((first, second) => first.number - second.number),
    );
    const rows = screens.flatMap((screen) =>
      (threadsByScreenId.get(screen.id) ?? []).map((thread, index) => ({ screen, thread, index })),
    );
    const focusedRowId = list.querySelector(":focus")?.id;
    list.replaceChildren(
      ...rows.slice(0, rowLimit).flatMap(({ screen, thread, index }) => {
        const row = createRow(thread, thread.id === selectedId);
        return index > 0
          ? row
          : [createElement("h2", { class: "comment-meta ellipsis" }, screen.name), row];
      }),
    );
    if (focusedRowId) document.getElementById(focusedRowId)?.focus({ preventScroll: true });

    function showMoreRows(): void {
      rowLimit += PAGE_SIZE;
      render(state);
    }

    if (rows.length > rowLimit)
      list.append(createButton({ label: "Show more", onPress: showMoreRows }));
    if (rows.length === 0)
      list.append(createElement("p", { class: "muted" }, describeEmptyList(state)));
    if (state.status === "failed")
      list.append(createButton({ label: "Retry", onPress: actions.onRetry }));
  }

  return { element, render };
}
