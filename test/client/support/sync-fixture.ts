import { vi } from "vitest";
import { createInMemoryServer } from "../../in-memory/in-memory-server";
import { createInMemoryStorage } from "../../in-memory/key-value-store";
import { createProject, fetchProject, sendEdits } from "../../support/content";
import { buildUpdate } from "../../support/edits";
import { openProjectClient } from "../../support/sync-client";

/** An editor's client with the project "Original" open. Needs fake timers. */
export async function createFixture() {
  const server = createInMemoryServer();
  const admin = server.createAdmin();
  const editor = server.createMember(admin.orgId, "editor");
  const projectId = await createProject(admin, "Original");
  const storage = createInMemoryStorage();
  const onUnauthorized = vi.fn();
  const buildRename = (name) => buildUpdate("project", projectId, { name });
  async function openClient(openedProjectId = projectId) {
    const client = await openProjectClient(openedProjectId, {
      backend: server.createBackend(editor),
      socket: server.createSocket(editor),
      storage,
      onUnauthorized,
    });
    await vi.advanceTimersByTimeAsync(0);
    return client;
  }
  return {
    server,
    admin,
    projectId,
    editor,
    storage,
    onUnauthorized,
    buildRename,
    openClient,
    client: await openClient(),
    renameAsTeammate: (name) => sendEdits(admin, projectId, [buildRename(name)]),
    fetchServerProject: async () => (await fetchProject(admin, projectId)).project,
  };
}

/** Renames the project to "Renamed" while the server has `fault`. */
export async function renameDuringFault(fault) {
  const fixture = await createFixture();
  fixture.server.faults.fault = fault;
  fixture.client.applyEdits(fixture.buildRename("Renamed"));
  await vi.advanceTimersByTimeAsync(0);
  return fixture;
}
