import type { Prototype } from "@taptrail/core/play/prototype";
import { formatClock } from "@taptrail/core/results/describe";
import type { ReplayPlayer } from "@taptrail/core/results/replay-player";
import { formatCount } from "@taptrail/core/text/format";
import type { Test } from "@taptrail/protocol/entities/test";
import { noteTextSchema, type Note } from "@taptrail/protocol/findings";
import { createNoteRoute } from "@taptrail/protocol/routes/findings";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { useState, type ReactNode } from "react";
import { useBackend } from "@/data/account";
import { describeNoteContext } from "@/features/results/excerpts/note-list";
import { NoteRow } from "@/features/results/excerpts/note-row";
import { useRefetchResults } from "@/features/results/use-results-change";
import { useCommands } from "@/layout/command-registry";
import { generateId } from "@/platform/generate-id";
import { Card } from "@/ui/card";
import { Button, IconButton } from "@/ui/controls/button";
import { Sheet } from "@/ui/overlays/sheet";
import { promptText } from "@/ui/overlays/prompt";

interface AddNoteButtonProps {
  player: ReplayPlayer;
  sessionId: string;
  hasLabel: boolean;
}

/** Pauses the replay, and asks for a note at its time. */
export function AddNoteButton({ player, sessionId, hasLabel }: AddNoteButtonProps): ReactNode {
  const backend = useBackend();
  const refetchResults = useRefetchResults();

  function addNote(): void {
    player.setPlaying(false);
    const note = { id: generateId(), t: Math.floor(player.getState().t) };
    promptText({
      title: `Note at ${formatClock(note.t)}`,
      label: "Note",
      placeholder: "What happened here?",
      submitLabel: "Save",
      inputProps: { lineCount: 3 },
      schema: noteTextSchema,
      onSubmit: (text) =>
        backend
          .call(createNoteRoute, { params: { id: sessionId }, body: { ...note, text } })
          .then(refetchResults),
    });
  }

  const face = { label: "Add note", icon: NotebookPen };
  useCommands("Notes", [{ ...face, id: "add-note", shortcuts: ["n"], run: addNote }]);
  return hasLabel ? (
    <Button {...face} onPress={addNote} />
  ) : (
    <IconButton {...face} variant="secondary" onPress={addNote} />
  );
}

interface SessionNotesProps {
  player: ReplayPlayer;
  notes: Note[];
  test: Test;
  prototype: Prototype;
  onSeek?(): void;
}

export function SessionNotes({ player, notes, onSeek, ...study }: SessionNotesProps): ReactNode {
  function seekToNote({ t }: Note): void {
    player.seek(t);
    onSeek?.();
  }

  return (
    <Card>
      {notes.map((note) => (
        <NoteRow
          key={note.id}
          note={note}
          caption={describeNoteContext(study, note)}
          isStacked
          onPlay={() => seekToNote(note)}
        />
      ))}
    </Card>
  );
}

/** Opens the notes in a sheet, where there is no room for them beside the stage. */
export function NotesButton(props: SessionNotesProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <Button label={formatCount(props.notes.length, "note")} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Notes" onClose={closeSheet}>
          <SessionNotes {...props} onSeek={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
