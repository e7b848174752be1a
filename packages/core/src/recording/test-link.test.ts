import { expect, test } from "vitest";
import { formatTestAppPath, parseTestLink } from "./test-link";

const linkToken = "aB3-x_9aB3-x_9aB3-x_9aB3";
const link = { serverUrl: "https://proto.example.com", linkToken };

test.each([
  `https://proto.example.com/t/${linkToken}`,
  `  HTTPS://Proto.Example.com/t/${linkToken}/?utm_source=mail\n`,
  `proto.example.com/t/${linkToken}`,
  `Could you try this? <https://proto.example.com/t/${linkToken}>. Thanks!`,
  `taptrail:/${formatTestAppPath(link)}`,
])("parses %j", (text) => {
  expect(parseTestLink(text)).toEqual(link);
});

test("keeps plain http and a port", () => {
  expect(parseTestLink(`http://192.168.1.20:3000/t/${linkToken}`)).toEqual({
    serverUrl: "http://192.168.1.20:3000",
    linkToken,
  });
});

test.each(["", linkToken, `https://proto.example.com/s/${linkToken}`, "https://example.com/t/1"])(
  "rejects %j",
  (text) => {
    expect(parseTestLink(text)).toBeNull();
  },
);

test.each([
  `Here: https://proto.example.com/t/${linkToken}?participant=Ann%20B (thanks)`,
  `taptrail://t/${linkToken}?server=proto.example.com&participant=Ann+B`,
])("keeps the participant of %j", (text) => {
  expect(parseTestLink(text)?.participant).toBe("Ann B");
});
