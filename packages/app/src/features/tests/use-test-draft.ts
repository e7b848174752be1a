import type { Draft } from "@taptrail/client/drafts/draft";
import type { Tables } from "@taptrail/core/documents/document";
import { pickFields } from "@taptrail/core/edits/field-groups";
import { getStepFieldKey } from "@taptrail/core/studies/step-changes";
import type { Edit } from "@taptrail/protocol/edits";
import {
  TEST_SETTING_FIELDS,
  testEntity,
  type TestPatch,
  type TestSettings,
} from "@taptrail/protocol/entities/test";
import { LIMITS } from "@taptrail/protocol/limits";
import {
  taskStepSchema,
  type StepEdit,
  type StepFields,
  type TestStep,
} from "@taptrail/protocol/test-steps";
import { useProjectScope } from "@/data/page-scope";
import { useDraft } from "@/features/drafts/use-draft";

/**
 * Each field of each step is a value of its own, such as `{ text: "Pay" }`, so that editors of
 * different fields never overwrite each other.
 */
export interface TestValues extends TestSettings {
  /** The saved steps. `listDraftSteps` adds what is being typed. */
  steps: TestStep[];
  [stepFieldKey: `steps/${string}`]: StepFields | undefined;
}

export type TestDraft = Draft<TestValues>;

const TITLE_SUFFIX = " test";

function createDefaultTest(
  tables: Tables,
  projectId: string,
  id: string,
): TestSettings & { steps: TestStep[] } {
  const { name = "", startScreenId } = tables.project.get(projectId) ?? {};
  const shortName = [...name].slice(0, LIMITS.nameLength - TITLE_SUFFIX.length).join("");
  const steps = [taskStepSchema.parse({ id, type: "task", startScreenId })];
  return { ...testEntity.defaults, title: shortName + TITLE_SUFFIX, steps };
}

function selectTestValues(tables: Tables, projectId: string, id: string): TestValues {
  const values: TestValues = {
    ...(tables.test.get(id) ?? createDefaultTest(tables, projectId, id)),
  };
  for (const step of values.steps) {
    for (const field of Object.keys(step))
      values[getStepFieldKey(step.id, field)] = pickFields(step, [field]);
  }
  return values;
}

function collectStepFields(values: Partial<TestValues>, step: TestStep): StepFields {
  const fields: StepFields = {};
  for (const field of Object.keys(step))
    Object.assign(fields, values[getStepFieldKey(step.id, field)]);
  return fields;
}

export function listDraftSteps(values: TestValues): TestStep[] {
  return values.steps.map((step) => ({ ...step, ...collectStepFields(values, step) }));
}

/** A new test is created by its first change. */
export function buildTestEdit(
  tables: Tables,
  projectId: string,
  id: string,
  patch: TestPatch,
): Edit {
  if (tables.test.has(id)) return { op: "update", entity: "test", id, payload: patch };
  const { title } = createDefaultTest(tables, projectId, id);
  return { op: "create", entity: "test", id, payload: { projectId, title, ...patch } };
}

/** Saves a value that is chosen and not typed. */
export function saveChoice(draft: TestDraft, values: Partial<TestValues>): void {
  draft.beginEditing();
  draft.setValues(values);
  draft.finishEditing();
}

/** The test `id` as it is being written. */
export function useTestDraft(id: string): TestDraft {
  const scope = useProjectScope();
  return useDraft<TestValues>({
    key: `test/${id}`,
    scope,
    isAutosaved: true,
    selectValues: (tables) => selectTestValues(tables, scope.id, id),
    buildEdits(changes, { values, tables }) {
      const stepEdits = values.steps.flatMap((step): StepEdit[] => {
        const fields = collectStepFields(changes, step);
        return Object.keys(fields).length > 0 ? [{ op: "update", id: step.id, fields }] : [];
      });
      const patch = {
        ...pickFields(changes, TEST_SETTING_FIELDS),
        ...(stepEdits.length > 0 && { stepEdits }),
      };
      return Object.keys(patch).length > 0 ? [buildTestEdit(tables, scope.id, id, patch)] : [];
    },
  });
}
