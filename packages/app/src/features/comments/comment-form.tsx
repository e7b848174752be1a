import type { DraftStore } from "@taptrail/client/drafts/draft-store";
import type { ThreadAudience } from "@taptrail/core/comments/threads";
import { commentTextSchema } from "@taptrail/protocol/comments";
import { parseInput } from "@taptrail/protocol/parse-input";
import { parseJson } from "@taptrail/protocol/parse-json";
import * as z from "@taptrail/protocol/zod";
import Globe from "lucide-react-native/icons/globe";
import Lock from "lucide-react-native/icons/lock";
import { useState, type ReactNode } from "react";
import { useClient } from "@/data/account";
import { useProjectScope } from "@/data/page-scope";
import { TextField } from "@/ui/controls/text-field";
import { useIsLandscapePhone } from "@/ui/density";
import { getErrorMessage } from "@/ui/error-message";
import { FormActions, SheetActions } from "@/ui/overlays/sheet";
import { Column } from "@/ui/stack";
import { Notice } from "@/ui/states";

interface CommentFormProps {
  /** Names the typed text in storage, where it stays until it is posted or cancelled. */
  draftKey: string;
  label: string;
  submitLabel: string;
  audience: ThreadAudience;
  initialText?: string;
  autoFocus?: boolean;
  onSubmit(text: string): Promise<void>;
  onCancel?(): void;
}

function readDraftText(drafts: DraftStore, draftKey: string): string | null {
  return parseJson(z.string(), drafts.readFields(draftKey)[0]?.valueJson ?? "") ?? null;
}

/** Only a browser reports the modifier keys. */
function isSubmitShortcut(press: { key: string; ctrlKey?: boolean; metaKey?: boolean }): boolean {
  return press.key === "Enter" && Boolean(press.ctrlKey || press.metaKey);
}

export function CommentForm({
  draftKey,
  label,
  submitLabel,
  audience,
  initialText = "",
  autoFocus,
  onSubmit,
  onCancel,
}: CommentFormProps): ReactNode {
  const { drafts } = useClient();
  const projectId = useProjectScope().id;
  const [text, setText] = useState(() => readDraftText(drafts, draftKey) ?? initialText);
  const [error, setError] = useState<string>();
  const [isPending, setIsPending] = useState(false);

  function changeText(value: string): void {
    const field = {
      name: "text",
      valueJson: JSON.stringify(value),
      baseJson: JSON.stringify(initialText),
      baseVersion: 0,
    };
    drafts.writeFields(draftKey, value === initialText ? [] : [field], projectId);
    setText(value);
    setError(undefined);
  }

  async function submitText(): Promise<void> {
    setIsPending(true);
    try {
      await onSubmit(parseInput(commentTextSchema, text));
      changeText(initialText);
    } catch (thrown) {
      setError(getErrorMessage(thrown));
    }
    setIsPending(false);
  }

  function cancelDraft(): void {
    changeText(initialText);
    onCancel?.();
  }

  // In landscape a fixed footer would leave no room for the thread.
  const Actions = useIsLandscapePhone() ? FormActions : SheetActions;
  return (
    <Column>
      <TextField
        label={label}
        isLabelHidden
        placeholder={label}
        lineCount={3}
        value={text}
        error={error}
        autoFocus={autoFocus}
        onChangeText={changeText}
        onKeyPress={({ nativeEvent }) =>
          isSubmitShortcut(nativeEvent) && !isPending && submitText()
        }
      />
      <Actions
        notice={
          <Notice
            message={audience.notice}
            tone={audience.isPublic ? "warning" : "muted"}
            icon={audience.isPublic ? Globe : Lock}
          />
        }
        buttons={[
          onCancel !== undefined && { label: "Cancel", onPress: cancelDraft },
          { label: submitLabel, variant: "primary", isPending, onPress: submitText },
        ]}
      />
    </Column>
  );
}
