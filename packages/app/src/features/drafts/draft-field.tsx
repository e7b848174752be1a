import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { showErrorToast } from "../overlays/toast";
import { TextField, type TextFieldProps } from "./text-field";

interface DraftFieldProps extends TextFieldProps {
  value: string;
  /** Called on blur, Enter or unmount. Returns a message to refuse the text and keep it on show. */
  onCommit(text: string): string | undefined;
}

/** A field with no Save button. While the user types, a change to `value` does not replace the text. */
export function DraftField({ value, onCommit, ...props }: DraftFieldProps): ReactNode {
  const [draftText, setDraftText] = useState<string | null>(null);
  const [error, setError] = useState<string | undefined>();
  // A commit can unmount the field before `draftText` is cleared, and must not run twice.
  const isDirtyRef = useRef(false);

  function changeDraft(text: string): void {
    isDirtyRef.current = true;
    setDraftText(text);
  }

  function commitDraft(): string | undefined {
    if (draftText === null || !isDirtyRef.current) return undefined;
    const message = onCommit(draftText);
    isDirtyRef.current = message !== undefined;
    setError(message);
    if (!message) setDraftText(null);
    return message;
  }

  // A field that is removed while it has focus, as when its sheet closes, gets no blur event.
  const commitOnUnmount = useEffectEvent(() => {
    const message = commitDraft();
    if (message) showErrorToast(`${props.label} wasn't saved. ${message}`);
  });
  useEffect(() => () => commitOnUnmount(), []);

  return (
    <TextField
      enterKeyHint="done"
      {...props}
      value={draftText ?? value}
      error={error}
      onChangeText={changeDraft}
      onBlur={commitDraft}
    />
  );
}
