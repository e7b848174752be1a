import type { Draft } from "@taptrail/client/drafts/draft";
import type { Tables } from "@taptrail/core/documents/document";
import {
  testEntity,
  type FirstTaskFields,
  type TestSettings,
} from "@taptrail/protocol/entities/test";
import { LIMITS } from "@taptrail/protocol/limits";
import { useProjectScope } from "@/data/page-scope";
import { useDraft } from "@/features/drafts/use-draft";

export type TestValues = TestSettings & FirstTaskFields;

const TITLE_SUFFIX = " test";

function getNewTestValues(tables: Tables, projectId: string): TestValues {
  const { name = "", startScreenId = null } = tables.project.get(projectId) ?? {};
  const shortName = [...name].slice(0, LIMITS.nameLength - TITLE_SUFFIX.length).join("");
  return { ...testEntity.defaults, title: shortName + TITLE_SUFFIX, startScreenId };
}

/** The test `id` as it is being written. A new test is created by its first change. */
export function useTestDraft(id: string): Draft<TestValues> {
  const scope = useProjectScope();
  return useDraft<TestValues>({
    key: `test/${id}`,
    scope,
    isAutosaved: true,
    selectValues: (tables) => tables.test.get(id) ?? getNewTestValues(tables, scope.id),
    buildEdits(changes, { values, tables }) {
      if (tables.test.has(id)) return [{ op: "update", entity: "test", id, payload: changes }];
      const payload = { projectId: scope.id, title: values.title, ...changes };
      return [{ op: "create", entity: "test", id, payload }];
    },
  });
}
