import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { getResultsQueryKey } from "@taptrail/protocol/results";
import { useProjectScope } from "@/data/page-scope";
import { showErrorToast } from "@/ui/overlays/toast";

export function useRefetchResults(): () => Promise<void> {
  const queryClient = useQueryClient();
  const queryKey = getResultsQueryKey(useProjectScope().id);
  return () => queryClient.invalidateQueries({ queryKey });
}

/** Runs a call that changes results. It is pending until they are refetched. */
export function useResultsChange(): UseMutationResult<unknown, unknown, () => Promise<unknown>> {
  return useMutation({
    mutationFn: (sendChange: () => Promise<unknown>) => sendChange(),
    onSuccess: useRefetchResults(),
    onError: showErrorToast,
  });
}
