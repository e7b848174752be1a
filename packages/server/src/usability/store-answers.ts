import type { Test } from "@taptrail/protocol/entities/test";
import { ApiError } from "@taptrail/protocol/errors";
import type { Answer } from "@taptrail/protocol/sessions";
import type { TestStep } from "@taptrail/protocol/test-steps";
import type { Transaction } from "../database/connection";
import { sessionAnswers } from "./tables";

function fitsStep({ kind, rating, choiceIndexes, text }: Answer, step?: TestStep): boolean {
  const hasRating = rating !== null;
  const hasChoice = choiceIndexes.length > 0;
  if (step?.type === "task") {
    const isAsked = kind === "ease" ? step.asksEase : kind === "give-up" && !hasRating;
    return isAsked && !hasChoice;
  }
  if (!step || kind !== "question") return false;
  if (step.format === "text") return !hasRating && !hasChoice;
  if (step.format === "scale") return text === "" && !hasChoice;
  const maxChoiceCount = step.format === "single" ? 1 : new Set(choiceIndexes).size;
  const areChoicesValid =
    choiceIndexes.length <= maxChoiceCount &&
    choiceIndexes.every((index) => index < step.choices.length);
  return text === "" && !hasRating && areChoicesValid;
}

/** The first answer to a question stays, so a repeated batch changes nothing. */
export async function storeAnswers(
  transaction: Transaction,
  test: Test,
  sessionId: string,
  answers: Answer[],
): Promise<void> {
  if (answers.length === 0) return;
  if (!answers.every((answer) => fitsStep(answer, test.steps[answer.stepIndex])))
    throw new ApiError("invalid", "That answer doesn't fit its question", { field: "answers" });
  await transaction
    .insert(sessionAnswers)
    .values(answers.map((answer) => ({ ...answer, sessionId, testId: test.id })))
    .onConflictDoNothing();
}
