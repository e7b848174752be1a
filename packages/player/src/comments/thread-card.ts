import type { CommentSpot } from "@taptrail/core/comments/play-pins";
import {
  describeCommentTime,
  getCommenterName,
  listComments,
} from "@taptrail/core/comments/threads";
import type { Thread, ThreadComment } from "@taptrail/protocol/comments";
import { History, Pencil, Trash2, X } from "lucide";
import { createButton, createElement } from "../ui/dom";
import { createIconButton } from "../ui/icon-button";
import type { CommentClient } from "./comment-client";
import { createComposer, describeFailure } from "./composer";

interface CardHost {
  client: CommentClient;
  onClose(): void;
  onPosted(threadId: string): void;
  onShowEarlierImage(thread: Thread): void;
}

export interface Card {
  element: HTMLElement;
  /** Redraws the comments, and leaves the field that is being typed in alone. */
  update?(thread: Thread): void;
}

function createCardElement(
  title: string,
  onClose: () => void,
  ...children: HTMLElement[]
): HTMLElement {
  const header = createElement(
    "header",
    {},
    createElement("h2", {}, title),
    createIconButton("Close", X, onClose),
  );
  const attributes = { class: "comment-card", role: "dialog", "aria-label": title, tabindex: "-1" };
  return createElement("section", attributes, header, ...children);
}

export function createNewThreadCard(
  { client, onClose, onPosted }: CardHost,
  spot: CommentSpot,
): Card {
  const composer = createComposer({
    client,
    draftKey: `new.${spot.screenId}`,
    label: "Add a comment",
    submitLabel: "Post",
    async onSubmit(comment) {
      await client.postThread(spot, comment);
      if (composer.isConnected) onPosted(comment.id);
    },
  });
  return { element: createCardElement("New comment", onClose, composer) };
}

function createDeletionPrompt(
  client: CommentClient,
  commentId: string,
  onDone: () => void,
): HTMLElement {
  const errorMessage = createElement("p", { class: "comment-error", role: "alert" });
  const deleteButton = createButton({
    label: "Delete",
    variant: "primary",
    async onPress() {
      deleteButton.disabled = true;
      await client.deleteComment(commentId).then(onDone, (error: unknown) => {
        errorMessage.textContent = describeFailure(error);
      });
      deleteButton.disabled = false;
    },
  });
  deleteButton.classList.add("destructive");
  const cancelButton = createButton({ label: "Cancel", onPress: onDone });
  const actions = createElement("div", { class: "comment-actions" }, cancelButton, deleteButton);
  return createElement(
    "div",
    { class: "composer" },
    "Delete your comment for everyone?",
    errorMessage,
    actions,
  );
}

function createNote(text: string): HTMLElement {
  return createElement("p", { class: "comment-meta" }, text);
}

export function createThreadCard(host: CardHost, { id: threadId, number }: Thread): Card {
  const { client } = host;
  const commentList = createElement("div", { class: "comment-list", tabindex: "0" });
  const replyComposer = createComposer({
    client,
    draftKey: `reply.${threadId}`,
    label: "Reply",
    submitLabel: "Post",
    onSubmit: (comment) => client.postReply(threadId, comment),
  });
  const footer = createElement("div", {}, replyComposer);
  const element = createCardElement(`Comment ${number}`, host.onClose, commentList, footer);
  let drawnThread: Thread | undefined;

  function showReplyComposer(): void {
    footer.replaceChildren(replyComposer);
    element.focus();
  }

  function showInFooter(content: HTMLElement): void {
    footer.replaceChildren(content);
    content.querySelector<HTMLElement>("textarea, button")?.focus();
  }

  function createEditor({ id, text }: ThreadComment): HTMLElement {
    return createComposer({
      client,
      draftKey: `edit.${id}`,
      label: "Your comment",
      submitLabel: "Save",
      initialText: text,
      onSubmit: (comment) => client.editComment(id, comment.text).then(showReplyComposer),
      onCancel: showReplyComposer,
    });
  }

  function createCommentElement(comment: ThreadComment): HTMLElement {
    const details = `${comment.isVisitor ? "Visitor" : "Team"} · ${describeCommentTime(comment, Date.now())}`;
    const byline = createElement(
      "p",
      {},
      createElement("bdi", {}, getCommenterName(comment)),
      " ",
      createElement("span", { class: "comment-meta" }, details),
    );
    const header = createElement("div", { class: "comment-byline" }, byline);
    if (comment.isOwn) {
      header.append(
        createIconButton("Edit comment", Pencil, () => showInFooter(createEditor(comment))),
        createIconButton("Delete comment", Trash2, () =>
          showInFooter(createDeletionPrompt(client, comment.id, showReplyComposer)),
        ),
      );
    }
    const text = createElement("p", { class: "comment-text", dir: "auto" }, comment.text);
    return createElement("article", {}, header, text);
  }

  return {
    element,
    update(thread) {
      if (thread === drawnThread) return;
      const hasNewReply = drawnThread && thread.replies.length > drawnThread.replies.length;
      drawnThread = thread;
      commentList.replaceChildren(...listComments(thread).map(createCommentElement));
      if (thread.text === "") commentList.prepend(createNote("The first comment was deleted."));
      if (thread.isResolved) commentList.append(createNote("Resolved. A reply reopens it."));
      if (thread.earlierImage) {
        const onPress = (): void => host.onShowEarlierImage(thread);
        if (thread.isPinEstimated)
          commentList.append(createNote("The screen has changed, so the pin may be off."));
        commentList.append(
          createButton({ label: "Show the earlier image", icon: History, onPress }),
        );
      }
      if (hasNewReply) commentList.scrollTop = commentList.scrollHeight;
    },
  };
}
