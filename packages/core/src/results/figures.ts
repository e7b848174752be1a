import { STUDY_LIMITS } from "@taptrail/protocol/session-limits";
import { formatCount, formatPercent } from "../text/format";
import { formatMeanRating, listRatings } from "./answers";
import { formatClock, formatRatio } from "./describe";
import { doProportionsDiffer, doSamplesDiffer } from "./significance";
import { getCompletion, hasGoal, type TaskFindings } from "./task-findings";

export interface Figure {
  label: string;
  value: string;
  detail: string;
}

const NO_VALUE = "–";

function getSuccessFigure(findings: TaskFindings): Figure {
  const { count, total } = getCompletion(findings);
  const { direct, indirect } = findings.results.outcomeCounts;
  if (!hasGoal(findings.task))
    return { label: "Completed", value: count.toLocaleString("en"), detail: "pressed Finish" };
  return {
    label: "Success",
    value: total > 0 ? formatPercent(count / total) : NO_VALUE,
    detail: `${direct} direct, ${indirect}\u00a0indirect`,
  };
}

function getTimeFigure({ results: { duration, durationsMs } }: TaskFindings): Figure {
  const label = "Median time";
  if (!duration) return { label, value: NO_VALUE, detail: "nobody completed" };
  const [minTime, maxTime] = [formatClock(duration.minMs), formatClock(duration.maxMs)];
  const detail =
    minTime === maxTime
      ? formatCount(durationsMs.length, "person", "people")
      : `${minTime} to ${maxTime}`;
  return { label, value: formatClock(duration.medianMs), detail };
}

function getEaseFigure({ task, results: { ease } }: TaskFindings): Figure {
  return {
    label: `Ease, of ${STUDY_LIMITS.maxRating}`,
    value: formatMeanRating(ease) ?? NO_VALUE,
    detail: task.asksEase ? formatCount(listRatings(ease).length, "answer") : "not asked",
  };
}

function getMissFigure({ results: { tapCount, missCount } }: TaskFindings): Figure {
  return {
    label: "Missed taps",
    value: tapCount > 0 ? formatPercent(missCount / tapCount) : NO_VALUE,
    detail: `${missCount.toLocaleString("en")} of ${formatCount(tapCount, "tap")}`,
  };
}

export function listTaskFigures(findings: TaskFindings): Figure[] {
  return [getSuccessFigure(findings), getTimeFigure(findings), getMissFigure(findings)];
}

interface Metric {
  getFigure(findings: TaskFindings): Figure;
  isMeasured(findings: TaskFindings): boolean;
  isSignificant(first: TaskFindings, second: TaskFindings): boolean;
}

const METRICS: Metric[] = [
  {
    getFigure: (findings) => ({
      ...getSuccessFigure(findings),
      detail: formatRatio(getCompletion(findings)),
    }),
    isMeasured: (findings) => hasGoal(findings.task) && getCompletion(findings).total > 0,
    isSignificant: (first, second) =>
      doProportionsDiffer(getCompletion(first), getCompletion(second)),
  },
  {
    getFigure: getTimeFigure,
    isMeasured: ({ results }) => results.duration !== null,
    isSignificant: (first, second) =>
      doSamplesDiffer(first.results.durationsMs, second.results.durationsMs),
  },
  {
    getFigure: getEaseFigure,
    isMeasured: ({ results }) => listRatings(results.ease).length > 0,
    isSignificant: (first, second) =>
      doSamplesDiffer(listRatings(first.results.ease), listRatings(second.results.ease)),
  },
];

export type Verdict = "unmeasured" | "same" | "insignificant" | "significant";

export interface Comparison {
  figure: Figure;
  baselineFigure: Figure;
  verdict: Verdict;
}

function getVerdict(metric: Metric, findings: TaskFindings, baseline: TaskFindings): Verdict {
  if (!metric.isMeasured(findings) || !metric.isMeasured(baseline)) return "unmeasured";
  if (metric.getFigure(findings).value === metric.getFigure(baseline).value) return "same";
  return metric.isSignificant(findings, baseline) ? "significant" : "insignificant";
}

/** Success, time and ease of one task in two rounds. */
export function compareTask(findings: TaskFindings, baseline: TaskFindings): Comparison[] {
  return METRICS.map((metric) => ({
    figure: metric.getFigure(findings),
    baselineFigure: metric.getFigure(baseline),
    verdict: getVerdict(metric, findings, baseline),
  }));
}

function describeChange({ figure, baselineFigure, verdict }: Comparison): string {
  const descriptions: Record<Verdict, string> = {
    unmeasured: figure.detail,
    same: "no change",
    insignificant: `was ${baselineFigure.value}; too few people to be sure`,
    significant: `was ${baselineFigure.value}; a clear change`,
  };
  return descriptions[verdict];
}

/** `baselineTasks` are those of the round to compare with, or null when there is none. */
export function listOverviewFigures(
  findings: TaskFindings,
  baselineTasks: TaskFindings[] | null,
): Figure[] {
  const baseline = baselineTasks?.find(({ task }) => task.id === findings.task.id);
  if (baseline) {
    return compareTask(findings, baseline).map((comparison) => ({
      ...comparison.figure,
      detail: describeChange(comparison),
    }));
  }
  return METRICS.map((metric) => metric.getFigure(findings)).map((figure, index) =>
    baselineTasks && index === 0 ? { ...figure, detail: `${figure.detail}; new task` } : figure,
  );
}
