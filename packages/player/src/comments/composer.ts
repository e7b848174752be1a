import { listComments } from "@taptrail/core/comments/threads";
import { COMMENT_LIMITS } from "@taptrail/protocol/comment-limits";
import type { NewReply } from "@taptrail/protocol/comments";
import { ApiError } from "@taptrail/protocol/errors";
import { v4 as generateId } from "uuid";
import { createButton, createElement } from "../ui/dom";
import type { CommentClient, VisitorComment } from "./comment-client";
import { readVisitorValue, writeVisitorValue } from "./visitor-storage";

interface ComposerOptions {
  client: CommentClient;
  /** Names the typed text in storage, where it stays until it is posted. */
  draftKey: string;
  label: string;
  submitLabel: string;
  initialText?: string;
  onSubmit(comment: VisitorComment): Promise<void>;
  onCancel?(): void;
}

export function describeFailure(error: unknown): string {
  return error instanceof ApiError
    ? error.message
    : "Can't reach the server. Check your connection and try again.";
}

/** A draft keeps its id, so that a retry posts once, also after a reload. */
function restoreDraft({ client, draftKey, initialText = "" }: ComposerOptions): NewReply {
  const id = readVisitorValue(`${draftKey}.id`);
  const text = readVisitorValue(`${draftKey}.text`);
  const postedComment = client
    .getState()
    .threads.flatMap(listComments)
    .find((comment) => comment.id === id);
  if (!text || postedComment?.text === text.trim()) return { id: generateId(), text: initialText };
  return { id: postedComment ? generateId() : id, text };
}

function storeDraft(draftKey: string, { id, text }: NewReply): void {
  writeVisitorValue(`${draftKey}.id`, text && id);
  writeVisitorValue(`${draftKey}.text`, text);
}

export function createComposer(options: ComposerOptions): HTMLFormElement {
  const { draftKey, label, submitLabel, onSubmit, onCancel } = options;
  const draft = restoreDraft(options);
  const textInput = createElement("textarea", {
    "aria-label": label,
    placeholder: label,
    rows: "2",
    dir: "auto",
  });
  const nameInput = createElement("input", {
    autocomplete: "name",
    maxlength: String(COMMENT_LIMITS.authorNameLength),
  });
  const nameField = createElement("label", { class: "muted" }, "Your name", nameInput);
  const nameButton = createElement("button", {
    type: "button",
    class: "author-name comment-meta ellipsis",
  });
  const errorMessage = createElement("p", { class: "comment-error", role: "alert" });
  const submitButton = createElement("button", { class: "button primary" }, submitLabel);
  const actions = createElement(
    "div",
    { class: "comment-actions" },
    nameField,
    nameButton,
    submitButton,
  );
  const form = createElement("form", { class: "composer" }, textInput, errorMessage, actions);
  textInput.value = draft.text;
  nameInput.value = readVisitorValue("name");
  showNameField(nameInput.value === "");

  function showNameField(isShown: boolean): void {
    nameField.hidden = !isShown;
    nameButton.hidden = isShown || options.initialText !== undefined;
    nameButton.textContent = `As ${nameInput.value} · Change`;
  }

  function showError(message: string, input: HTMLElement): void {
    errorMessage.textContent = message;
    input.focus();
  }

  function setPending(isPending: boolean): void {
    submitButton.disabled = isPending;
    textInput.readOnly = isPending;
    submitButton.textContent = isPending ? "Posting…" : submitLabel;
  }

  function clearDraft(): void {
    draft.id = generateId();
    textInput.value = "";
    storeDraft(draftKey, { id: draft.id, text: "" });
  }

  async function submitComment(): Promise<void> {
    const text = textInput.value.trim();
    const authorName = nameInput.value.trim();
    if (!text) return showError("Write a comment", textInput);
    if (!authorName) return showError("Enter your name", nameInput);
    errorMessage.textContent = "";
    setPending(true);
    try {
      writeVisitorValue("name", authorName);
      await onSubmit({ id: draft.id, text, authorName });
      showNameField(false);
      clearDraft();
    } catch (error) {
      showError(describeFailure(error), textInput);
    }
    setPending(false);
  }

  function cancelDraft(): void {
    clearDraft();
    onCancel?.();
  }

  if (onCancel) submitButton.before(createButton({ label: "Cancel", onPress: cancelDraft }));
  textInput.addEventListener("input", () =>
    storeDraft(draftKey, { id: draft.id, text: textInput.value }),
  );
  textInput.addEventListener("keydown", ({ key, ctrlKey, metaKey }) => {
    if (key === "Enter" && (ctrlKey || metaKey)) submitButton.click();
  });
  nameButton.addEventListener("click", () => {
    showNameField(true);
    nameInput.focus();
  });
  form.addEventListener("submit", (event) => {
    event.preventDefault();
    void submitComment();
  });
  return form;
}
