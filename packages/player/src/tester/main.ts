import { createBasicEngine } from "@taptrail/core/play/basic-engine";
import { shieldLastPress, trackPresses } from "@taptrail/core/play/browser/tap-shield";
import { getLinkImageUrl } from "@taptrail/core/play/link-page";
import { flushStoredSessions } from "@taptrail/core/recording/outbox";
import { describePrompt } from "@taptrail/core/recording/step-prompt";
import { listStoredSessions } from "@taptrail/core/recording/stored-sessions";
import { loadTestImages } from "@taptrail/core/recording/test-images";
import {
  formatTestAppPath,
  formatTestLink,
  parseParticipant,
  type TestLink,
} from "@taptrail/core/recording/test-link";
import { createTesterFlow } from "@taptrail/core/recording/tester-flow";
import type { TesterState } from "@taptrail/core/recording/tester-state";
import type { TesterPageData, TesterTest } from "@taptrail/core/recording/tester-test";
import {
  CLOSED_STEP,
  describeStep,
  getFinishLinkLabel,
  UNKNOWN_LINK_STEP,
} from "@taptrail/core/recording/tester-text";
import { readPageData } from "../ui/page";
import type { GetImageUrl } from "../stage/picture";
import { preloadExtension } from "../stage/stage";
import { createElement } from "../ui/dom";
import { deviceStorage, readTabSessionId, writeTabSessionId } from "./browser-storage";
import { storeClip } from "./clip-store";
import { generateId } from "./generate-id";
import { createMicrophone } from "./microphone";
import { showPromptPage } from "./prompt-page";
import { showStepPage } from "./step-page";
import { showTaskPage } from "./task-page";
import { transport } from "./transport";
import "../ui/fonts.css";

/** Thanks stays in view this long before the page goes on to the finishing address. */
const REDIRECT_DELAY_MS = 3000;

const outboxPorts = { storage: deviceStorage, transport };
/** Holding an element keeps its image in memory. */
const loadedImages: HTMLImageElement[] = [];

function loadImage(src: string): Promise<unknown> {
  const image = createElement("img", { fetchpriority: "low", src });
  return new Promise((resolve, reject) => {
    image.addEventListener("load", () => resolve(loadedImages.push(image)));
    image.addEventListener("error", reject);
  });
}

/** The links below the intro and below Thanks. */
function createStepLinks(
  { step, finishUrl }: TesterState,
  test: TesterTest,
  link: TestLink,
): Node[] {
  if (step === "thanks" && finishUrl && test.finishUrl)
    return [
      createElement(
        "a",
        { class: "button primary", href: finishUrl },
        getFinishLinkLabel(test.finishUrl),
      ),
    ];
  if (step !== "intro") return [];
  const attributes = { class: "button app-link", href: `taptrail:/${formatTestAppPath(link)}` };
  return [createElement("a", attributes, "Have the Taptrail app? Open it there")];
}

function runTest({ test, linkToken, workletUrl }: TesterPageData & { status: "open" }): void {
  const participant = parseParticipant(new URLSearchParams(location.search).get("participant"));
  const link = { serverUrl: location.origin, linkToken, participant };
  // A moderator may open the next participant's link in the same tab.
  const tabKey = linkToken + (participant ?? "");
  const tabSessionId = readTabSessionId(tabKey);
  const flow = createTesterFlow({
    test,
    link,
    createEngine: createBasicEngine,
    ports: { ...outboxPorts, generateId, storeClip, microphone: createMicrophone(workletUrl) },
    resumedSession: listStoredSessions(deviceStorage).find(({ id }) => id === tabSessionId),
  });
  const getImageUrl: GetImageUrl = (imageKey, name) =>
    getLinkImageUrl(formatTestLink(link), imageKey, name);
  let shownPageKey = "";
  let closePage: (() => void) | undefined;

  function renderStep(): void {
    const state = flow.getState();
    const { step, stepIndex, finishUrl } = state;
    const content = describeStep(state, test);
    const pageKey = `${step} ${stepIndex} ${content?.title}`;
    if (pageKey === shownPageKey) return;
    const prompt = describePrompt(state, test);
    shownPageKey = pageKey;
    shieldLastPress();
    closePage?.();
    closePage = undefined;
    if (content) showStepPage(content, flow, ...createStepLinks(state, test, link));
    else if (prompt) closePage = showPromptPage(flow, prompt, test.steps.length);
    else closePage = showTaskPage(flow, test, getImageUrl);
    if (step === "thanks" && finishUrl)
      setTimeout(() => location.assign(finishUrl), REDIRECT_DELAY_MS);
  }

  // Loading during the intro also keeps the downloads out of the tasks' times.
  void loadTestImages(test, (imageKey, name) => loadImage(getImageUrl(imageKey, name)));
  void preloadExtension(test.prototype);
  writeTabSessionId(tabKey, flow.sessionId);
  flushStoredSessions(outboxPorts, flow.sessionId);
  document.addEventListener("visibilitychange", () => flow.setHidden(document.hidden));
  window.addEventListener("pagehide", () => flow.setHidden(true));
  window.addEventListener("pageshow", () => flow.setHidden(document.hidden));
  flow.setHidden(document.hidden);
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
