import { noteTextSchema, type Note } from "@taptrail/protocol/findings";
import { deleteNoteRoute, updateNoteRoute } from "@taptrail/protocol/routes/findings";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { useBackend } from "@/data/account";
import { usePermission } from "@/data/page-scope";
import { confirmAction } from "@/ui/overlays/confirm";
import { MenuButton } from "@/ui/overlays/menu";
import { promptText } from "@/ui/overlays/prompt";
import { useRefetchResults, useResultsChange } from "../use-results-change";
import { ExcerptRow, type ExcerptRowProps } from "./excerpt-row";

interface NoteRowProps extends Pick<ExcerptRowProps, "caption" | "isStacked" | "onPlay"> {
  note: Note;
}

export function NoteRow({ note, caption, ...props }: NoteRowProps): ReactNode {
  const params = { id: note.sessionId, noteId: note.id };
  const backend = useBackend();
  const canManage = usePermission("results.manage");
  const refetchResults = useRefetchResults();
  const { mutate, isPending } = useResultsChange();

  function editNote(): void {
    promptText({
      title: "Edit note",
      label: "Note",
      submitLabel: "Save",
      inputProps: { lineCount: 3, selectTextOnFocus: false },
      initialValue: note.text,
      schema: noteTextSchema,
      onSubmit: (text) =>
        backend.call(updateNoteRoute, { params, body: { text } }).then(refetchResults),
    });
  }

  async function deleteNote(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: "Delete this note?",
      message: "This can't be undone.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) mutate(() => backend.call(deleteNoteRoute, { params }));
  }

  const commands = [
    { id: "edit-note", label: "Edit note", icon: Pencil, run: editNote },
    { id: "delete-note", label: "Delete note", icon: Trash, isDestructive: true, run: deleteNote },
  ];
  return (
    <ExcerptRow
      {...props}
      t={note.t}
      text={note.text}
      caption={note.isExcluded ? `${caption} · Left out of the report while excluded` : caption}
      isInReport={note.isInReport}
      isPending={isPending}
      menu={canManage && <MenuButton title="Note" label="Note actions" commands={commands} />}
      onReportChange={(isInReport) =>
        mutate(() => backend.call(updateNoteRoute, { params, body: { isInReport } }))
      }
    />
  );
}
