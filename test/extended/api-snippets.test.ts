import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { formatFormFields } from "@taptrail/core/api-docs/request/form-fields";
import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { startSnippetRunner } from "../support/snippet-runner";

const runner = await startSnippetRunner();
afterAll(() => runner.close());

const AWKWARD_FRAGMENTS = [
  ...`'"\`\\$!#%&+=?/;:@<>*~|, \t\n\r`,
  ...`[1-2] {a,b} $HOME \${x} $(pwd) \`pwd\` """ ''' \\n \\u00e9 %20 --help`.split(" "),
  ..."\r\n \x07 \x7f \u2028 é 日本語 مرحبا 🌱 word".split(" "),
];
const awkwardText = fc
  .array(fc.constantFrom(...AWKWARD_FRAGMENTS), { minLength: 1, maxLength: 8 })
  .map((fragments) => fragments.join(""));
const methodWithBody = fc.constantFrom("POST", "PUT", "PATCH", "DELETE");

function checkProperty(check: (text: string, otherText: string, method: string) => Promise<void>) {
  const everyFragment = AWKWARD_FRAGMENTS.join("");
  return fc.assert(fc.asyncProperty(awkwardText, awkwardText, methodWithBody, check), {
    seed: 6,
    numRuns: 12,
    examples: [[everyFragment, `@${everyFragment}"`, "POST"]],
  });
}

async function expectAllToSend(fields: object, variables: object, expectedFields: object) {
  const expected = {
    method: fields.method ?? "GET",
    segments: ["echo"],
    query: [],
    headers: {},
    mediaType: "",
    body: "",
    ...expectedFields,
  };
  expect(await runner.runSnippets(fields, variables)).toEqual({
    curl: expected,
    fetch: expected,
    python: expected,
  });
}

const buildContentType = (value: string) => [{ key: "Content-Type", value }];

test("path and query params stay data", () =>
  checkProperty((text, otherText) =>
    expectAllToSend(
      {
        path: "/items/{id}/:slug",
        params: [
          { in: "path", key: "id", value: text },
          { in: "path", key: "slug", value: "{{other}}" },
          { in: "query", key: `filter[${text}]`, value: "{{other}}" },
        ],
      },
      { other: otherText },
      { segments: ["items", text, otherText], query: [[`filter[${text}]`, otherText]] },
    ),
  ));

test("variables in the path and its query string stay data", () =>
  checkProperty((text, otherText) =>
    expectAllToSend(
      { path: "/a-{{text}}?q={{otherText}}" },
      { text, otherText },
      { segments: `a-${text}`.split("/"), query: [["q", otherText]] },
    ),
  ));

test("header values stay data, on one line", () =>
  checkProperty((text) =>
    expectAllToSend(
      { headers: [{ key: "X-Note", value: text }] },
      {},
      { headers: { "x-note": text.replace(/\p{Cc}+/gu, " ").trim() } },
    ),
  ));

test("a JSON body is sent as typed, with variables escaped", () =>
  checkProperty((text, otherText, method) => {
    const buildBody = (other: string) =>
      `{\n  "id": 12345678901234567890,\n  "text": ${JSON.stringify(text)},\n  "other": ${JSON.stringify(other)}\n}`;
    return expectAllToSend(
      { method, bodyExample: buildBody("{{other}}") },
      { other: otherText },
      { mediaType: "application/json", body: buildBody(otherText) },
    );
  }));

test("a text body is sent byte for byte", () =>
  checkProperty((text, otherText, method) => {
    const body = `${otherText}x${text}`;
    return expectAllToSend(
      { method, headers: buildContentType("text/plain"), bodyExample: body },
      {},
      { mediaType: "text/plain", body },
    );
  }));

