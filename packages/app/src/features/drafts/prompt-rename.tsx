import type { Scope } from "@taptrail/protocol/changes";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { useClient } from "@/data/account";
import { openAccountDialog } from "@/layout/open-account-dialog";
import { TextField } from "@/ui/controls/text-field";
import { Sheet, SheetActions } from "@/ui/overlays/sheet";
import { createTextSource, type FieldSource } from "./draft-field";
import { RemoteChangeNotice } from "./remote-change-notice";
import { useDraft } from "./use-draft";

type NamedEntity = "folder" | "project" | "section" | "screen" | "test";

export function createNameSource(entity: NamedEntity, id: string): FieldSource<string> {
  return {
    key: `${entity}/${id}/name`,
    selectValue: (tables) =>
      entity === "test" ? tables.test.get(id)?.title : tables[entity].get(id)?.name,
    buildEdits: (name) => [
      entity === "test"
        ? { op: "update", entity, id, payload: { title: name } }
        : { op: "update", entity, id, payload: { name } },
    ],
  };
}

interface RenameProps {
  scope: Scope;
  entity: NamedEntity;
  source: FieldSource<string>;
  onClose(): void;
}

function RenameForm({ scope, entity, source, onClose }: RenameProps): ReactNode {
  const draft = useDraft(createTextSource(source, { scope, isAutosaved: false }));
  const { values, remoteValues, errors } = useStore(draft.state);

  function submitName(): void {
    const refusal = draft.save();
    if (!refusal) onClose();
  }

  return (
    <>
      <TextField
        label={entity === "test" ? "Title" : "Name"}
        value={values.text}
        error={errors.text}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={(text) => draft.setValues({ text })}
        onSubmitEditing={submitName}
      />
      <RemoteChangeNotice text={remoteValues.text} />
      <SheetActions
        buttons={[
          { label: "Cancel", onPress: onClose },
          { label: "Rename", variant: "primary", onPress: submitName },
        ]}
      />
    </>
  );
}

function RenameSheet(props: RenameProps): ReactNode {
  const { drafts } = useClient();

  function closeSheet(): void {
    drafts.writeFields(props.source.key, []);
    props.onClose();
  }

  return (
    <Sheet title={`Rename ${props.entity}`} onClose={closeSheet}>
      <RenameForm {...props} onClose={closeSheet} />
    </Sheet>
  );
}

export function promptRename(scope: Scope, entity: NamedEntity, id: string): void {
  // Its own key keeps a Name field from saving what was typed here and never confirmed.
  const source = { ...createNameSource(entity, id), key: `${entity}/${id}/rename` };
  openAccountDialog((close) => (
    <RenameSheet scope={scope} entity={entity} source={source} onClose={close} />
  ));
}
