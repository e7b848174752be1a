import { randomUUID } from "node:crypto";
import { describeActivity, joinSentence } from "@taptrail/core/activity/sentence";
import { COMMENT_LIMITS } from "@taptrail/protocol/comment-limits";
import { describe, expect, test } from "vitest";
import { createMember, sendRequest } from "../../support/accounts";
import {
  buildComment,
  buildReply,
  createCommenter,
  createCommentLink,
  listThreads,
  postComment,
} from "../../support/comments";
import { addScreen } from "../../support/images";
import { createShareLink } from "../../support/play-project";
import { useTestServer } from "../../support/use-test-server";
import { createVisitor } from "../sharing/visitor";
import { createReview, SMALL_IMAGE } from "./review";

const server = await useTestServer();

const listIds = (threads) => threads.map(({ id }) => id);

describe("a visitor", () => {
  test("posts a thread that the team reads as a visitor's", async () => {
    const { admin, projectId, screen, link, visitor } = await createReview(server);
    const comment = buildComment(screen.id);

    await visitor.request("POST", "", comment);

    expect(await listThreads(admin, projectId)).toEqual([
      {
        ...comment,
        number: 1,
        authorName: "Test Visitor",
        isVisitor: true,
        isOwn: false,
        isEdited: false,
        createdAt: expect.any(String),
        earlierImage: null,
        isPinEstimated: false,
        isResolved: false,
        isUnread: true,
        link: { id: link.id, name: "Round 2", revoked: false },
        replies: [],
      },
    ]);
  });

  test("sees only the threads of their own link", async () => {
    const { admin, projectId, screen, visitor } = await createReview(server);
    const { id } = await visitor.postComment(screen.id);
    await postComment(admin, screen.id);
    await createCommenter(await createCommentLink(admin, projectId)).postComment(screen.id);

    expect(listIds(await visitor.listThreads())).toEqual([id]);
  });

  test("gets nothing of a team thread by its id", async () => {
    const { admin, screen, visitor } = await createReview(server);
    const { id } = await postComment(admin, screen.id);

    const responses = [
      await visitor.request("POST", "", buildComment(screen.id, { id })),
      await visitor.request("POST", `/${id}/replies`, buildReply()),
      await visitor.request("GET", `/${id}/media/tile-0`),
    ];

    expect(responses.map(({ status }) => status)).toEqual([422, 422, 422]);
  });

  test("never sees a member's address, even as their name", async () => {
    const { admin, screen, visitor } = await createReview(server);
    const { id } = await visitor.postComment(screen.id);
    await admin.request("PATCH", "/me", { displayName: admin.user.email });
    await admin.request("POST", `/comments/${id}/replies`, buildReply());

    const [{ replies }] = await visitor.listThreads();

    expect(replies).toMatchObject([{ text: "Done", isVisitor: false }]);
    expect(JSON.stringify(replies)).not.toContain("@");
  });

  test("edits their own comment", async () => {
    const { screen, visitor } = await createReview(server);
    const { id } = await visitor.postComment(screen.id);
    await visitor.request("PATCH", `/${id}`, { text: "Smaller" });
    expect(await visitor.listThreads()).toMatchObject([
      { text: "Smaller", isEdited: true, isOwn: true },
    ]);
  });

  test.each(["PATCH", "DELETE"])("cannot %s another visitor's comment", async (method) => {
    const { screen, link, visitor } = await createReview(server);
    const { id } = await visitor.postComment(screen.id);
    expect((await createCommenter(link).request(method, `/${id}`, { text: "Mine" })).status).toBe(
      403,
    );
  });

  test("posts once when a request without a key is repeated", async () => {
    const { screen, link, visitor } = await createReview(server);
    const body = buildComment(screen.id, { authorName: "Test Visitor" });
    const responses = await Promise.all(
      [1, 2].map(() => sendRequest(link.url, "POST", "/comments", body)),
    );

    expect(responses.map(({ status }) => status)).toEqual([201, 201]);
    expect(await visitor.listThreads()).toHaveLength(1);
  });

  test("does not bring a deleted comment back by a late retry", async () => {
    const { admin, screen, visitor } = await createReview(server);
    const { id } = await visitor.postComment(screen.id);
    await admin.request("DELETE", `/comments/${id}`);
    await visitor.postComment(screen.id, { id });
    expect(await visitor.listThreads()).toEqual([]);
  });

  test("reopens a resolved thread by replying", async () => {
    const { admin, screen, visitor } = await createReview(server);
    const { id } = await visitor.postComment(screen.id);
    const resolved = await admin.request("PUT", `/comments/${id}/resolution`, { isResolved: true });
    const replied = await visitor.request("POST", `/${id}/replies`, buildReply());
    expect([resolved.body.isResolved, replied.body.isResolved]).toEqual([true, false]);
  });

  test("hears of a reply on the link's event stream", async () => {
    const { admin, screen, link, visitor } = await createReview(server);
    const { id } = await visitor.postComment(screen.id);
    const events = await createVisitor(server.url, link.token).followEvents();
    await admin.request("POST", `/comments/${id}/replies`, buildReply());
    await expect.poll(() => events).toContainEqual({ type: "invalidated", topic: "comments" });
  });

  test("is limited in rate", async () => {
    const { screen, visitor } = await createReview(server);
    for (let index = 0; index < COMMENT_LIMITS.visitorWritesPerMinute; index++)
      await visitor.postComment(screen.id);
    expect(await visitor.postComment(screen.id)).toMatchObject({
      code: "rate_limited",
      retryAfter: expect.any(Number),
    });
  });

  test.each([
    [{ text: " \n" }, "Write a comment"],
    [{ text: "x".repeat(2001) }, "Use 2000 characters or fewer"],
    [{ authorName: "" }, "Enter your name"],
    [{ x: 1.5 }, "Use a fraction of the image, from 0 to 1"],
  ])("is told what is wrong with a comment (%#)", async (fields, message) => {
    const { screen, visitor } = await createReview(server);
    expect(await visitor.postComment(screen.id, fields)).toMatchObject({
      code: "invalid",
      message,
    });
  });
});

