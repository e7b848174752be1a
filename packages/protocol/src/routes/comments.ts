import {
  commentTextSchema,
  newReplySchema,
  newThreadSchema,
  threadChangesSchema,
  threadSchema,
} from "../comments";
import { defineRoute, idParamsSchema } from "../route";
import * as z from "../zod";

/** Enough for the longest text with every character as a pair of JSON escapes. */
export const COMMENT_BODY_BYTES = 32 * 1024;

export const listCommentsRoute = defineRoute({
  method: "GET",
  path: "/projects/:id/comments",
  summary: "List a project's comment threads, or their changes after the revision `since`",
  params: idParamsSchema,
  query: z.object({ since: z.string().max(100).optional() }),
  response: threadChangesSchema,
});

export const createThreadRoute = defineRoute({
  method: "POST",
  path: "/comments",
  summary: "Start a thread that only the team reads. Repeating an id posts once.",
  body: newThreadSchema,
  response: threadSchema,
  status: 201,
  maxBodyBytes: COMMENT_BODY_BYTES,
});

export const createReplyRoute = defineRoute({
  method: "POST",
  path: "/comments/:id/replies",
  summary: "Reply to a thread, which reopens it. The visitors of the thread's link read the reply.",
  params: idParamsSchema,
  body: newReplySchema,
  response: threadSchema,
  status: 201,
  maxBodyBytes: COMMENT_BODY_BYTES,
});

export const editCommentRoute = defineRoute({
  method: "PATCH",
  path: "/comments/:id",
  summary: "Edit the user's own comment or reply",
  params: idParamsSchema,
  body: z.object({ text: commentTextSchema }),
  response: threadSchema,
  maxBodyBytes: COMMENT_BODY_BYTES,
});

export const deleteCommentRoute = defineRoute({
  method: "DELETE",
  path: "/comments/:id",
  summary: "Delete the user's own comment or, as an editor, any. Replies to it stay.",
  params: idParamsSchema,
});

export const resolveThreadRoute = defineRoute({
  method: "PUT",
  path: "/comments/:id/resolution",
  summary: "Resolve or reopen a thread",
  params: idParamsSchema,
  body: z.object({ isResolved: z.boolean() }),
  response: threadSchema,
  maxBodyBytes: COMMENT_BODY_BYTES,
});

export const markCommentReadRoute = defineRoute({
  method: "POST",
  path: "/comments/:id/read",
  summary: "Mark a thread as read, up to this comment or reply",
  params: idParamsSchema,
});

const notificationSettingsSchema = z.object({ commentMail: z.boolean() });

export const getNotificationSettingsRoute = defineRoute({
  method: "GET",
  path: "/me/notifications",
  summary: "Get whether the user receives mail about comments",
  response: notificationSettingsSchema,
});

export const setNotificationSettingsRoute = defineRoute({
  method: "PUT",
  path: "/me/notifications",
  summary: "Switch mail about comments on or off",
  body: notificationSettingsSchema,
  response: notificationSettingsSchema,
});
