import { STUDY_LIMITS } from "@taptrail/protocol/session-limits";
import type { Answer } from "@taptrail/protocol/sessions";

export type AnswerValues = Pick<Answer, "rating" | "choiceIndexes" | "text">;

export const EMPTY_ANSWER: AnswerValues = { rating: null, choiceIndexes: [], text: "" };

export const RATINGS = Array.from({ length: STUDY_LIMITS.maxRating }, (_, index) => index + 1);

export function isAnswered({ rating, choiceIndexes, text }: AnswerValues): boolean {
  return rating !== null || choiceIndexes.length > 0 || text.trim() !== "";
}

/** The chosen indexes, in ascending order, after a press on the choice `index`. */
export function pressChoice(choiceIndexes: number[], index: number, isMultiple: boolean): number[] {
  if (!isMultiple) return [index];
  if (choiceIndexes.includes(index)) return choiceIndexes.filter((other) => other !== index);
  return [...choiceIndexes, index].sort((first, second) => first - second);
}

/** The server refuses longer text, NUL and unpaired surrogates, and a refusal ends a session. */
export function makeStorable(text: string, maxLength: number): string {
  return [
    ...text
      .replaceAll("\0", "")
      .replace(/\p{Surrogate}/gu, "")
      .trim(),
  ]
    .slice(0, maxLength)
    .join("");
}
