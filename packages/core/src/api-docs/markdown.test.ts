import { expect, test } from "vitest";
import { parseMarkdown } from "./markdown";

const listSpans = (text) => parseMarkdown(text).flatMap((block) => block.spans);

test("reads headings, lists, code and tables", () => {
  expect(
    parseMarkdown("# Pots\n\n2. Fire\n   - Hot\n\n```\ncone 6\n```\n\n| a |\n| - |\n| b |"),
  ).toEqual([
    { kind: "heading", depth: 0, spans: [{ text: "Pots" }] },
    { kind: "paragraph", depth: 1, marker: "2.", spans: [{ text: "Fire" }] },
    { kind: "paragraph", depth: 2, marker: "•", spans: [{ text: "Hot" }] },
    { kind: "code", depth: 0, text: "cone 6" },
    { kind: "table", depth: 0, rows: [[[{ text: "a" }]], [[{ text: "b" }]]] },
  ]);
});

test.each([
  "`id` &amp; [docs](https://a.test)",
  '<p><code>id</code> &amp; <a href="https://a.test">docs</a></p>',
])("reads the styles of %s", (text) => {
  expect(listSpans(text)).toMatchObject([
    { text: "id", isCode: true },
    { text: " & " },
    { text: "docs", href: "https://a.test" },
  ]);
});

test.each([
  "[a](javascript:alert(1))",
  '<a href="javascript:alert(1)">a</a>',
  "[a](taptrail://settings)",
  "![a](https://a.test/a.png)",
])("%s gives no link", (text) => {
  expect(listSpans(text).map(({ href }) => href)).toEqual([undefined]);
});

test("an unknown tag stays text", () => {
  const text = "Bearer <your-token> <script>";

  expect(
    listSpans(text)
      .map((span) => span.text)
      .join(""),
  ).toBe(text);
});
