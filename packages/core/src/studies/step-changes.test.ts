import { expect, test } from "vitest";
import {
  buildCreate,
  buildUpdate,
  commitToDocument,
  createProjectDocument,
  TEST_TIMESTAMP,
} from "../../../../test/support/edits";
import { buildQuestion, buildTask } from "../../../../test/support/test-steps";
import { commitEdits } from "../edits/commit";
import { findConflicts, listFieldStamps } from "../edits/conflicts";
import { createUndoStep, invertStep } from "../edits/invert";

const STEPS = [buildTask({ id: null }, []), buildQuestion("text"), buildQuestion("single")];
const [task, question, lastQuestion] = STEPS;
const project = createProjectDocument();
const creation = buildCreate("test", { projectId: project.scope.id, title: "Study", steps: STEPS });
const initialDocument = commitToDocument(project, [creation]);

function commitStepEdit(document, stepEdit) {
  const edits = [
    {
      ...buildUpdate("test", creation.id, { stepEdits: [stepEdit] }),
      version: initialDocument.version,
    },
  ];
  return {
    edits,
    ...commitEdits(document, edits, { timestamp: TEST_TIMESTAMP, folders: new Map() }),
  };
}

const setText = ({ id }, text: string) => ({ op: "update", id, fields: { text } });

test.each([
  ["an insert", { op: "insert", step: buildQuestion("scale"), afterId: task.id }],
  ["a removal", { op: "remove", id: question.id }],
  ["a move", { op: "move", id: task.id, afterId: lastQuestion.id }],
  ["an update", setText(task, "Mine")],
])("undoing %s keeps a colleague's later edit", (_description, stepEdit) => {
  const { document, writes } = commitStepEdit(initialDocument, stepEdit);
  const undoStep = createUndoStep(initialDocument.tables, { tables: document.tables, writes });
  const laterDocument = commitStepEdit(document, setText(lastQuestion, "Theirs")).document;

  const { tables } = commitToDocument(laterDocument, invertStep(undoStep, laterDocument.tables));

  expect(tables.test.get(creation.id).steps).toEqual([
    task,
    question,
    { ...lastQuestion, text: "Theirs" },
  ]);
});

test.each([
  ["another step", task, []],
  ["the same text", question, [{ field: "text", overwrittenValue: { text: "Theirs" } }]],
])("a stale edit of %s reports its conflicts", (_description, step, expectedConflicts) => {
  const theirs = commitStepEdit(initialDocument, setText(question, "Theirs"));
  const mine = commitStepEdit(theirs.document, setText(step, "Mine"));
  expect(
    findConflicts({
      edits: mine.edits,
      before: theirs.document.tables,
      after: mine.document.tables,
      stamps: listFieldStamps(theirs, "their-client"),
      clientId: "my-client",
    }),
  ).toMatchObject(expectedConflicts);
});
