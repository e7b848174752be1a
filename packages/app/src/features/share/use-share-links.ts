import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import type { Backend } from "@taptrail/client/transport/backend";
import {
  getShareLinksQueryKey,
  listShareLinksRoute,
  type ShareLink,
} from "@taptrail/protocol/routes/sharing";
import { useBackend } from "@/data/account";
import { useProjectScope } from "@/data/page-scope";

/** The current project's active links, oldest first. */
export function useShareLinks(): UseQueryResult<ShareLink[]> {
  const backend = useBackend();
  const { id } = useProjectScope();
  return useQuery({
    queryKey: getShareLinksQueryKey(id),
    queryFn: async () => (await backend.call(listShareLinksRoute, { params: { id } })).items,
  });
}

function mergeLink(links: ShareLink[], changedLink: ShareLink): ShareLink[] {
  const linksById = new Map([...links, changedLink].map((link) => [link.id, link]));
  return [...linksById.values()].filter((link) => !link.revoked);
}

/** Link changes are never queued: the list changes only once the server has answered. */
export function useLinkMutation<Input = void>(
  sendChange: (backend: Backend, input: Input) => Promise<ShareLink>,
): UseMutationResult<ShareLink, Error, Input> {
  const backend = useBackend();
  const queryClient = useQueryClient();
  const queryKey = getShareLinksQueryKey(useProjectScope().id);
  return useMutation({
    mutationFn: (input: Input) => sendChange(backend, input),
    onSuccess: (link) =>
      queryClient.setQueryData<ShareLink[]>(queryKey, (links = []) => mergeLink(links, link)),
  });
}
