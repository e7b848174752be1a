import { stepSchema, type TestStep } from "@taptrail/protocol/test-steps";
import type { SampleProject } from "./sample-project";

/** The first `taskCount` tasks and then the questions. Their fixed ids pair them across rounds. */
export function createSampleSteps(sample: SampleProject, taskCount: number): TestStep[] {
  const taskFields = {
    type: "task",
    startScreenId: sample.getScreen("Welcome").id,
    asksEase: true,
  };
  const tasks = [
    {
      ...taskFields,
      id: "5a3b1e00-0000-4000-8000-000000000101",
      name: "Buy a plant",
      text: "You'd like a large leafy plant for your living room. Find one and order it.",
      goalScreenIds: [sample.getScreen("Order placed").id],
    },
    {
      ...taskFields,
      id: "5a3b1e00-0000-4000-8000-000000000102",
      name: "Find care advice",
      text: "Your plant's leaves are turning yellow. Find advice on looking after it.",
      goalScreenIds: [sample.getScreen("Guides").id],
    },
  ];
  const questions = [
    {
      id: "5a3b1e00-0000-4000-8000-000000000103",
      type: "question",
      text: "Where have you bought plants before?",
      format: "multiple",
      choices: ["Garden centre", "Supermarket", "Online", "Market stall"],
    },
    {
      id: "5a3b1e00-0000-4000-8000-000000000104",
      type: "question",
      text: "What one thing would you change?",
      format: "text",
    },
  ];
  return [...tasks.slice(0, taskCount), ...questions].map((step) => stepSchema.parse(step));
}
