import { getNumberedTaskLabel } from "@taptrail/core/results/task-findings";
import { listTasks } from "@taptrail/core/studies/steps";
import type { ReactNode } from "react";
import { RefreshableColumn } from "@/layout/refreshable-column";
import type { Option } from "@/ui/controls/segmented-control";
import { useIsCompact } from "@/ui/density";
import { AnswerCard } from "./answer-card";
import { Overview } from "./overview";
import { ParticipantList } from "./participant-list";
import { RESULTS_WIDTH, ResultsTabs } from "./results-tabs";
import { listTaskStudies, type Study } from "./study";
import { TaskView } from "./task-view";
import { getTaskSection, useSection, type Section } from "./use-section";

const MAX_TAB_LABEL_LENGTH = 24;

/** A phone has no tab for a task: the overview's rows push them. */
function listSectionOptions({ test, results }: Study, isCompact: boolean): Option<Section>[] {
  const options: Option<Section>[] = [{ value: "overview", label: "Overview" }];
  for (const task of isCompact ? [] : listTasks(test.steps)) {
    const label = getNumberedTaskLabel(task, MAX_TAB_LABEL_LENGTH);
    options.push({ value: getTaskSection(task), label });
  }
  if (results.questions.length > 0) options.push({ value: "answers", label: "Answers" });
  return [...options, { value: "participants", label: "Participants" }];
}

/** A test of one step shows only that task. */
export function StudyView({ study }: { study: Study }): ReactNode {
  const { test, results } = study;
  const isCompact = useIsCompact();
  const { section, selectSection } = useSection(test);
  const hasOneStep = test.steps.length === 1;
  const taskStudy = listTaskStudies(study).find(
    ({ task }) => hasOneStep || getTaskSection(task) === section,
  );
  return (
    <>
      {!hasOneStep && !(isCompact && taskStudy) && (
        <ResultsTabs
          label="Test results"
          options={listSectionOptions(study, isCompact)}
          value={section}
          onChange={selectSection}
        />
      )}
      {taskStudy && <TaskView key={taskStudy.task.id} study={taskStudy} />}
      {!taskStudy && section === "overview" && (
        <RefreshableColumn width={RESULTS_WIDTH}>
          <Overview study={study} />
        </RefreshableColumn>
      )}
      {!taskStudy && section === "answers" && (
        <RefreshableColumn width={RESULTS_WIDTH}>
          {results.questions.map((result) => (
            <AnswerCard key={result.stepIndex} test={test} result={result} />
          ))}
        </RefreshableColumn>
      )}
      {!taskStudy && section === "participants" && <ParticipantList study={study} />}
    </>
  );
}
