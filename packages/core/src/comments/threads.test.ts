import { expect, test } from "vitest";
import { applyCommentAction } from "./apply-action";
import { estimatePin } from "./pin-position";
import { sortThreadsForReview } from "./threads";

const AUTHORSHIP = { authorName: "Test Editor", createdAt: "2026-01-01T00:00:00.000Z" };
const CREATE = { type: "create", id: "first", screenId: "home", x: 0, y: 0, text: "Larger" };
const REPLY = { type: "reply", id: "second", threadId: "first", text: "Done" };

function applyActions(...actions) {
  return actions.reduce((threads, action) => applyCommentAction(threads, action, AUTHORSHIP), []);
}

test("a queued action that the threads already include changes nothing", () => {
  expect(applyActions(CREATE, REPLY, CREATE, REPLY)).toEqual(applyActions(CREATE, REPLY));
});

test("a thread goes with its last comment", () => {
  const deletions = ["first", "second"].map((id) => ({ type: "delete", id }));
  expect(applyActions(CREATE, REPLY, deletions[0])).toHaveLength(1);
  expect(applyActions(CREATE, REPLY, ...deletions)).toEqual([]);
});

test("unread threads sort first, and then the latest", () => {
  const threads = [
    { id: "old", createdAt: "2026-01-02", isUnread: false, replies: [] },
    {
      id: "answered",
      createdAt: "2026-01-01",
      isUnread: false,
      replies: [{ createdAt: "2026-01-03" }],
    },
    { id: "unread", createdAt: "2025-01-01", isUnread: true, replies: [] },
  ];
  expect(sortThreadsForReview(threads).map(({ id }) => id)).toEqual(["unread", "answered", "old"]);
});

test.each([
  ["top", 0.5, 0.25],
  ["bottom", 0.95, 0.975],
])("an estimated pin keeps its distance from the %s of a taller image", (_edge, y, expectedY) => {
  const target = { width: 400, height: 1600, footerPx: 80 };
  expect(estimatePin({ x: 0.5, y }, { width: 400, height: 800 }, target).y).toBeCloseTo(expectedY);
});
