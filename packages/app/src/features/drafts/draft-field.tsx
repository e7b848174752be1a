import type { Draft, DraftSource } from "@taptrail/client/drafts/draft";
import type { Tables } from "@taptrail/core/documents/document";
import type { Scope } from "@taptrail/protocol/changes";
import type { Edit } from "@taptrail/protocol/edits";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { useStore } from "zustand";
import { useProjectScope } from "@/data/page-scope";
import { TextField, type TextFieldProps } from "@/ui/controls/text-field";
import { showErrorToast } from "@/ui/overlays/toast";
import { RemoteChangeNotice } from "./remote-change-notice";
import { useDraft } from "./use-draft";

/** One value of a document. Its functions may depend only on their arguments and on `key`. */
export interface FieldSource<Value> {
  /** Such as `screen/<id>/name`. */
  key: string;
  selectValue(tables: Tables): Value | null | undefined;
  buildEdits(value: Value): Edit[];
}

type TextValues = Record<"text", string>;

export function createTextSource(
  { key, selectValue, buildEdits }: FieldSource<string>,
  options: { scope: Scope; isAutosaved: boolean },
): DraftSource<TextValues> {
  return {
    ...options,
    key,
    selectValues: (tables) => ({ text: selectValue(tables) ?? "" }),
    buildEdits: ({ text }) => (text === undefined ? [] : buildEdits(text)),
  };
}

/** Returns the draft of one field, and the props that bind a TextField to it. */
export function useFieldDraft(
  source: FieldSource<string>,
  { label, onFocus }: TextFieldProps,
): { draft: Draft<TextValues>; fieldProps: Partial<TextFieldProps> } {
  const draft = useDraft(createTextSource(source, { scope: useProjectScope(), isAutosaved: true }));
  const { values, errors } = useStore(draft.state);

  const reportRefusal = useEffectEvent(() => {
    const refusal = draft.finishEditing();
    if (refusal) showErrorToast(`${label} wasn't saved. ${refusal.message}`);
    draft.discardFields();
  });
  useEffect(() => () => reportRefusal(), []);

  return {
    draft,
    fieldProps: {
      enterKeyHint: "done",
      value: values.text,
      error: errors.text,
      onChangeText: (text) => draft.setValues({ text }),
      onBlur: () => draft.finishEditing(),
      onFocus(event) {
        draft.beginEditing();
        onFocus?.(event);
      },
      onKeyPress({ nativeEvent }) {
        if (nativeEvent.key !== "Escape") return;
        draft.cancelEditing();
        Keyboard.dismiss();
      },
    },
  };
}

interface DraftFieldProps extends TextFieldProps {
  source: FieldSource<string>;
}

function KeyedDraftField({ source, ...props }: DraftFieldProps): ReactNode {
  const { draft, fieldProps } = useFieldDraft(source, props);
  const remoteText = useStore(draft.state, (state) => state.remoteValues.text);
  return (
    <>
      <TextField {...props} {...fieldProps} />
      <RemoteChangeNotice text={remoteText} />
    </>
  );
}

/** A field with no Save button. It saves on a pause and on leaving, and Escape cancels. */
export function DraftField(props: DraftFieldProps): ReactNode {
  return <KeyedDraftField key={props.source.key} {...props} />;
}
