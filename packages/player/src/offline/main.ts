import { getOfflineImagePath } from "@taptrail/core/play/offline-page";
import type { Prototype } from "@taptrail/core/play/prototype";
import { readPageData } from "../ui/page";
import { showViewer } from "../viewer/viewer";

showViewer(readPageData<Prototype>(), (imageKey, name) => {
  const path = getOfflineImagePath(imageKey, name);
  return globalThis.taptrailImages?.[path] ?? path;
});
