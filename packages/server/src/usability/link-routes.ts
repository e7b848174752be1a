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
import { eq } from "drizzle-orm";
import type { Request } from "express";
import type { ServerContext } from "../context";
import { handlePublicRoute, type RouteCall, type RouteHandler } from "../http/route-handler";
import { createMissingImageError } from "../media/image-access";
import { sendRendition } from "../media/send-rendition";
import { orgs } from "../orgs/tables";
import { readPlayerBundle } from "../sharing/player-assets";
import { sendPlayerPage } from "../sharing/player-page";
import { readFrozenPrototype } from "./frozen-prototypes";
import { authorizeLink } from "./tester-access";

async function readTesterTest(
  context: ServerContext,
  request: Request,
  linkToken: string,
): Promise<TesterTest> {
  const { database } = context;
  const { test, orgId } = await authorizeLink(context, request, linkToken);
  const [org] = await database.select({ name: orgs.name }).from(orgs).where(eq(orgs.id, orgId));
  return createTesterTest(test, await readFrozenPrototype(database, test), org?.name ?? "");
}

async function sendTesterPage(
  context: ServerContext,
  { request, response, params }: RouteCall<typeof getTesterPageRoute>,
): Promise<void> {
  const sendPage = (title: string, data: TesterPageData, status: number): Promise<void> =>
    sendPlayerPage(response, { entry: "tester", title, data }, status);
  response.set("Permissions-Policy", "camera=(), microphone=(self)");
  try {
    const test = await readTesterTest(context, request, params.token);
    const workletUrl = (await readPlayerBundle("capture.worklet")).scriptUrl;
    await sendPage(test.title, { status: "open", test, linkToken: params.token, workletUrl }, 200);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const status = error.code === "gone" ? "closed" : "unknown";
    await sendPage("Taptrail", { status }, error.status);
  }
}

/** What a test link serves. */
export function createLinkRoutes(context: ServerContext): RouteHandler[] {
  return [
    handlePublicRoute(getTesterPageRoute, (call) => sendTesterPage(context, call)),
    handlePublicRoute(getTesterTestRoute, ({ request, params }) =>
      readTesterTest(context, request, params.token),
    ),
    handlePublicRoute(getTesterImageRoute, async ({ request, response, params }) => {
      const { test, orgId } = await authorizeLink(context, request, params.token);
      const { screens } = await readFrozenPrototype(context.database, test);
      if (!screens.some((screen) => screen.imageKey === params.key))
        throw createMissingImageError();
      await sendRendition(context, { orgId, imageKey: params.key, name: params.name }, response);
    }),
  ];
}
