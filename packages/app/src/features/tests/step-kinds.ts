import type { QuestionStep } from "@taptrail/protocol/test-steps";

export const FORMAT_LABELS: Record<QuestionStep["format"], string> = {
  scale: "Scale from 1 to 7",
  single: "Single choice",
  multiple: "Multiple choice",
  text: "Open text",
};
