import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { waitForSentEdits } from "@taptrail/client/edits/wait-for-sent-edits";
import type { publishTestRoute } from "@taptrail/protocol/routes/results";
import { useClient } from "@/data/account";
import { useProjectScope } from "@/data/page-scope";
import { showErrorToast } from "@/ui/overlays/toast";

/** Publishing and closing are never queued, and follow the edits that are. */
export function useStatusChange(
  route: typeof publishTestRoute,
  testId: string,
): UseMutationResult<void, unknown, void> {
  const client = useClient();
  const scope = useProjectScope();
  return useMutation({
    async mutationFn() {
      await waitForSentEdits(client, scope);
      const { change } = await client.backend.call(route, { params: { id: testId } });
      await client.documents.storeChange(change);
    },
    onError: showErrorToast,
  });
}
