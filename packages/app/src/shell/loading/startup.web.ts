// Runs before the rest of the app.
import { loadChunk } from "@/platform/chunks.web";

/** React removes it from the page with its first commit. */
export const STARTUP_FRAME_ELEMENT: HTMLElement | null = document.getElementById("startup-frame");

// The first page's code downloads while the app starts.
if (location.pathname.startsWith("/project/")) {
  const isScreenPath = /^\/project\/[^/]+\/(screen|comments)\/./.test(location.pathname);
  // The page requests its chunk again, and reports a failure.
  loadChunk(isScreenPath ? "screen-pages" : "project-pages").catch(() => {});
}
