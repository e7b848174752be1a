import { readApiFile } from "@taptrail/core/api-docs/import/read-api-file";
import { UnreadableFileError } from "@taptrail/core/api-docs/import/unreadable-file";
import { changeSchema } from "@taptrail/protocol/changes";
import { expect, test } from "vitest";
import { createAdmin } from "../support/accounts";
import { fetchDocument, importFile } from "../support/api-files";
import { createProject } from "../support/content";
import { createMutatedFile, MUTATION_SOURCES } from "../support/mutated-api-files";
import { useTestServer } from "../support/use-test-server";

const server = await useTestServer();
const admin = await createAdmin(server);

/** The status and endpoint count that `bytes` must give, computed without the server. */
function getExpectedOutcome(bytes) {
  try {
    return [200, readApiFile(bytes).endpoints.length];
  } catch (error) {
    if (error instanceof UnreadableFileError) return [422, 0];
    throw error;
  }
}

test.each(MUTATION_SOURCES)(
  "a mutated %s file is imported whole or not at all",
  async (_name, source) => {
    const statuses = new Set();
    for (let seed = 0; seed < 30; seed++) {
      const projectId = await createProject(admin);
      const bytes = createMutatedFile(source, seed);

      const { status, body } = await importFile(admin, projectId, bytes);

      const { endpoint = [], environment = [] } = changeSchema.parse(
        await fetchDocument(admin, projectId),
      ).rows;
      expect([status, endpoint.length], `seed ${seed}`).toEqual(getExpectedOutcome(bytes));
      const reportedCounts = status === 200 ? [body.imported, body.environments.length] : [0, 0];
      expect([endpoint.length, environment.length], `seed ${seed}`).toEqual(reportedCounts);
      statuses.add(status);
    }
    expect(statuses).toEqual(new Set([200, 422]));
  },
);
