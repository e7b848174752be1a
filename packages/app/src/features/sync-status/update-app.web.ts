import { PROTOCOL_NUMBER } from "@taptrail/protocol/protocol-number";
import { downloadCurrentRelease } from "@/platform/service-worker.web";

/** The server serves the web app, so the app can fetch the release that matches it. */
export const CAN_UPDATE_APP: boolean = true;

/** Reloads once per tab for each pair of protocol numbers, since a cache may serve this release again. */
export function updateAppOnce(serverProtocol: number): void {
  const attemptKey = `taptrail.update/${PROTOCOL_NUMBER}/${serverProtocol}`;
  if (sessionStorage.getItem(attemptKey)) return;
  sessionStorage.setItem(attemptKey, "true");
  void Promise.allSettled([downloadCurrentRelease()]).then(() => location.reload());
}
