import { shieldLastPress, trackPresses } from "@taptrail/core/play/browser/tap-shield";
import { getLinkImageUrl } from "@taptrail/core/play/link-page";
import { findScreen } from "@taptrail/core/play/prototype";
import { flushStoredSessions } from "@taptrail/core/recording/outbox";
import { listStoredSessions } from "@taptrail/core/recording/stored-sessions";
import { formatTestAppPath, formatTestLink } from "@taptrail/core/recording/test-link";
import { createTesterFlow } from "@taptrail/core/recording/tester-flow";
import type { TesterPageData } from "@taptrail/core/recording/tester-test";
import { CLOSED_STEP, describeStep, UNKNOWN_LINK_STEP } from "@taptrail/core/recording/tester-text";
import { v4 as generateId } from "uuid";
import { readPageData } from "../ui/page";
import type { GetImageUrl } from "../stage/picture";
import { createElement } from "../ui/dom";
import { deviceStorage, readTabSessionId, writeTabSessionId } from "./browser-storage";
import { storeClip } from "./clip-store";
import { createMicrophone } from "./microphone";
import { showStepPage } from "./step-page";
import { showTaskPage } from "./task-page";
import { transport } from "./transport";
import "../ui/fonts.css";

const outboxPorts = { storage: deviceStorage, transport };

function runTest({ test, linkToken, workletUrl }: TesterPageData & { status: "open" }): void {
  const link = { serverUrl: location.origin, linkToken };
  const tabSessionId = readTabSessionId(linkToken);
  const flow = createTesterFlow({
    test,
    link,
    ports: { ...outboxPorts, generateId, storeClip, microphone: createMicrophone(workletUrl) },
    resumedSession: listStoredSessions(deviceStorage).find(({ id }) => id === tabSessionId),
  });
  const getImageUrl: GetImageUrl = (imageKey, name) =>
    getLinkImageUrl(formatTestLink(link), imageKey, name);
  const appLink = createElement(
    "a",
    { class: "button app-link", href: `taptrail:/${formatTestAppPath(link)}` },
    "Have the Taptrail app? Open it there",
  );
  let shownPageKey: string | null = "";
  let closeTaskPage: (() => void) | undefined;

  function renderStep(): void {
    const content = describeStep(flow.getState(), test);
    const pageKey = content && `${flow.getState().step}: ${content.title}`;
    if (pageKey === shownPageKey) return;
    shownPageKey = pageKey;
    shieldLastPress();
    closeTaskPage?.();
    appLink.hidden = flow.getState().step !== "intro";
    if (content) showStepPage(content, flow, appLink);
    else closeTaskPage = showTaskPage(flow, test, getImageUrl);
  }

  // Loading the first screen during the intro keeps its download out of the task's time.
  const startScreen = findScreen(test.prototype, test.prototype.startScreenId);
  if (startScreen) new Image().src = getImageUrl(startScreen.imageKey, "tile-0");
  writeTabSessionId(linkToken, flow.sessionId);
  flushStoredSessions(outboxPorts, flow.sessionId);
  document.addEventListener("visibilitychange", () => flow.setHidden(document.hidden));
  window.addEventListener("pagehide", () => flow.setHidden(true));
  window.addEventListener("pageshow", () => flow.setHidden(document.hidden));
  trackPresses();
  flow.subscribe(renderStep);
  renderStep();
}

const page = readPageData<TesterPageData>();
if (page.status === "open") runTest(page);
else {
  showStepPage(page.status === "closed" ? CLOSED_STEP : UNKNOWN_LINK_STEP);
  flushStoredSessions(outboxPorts);
}
