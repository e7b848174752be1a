import { PendingState } from "@/layout/pending-page";
import { createDeferredComponent } from "@/ui/deferred-component.web";

export const EndpointReference = createDeferredComponent(
  async () => (await import("./reference-views")).EndpointReference,
  (state) => <PendingState {...state} />,
);
