import { findItemAt, listChapters, type Chapter } from "@taptrail/core/results/chapters";
import { findTask } from "@taptrail/core/studies/steps";
import { ApiError } from "@taptrail/protocol/errors";
import { NOTE_LIMITS } from "@taptrail/protocol/findings";
import {
  createNoteRoute,
  deleteNoteRoute,
  listNotesRoute,
  listQuotesRoute,
  updateNoteRoute,
  updateQuoteRoute,
} from "@taptrail/protocol/routes/findings";
import { and, count, desc, eq, lte, type SQL } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { Executor } from "../database/connection";
import {
  handleGuardedUserRoute,
  handleUserRoute,
  type RouteCall,
  type RouteHandler,
} from "../http/route-handler";
import { listNotes, listQuotes } from "./excerpt-queries";
import { publishResultsChanged } from "./live-results";
import { authorizeSession, authorizeTest } from "./member-access";
import { changeSession, createSessionResponse } from "./session-rows";
import { sessionAnswers, sessionEvents, sessionNotes, sessions } from "./tables";
import type { OwnedSession } from "./test-rows";

async function findScreenIdAt(
  executor: Executor,
  { session, test }: OwnedSession,
  { stepIndex }: Chapter,
  t: number,
): Promise<string | null> {
  const [navigation] = await executor
    .select({ screenId: sessionEvents.screenId })
    .from(sessionEvents)
    .where(
      and(
        eq(sessionEvents.sessionId, session.id),
        eq(sessionEvents.stepIndex, stepIndex),
        eq(sessionEvents.type, "navigate"),
        lte(sessionEvents.t, t),
      ),
    )
    .orderBy(desc(sessionEvents.seq))
    .limit(1);
  return navigation?.screenId ?? findTask(test.steps, stepIndex)?.startScreenId ?? null;
}

async function checkNoteCount(executor: Executor, testId: string): Promise<void> {
  const [row] = await executor
    .select({ noteCount: count() })
    .from(sessionNotes)
    .innerJoin(sessions, eq(sessions.id, sessionNotes.sessionId))
    .where(eq(sessions.testId, testId));
  const limit = NOTE_LIMITS.countPerTest;
  if (row && row.noteCount > limit)
    throw new ApiError("invalid", `A test can have ${limit.toLocaleString("en")} notes at most`);
}

async function createNote(
  context: ServerContext,
  owned: OwnedSession,
  note: RouteCall<typeof createNoteRoute>["body"],
): Promise<void> {
  const chapters = listChapters(owned.test.steps, await createSessionResponse(context, owned));
  const chapter = findItemAt(chapters, note.t);
  const screenId = chapter?.isTask
    ? await findScreenIdAt(context.database, owned, chapter, note.t)
    : null;
  await changeSession(context, owned, async (session, transaction) => {
    await transaction
      .insert(sessionNotes)
      .values({ ...note, sessionId: session.id, stepIndex: chapter?.stepIndex ?? 0, screenId })
      .onConflictDoUpdate({
        target: [sessionNotes.sessionId, sessionNotes.id],
        set: { text: note.text },
      });
    await checkNoteCount(transaction, session.testId);
    return {};
  });
}

function matchNote({ id, noteId }: { id: string; noteId: string }): SQL | undefined {
  return and(eq(sessionNotes.sessionId, id), eq(sessionNotes.id, noteId));
}

/** Members' notes and participants' quotes, and the choice of those that the report shows. */
export function createExcerptRoutes(context: ServerContext): RouteHandler[] {
  return [
    handleUserRoute(listQuotesRoute, async (call) => {
      const { test } = await authorizeTest(context, call, "content.read");
      return listQuotes(context.database, test.id, call.query);
    }),
    handleGuardedUserRoute(
      updateQuoteRoute,
      (call) => authorizeSession(context, call, "results.manage"),
      async ({ body: { stepIndex, kind, isInReport } }, owned) => {
        const { rowCount } = await context.database
          .update(sessionAnswers)
          .set({ isInReport })
          .where(
            and(
              eq(sessionAnswers.sessionId, owned.session.id),
              eq(sessionAnswers.stepIndex, stepIndex),
              eq(sessionAnswers.kind, kind),
            ),
          );
        if (!rowCount) throw new ApiError("not_found", "This answer doesn't exist");
        publishResultsChanged(context, owned);
      },
    ),
    handleUserRoute(listNotesRoute, async (call) => {
      const { test } = await authorizeTest(context, call, "content.read");
      return { items: await listNotes(context.database, test.id), nextCursor: null };
    }),
    handleGuardedUserRoute(
      createNoteRoute,
      (call) => authorizeSession(context, call, "results.manage"),
      ({ body }, owned) => createNote(context, owned, body),
    ),
    handleGuardedUserRoute(
      updateNoteRoute,
      (call) => authorizeSession(context, call, "results.manage"),
      async ({ params, body }, owned) => {
        // Drizzle refuses an empty SET, which an empty `body` alone would give.
        const { rowCount } = await context.database
          .update(sessionNotes)
          .set({ ...body, id: params.noteId })
          .where(matchNote(params));
        if (!rowCount) throw new ApiError("not_found", "This note no longer exists");
        publishResultsChanged(context, owned);
      },
    ),
    handleUserRoute(deleteNoteRoute, async (call) => {
      const owned = await authorizeSession(context, call, "results.manage");
      await context.database.delete(sessionNotes).where(matchNote(call.params));
      publishResultsChanged(context, owned);
    }),
  ];
}
