import { PendingState } from "@/layout/pending-page";
import { createDeferredComponent } from "@/ui/deferred-component.web";
import { Sheet } from "@/ui/overlays/sheet";
import { importProjectPages } from "./use-page-group.web";

export const ShareSheet = createDeferredComponent(
  async () => (await importProjectPages()).ShareSheet,
  (state, { onClose }) => (
    <Sheet title="Share prototype" width={520} onClose={onClose}>
      <PendingState {...state} />
    </Sheet>
  ),
);
