import { randomUUID } from "node:crypto";

export function buildTask(startScreen, goalScreens, fields = {}) {
  return {
    id: randomUUID(),
    type: "task",
    text: "Pay for your order",
    name: "",
    startScreenId: startScreen.id,
    goalScreenIds: goalScreens.map(({ id }) => id),
    asksEase: false,
    ...fields,
  };
}

export function buildQuestion(format: string, fields = {}) {
  return {
    id: randomUUID(),
    type: "question",
    text: "How often do you buy plants?",
    format,
    choices: format === "single" || format === "multiple" ? ["Never", "Monthly", "Weekly"] : [],
    minLabel: "",
    maxLabel: "",
    ...fields,
  };
}
