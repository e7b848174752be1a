import type { ReportAnswer, ReportTask } from "@taptrail/core/results/report";
import { createElement } from "../ui/dom";

export function createBlock(className: string, ...children: (Node | string)[]): HTMLElement {
  return createElement("div", { class: className }, ...children);
}

export function createGroup(title: string, content: HTMLElement): HTMLElement {
  return createBlock("group", createElement("h3", { class: "caption" }, title), content);
}

export function createOverviewRow({ label, outcomes, hints, figures }: ReportTask): HTMLElement {
  const segments = outcomes.map(({ outcome, count }) =>
    createElement("span", { class: `mark ${outcome}`, style: `flex-grow:${count}` }),
  );
  const legendItems = outcomes.map((item) =>
    createElement("span", {}, createElement("span", { class: `mark ${item.outcome}` }), item.label),
  );
  const figureBlocks = figures.map((figure) =>
    createBlock(
      "figure",
      createBlock("caption", figure.label),
      createBlock("figure-value", figure.value),
      createBlock("caption", figure.detail),
    ),
  );
  return createBlock(
    "overview-row",
    createBlock(
      "outcomes",
      createElement("p", {}, label),
      createBlock("outcome-bar", ...segments),
      createBlock("legend caption", ...legendItems),
      createBlock("caption", hints),
    ),
    createBlock("figures", ...figureBlocks),
  );
}

export function createAnswerCard({ title, caption, bars, quotes }: ReportAnswer): HTMLElement {
  const barRows = bars.map(({ label, value, fraction }) =>
    createBlock(
      "bar-row",
      createElement("span", {}, label),
      createBlock("bar", createElement("div", { style: `width:${100 * fraction}%` })),
      createBlock("caption", value),
    ),
  );
  return createBlock(
    "card",
    createBlock(
      "chart",
      createElement("h3", {}, title),
      createBlock("caption", caption),
      ...barRows,
    ),
    ...quotes.map((quote) => createElement("blockquote", { class: "user-text" }, `“${quote}”`)),
  );
}

/** Empty when there are no notes. */
export function createNoteList(notes: ReportTask["notes"]): HTMLElement[] {
  const rows = notes.map(({ text, screenName }) =>
    createBlock("user-text", text, createBlock("caption", screenName)),
  );
  return rows.length > 0 ? [createGroup("Notes", createBlock("card", ...rows))] : [];
}
