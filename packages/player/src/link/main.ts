import {
  getLinkImageUrl,
  type LinkPageData,
  type OpenLinkData,
} from "@taptrail/core/play/link-page";
import { COMMENTS_TOPIC } from "@taptrail/protocol/comment-limits";
import type { ErrorCode } from "@taptrail/protocol/errors";
import { Link2Off, SearchX } from "lucide";
import type { GetImageUrl } from "../stage/picture";
import { readPageData, showMessagePage } from "../ui/page";
import { showViewer } from "../viewer/viewer";
import { mountLinkControls } from "./link-controls";
import { watchPrototype } from "./watch-prototype";
import "../ui/fonts.css";

const linkPath = location.pathname.replace(/\/$/, "");

const getImageUrl: GetImageUrl = (imageKey, name) => getLinkImageUrl(linkPath, imageKey, name);

function showEndedPage(title = "This link is no longer active"): void {
  showMessagePage({
    icon: Link2Off,
    title,
    description: "Ask the person who shared it for a new one.",
  });
}

/** The prototype is removed first, because the reload may hang. */
function closePage(code: ErrorCode): void {
  if (code === "gone") showEndedPage();
  else document.body.replaceChildren();
  location.reload();
}

async function playPrototype(link: OpenLinkData): Promise<void> {
  // The first screen has the connection to itself: the web font and the other screens wait.
  document.body.style.fontFamily = "system-ui, sans-serif";
  const viewer = showViewer(link.prototype, getImageUrl, link);
  await viewer?.started;
  document.body.style.fontFamily = "";
  const refreshComments = viewer && mountLinkControls(viewer, linkPath, getImageUrl);
  let hasComments = link.commentsEnabled;

  function handleInvalidation(topic?: string): void {
    hasComments ||= topic === COMMENTS_TOPIC;
    // Offline, the prototype plays on without its comments.
    if (hasComments) void Promise.allSettled([refreshComments?.()]);
  }

  watchPrototype(linkPath, {
    onAccessEnded: closePage,
    onInvalidated: handleInvalidation,
    onChange(nextPrototype) {
      const hasScreens = nextPrototype.screens.length > 0;
      if (viewer && hasScreens) viewer.updatePrototype(nextPrototype);
      else if (viewer || hasScreens) location.reload();
      handleInvalidation();
    },
  });
}

const page = readPageData<LinkPageData>();
switch (page.status) {
  case "open":
    void playPrototype(page);
    break;
  case "locked":
    void import("./password-page.lazy").then(({ showPasswordPage }) =>
      showPasswordPage(linkPath, page.retryAfter),
    );
    break;
  case "revoked":
    showEndedPage();
    break;
  case "expired":
    showEndedPage("This link has expired");
    break;
  case "unknown":
    showMessagePage({
      icon: SearchX,
      title: "This link doesn't exist",
      description: "Check that you copied the whole address, or ask for the link again.",
    });
}
