import { Draft } from "@taptrail/client/drafts/draft";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { createInMemoryServer } from "../in-memory/in-memory-server";
import { createInMemoryStorage } from "../in-memory/key-value-store";
import { createProject, sendEdits } from "../support/content";
import { buildCreate, buildUpdate } from "../support/edits";
import { openProjectClient } from "../support/sync-client";

const AUTOSAVE_DELAY_MS = 1000;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function createFixture({ isAutosaved = true } = {}) {
  const server = createInMemoryServer();
  const admin = server.createAdmin();
  const projectId = await createProject(admin);
  const createEdit = buildCreate("test", { projectId, title: "Title", task: "Task" });
  const { version } = await sendEdits(admin, projectId, [createEdit]);
  const storage = createInMemoryStorage();
  const buildEdits = (changes) => [buildUpdate("test", createEdit.id, changes)];
  function selectValues(tables) {
    const { title, task } = tables.test.get(createEdit.id);
    return { title, task };
  }
  async function openDraft() {
    const [backend, socket] = [server.createBackend(admin), server.createSocket(admin)];
    const client = await openProjectClient(projectId, { backend, socket, storage });
    const source = { key: "test", scope: client.scope, isAutosaved, selectValues, buildEdits };
    const draft = new Draft(client, source);
    const getSavedValues = () => selectValues(client.getView().tables);
    return { client, draft, closeDraft: draft.open(), getSavedValues };
  }
  async function updateAsTeammate(changes) {
    await sendEdits(admin, projectId, buildEdits(changes));
    await vi.advanceTimersByTimeAsync(0);
  }
  const opened = await openDraft();
  await vi.advanceTimersByTimeAsync(0);
  return { ...opened, version, openDraft, updateAsTeammate };
}

test("a pause saves", async () => {
  const { draft, getSavedValues } = await createFixture();
  draft.setValues({ task: "Typed" });
  await vi.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);
  expect(getSavedValues()).toEqual({ title: "Title", task: "Typed" });
});

test("closing saves", async () => {
  const { draft, closeDraft, getSavedValues } = await createFixture();
  draft.setValues({ task: "Typed" });
  closeDraft();
  expect(getSavedValues().task).toBe("Typed");
});

test("a save does not trim the text that is still being typed", async () => {
  const { draft } = await createFixture();
  draft.setValues({ task: "Buy a " });
  await vi.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);
  expect(draft.state.getState()).toMatchObject({ values: { task: "Buy a " }, isDirty: false });
});

test("a refused field does not block another", async () => {
  const { draft, getSavedValues } = await createFixture();
  draft.setValues({ title: " ", task: "Typed" });
  draft.finishEditing();
  expect(getSavedValues()).toEqual({ title: "Title", task: "Typed" });
  expect(draft.state.getState().errors).toEqual({ title: "Enter a title" });
});

test("the status is saving until the pause, and refused for an invalid value", async () => {
  const { client, draft } = await createFixture();
  draft.setValues({ title: "" });
  expect(client.drafts.statuses.getState()).toEqual({ test: "saving" });
  await vi.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);
  expect(client.drafts.statuses.getState()).toEqual({ test: "refused" });
});

describe("after two pauses", () => {
  async function typeTwice() {
    const fixture = await createFixture();
    for (const task of ["First", "Second"]) {
      fixture.draft.setValues({ task });
      await vi.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);
    }
    return fixture;
  }

  test("one undo restores the first value", async () => {
    const { client, getSavedValues } = await typeTwice();
    client.history.undo(client.scope);
    expect(getSavedValues().task).toBe("Task");
  });

  test("cancelling restores the first value", async () => {
    const { draft } = await typeTwice();
    draft.cancelEditing();
    expect(draft.state.getState().values.task).toBe("Task");
  });
});

describe("a teammate's edit", () => {
  test("shows in untouched fields and beside typed ones", async () => {
    const { draft, updateAsTeammate } = await createFixture();
    draft.setValues({ task: "Mine" });
    await updateAsTeammate({ title: "Their title", task: "Theirs" });
    const { values, remoteValues } = draft.state.getState();
    expect(values).toEqual({ title: "Their title", task: "Mine" });
    expect(remoteValues).toEqual({ task: "Theirs" });
  });

  test("leaves the sent version and fields as they were when typing began", async () => {
    const { client, draft, version, updateAsTeammate } = await createFixture();
    draft.setValues({ title: "Title", task: "Mine" });
    await updateAsTeammate({ title: "Their title", task: "Theirs" });
    draft.finishEditing();
    const [{ edits }] = client.getOps().pendingOps;
    expect(edits.map((edit) => [edit.version, edit.payload])).toEqual([
      [version, { task: "Mine" }],
    ]);
  });
});

describe("after a restart", () => {
  async function restartWhileTyping(values, options) {
    const { client, draft, openDraft } = await createFixture(options);
    draft.setValues(values);
    vi.clearAllTimers();
    client.close();
    return openDraft();
  }

  test("text typed before the pause is saved", async () => {
    const { getSavedValues } = await restartWhileTyping({ task: "Typed" });
    expect(getSavedValues().task).toBe("Typed");
  });

  test("refused text returns with its message", async () => {
    const task = "x".repeat(1001);
    const { draft } = await restartWhileTyping({ task });
    const errors = { task: "Use 1000 characters or fewer" };
    expect(draft.state.getState()).toMatchObject({ values: { task }, errors });
  });

  test("a form with a Save button has its text, unsaved", async () => {
    const opened = await restartWhileTyping({ task: "Typed" }, { isAutosaved: false });
    expect(opened.draft.state.getState().values.task).toBe("Typed");
    expect(opened.getSavedValues().task).toBe("Task");
  });
});
