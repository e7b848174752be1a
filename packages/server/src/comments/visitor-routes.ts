import { COMMENT_LIMITS } from "@taptrail/protocol/comment-limits";
import {
  createLinkReplyRoute,
  createLinkThreadRoute,
  deleteLinkCommentRoute,
  editLinkCommentRoute,
  getLinkThreadImageRoute,
  listLinkCommentsRoute,
} from "@taptrail/protocol/routes/public-comments";
import type { Request } from "express";
import type { ServerContext } from "../context";
import { acquireTransferPermit } from "../http/large-transfers";
import { handleGuardedPublicRoute, type RouteHandler } from "../http/route-handler";
import { createMissingImageError } from "../media/image-access";
import { sendRendition } from "../media/send-rendition";
import { getClientAddress } from "../rate-limits/client-address";
import { createRateLimiter } from "../rate-limits/rate-limiter";
import { deleteComment, editComment } from "./change-comments";
import { authorizeCommentingVisitor, readCommentRecord, type Participant } from "./comment-access";
import { postReply, postThread } from "./post-comments";
import { readThread, readThreadChanges } from "./read-threads";

interface LinkCall {
  params: { token: string };
  request: Request;
}

/** A visitor chooses their own key, so limits go by network address. */
function getLimitKey({ linkId }: Participant, request: Request): string {
  return `${linkId}/${getClientAddress(request)}`;
}

export function createVisitorRoutes(context: ServerContext): RouteHandler[] {
  const { database } = context;
  const writeLimiter = createRateLimiter(context, {
    name: "visitor-comments",
    maxCount: COMMENT_LIMITS.visitorWritesPerMinute,
    windowSeconds: 60,
    message: "That's a lot of comments at once. Try again in a minute.",
  });

  function authorizeRead({ params, request }: LinkCall): Promise<Participant> {
    return authorizeCommentingVisitor(context, params.token, request);
  }

  async function authorizeWrite(call: LinkCall): Promise<Participant> {
    const visitor = await authorizeRead(call);
    await writeLimiter.consumeAttempt(getLimitKey(visitor, call.request));
    return visitor;
  }

  return [
    handleGuardedPublicRoute(listLinkCommentsRoute, authorizeRead, async (call, visitor) => {
      await acquireTransferPermit(getLimitKey(visitor, call.request), call.response);
      return readThreadChanges(database, visitor, call.query.since);
    }),
    handleGuardedPublicRoute(createLinkThreadRoute, authorizeWrite, async ({ body }, visitor) =>
      readThread(database, visitor, await postThread(context, visitor, body)),
    ),
    handleGuardedPublicRoute(createLinkReplyRoute, authorizeWrite, async (call, visitor) => {
      const reply = { ...call.body, threadId: call.params.id };
      return readThread(database, visitor, await postReply(context, visitor, reply));
    }),
    handleGuardedPublicRoute(editLinkCommentRoute, authorizeWrite, async (call, visitor) => {
      const edit = { ...call.body, id: call.params.id };
      return readThread(database, visitor, await editComment(context, visitor, edit));
    }),
    handleGuardedPublicRoute(deleteLinkCommentRoute, authorizeWrite, ({ params }, visitor) =>
      deleteComment(context, visitor, params.id),
    ),
    handleGuardedPublicRoute(getLinkThreadImageRoute, authorizeRead, async (call, visitor) => {
      const { id, name } = call.params;
      const { imageKey } = (await readCommentRecord(database, visitor, id)).thread;
      if (imageKey === "") throw createMissingImageError();
      await sendRendition(context, { orgId: visitor.orgId, imageKey, name }, call.response);
    }),
  ];
}
