import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import type { Test } from "@taptrail/protocol/entities/test";
import type { Note, Quote } from "@taptrail/protocol/findings";
import { getResultsQueryKey, type AnswerResult } from "@taptrail/protocol/results";
import { listNotesRoute, listQuotesRoute } from "@taptrail/protocol/routes/findings";
import { useBackend } from "@/data/account";

export function useNotes({ id, projectId }: Test): UseQueryResult<Note[]> {
  const backend = useBackend();
  return useQuery({
    queryKey: [...getResultsQueryKey(projectId), id, "notes"],
    queryFn: async () => (await backend.call(listNotesRoute, { params: { id } })).items,
  });
}

export function useQuotes(
  { id, projectId }: Test,
  { stepIndex, kind }: AnswerResult,
): UseInfiniteQueryResult<Quote[]> {
  const backend = useBackend();
  return useInfiniteQuery({
    queryKey: [...getResultsQueryKey(projectId), id, "quotes", stepIndex, kind],
    queryFn: ({ pageParam }) =>
      backend.call(listQuotesRoute, {
        params: { id },
        query: { stepIndex, kind, cursor: pageParam || undefined },
      }),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}
