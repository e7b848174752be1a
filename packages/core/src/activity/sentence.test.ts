import { expect, test } from "vitest";
import { describeActivity, joinSentence } from "./sentence";

const BASE_EVENT = {
  actorName: "Editor",
  objectName: "",
  objectCount: 1,
  fields: [],
  details: {},
  project: { name: "Shop" },
};

test.each([
  ["created", "share-link", {}, "Editor created a share link for Shop"],
  ["revoked", "share-link", {}, "Editor revoked a share link for Shop"],
  ["password-set", "share-link", {}, "Editor set a password on a share link for Shop"],
  ["password-removed", "share-link", {}, "Editor removed the password from a share link for Shop"],
  ["published", "test", { objectName: "Buy" }, "Editor published the test Buy in Shop"],
  ["closed", "test", { objectName: "Buy" }, "Editor closed the test Buy in Shop"],
  [
    "session-deleted",
    "test",
    { objectName: "Buy" },
    "Editor deleted a participant's session from the test Buy in Shop",
  ],
  [
    "imported",
    "project",
    { objectName: "Shop", details: { endpointCount: 1200 } },
    "Editor imported 1,200 endpoints into Shop",
  ],
  [
    "updated",
    "screen",
    { objectCount: 3, fields: ["afterId", "sectionId"] },
    "Editor moved 3 screens in Shop",
  ],
  ["restored", "screen", { objectName: "Home" }, "Editor restored the screen Home in Shop"],
  ["deleted", "folder", { objectName: "Old", project: null }, "Editor deleted the folder Old"],
  ["left", "org", { actorName: null, project: null }, "A former member left the organisation"],
  ["invited", "membership", { details: { role: "admin" } }, "Editor invited someone as an admin"],
])("%s %s", (verb, objectType, fields, expectedSentence) => {
  const { parts } = describeActivity({ ...BASE_EVENT, verb, objectType, ...fields });
  expect(joinSentence(parts)).toBe(expectedSentence);
});
