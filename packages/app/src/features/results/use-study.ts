import type { Test } from "@taptrail/protocol/entities/test";
import { useFrozenPrototype, useResults } from "./results-queries";
import type { Study } from "./study";

interface StudyQuery {
  study: Study | undefined;
  error: Error | null;
  refetch(): void;
}

export function useStudy(test: Test): StudyQuery {
  const prototypeQuery = useFrozenPrototype(test);
  const resultsQuery = useResults(test);
  const [prototype, results] = [prototypeQuery.data, resultsQuery.data];
  return {
    study: prototype && results && { test, prototype, results },
    error: prototypeQuery.error ?? resultsQuery.error,
    refetch: () => Promise.all([prototypeQuery.refetch(), resultsQuery.refetch()]),
  };
}
