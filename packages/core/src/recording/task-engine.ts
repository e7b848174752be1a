import type { PlayOptions } from "../play/basic-engine";
import type { ExtensibleEngine } from "../play/engine";
import type { PlayHistory } from "../play/history";
import type { Prototype } from "../play/prototype";
import { findTask } from "../studies/steps";
import type { TesterTest } from "./tester-test";

export type CreateEngine<Engine> = (prototype: Prototype, options: PlayOptions) => Engine;

interface TaskEngineOptions<Engine> {
  test: TesterTest;
  createEngine: CreateEngine<Engine>;
  onGoalReached(): void;
}

interface TaskProgress {
  stepIndex: number;
  history?: PlayHistory;
  toggledIds?: readonly string[];
}

/** The tester page extends its engine only when a screen needs that, which emits `scene`. */
function restoreToggles(engine: ExtensibleEngine, toggledIds: readonly string[]): void {
  const unsubscribe = engine.subscribe(restoreIfExtended);
  function restoreIfExtended(): void {
    if (!engine.setControlValues) return;
    unsubscribe();
    engine.setControlValues({ toggledIds, textsById: {} });
  }
  engine.subscribe(({ type }) => type === "restart" && unsubscribe());
  restoreIfExtended();
}

/** An engine at the start of the task `stepIndex`, or where `history` left it. */
export function createTaskEngine<Engine extends ExtensibleEngine>(
  { test, createEngine, onGoalReached }: TaskEngineOptions<Engine>,
  { stepIndex, history, toggledIds = [] }: TaskProgress,
): Engine {
  const { startScreenId, goalScreenIds } = findTask(test.steps, stepIndex) ?? {};
  const engine = createEngine(test.prototype, {
    showHints: test.showHints,
    startScreenId,
    history,
  });
  if (toggledIds.length > 0) restoreToggles(engine, toggledIds);
  engine.subscribe((event) => {
    if (event.type === "navigate" && goalScreenIds?.includes(event.screenId)) onGoalReached();
  });
  return engine;
}
