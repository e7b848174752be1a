import { changeSchema } from "@taptrail/protocol/changes";
import { expect, test } from "vitest";
import { createAdmin } from "../../support/accounts";
import { fetchDocument, importFile } from "../../support/api-files";
import { createProject } from "../../support/content";
import { createMutatedFile, MUTATION_SOURCES } from "../../support/mutated-api-files";
import { useTestServer } from "../../support/use-test-server";

const server = await useTestServer();
const admin = await createAdmin(server);

test.each(MUTATION_SOURCES)(
  "a mutated %s file is imported whole or not at all",
  async (_name, source) => {
    for (let seed = 0; seed < 30; seed++) {
      const projectId = await createProject(admin);

      const { status, body } = await importFile(admin, projectId, createMutatedFile(source, seed));

      const { endpoint = [], environment = [] } = changeSchema.parse(
        await fetchDocument(admin, projectId),
      ).rows;
      const expected =
        status === 200 ? [200, body.imported, body.environments.length] : [422, 0, 0];
      expect([status, endpoint.length, environment.length], `seed ${seed}`).toEqual(expected);
    }
  },
);
