import { createHash, randomUUID } from "node:crypto";
import { LIMITS } from "@taptrail/protocol/limits";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { createAdmin } from "../../support/accounts";
import { createProject, fetchProject, sendEdits } from "../../support/content";
import { buildScreen } from "../../support/edits";
import { buildUploadForm, fetchRendition, postImage, renderImage } from "../../support/images";
import { listMediaFiles } from "../../support/media-files";
import { useTestServer } from "../../support/use-test-server";

const server = await useTestServer();
const admin = await createAdmin(server);
const png = await renderImage();
const jpeg = await renderImage({ format: "jpeg" });

function padToSize(bytes, size) {
  return Buffer.concat([bytes], size);
}

function renderBlankPng(width, height) {
  const create = { width, height, channels: 3, background: "white" };
  return sharp({ create }).png({ compressionLevel: 1 }).toBuffer();
}

describe("a valid file", () => {
  test("answers with its key and size", async () => {
    const key = randomUUID();
    const { status, body } = await postImage(admin, jpeg, { key });
    expect([status, body]).toEqual([201, { imageKey: key, width: 390, height: 844 }]);
  });

  test("is recognized by its bytes, whatever its extension", async () => {
    expect((await postImage(admin, png, { fileName: "screen.JPG" })).status).toBe(201);
  });

  test("may have exactly 20 MB", async () => {
    expect((await postImage(admin, padToSize(png, LIMITS.imageBytes))).status).toBe(201);
  });

  test("completes the screen that was created before it", async () => {
    const projectId = await createProject(admin);
    const screenEdit = buildScreen(projectId);
    await sendEdits(admin, projectId, [screenEdit]);

    await postImage(admin, png, { key: screenEdit.payload.imageKey });

    expect((await fetchProject(admin, projectId)).screens).toMatchObject([
      {
        placeholder: expect.stringMatching(/^data:image\/webp;base64,/),
        imageHash: createHash("sha256").update(png).digest("hex"),
      },
    ]);
  });
});

describe("a key", () => {
  test("accepts the same bytes again", async () => {
    const key = randomUUID();
    const first = await postImage(admin, png, { key });
    const second = await postImage(admin, png, { key });
    expect([second.status, second.body]).toEqual([201, first.body]);
  });

  test("refuses other bytes", async () => {
    const key = randomUUID();
    await postImage(admin, png, { key });
    expect((await postImage(admin, jpeg, { key })).body).toEqual({
      code: "invalid",
      field: "key",
      message: "This key already holds another file",
    });
  });

  test("refuses another org, even with the same bytes", async () => {
    const key = randomUUID();
    await postImage(admin, png, { key });
    expect((await postImage(await createAdmin(server), png, { key })).status).toBe(422);
  });

  test("serves the one winner of concurrent uploads", async () => {
    const key = randomUUID();
    const files = await Promise.all([10, 20, 30, 40].map((width) => renderImage({ width })));

    const responses = await Promise.all(files.map((bytes) => postImage(admin, bytes, { key })));

    const { width } = await sharp(await fetchRendition(admin, key)).metadata();
    const acceptedResponses = responses.filter(({ status }) => status === 201);
    expect(acceptedResponses.map(({ body }) => body.width)).toEqual([width]);
  });
});

describe("a bad file", () => {
  test.each([
    ["one byte too many", () => padToSize(png, LIMITS.imageBytes + 1), "is over 20 MB"],
    ["too many pixels", () => renderBlankPng(8000, 8001), "is over 64 megapixels"],
    ["too many rows", () => renderBlankPng(1, 200_001), "is over 200,000 pixels tall"],
    ["a truncated PNG", () => png.subarray(0, -200), "is cut short or damaged"],
    ["a truncated JPEG", () => jpeg.subarray(0, -200), "is cut short or damaged"],
    ["a truncated header", () => png.subarray(0, 12), "is cut short or damaged"],
    ["WebP", () => sharp(png).webp().toBuffer(), "isn't a PNG or JPG"],
    ["SVG", () => Buffer.from('<svg width="1" height="1"/>'), "isn't a PNG or JPG"],
    ["no content", () => Buffer.alloc(0), "isn't a PNG or JPG"],
  ])("is refused by name and cause: %s", async (_title, createBytes, cause) => {
    const { status, body } = await postImage(admin, await createBytes(), { fileName: "首页.png" });
    expect([status, body.message]).toEqual([422, expect.stringContaining(`“首页.png” ${cause}`)]);
  });

  test("is named by the fileName field when there is one", async () => {
    const fields = { orgId: admin.orgId, fileName: "Sign in.png" };
    const form = buildUploadForm(fields, Buffer.from("text"), "Sign%20in.png");
    expect((await admin.request("POST", "/media", form)).body.message).toMatch(/^“Sign in.png”/);
  });

  test("leaves nothing in the store", async () => {
    const owner = await createAdmin(server);
    await postImage(owner, png.subarray(0, -200));
    expect(await listMediaFiles(server, owner.orgId)).toEqual([]);
  });
});

describe("a malformed request", () => {
  function buildFormWithTwoFiles() {
    const form = buildUploadForm({ orgId: admin.orgId }, png);
    form.append("file", new Blob([png]), "second.png");
    return form;
  }

  test.each([
    ["JSON", () => ({ orgId: admin.orgId })],
    ["no parts", () => new FormData()],
    ["no orgId", () => buildUploadForm({}, png)],
    ["a path as the key", () => buildUploadForm({ orgId: admin.orgId, key: "../".repeat(8) }, png)],
    ["two files", buildFormWithTwoFiles],
  ])("with %s gets 422", async (_title, buildBody) => {
    expect((await admin.request("POST", "/media", buildBody())).status).toBe(422);
  });
});
