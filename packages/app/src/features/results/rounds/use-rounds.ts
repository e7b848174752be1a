import { listRounds } from "@taptrail/core/studies/rounds";
import type { Test } from "@taptrail/protocol/entities/test";
import { useProject } from "@/data/page-scope";
import type { Study } from "../study";
import { useStudy } from "../use-study";

export function usePublishedRounds(test: Test): Test[] {
  const testTable = useProject((view) => view.tables.test);
  return listRounds(testTable.values(), test).filter(
    ({ status, deletedAt }) => status !== "draft" && deletedAt === null,
  );
}

export function usePreviousRound(test: Test): Test | undefined {
  return usePublishedRounds(test)
    .filter(({ round }) => round < test.round)
    .at(-1);
}

/** The round before `test`, once it has loaded and if anyone took it. */
export function useBaseline(test: Test): Study | undefined {
  const previousRound = usePreviousRound(test);
  const { study } = useStudy(previousRound ?? test);
  return previousRound && study?.results.sessionCount ? study : undefined;
}
