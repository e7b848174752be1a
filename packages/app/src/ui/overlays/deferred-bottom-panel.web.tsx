import { createDeferredComponent } from "../deferred-component.web";
import { ErrorState } from "../states";
import { Sheet } from "./sheet";

export const BottomPanel = createDeferredComponent(
  async () => (await import("./bottom-panel")).BottomPanel,
  (state, { onClose }) =>
    state.error && (
      <Sheet title="Options" onClose={onClose}>
        <ErrorState {...state} />
      </Sheet>
    ),
);
