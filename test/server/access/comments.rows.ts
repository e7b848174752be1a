import { getUnsubscribeUrl } from "@taptrail/server/comments/mail-settings";
import {
  buildComment,
  buildReply,
  createCommenter,
  createCommentLink,
  postComment,
} from "../../support/comments";
import {
  EDITORS,
  EVERYONE,
  MEMBERS,
  SIGNED_IN,
  type AccessFixture,
  type AccessRow,
  type Actor,
} from "./access-row";

/** A request about a comment that the fixture's owner wrote. */
function createCommentRow(route: string, allowed: Actor[], buildBody?): AccessRow {
  return {
    route,
    allowed,
    async buildRequest({ owner, screenId }) {
      const { id } = await postComment(owner, screenId);
      return { path: route.split(" ")[1].replace(":id", id), body: buildBody?.() };
    },
  };
}

/** A member's token is no substitute for the link's password. */
function createLockedLinkRow(route: string, buildBody?): AccessRow {
  return {
    route,
    allowed: [],
    async buildRequest({ owner, projectId, screenId }) {
      const link = await createCommentLink(owner, projectId);
      const { id } = await createCommenter(link).postComment(screenId);
      await owner.request("PATCH", `/share-links/${link.id}`, { password: "open sesame" });
      const [, pattern] = route.split(" ");
      const path = pattern
        .replace(":token", link.token)
        .replace(":id", id)
        .replace(":name", "tile-0");
      return { path, body: buildBody && { ...buildBody(screenId), authorName: "Test Visitor" } };
    },
  };
}

function buildUnsubscribeRequest({ server, owner }: AccessFixture) {
  return { path: new URL(getUnsubscribeUrl(server.context, owner.user.id)).pathname };
}

export const rows: AccessRow[] = [
  {
    route: "GET /projects/:id/comments",
    allowed: MEMBERS,
    buildRequest: ({ projectId }) => ({ path: `/projects/${projectId}/comments` }),
  },
  {
    route: "POST /comments",
    allowed: MEMBERS,
    buildRequest: ({ screenId }) => ({ path: "/comments", body: buildComment(screenId) }),
  },
  createCommentRow("POST /comments/:id/replies", MEMBERS, buildReply),
  createCommentRow("PATCH /comments/:id", [], () => ({ text: "Edited" })),
  createCommentRow("DELETE /comments/:id", EDITORS),
  createCommentRow("PUT /comments/:id/resolution", MEMBERS, () => ({ isResolved: true })),
  createCommentRow("POST /comments/:id/read", MEMBERS),
  createLockedLinkRow("GET /s/:token/comments"),
  createLockedLinkRow("POST /s/:token/comments", buildComment),
  createLockedLinkRow("POST /s/:token/comments/:id/replies", () => buildReply()),
  createLockedLinkRow("PATCH /s/:token/comments/:id", () => ({ text: "Edited" })),
  createLockedLinkRow("DELETE /s/:token/comments/:id"),
  createLockedLinkRow("GET /s/:token/comments/:id/media/:name"),
  {
    route: "GET /me/notifications",
    allowed: SIGNED_IN,
    buildRequest: () => ({ path: "/me/notifications" }),
  },
  {
    route: "PUT /me/notifications",
    allowed: SIGNED_IN,
    buildRequest: () => ({ path: "/me/notifications", body: { commentMail: true } }),
  },
  {
    route: "GET /unsubscribe/:userId/:signature",
    allowed: EVERYONE,
    buildRequest: buildUnsubscribeRequest,
  },
  {
    route: "POST /unsubscribe/:userId/:signature",
    allowed: EVERYONE,
    buildRequest: buildUnsubscribeRequest,
  },
];
