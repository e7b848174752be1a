import type { Draft } from "@taptrail/client/drafts/draft";
import History from "lucide-react-native/icons/history";
import Users from "lucide-react-native/icons/users";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { useFormState, type Control, type FieldValues } from "react-hook-form";
import { useStore } from "zustand";
import { confirmUnload } from "@/features/sync-status/confirm-unload";
import { confirmAction } from "@/ui/overlays/confirm";
import { Sheet, SheetActions } from "@/ui/overlays/sheet";
import { Notice } from "@/ui/states";
import { watchSaveShortcut } from "./watch-save-shortcut";

const MAX_CHANGE_LENGTH = 100;
const MAX_CHANGE_COUNT = 3;

function describeRemoteChanges(changes: readonly string[]): string {
  const lines = changes
    .slice(0, MAX_CHANGE_COUNT)
    .map((change) => change.replace(/\s+/g, " "))
    .map((line) =>
      line.length > MAX_CHANGE_LENGTH ? `${line.slice(0, MAX_CHANGE_LENGTH)}…` : line,
    );
  if (changes.length > lines.length) lines.push(`And ${changes.length - lines.length} more`);
  return ["Someone else has just changed this:", ...lines].join("\n");
}

function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: "Discard your changes?",
    message: "What you typed here hasn't been saved.",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    isDestructive: true,
  });
}

interface FormSheetProps<Values extends FieldValues> {
  title: string;
  width: number;
  control: Control<Values>;
  draft: Draft<Values>;
  /** What a colleague has saved to the fields that were typed in, one line each. */
  remoteChanges: string[];
  onSubmit(): void;
  onClose(): void;
  children: ReactNode;
}

/** A Sheet with Cancel and Save, which asks before it discards typed text. */
export function FormSheet<Values extends FieldValues>({
  title,
  width,
  control,
  draft,
  remoteChanges,
  onSubmit,
  onClose,
  children,
}: FormSheetProps<Values>): ReactNode {
  const { errors } = useFormState({ control });
  const isDirty = useStore(draft.state, (state) => state.isDirty);
  const [isRestored] = useState(isDirty);
  const [isConfirming, setIsConfirming] = useState(false);
  const submitByKeyboard = useEffectEvent(() => isConfirming || onSubmit());
  useEffect(() => (isDirty ? confirmUnload() : undefined), [isDirty]);
  useEffect(() => watchSaveShortcut(() => submitByKeyboard()), []);

  async function requestClose(): Promise<void> {
    setIsConfirming(true);
    const shouldClose = !isDirty || (await confirmDiscard());
    setIsConfirming(false);
    if (!shouldClose) return;
    draft.discardFields();
    onClose();
  }

  return (
    <Sheet title={title} width={width} onClose={requestClose}>
      {isRestored && (
        <Notice icon={History} message="What you typed earlier is still here, unsaved." />
      )}
      {children}

      <SheetActions
        notice={
          <>
            {remoteChanges.length > 0 && (
              <Notice tone="warning" icon={Users} message={describeRemoteChanges(remoteChanges)} />
            )}
            {Object.keys(errors).length > 0 && (
              <Notice
                tone="danger"
                message={errors.root?.message ?? "Check the fields marked above, then save again."}
              />
            )}
          </>
        }
        buttons={[
          { label: "Cancel", onPress: requestClose },
          { label: "Save", variant: "primary", onPress: onSubmit },
        ]}
      />
    </Sheet>
  );
}
