import { COMMENT_LIMITS } from "../comment-limits";
import { newReplySchema, newThreadSchema, threadChangesSchema, threadSchema } from "../comments";
import { createRequiredTextSchema, idSchema } from "../fields";
import { defineRoute } from "../route";
import * as z from "../zod";
import { COMMENT_BODY_BYTES, editCommentRoute, listCommentsRoute } from "./comments";

const linkParamsSchema = z.object({ token: z.string() });
const commentParamsSchema = linkParamsSchema.extend({ id: idSchema });

const authorFields = {
  authorName: createRequiredTextSchema(COMMENT_LIMITS.authorNameLength, "Enter your name"),
};

export const listLinkCommentsRoute = defineRoute({
  method: "GET",
  path: "/s/:token/comments",
  summary: "List a link's comment threads, or their changes after the revision `since`",
  params: linkParamsSchema,
  query: listCommentsRoute.query,
  response: threadChangesSchema,
});

export const createLinkThreadRoute = defineRoute({
  method: "POST",
  path: "/s/:token/comments",
  summary: "Start a thread as a visitor. Send a random Visitor-Key header to edit it later.",
  params: linkParamsSchema,
  body: newThreadSchema.extend(authorFields),
  response: threadSchema,
  status: 201,
  maxBodyBytes: COMMENT_BODY_BYTES,
});

export const createLinkReplyRoute = defineRoute({
  method: "POST",
  path: "/s/:token/comments/:id/replies",
  summary: "Reply to one of a link's threads, which reopens it",
  params: commentParamsSchema,
  body: newReplySchema.extend(authorFields),
  response: threadSchema,
  status: 201,
  maxBodyBytes: COMMENT_BODY_BYTES,
});

export const editLinkCommentRoute = defineRoute({
  method: "PATCH",
  path: "/s/:token/comments/:id",
  summary: "Edit a comment that was posted with the same Visitor-Key header",
  params: commentParamsSchema,
  body: editCommentRoute.body,
  response: threadSchema,
  maxBodyBytes: COMMENT_BODY_BYTES,
});

export const deleteLinkCommentRoute = defineRoute({
  method: "DELETE",
  path: "/s/:token/comments/:id",
  summary: "Delete a comment that was posted with the same Visitor-Key header",
  params: commentParamsSchema,
});

export const getLinkThreadImageRoute = defineRoute({
  method: "GET",
  path: "/s/:token/comments/:id/media/:name",
  summary: "Read a rendition of the image that one of a link's threads was written on",
  params: commentParamsSchema.extend({ name: z.string() }),
  responseType: "image/webp",
});

const unsubscribeParamsSchema = z.object({ userId: z.string(), signature: z.string() });

export const getUnsubscribePageRoute = defineRoute({
  method: "GET",
  path: "/unsubscribe/:userId/:signature",
  summary: "Open the page that stops mail about comments",
  params: unsubscribeParamsSchema,
  responseType: "text/html",
});

export const unsubscribeRoute = defineRoute({
  method: "POST",
  path: "/unsubscribe/:userId/:signature",
  summary: "Stop mail about comments, from the address in such a mail",
  params: unsubscribeParamsSchema,
});
