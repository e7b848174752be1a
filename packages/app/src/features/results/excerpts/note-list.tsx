import { findScreen, type Prototype } from "@taptrail/core/play/prototype";
import { getTaskLabel } from "@taptrail/core/results/task-findings";
import type { Test } from "@taptrail/protocol/entities/test";
import type { Note } from "@taptrail/protocol/findings";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { paths } from "@/data/paths";
import { Card, CardBody, LabeledGroup } from "@/ui/card";
import { LoadFailure } from "@/ui/states";
import { Button } from "@/ui/controls/button";
import { useIsCompact } from "@/ui/density";
import { useNotes } from "./excerpt-queries";
import { NoteRow } from "./note-row";

const PAGE_SIZE = 20;
const MAX_TASK_LABEL_LENGTH = 32;

interface NoteListProps {
  test: Test;
  prototype: Prototype;
  /** Omitted, the list covers every step. */
  stepIndex?: number;
}

/** "Payment · Change the day". */
export function describeNoteContext({ test, prototype }: NoteListProps, note: Note): string {
  const step = test.steps[note.stepIndex];
  const stepLabel = step?.type === "task" ? getTaskLabel(step, MAX_TASK_LABEL_LENGTH) : step?.text;
  return [findScreen(prototype, note.screenId)?.name, stepLabel].filter(Boolean).join(" · ");
}

/** The notes from a test's replays. Renders nothing while there are none. */
export function NoteList(props: NoteListProps): ReactNode {
  const { test, stepIndex } = props;
  const isCompact = useIsCompact();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const { data, error, refetch } = useNotes(test);
  if (!data) return error && <LoadFailure subject="the notes" onRetry={refetch} />;
  const notes = data.filter((note) => stepIndex === undefined || note.stepIndex === stepIndex);
  if (notes.length === 0) return null;
  return (
    <LabeledGroup title="Notes">
      <Card>
        {notes.slice(0, shownCount).map((note) => (
          <NoteRow
            key={note.id}
            note={note}
            caption={`${note.testerLabel} · ${describeNoteContext(props, note)}`}
            isStacked={isCompact}
            onPlay={() =>
              router.push(paths.replay(test.projectId, test.id, note.sessionId, note.t))
            }
          />
        ))}
        {notes.length > shownCount && (
          <CardBody>
            <Button label="Show more" onPress={() => setShownCount(shownCount + PAGE_SIZE)} />
          </CardBody>
        )}
      </Card>
    </LabeledGroup>
  );
}
