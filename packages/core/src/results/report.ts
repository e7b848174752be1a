import type { ScreenImage } from "@taptrail/protocol/entities/screen";
import type { Test } from "@taptrail/protocol/entities/test";
import type { Note, Quote } from "@taptrail/protocol/findings";
import type {
  AnswerResult,
  Heatmap,
  ScreenResult,
  TaskResults,
  TestResults,
} from "@taptrail/protocol/results";
import type { Outcome } from "@taptrail/protocol/sessions";
import { findScreen, type Prototype, type PrototypeScreen } from "../play/prototype";
import { createAnswerChart, type AnswerChart } from "./answers";
import { describeProblems } from "./describe";
import { listOverviewFigures, type Figure } from "./figures";
import {
  describeConditions,
  describeHints,
  describeMainProblem,
  getStudyHeadline,
} from "./headlines";
import { describeOutcomeCount, listFinalOutcomes } from "./outcomes";
import type { Participation } from "./participation";
import {
  getCompletion,
  getNumberedTaskLabel,
  listFlowNodes,
  listTaskFindings,
  type FlowNode,
  type TaskFindings,
} from "./task-findings";

const HEATMAPS_PER_TASK = 4;

export type ReportImage = Pick<ScreenImage, "imageKey" | "width" | "height"> & { name: string };

interface ReportNote {
  text: string;
  screenName: string;
}

export interface ReportAnswer extends AnswerChart {
  quotes: string[];
}

export interface ReportTask {
  label: string;
  /** Empty when `label` already holds all of it. */
  text: string;
  summary: string;
  hints: string;
  figures: Figure[];
  outcomes: { outcome: Outcome; count: number; label: string }[];
  flow: (Omit<FlowNode, "screen"> & { image: ReportImage })[];
  heatmaps: { image: ReportImage; caption: string; cells: Heatmap["cells"] }[];
  answers: ReportAnswer[];
  notes: ReportNote[];
}

/** All that a report's reader may know. No field names a session or holds a link. */
export interface Report {
  title: string;
  /** Null for a first round. */
  round: number | null;
  baselineRound: number | null;
  headline: string;
  participation: Participation;
  /** Width over height of the prototype's viewport. */
  aspectRatio: number;
  tasks: ReportTask[];
  questions: (ReportAnswer & { notes: ReportNote[] })[];
}

export interface ReportSource {
  test: Test;
  prototype: Prototype;
  results: TestResults;
  baseline: { test: Test; results: TestResults } | null;
  /** This and `quotes` are only those that an editor chose. */
  notes: Note[];
  quotes: Quote[];
  heatmaps: { stepIndex: number; result: ScreenResult; cells: Heatmap["cells"] }[];
}

/** The screens whose heatmaps a report shows: the tapped ones with the highest severity. */
export function listHeatmapScreens({ screens }: TaskResults): ScreenResult[] {
  return screens.filter(({ tapCount }) => tapCount > 0).slice(0, HEATMAPS_PER_TASK);
}

export function listReportImageKeys(prototype: Prototype, { tasks }: TestResults): string[] {
  return tasks
    .flatMap((task) => [...task.flow, ...listHeatmapScreens(task)])
    .flatMap(({ screenId }) => findScreen(prototype, screenId)?.imageKey ?? []);
}

function serializeImage({ imageKey, width, height, name }: PrototypeScreen): ReportImage {
  return { imageKey, width, height, name };
}

function serializeNotes({ notes, prototype }: ReportSource, stepIndex: number): ReportNote[] {
  return notes
    .filter((note) => note.stepIndex === stepIndex)
    .map(({ text, screenId }) => ({
      text,
      screenName: findScreen(prototype, screenId)?.name ?? "",
    }));
}

function serializeAnswer({ test, quotes }: ReportSource, result: AnswerResult): ReportAnswer {
  return {
    ...createAnswerChart(test.steps, result),
    quotes: quotes
      .filter(({ stepIndex, kind }) => stepIndex === result.stepIndex && kind === result.kind)
      .map(({ text }) => text),
  };
}

function serializeTask(source: ReportSource, findings: TaskFindings): ReportTask {
  const { test, prototype, baseline } = source;
  const { task, results } = findings;
  const baselineTasks = baseline && listTaskFindings(baseline.test.steps, baseline.results);
  const label = getNumberedTaskLabel(task);
  const hasParticipants = getCompletion(findings).total > 0;
  const problem = describeMainProblem(prototype, findings);
  const conditions = describeConditions(findings, source.results.excludedCount);
  return {
    label,
    text: `${label}.`.includes(task.text) ? "" : task.text,
    summary: `${problem} ${conditions}`,
    hints: hasParticipants ? describeHints(findings, test.showHints) : "",
    figures: listOverviewFigures(findings, baselineTasks),
    outcomes: listFinalOutcomes(results.outcomeCounts).map((outcome) => ({
      outcome,
      count: results.outcomeCounts[outcome],
      label: describeOutcomeCount(results.outcomeCounts, outcome),
    })),
    flow: listFlowNodes(prototype, findings).map(({ screen, ...node }) => ({
      ...node,
      image: serializeImage(screen),
    })),
    heatmaps: source.heatmaps.flatMap(({ stepIndex, result, cells }) => {
      const screen = findScreen(prototype, result.screenId);
      if (!screen || stepIndex !== task.stepIndex) return [];
      return { image: serializeImage(screen), caption: describeProblems(result), cells };
    }),
    answers: [results.ease, results.giveUp]
      .map((result) => serializeAnswer(source, result))
      .filter(({ bars, quotes }) => bars.length + quotes.length > 0),
    notes: serializeNotes(source, task.stepIndex),
  };
}

export function createReport(source: ReportSource): Report {
  const { test, prototype, results, baseline } = source;
  const { sessionCount, activeCount, period } = results;
  const tasks = listTaskFindings(test.steps, results);
  return {
    title: test.title,
    round: test.round > 1 ? test.round : null,
    baselineRound: baseline?.test.round ?? null,
    headline: getStudyHeadline(tasks),
    participation: { sessionCount, activeCount, period },
    aspectRatio: prototype.viewport.width / prototype.viewport.height,
    tasks: tasks.map((findings) => serializeTask(source, findings)),
    questions: results.questions.map((result) => ({
      ...serializeAnswer(source, result),
      notes: serializeNotes(source, result.stepIndex),
    })),
  };
}
