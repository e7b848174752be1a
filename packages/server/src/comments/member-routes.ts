import { COMMENT_LIMITS } from "@taptrail/protocol/comment-limits";
import {
  createReplyRoute,
  createThreadRoute,
  deleteCommentRoute,
  editCommentRoute,
  listCommentsRoute,
  markCommentReadRoute,
  resolveThreadRoute,
} from "@taptrail/protocol/routes/comments";
import { readProject } from "../content/read-document";
import type { ServerContext } from "../context";
import { acquireTransferPermit } from "../http/large-transfers";
import { handleGuardedUserRoute, handleUserRoute, type RouteHandler } from "../http/route-handler";
import { authorizeAnyOrg } from "../orgs/access";
import { createRateLimiter } from "../rate-limits/rate-limiter";
import { deleteComment, editComment, markCommentRead, resolveThread } from "./change-comments";
import {
  authorizeMember,
  authorizeMemberForComment,
  authorizeMemberForScreen,
  type Participant,
} from "./comment-access";
import { postReply, postThread } from "./post-comments";
import { readThread, readThreadChanges } from "./read-threads";

interface CommentCall {
  user: { id: string };
  params: { id: string };
}

export function createMemberRoutes(context: ServerContext): RouteHandler[] {
  const { database } = context;
  const writeLimiter = createRateLimiter(context, {
    name: "member-comments",
    maxCount: COMMENT_LIMITS.memberWritesPerMinute,
    windowSeconds: 60,
    message: "That's a lot of comments at once. Try again in a minute.",
  });

  async function authorizeWrite({ user, params }: CommentCall): Promise<Participant> {
    const member = await authorizeMemberForComment(context, user.id, params.id);
    await writeLimiter.consumeAttempt(user.id);
    return member;
  }

  return [
    handleUserRoute(listCommentsRoute, async ({ user, params, query, response }) => {
      const view = await readProject(context, params.id, {
        userId: user.id,
        permission: "content.read",
      });
      const member = await authorizeMember(context, user.id, view);
      await acquireTransferPermit(user.id, response);
      return readThreadChanges(database, member, query.since);
    }),
    handleGuardedUserRoute(
      createThreadRoute,
      ({ user }) => authorizeAnyOrg(database, { userId: user.id, permission: "content.read" }),
      async ({ user, body }) => {
        const member = await authorizeMemberForScreen(context, user.id, body.screenId);
        await writeLimiter.consumeAttempt(user.id);
        return readThread(database, member, await postThread(context, member, body));
      },
    ),
    handleGuardedUserRoute(createReplyRoute, authorizeWrite, async ({ params, body }, member) => {
      const threadId = await postReply(context, member, { ...body, threadId: params.id });
      return readThread(database, member, threadId);
    }),
    handleGuardedUserRoute(editCommentRoute, authorizeWrite, async ({ params, body }, member) => {
      const threadId = await editComment(context, member, { ...params, ...body });
      return readThread(database, member, threadId);
    }),
    handleGuardedUserRoute(resolveThreadRoute, authorizeWrite, async ({ params, body }, member) => {
      const threadId = await resolveThread(context, member, { ...params, ...body });
      return readThread(database, member, threadId);
    }),
    handleGuardedUserRoute(deleteCommentRoute, authorizeWrite, ({ params }, member) =>
      deleteComment(context, member, params.id),
    ),
    handleUserRoute(markCommentReadRoute, async ({ user, params }) => {
      const member = await authorizeMemberForComment(context, user.id, params.id);
      await markCommentRead(context, member, { id: params.id, userId: user.id });
    }),
  ];
}
