import { readFileSync } from "node:fs";
import { basename, join } from "node:path";
import { formatEndpoint } from "@taptrail/core/api-docs/endpoint";
import { endpointFieldsSchema } from "@taptrail/protocol/entities/endpoint";
import { describe, expect, test } from "vitest";
import { createAdmin } from "../support/accounts";
import { fetchDocument, importFile } from "../support/api-files";
import { createProject } from "../support/content";
import { SAMPLES_DIRECTORY } from "../support/samples";
import { useTestServer } from "../support/use-test-server";

const server = await useTestServer();
const admin = await createAdmin(server);

const readSample = (name: string) => readFileSync(join(SAMPLES_DIRECTORY!, "api", name), "utf8");
const samples = SAMPLES_DIRECTORY
  ? Object.entries(JSON.parse(readSample("expected.json")).files)
  : [];

async function importIntoNewProject(text: string) {
  const { status, body } = await importFile(admin, await createProject(admin), text);
  const { endpoint = [], environment = [] } = body.change?.rows ?? {};
  return {
    status,
    skipped: body.skipped,
    endpoints: endpoint.map((row) => endpointFieldsSchema.parse(row)),
    variables: environment.map((row) => row.variables),
  };
}

if (samples.length === 0) test.skip("the sample files need SAMPLES_DIR");

describe.each(samples)("%s", (name, expected) => {
  const text = readSample(name);

  test("gives the expected endpoints and counts", async () => {
    const projectId = await createProject(admin);

    const { body } = await importFile(admin, projectId, text, basename(name));

    const { rows } = await fetchDocument(admin, projectId);
    expect(new Set(rows.endpoint?.map(formatEndpoint))).toEqual(new Set(expected.endpoints));
    expect(body).toMatchObject({
      imported: expected.distinct,
      duplicates: expected.duplicates,
      unsupported: expected.otherMethods + expected.noUrl,
    });
    expect(body.skipped.filter(({ reason }) => reason === "no-url")).toHaveLength(expected.noUrl);
  });

  test("imports nothing the second time, under a wrong extension", async () => {
    const projectId = await createProject(admin);
    await importFile(admin, projectId, text, basename(name));

    const { body } = await importFile(admin, projectId, text, "picture.png");

    expect(body).toMatchObject({
      imported: 0,
      duplicates: expected.distinct + expected.duplicates,
      changed: [],
      change: null,
    });
  });

  test.each([
    ["a byte-order mark", () => text.replace(/^\uFEFF?/, "\uFEFF")],
    ["CRLF", () => text.replace(/\r?\n/g, "\r\n")],
    [
      "lower-case methods",
      () => text.replace(/(?<=[^\\]"method": ?")[A-Z]+(?=")/g, (method) => method.toLowerCase()),
    ],
  ])("imports the same with %s", async (_variant, createVariant) => {
    expect(await importIntoNewProject(createVariant())).toEqual(await importIntoNewProject(text));
  });
});
