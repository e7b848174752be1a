import type { AnswerResult } from "@taptrail/protocol/results";
import { STUDY_LIMITS } from "@taptrail/protocol/session-limits";
import type { Answer } from "@taptrail/protocol/sessions";
import type { QuestionStep, TestStep } from "@taptrail/protocol/test-steps";
import { EASE_QUESTION, GIVE_UP_QUESTION } from "../studies/steps";
import { formatCount, formatPercent } from "../text/format";
import { sumCounts } from "./visits";

type Question = Omit<QuestionStep, "id" | "type">;

const OPEN_QUESTION: Question = {
  text: "",
  format: "text",
  choices: [],
  minLabel: "",
  maxLabel: "",
};

const FOLLOW_UP_QUESTIONS = {
  ease: { ...EASE_QUESTION, format: "scale", choices: [] },
  "give-up": { ...OPEN_QUESTION, ...GIVE_UP_QUESTION },
} satisfies Record<string, Question>;

export interface AnswerChart {
  title: string;
  caption: string;
  /** `fraction` is of those who answered. */
  bars: { label: string; value: string; fraction: number }[];
}

export function getQuestion(
  steps: readonly TestStep[],
  { stepIndex, kind }: Pick<Answer, "stepIndex" | "kind">,
): Question {
  if (kind !== "question") return FOLLOW_UP_QUESTIONS[kind];
  const step = steps[stepIndex];
  return step?.type === "question" ? step : OPEN_QUESTION;
}

export function listRatings({ ratingCounts }: AnswerResult): number[] {
  return ratingCounts.flatMap((count, index) => Array.from({ length: count }, () => index + 1));
}

/** "6.2", or null when nobody gave a rating. */
export function formatMeanRating(result: AnswerResult): string | null {
  const ratings = listRatings(result);
  if (ratings.length === 0) return null;
  return (Math.round((10 * sumCounts(ratings)) / ratings.length) / 10).toFixed(1);
}

function listScaleLabels({ minLabel, maxLabel }: Question): string[] {
  const captions = new Map([
    [1, minLabel],
    [STUDY_LIMITS.maxRating, maxLabel],
  ]);
  return Array.from({ length: STUDY_LIMITS.maxRating }, (_, index) =>
    `${index + 1} ${captions.get(index + 1) ?? ""}`.trim(),
  );
}

export function createAnswerChart(steps: readonly TestStep[], result: AnswerResult): AnswerChart {
  const question = getQuestion(steps, result);
  const isScale = question.format === "scale";
  const labels = isScale ? listScaleLabels(question) : question.choices;
  const counts = isScale ? result.ratingCounts : result.choiceCounts;
  const total = isScale ? sumCounts(counts) : result.answerCount;
  const mean = formatMeanRating(result);
  const captionParts = [
    mean && `Average ${mean} of ${STUDY_LIMITS.maxRating}`,
    formatCount(total, "answer"),
    result.skipCount > 0 && `${result.skipCount} skipped`,
    question.format === "multiple" && "Several choices allowed",
  ];
  const bars = counts.map((count, index) => ({
    label: labels[index] ?? "",
    value: `${count.toLocaleString("en")} (${formatPercent(count / total)})`,
    fraction: count / total,
  }));
  return {
    title: question.text,
    caption: captionParts.filter(Boolean).join(" · "),
    bars: total > 0 ? bars : [],
  };
}

export function listChosenLabels(steps: readonly TestStep[], answer: Answer): string[] {
  return getQuestion(steps, answer).choices.filter((_, index) =>
    answer.choiceIndexes.includes(index),
  );
}

/** One participant's answer in words. */
export function describeAnswer(steps: readonly TestStep[], answer: Answer): string {
  const rating = answer.rating !== null && `${answer.rating} of ${STUDY_LIMITS.maxRating}`;
  const parts = [rating, ...listChosenLabels(steps, answer), answer.text];
  return parts.filter(Boolean).join(" · ") || "Skipped";
}
