import { randomUUID } from "node:crypto";
import { createHttpBackend } from "@taptrail/client/transport/http-backend";
import { ENDPOINT_LIMITS } from "@taptrail/protocol/entities/endpoint";
import { getDocumentRoute } from "@taptrail/protocol/routes/content";
import { expect, onTestFinished, test } from "vitest";
import { createAdmin } from "../support/accounts";
import { createProject, sendEdits } from "../support/content";
import { buildCreate, buildUpdate } from "../support/edits";
import { readPeakResidentBytes } from "../support/process-usage";
import { startProductionCluster } from "../support/production-cluster";

const MAX_GROWTH_BYTES = 200e6;

async function startProject() {
  const cluster = await startProductionCluster(1);
  onTestFinished(cluster.close);
  const admin = await createAdmin(cluster);
  return { cluster, admin, projectId: await createProject(admin) };
}

test.runIf(process.platform === "linux").each([
  [2000, "Enter a name"],
  [4800, "Enter a name"],
  [20_000, "This request is too large"],
])("%i edits with 200 empty headers each are refused within 200 MB", async (editCount, message) => {
  const { cluster, admin, projectId } = await startProject();
  const { pid } = cluster.processes[0];
  const edit = buildUpdate("endpoint", randomUUID(), { headers: Array(200).fill({}) });
  const bytesBefore = await readPeakResidentBytes(pid);

  await expect(sendEdits(admin, projectId, Array(editCount).fill(edit))).rejects.toThrow(message);

  expect((await readPeakResidentBytes(pid)) - bytesBefore).toBeLessThan(MAX_GROWTH_BYTES);
});

test("the largest project that is accepted opens after a restart", async () => {
  const { cluster, admin, projectId } = await startProject();
  const example = "x".repeat(ENDPOINT_LIMITS.exampleLength);
  const payload = {
    projectId,
    method: "GET",
    path: "/",
    bodyExample: example,
    responseExample: example,
  };
  const addEndpoints = (count) =>
    sendEdits(
      admin,
      projectId,
      Array.from({ length: count }, () => buildCreate("endpoint", payload)),
    );
  const deletedChanges = [await addEndpoints(65), await addEndpoints(65)];
  const deletedRows = deletedChanges.flatMap(({ rows }) => rows.endpoint);
  await sendEdits(
    admin,
    projectId,
    deletedRows.map(({ id }) => ({ op: "delete", entity: "endpoint", id })),
  );
  await addEndpoints(65);
  await addEndpoints(65);
  await expect(addEndpoints(1)).rejects.toThrow("A project can hold 50 MB");

  await cluster.killAndRestart(0);

  const backend = createHttpBackend({ serverUrl: cluster.url, token: admin.token });
  const { rows } = await backend.call(getDocumentRoute, {
    params: { kind: "project", id: projectId },
  });
  expect(rows.endpoint).toHaveLength(260);
});
