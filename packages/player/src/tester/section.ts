import type { TesterFlow } from "@taptrail/core/recording/tester-flow";
import type { TesterState } from "@taptrail/core/recording/tester-state";

/** A part of the page, with the function that redraws it from the flow's state. */
export interface Section {
  element: HTMLElement;
  render(state: TesterState): void;
}

/** Rewriting the same text would make a screen reader announce it again. */
export function setText(element: HTMLElement, text: string): void {
  if (element.textContent !== text) element.textContent = text;
}

/** Draws `sections` now and on each change. Returns a function that stops. */
export function bindSections(flow: TesterFlow, sections: Section[]): () => void {
  const render = (): void => sections.forEach((section) => section.render(flow.getState()));
  render();
  return flow.subscribe(render);
}
