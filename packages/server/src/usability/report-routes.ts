import type { Report } from "@taptrail/core/results/report";
import { ApiError } from "@taptrail/protocol/errors";
import {
  getReportImageRoute,
  getReportLinkRoute,
  getReportPageRoute,
  revokeReportRoute,
  shareReportRoute,
} from "@taptrail/protocol/routes/findings";
import { and, eq, inArray, isNotNull, isNull } from "drizzle-orm";
import { LRUCache } from "lru-cache";
import { recordActivity } from "../activity/record-activity";
import { generateToken } from "../auth/tokens";
import { createSingleFlight } from "../concurrency/single-flight";
import { tests } from "../content/tables";
import { getTimestamp, type ServerContext } from "../context";
import { runTransaction } from "../database/connection";
import { handlePublicRoute, handleUserRoute, type RouteHandler } from "../http/route-handler";
import { createMissingImageError } from "../media/image-access";
import { sendRendition } from "../media/send-rendition";
import { sendPlayerPage } from "../sharing/player-page";
import { publishResultsChanged } from "./live-results";
import { authorizeTest } from "./member-access";
import { readReport, readReportImageKeys } from "./read-report";
import { readSessionsDigest } from "./session-records";
import { publications } from "./tables";
import { findTest, type OwnedTest } from "./test-rows";

/** A page requests dozens of images, and listing them costs as much as the test's results. */
const IMAGE_KEY_CACHE_OPTIONS = { max: 100 };

function formatReportUrl({ publicUrl }: ServerContext, token: string): string {
  return `${publicUrl}/r/${token}`;
}

function findReportedTest({ database }: ServerContext, token: string): Promise<OwnedTest | null> {
  const testIds = database
    .select({ testId: publications.testId })
    .from(publications)
    .where(eq(publications.reportToken, token));
  return findTest(database, inArray(tests.id, testIds));
}

async function findReportUrl(context: ServerContext, { test }: OwnedTest): Promise<string | null> {
  const [row] = await context.database
    .select({ reportToken: publications.reportToken })
    .from(publications)
    .where(eq(publications.testId, test.id));
  return row?.reportToken ? formatReportUrl(context, row.reportToken) : null;
}

/** Repeating a call keeps the link, and records no second event. */
async function setReportShared(
  context: ServerContext,
  owned: OwnedTest,
  actorId: string,
  isReportShared: boolean,
): Promise<void> {
  const { orgId, test } = owned;
  const { testId, reportToken } = publications;
  await runTransaction(context.database, async (transaction) => {
    const { rowCount } = await transaction
      .update(publications)
      .set({ reportToken: isReportShared ? generateToken() : null })
      .where(
        and(eq(testId, test.id), isReportShared ? isNull(reportToken) : isNotNull(reportToken)),
      );
    if (!rowCount) return;
    await recordActivity(transaction, { orgId, actorId, at: getTimestamp(context.clock) }, [
      {
        verb: "updated",
        objectType: "test",
        objectId: test.id,
        objectName: test.title,
        projectId: test.projectId,
        details: { isReportShared },
      },
    ]);
  });
  context.eventBus.publish({ type: "activity", orgId });
  publishResultsChanged(context, owned);
}

function createEditorRoutes(context: ServerContext): RouteHandler[] {
  return [
    handleUserRoute(getReportLinkRoute, async (call) => ({
      url: await findReportUrl(context, await authorizeTest(context, call, "results.manage")),
    })),
    handleUserRoute(shareReportRoute, async (call) => {
      const owned = await authorizeTest(context, call, "results.manage");
      await setReportShared(context, owned, call.user.id, true);
      const url = await findReportUrl(context, owned);
      if (!url) throw new ApiError("invalid", "This test isn't published yet");
      return { url };
    }),
    handleUserRoute(revokeReportRoute, async (call) => {
      const owned = await authorizeTest(context, call, "results.manage");
      await setReportShared(context, owned, call.user.id, false);
    }),
  ];
}

/** A report is built on each visit, so a deleted or excluded session leaves it at once. */
function createReaderRoutes(context: ServerContext): RouteHandler[] {
  const shareReportRead = createSingleFlight<Report>();
  const shareImageKeyRead = createSingleFlight<string[]>();
  const imageKeyCache = new LRUCache<string, string[]>(IMAGE_KEY_CACHE_OPTIONS);

  async function isImageShown(token: string, { test }: OwnedTest, key: string): Promise<boolean> {
    // The prototype and the steps are frozen, so only the sessions decide which images are shown.
    const cacheKey = `${token}/${await readSessionsDigest(context, test)}`;
    const keys =
      imageKeyCache.get(cacheKey) ??
      (await shareImageKeyRead(cacheKey, () => readReportImageKeys(context, test)));
    imageKeyCache.set(cacheKey, keys);
    return keys.includes(key);
  }

  return [
    handlePublicRoute(getReportPageRoute, async ({ response, params: { token } }) => {
      const owned = await findReportedTest(context, token);
      const report = owned && (await shareReportRead(token, () => readReport(context, owned.test)));
      const page = { entry: "report", title: report?.title ?? "Taptrail", data: report };
      await sendPlayerPage(response.set("Cache-Control", "no-store"), page, report ? 200 : 404);
    }),
    handlePublicRoute(getReportImageRoute, async ({ response, params: { token, key, name } }) => {
      const owned = await findReportedTest(context, token);
      if (!owned || !(await isImageShown(token, owned, key))) throw createMissingImageError();
      await sendRendition(context, { orgId: owned.orgId, imageKey: key, name }, response);
    }),
  ];
}

export function createReportRoutes(context: ServerContext): RouteHandler[] {
  return [...createEditorRoutes(context), ...createReaderRoutes(context)];
}
