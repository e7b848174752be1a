import { buildPinEdits, buildUnpinEdits } from "@taptrail/core/api-docs/pin-edits";
import { findCall, type PinTarget } from "@taptrail/core/api-docs/pins";
import { useProjectView } from "@/data/page-scope";
import { useApplyEdits } from "@/data/use-apply-edits";
import { generateId } from "@/platform/generate-id";

export function useTogglePin(): (target: PinTarget, endpointId: string) => void {
  const view = useProjectView();
  const applyEdits = useApplyEdits();
  return (target, endpointId) => {
    const call = findCall(view, target, endpointId);
    applyEdits(call ? buildUnpinEdits(call) : buildPinEdits(view, target, endpointId, generateId));
  };
}
