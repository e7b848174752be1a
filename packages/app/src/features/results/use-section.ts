import { listTasks, type NumberedTask } from "@taptrail/core/studies/steps";
import type { Test } from "@taptrail/protocol/entities/test";
import { router, useLocalSearchParams } from "expo-router";
import { paths } from "@/data/paths";
import { useIsCompact } from "@/ui/density";

const NAMED_SECTIONS = ["overview", "answers", "participants", "compare"] as const;

export type Section = (typeof NAMED_SECTIONS)[number] | `task-${number}`;

export function getTaskSection({ taskNumber }: NumberedTask): Section {
  return `task-${taskNumber}`;
}

interface SectionState {
  section: Section;
  /** The task of a task's section. */
  task: NumberedTask | undefined;
  /** Switches tabs in place. */
  selectSection(section: Section): void;
  /** Pushes a page on a phone, and switches tabs when wide. */
  openTask(task: NumberedTask): void;
}

/** The part of the results that is shown. It is in the URL, so it survives a reload or a replay. */
export function useSection(test: Test): SectionState {
  const params = useLocalSearchParams<{ section?: string }>();
  const isCompact = useIsCompact();
  const task = listTasks(test.steps).find((item) => getTaskSection(item) === params.section);
  const namedSection = NAMED_SECTIONS.find((name) => name === params.section) ?? "overview";
  const selectSection = (section: Section): void => router.setParams({ section });
  return {
    section: task ? getTaskSection(task) : namedSection,
    task,
    selectSection,
    openTask(openedTask) {
      const section = getTaskSection(openedTask);
      if (isCompact) router.push(paths.testSection(test.projectId, test.id, section));
      else selectSection(section);
    },
  };
}