describe("a link refuses comments", () => {
  test("unless they were switched on", async () => {
    const { admin, projectId, screen } = await createReview(server);
    const visitor = createCommenter(await createShareLink(admin, projectId));
    expect((await visitor.postComment(screen.id)).code).toBe("forbidden");
  });

  test("once it is revoked", async () => {
    const { admin, link, visitor } = await createReview(server);
    await admin.request("DELETE", `/share-links/${link.id}`);
    expect((await visitor.request("GET")).status).toBe(410);
  });

  test("once it has expired", async () => {
    const { admin, projectId } = await createReview(server);
    const expiresAt = new Date(server.clock.now() + 30_000).toISOString();
    const visitor = createCommenter(await createCommentLink(admin, projectId, { expiresAt }));
    server.clock.advance(31_000);
    expect((await visitor.request("GET")).status).toBe(410);
  });

  test("outside its sections, and hides those that it had there", async () => {
    const { admin, projectId, screen, link, visitor } = await createReview(server);
    await visitor.postComment(screen.id);
    const sectionId = randomUUID();
    await admin.request("POST", "/sections", { id: sectionId, projectId, name: "Checkout" });
    await addScreen(admin, projectId, { sectionId, image: SMALL_IMAGE });
    await admin.request("PATCH", `/share-links/${link.id}`, { sectionIds: [sectionId] });

    expect((await visitor.postComment(screen.id)).code).toBe("invalid");
    expect(await visitor.listThreads()).toEqual([]);
  });

  test("on a deleted screen that its version still shows", async () => {
    const { admin, projectId, screen } = await createReview(server);
    const versionId = randomUUID();
    await admin.request("POST", "/versions", { id: versionId, projectId, name: "Round 1" });
    const visitor = createCommenter(await createCommentLink(admin, projectId, { versionId }));
    await admin.request("DELETE", `/screens/${screen.id}`);

    expect((await visitor.postComment(screen.id)).message).toContain("has been deleted");
  });

  test("on another project's screen", async () => {
    const { visitor } = await createReview(server);
    const { screen } = await createReview(server);
    expect((await visitor.postComment(screen.id)).code).toBe("invalid");
  });
});

describe("the team", () => {
  test("keeps the replies of a deleted first comment", async () => {
    const { admin, projectId, screen, visitor } = await createReview(server);
    const { id } = await visitor.postComment(screen.id);
    await admin.request("POST", `/comments/${id}/replies`, buildReply());
    await visitor.request("DELETE", `/${id}`);
    expect(await listThreads(admin, projectId)).toMatchObject([
      { text: "", authorName: null, replies: [{ text: "Done" }] },
    ]);
  });

  test("has a thread unread again after a new reply", async () => {
    const { admin, projectId, screen, visitor } = await createReview(server);
    const { id } = await visitor.postComment(screen.id);
    await admin.request("POST", `/comments/${id}/read`);
    expect(await listThreads(admin, projectId)).toMatchObject([{ isUnread: false }]);
    await visitor.request("POST", `/${id}/replies`, buildReply());
    expect(await listThreads(admin, projectId)).toMatchObject([{ isUnread: true }]);
  });

  test("sees no threads of a deleted screen", async () => {
    const { admin, projectId, screen } = await createReview(server);
    await postComment(admin, screen.id);
    await admin.request("DELETE", `/screens/${screen.id}`);
    expect(await listThreads(admin, projectId)).toEqual([]);
  });

  test("finds a new thread in Activity", async () => {
    const { admin, screen, visitor } = await createReview(server);
    await visitor.postComment(screen.id);
    const [event] = (await admin.request("GET", `/orgs/${admin.orgId}/activity`)).body.items;
    expect(joinSentence(describeActivity(event).parts)).toBe(
      "A visitor commented on the screen Home in Secret launch",
    );
  });
});

describe("a read since a revision", () => {
  async function startReading(admin, projectId) {
    const path = `/projects/${projectId}/comments`;
    const { revision } = (await admin.request("GET", path)).body;
    return async () => (await admin.request("GET", `${path}?since=${revision}`)).body;
  }

  test("holds only the changes", async () => {
    const { admin, projectId, screen } = await createReview(server);
    await postComment(admin, screen.id);
    const removed = await postComment(admin, screen.id);
    const readChanges = await startReading(admin, projectId);
    const added = await postComment(admin, screen.id);
    await admin.request("DELETE", `/comments/${removed.id}`);

    expect(await readChanges()).toMatchObject({
      isComplete: false,
      items: [added],
      removedIds: [removed.id],
    });
  });

  test("loses the author whose account was deleted", async () => {
    const { admin, projectId, screen } = await createReview(server);
    const viewer = await createMember(server, admin.orgId, "viewer");
    const { text } = await postComment(viewer, screen.id);
    const readChanges = await startReading(admin, projectId);
    await viewer.request("DELETE", "/me", { confirmation: viewer.user.email });

    expect((await readChanges()).items).toMatchObject([{ text, authorName: null }]);
  });
});

test("a link's page opens at the screen that its address names", async () => {
  const { admin, projectId, link } = await createReview(server);
  const { id, imageKey } = await addScreen(admin, projectId, { image: SMALL_IMAGE });
  const html = await (await fetch(`${link.url}?screen=${id}`)).text();
  expect(html).toContain(`src="/s/${link.token}/media/${imageKey}/tile-0"`);
});
