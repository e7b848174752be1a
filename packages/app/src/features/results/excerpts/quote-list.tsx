import type { Test } from "@taptrail/protocol/entities/test";
import type { Quote } from "@taptrail/protocol/findings";
import type { AnswerResult } from "@taptrail/protocol/results";
import { updateQuoteRoute } from "@taptrail/protocol/routes/findings";
import { router } from "expo-router";
import { Fragment, type ReactNode } from "react";
import { useBackend } from "@/data/account";
import { paths } from "@/data/paths";
import { CardBody, Divider } from "@/ui/card";
import { Button } from "@/ui/controls/button";
import { useIsCompact } from "@/ui/density";
import { LoadFailure, Skeleton } from "@/ui/states";
import { useResultsChange } from "../use-results-change";
import { useQuotes } from "./excerpt-queries";
import { ExcerptRow } from "./excerpt-row";

function QuoteRow({ test, quote }: { test: Test; quote: Quote }): ReactNode {
  const { sessionId, stepIndex, kind, t } = quote;
  const backend = useBackend();
  const isCompact = useIsCompact();
  const { mutate, isPending } = useResultsChange();

  function updateQuote(isInReport: boolean): void {
    const body = { stepIndex, kind, isInReport };
    mutate(() => backend.call(updateQuoteRoute, { params: { id: sessionId }, body }));
  }

  return (
    <ExcerptRow
      t={t}
      text={`“${quote.text}”`}
      caption={quote.testerLabel}
      isInReport={quote.isInReport}
      isStacked={isCompact}
      isPending={isPending}
      onPlay={() => router.push(paths.replay(test.projectId, test.id, sessionId, t))}
      onReportChange={updateQuote}
    />
  );
}

/** What participants wrote at one step, a page at a time. */
export function QuoteList({ test, result }: { test: Test; result: AnswerResult }): ReactNode {
  const query = useQuotes(test, result);
  const loadQuotes = query.hasNextPage ? query.fetchNextPage : query.refetch;
  return (
    <>
      {query.data?.map((quote, index) => (
        <Fragment key={quote.sessionId}>
          {index > 0 && <Divider />}
          <QuoteRow test={test} quote={quote} />
        </Fragment>
      ))}
      {(!query.isSuccess || query.hasNextPage) && (
        <CardBody>
          {query.isPending && <Skeleton height={40} />}
          {query.isError && <LoadFailure subject="the answers" onRetry={loadQuotes} />}
          {query.isSuccess && (
            <Button label="Show more" isPending={query.isFetchingNextPage} onPress={loadQuotes} />
          )}
        </CardBody>
      )}
    </>
  );
}
