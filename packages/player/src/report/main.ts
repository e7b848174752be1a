import { describeParticipation } from "@taptrail/core/results/participation";
import type { Report, ReportTask } from "@taptrail/core/results/report";
import { Link2Off, Printer } from "lucide";
import { createBrand, createButton, createElement } from "../ui/dom";
import { readPageData, showMessagePage } from "../ui/page";
import { createAnswerCard, createGroup, createNoteList, createOverviewRow } from "./blocks";
import { createFlow, createHeatmaps } from "./screen-figures";
import "../ui/fonts.css";
import "./report.css";

function createTaskSection(task: ReportTask, aspectRatio: number): HTMLElement {
  const section = createElement(
    "section",
    {},
    createElement(
      "header",
      {},
      createElement("h2", {}, task.label),
      createElement("p", { class: "user-text" }, task.text),
      createElement("p", { class: "muted" }, task.summary),
    ),
  );
  if (task.flow.length > 0)
    section.append(createGroup("Where people went", createFlow(task.flow, aspectRatio)));
  if (task.heatmaps.length > 0)
    section.append(createGroup("Where people tapped", createHeatmaps(task.heatmaps, aspectRatio)));
  section.append(...createNoteList(task.notes), ...task.answers.map(createAnswerCard));
  return section;
}

function createSummary(report: Report): HTMLElement {
  const { title, round, baselineRound } = report;
  const comparison = baselineRound === null ? "" : ` Compared with round ${baselineRound}.`;
  return createElement(
    "section",
    {},
    createElement(
      "header",
      {},
      createElement("p", { class: "muted" }, round === null ? title : `${title} · Round ${round}`),
      createElement("h1", {}, report.headline),
      createElement(
        "p",
        { class: "muted" },
        describeParticipation(report.participation) + comparison,
      ),
    ),
    createElement("div", { class: "card" }, ...report.tasks.map(createOverviewRow)),
  );
}

function showReport(report: Report): void {
  const main = createElement(
    "main",
    {},
    createSummary(report),
    ...report.tasks.map((task) => createTaskSection(task, report.aspectRatio)),
  );
  const answers = report.questions.flatMap((question) => [
    createAnswerCard(question),
    ...createNoteList(question.notes),
  ]);
  if (answers.length > 0)
    main.append(createElement("section", {}, createElement("h2", {}, "Answers"), ...answers));
  const printButton = createButton({ label: "Print", icon: Printer, onPress: () => print() });
  const header = createElement("header", { class: "top-bar" }, createBrand(), printButton);
  document.body.replaceChildren(createElement("div", { class: "report" }, header, main));
}

const pageData = readPageData<Report | null>();
if (pageData) showReport(pageData);
else {
  showMessagePage({
    icon: Link2Off,
    title: "This report isn't available",
    description: "Its link may have been revoked. Ask the sender for a new one.",
  });
}
