import { expect, test } from "vitest";
import {
  buildCreate,
  buildUpdate,
  commitToDocument,
  createProjectDocument,
  TEST_TIMESTAMP,
} from "../../../../test/support/edits";
import { applyEdits } from "../edits/apply-edits";
import { createUndoStep, invertStep } from "../edits/invert";
import { applyVariablePatch } from "./variable-changes";

test("an undo reverts its own variables, but for one that a colleague has changed since", () => {
  const empty = createProjectDocument();
  const variables = { first: "1", second: "1" };
  const create = buildCreate("environment", { projectId: empty.scope.id, name: "Test", variables });
  const before = commitToDocument(empty, [create]);
  const edits = [buildUpdate("environment", create.id, { variables: { first: "2", second: "2" } })];
  const step = createUndoStep(
    before.tables,
    applyEdits(before, edits, { timestamp: TEST_TIMESTAMP }),
  );
  const colleagueVariables = { first: "2", second: "3", added: "x" };
  const current = commitToDocument(commitToDocument(before, edits), [
    buildUpdate("environment", create.id, { variables: colleagueVariables }),
  ]);

  const { tables } = commitToDocument(current, invertStep(step, current.tables));

  expect(tables.environment.get(create.id).variables).toEqual({
    ...colleagueVariables,
    first: "1",
  });
});

const CURRENT = { variables: { door: "1234", token: "shared" }, secretKeys: ["door"] };

test.each([
  [
    "marks a new secret",
    { variables: { ...CURRENT.variables, STRIPE_KEY: "x" } },
    ["door", "STRIPE_KEY"],
  ],
  ["keeps a renamed secret marked", { variables: { gate: "1234" } }, ["gate"]],
  [
    "leaves an unmarked variable unmarked",
    { variableChanges: [{ key: "token", value: "new" }] },
    ["door"],
  ],
  ["removes a mark on request", { variableChanges: [{ key: "door", isSecret: false }] }, []],
])("a patch %s", (_name, patch, expectedKeys) => {
  expect(applyVariablePatch(CURRENT, patch).secretKeys).toEqual(expectedKeys);
});
