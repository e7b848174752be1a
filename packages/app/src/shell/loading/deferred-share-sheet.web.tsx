import { PendingState } from "@/layout/pending-page";
import { loadChunk } from "@/platform/chunks.web";
import { createDeferredComponent } from "@/ui/deferred-component.web";
import { Sheet } from "@/ui/overlays/sheet";

export const ShareSheet = createDeferredComponent(
  async () => {
    await loadChunk("project-pages");
    return (await import("./project-pages")).ShareSheet;
  },
  (state, { onClose }) => (
    <Sheet title="Share" onClose={onClose}>
      <PendingState {...state} />
    </Sheet>
  ),
);
