import {
  createTesterTest,
  type TesterPageData,
  type TesterTest,
} from "@taptrail/core/recording/tester-test";
import { ApiError } from "@taptrail/protocol/errors";
import {
  getTesterImageRoute,
  getTesterPageRoute,
  getTesterTestRoute,
} from "@taptrail/protocol/routes/tester";
import { PCM_SAMPLE_RATE } from "@taptrail/protocol/session-limits";
import { eq } from "drizzle-orm";
import type { Request } from "express";
import type { ServerContext } from "../context";
import { handlePublicRoute, type RouteCall, type RouteHandler } from "../http/route-handler";
import { createMissingImageError } from "../media/image-access";
import { sendRendition } from "../media/send-rendition";
import { orgs } from "../orgs/tables";
import { sendSharedBody, type SharedBody } from "../public-prototype/shared-body";
import { readPlayerBundle } from "../sharing/player-assets";
import { renderPlayerPage, sendPlayerPage, sendSharedPlayerPage } from "../sharing/player-page";
import { isWithinQuota } from "../storage/quota";
import { readFrozenPrototype } from "./frozen-prototypes";
import { authorizeLink } from "./tester-access";

const ENTRY = "tester";
const PCM_BYTES_PER_SECOND = PCM_SAMPLE_RATE * Int16Array.BYTES_PER_ELEMENT;

async function readTesterTest(
  context: ServerContext,
  request: Request,
  linkToken: string,
): Promise<TesterTest> {
  const { database } = context;
  const { test, orgId } = await authorizeLink(context, request, linkToken);
  const [org] = await database.select({ name: orgs.name }).from(orgs).where(eq(orgs.id, orgId));
  // A tester is not asked for a recording that would be refused.
  const voiceEnabled =
    test.voiceEnabled &&
    (await isWithinQuota(context, database, {
      orgId,
      kind: "audio",
      byteCount: PCM_BYTES_PER_SECOND,
    }));
  return createTesterTest(
    { ...test, voiceEnabled },
    await readFrozenPrototype(database, test),
    org?.name ?? "",
  );
}

/** A link token names one immutable prototype, so it stands for that part of `test`. */
function identifyTest(linkToken: string, test: TesterTest): string {
  return JSON.stringify({ ...test, prototype: linkToken });
}

async function readOpenPage(
  { publicCache }: ServerContext,
  linkToken: string,
  test: TesterTest,
): Promise<SharedBody> {
  const { scriptUrl } = await readPlayerBundle(ENTRY);
  const workletUrl = (await readPlayerBundle("capture.worklet")).scriptUrl;
  const data: TesterPageData = { status: "open", test, linkToken, workletUrl };
  const sourceKey = `test-page/${scriptUrl}/${workletUrl}/${identifyTest(linkToken, test)}`;
  return publicCache.readBody(sourceKey, () =>
    renderPlayerPage({ entry: ENTRY, title: test.title, data }),
  );
}

async function sendTesterPage(
  context: ServerContext,
  { request, response, params }: RouteCall<typeof getTesterPageRoute>,
): Promise<void> {
  response.set("Permissions-Policy", "camera=(), microphone=(self)");
  try {
    const test = await readTesterTest(context, request, params.token);
    sendSharedPlayerPage(response, await readOpenPage(context, params.token, test));
  } catch (error) {
    if (!(error instanceof ApiError) || error.status >= 500) throw error;
    const data: TesterPageData = { status: error.code === "gone" ? "closed" : "unknown" };
    await sendPlayerPage(response, { entry: ENTRY, title: "Taptrail", data }, error.status);
  }
}

/** What a test link serves. */
export function createLinkRoutes(context: ServerContext): RouteHandler[] {
  return [
    handlePublicRoute(getTesterPageRoute, (call) => sendTesterPage(context, call)),
    handlePublicRoute(getTesterTestRoute, async ({ request, response, params }) => {
      const test = await readTesterTest(context, request, params.token);
      const sourceKey = `test/${identifyTest(params.token, test)}`;
      const body = await context.publicCache.readBody(sourceKey, async () => JSON.stringify(test));
      sendSharedBody(response, "json", body);
      return test;
    }),
    handlePublicRoute(getTesterImageRoute, async ({ request, response, params }) => {
      const { test, orgId } = await authorizeLink(context, request, params.token);
      const { screens } = await readFrozenPrototype(context.database, test);
      if (!screens.some((screen) => screen.imageKey === params.key))
        throw createMissingImageError();
      await sendRendition(context, { orgId, imageKey: params.key, name: params.name }, response);
    }),
  ];
}