test.each([
  ["application/x-www-form-urlencoded", (text: string) => text],
  ["multipart/form-data", (text: string) => text.replace(/\r\n?|\n/g, "\r\n")],
])("the fields of %s stay data", (mediaType, normalizeLineBreaks) =>
  checkProperty((text, otherText, method) => {
    const bodyExample = formatFormFields([
      { key: "tags[]", value: text },
      { key: "tags[]", value: "{{other}}" },
      { key: "é y", value: "" },
    ]);
    const body = [
      ["tags[]", normalizeLineBreaks(text)],
      ["tags[]", normalizeLineBreaks(otherText)],
      ["é y", ""],
    ];
    return expectAllToSend(
      { method, headers: buildContentType(mediaType), bodyExample },
      { other: otherText },
      { mediaType, body },
    );
  }),
);

test("brackets and braces do not trigger curl's globbing", () =>
  expectAllToSend(
    { path: "/{a,b}/[1-3]/{{missing}}?ids[]={x,y}" },
    {},
    { segments: ["{a,b}", "[1-3]", "{{missing}}"], query: [["ids[]", "{x,y}"]] },
  ));

test("a GET request has no body", () => expectAllToSend({ bodyExample: '{"a": 1}' }, {}, {}));

test("a body longer than one shell argument is sent", () => {
  const body = "語".repeat(100_000);
  return expectAllToSend(
    { method: "POST", bodyExample: body },
    {},
    { mediaType: "text/plain", body },
  );
});

test("a file is sent as a multipart field", async () => {
  await writeFile(join(runner.directory, "my photo.txt"), "pixels");
  const mediaType = "multipart/form-data";

  await expectAllToSend(
    {
      method: "POST",
      headers: buildContentType(mediaType),
      bodyExample: "owner=@ada\nphoto=<file:my photo.txt>",
    },
    {},
    {
      mediaType,
      body: [
        ["owner", "@ada"],
        ["photo", { name: "my photo.txt", content: "pixels" }],
      ],
    },
  );
});

test("a file is sent as the whole body", async () => {
  await writeFile(join(runner.directory, "upload.bin"), "line 1\r\nline 2");

  await expectAllToSend(
    { method: "PUT", bodyExample: "<file:upload.bin>" },
    {},
    { mediaType: "application/octet-stream", body: "line 1\r\nline 2" },
  );
});

async function expectAllToSendVerbatim(fields: object, variables: object, expected: object) {
  const params = [{ in: "query", key: "verbatim", value: "1" }];
  expect(await runner.runSnippets({ ...fields, params }, variables)).toMatchObject({
    curl: expected,
    fetch: expected,
    python: expected,
  });
}

test("each part of an upload has the same type in every snippet", async () => {
  await writeFile(join(runner.directory, "photo (1).png"), "pixels");
  const bodyExample = 'pot={"glaze":"ash"};type=application/json\nphoto=<file:photo (1).png>';

  await expectAllToSendVerbatim(
    { method: "POST", headers: buildContentType("multipart/form-data"), bodyExample },
    {},
    {
      partHeaders: [
        'Content-Disposition: form-data; name="pot"',
        "Content-Type: application/json",
        'Content-Disposition: form-data; name="photo"; filename="photo (1).png"',
        "Content-Type: image/png",
      ],
    },
  );
});

test("a part with a type stays data", () =>
  checkProperty((text) =>
    expectAllToSend(
      {
        method: "POST",
        headers: buildContentType("multipart/form-data"),
        bodyExample: "pot={{text}};type=application/json",
      },
      { text },
      { mediaType: "multipart/form-data", body: [["pot", text.replace(/\r\n?|\n/g, "\r\n")]] },
    ),
  ));

test("an unfilled path param is sent alike", () =>
  expectAllToSendVerbatim({ path: "/pots/{id}" }, {}, { url: "/pots/%7Bid%7D?verbatim=1" }));

test("credentials in the base are sent alike", () =>
  expectAllToSendVerbatim(
    {},
    { base: runner.base.replace("//", "//ada:made-up@") },
    { authorization: `Basic ${btoa("ada:made-up")}` },
  ));
