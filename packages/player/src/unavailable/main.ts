import { CloudOff, RotateCw } from "lucide";
import { createButton } from "../ui/dom";
import { showMessagePage } from "../ui/page";
import "../ui/fonts.css";
import "../ui/message-button.css";

const RETRY_INTERVAL_MS = 3000;
const REQUEST_TIMEOUT_MS = 20_000;

/** Asks before it reloads, since a reload that fails leaves a page that no longer retries. */
async function reloadWhenAvailable(): Promise<void> {
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const response = document.hidden
    ? null
    : await fetch(location.href, { method: "HEAD", signal }).catch(() => null);
  if (response && response.status < 500) location.reload();
  else setTimeout(reloadWhenAvailable, RETRY_INTERVAL_MS);
}

showMessagePage(
  {
    icon: CloudOff,
    title: "This page can't load right now",
    description: "The server is having trouble. Keep this page open and it will load by itself.",
  },
  createButton({ label: "Try again", icon: RotateCw, onPress: () => location.reload() }),
);
setTimeout(reloadWhenAvailable, RETRY_INTERVAL_MS);
