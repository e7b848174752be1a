import { createDurableQueue, type DurableQueue } from "@taptrail/core/queue/durable-queue";
import { isUnauthorized } from "@taptrail/protocol/errors";
import { parseJson } from "@taptrail/protocol/parse-json";
import { signOutRoute } from "@taptrail/protocol/routes/auth";
import { getAccountStatusRoute } from "@taptrail/protocol/routes/me";
import * as z from "@taptrail/protocol/zod";
import type { Backend, ServerAccess } from "../transport/backend";
import { wipeCachedContent, wipeStorage, type AccountStorage } from "./account-storage";

const TASKS_KEY = "taptrail.sign-outs";
/** A wipe must not wait for the timeout of another task's request. */
const WORKER_COUNT = Infinity;

const wipeTaskSchema = z.object({
  type: z.literal("wipe"),
  id: z.string(),
  serverUrl: z.string(),
  userId: z.string(),
  keepsUnsentWork: z.boolean(),
});
const revokeTaskSchema = z.object({
  type: z.literal("revoke"),
  id: z.string(),
  serverUrl: z.string(),
  token: z.string(),
});
const tasksSchema = z.array(z.discriminatedUnion("type", [wipeTaskSchema, revokeTaskSchema]));

type WipeTask = z.infer<typeof wipeTaskSchema>;
type RevokeTask = z.infer<typeof revokeTaskSchema>;
type Task = WipeTask | RevokeTask;

export interface StorageOwner {
  serverUrl: string;
  userId: string;
}

interface SignOutDependencies {
  /** Holds the tokens that are still to be revoked. */
  secureStore: { getItem(key: string): string | null; setItem(key: string, value: string): void };
  createBackend(access: ServerAccess): Backend;
  openAccountStorage(owner: StorageOwner): Promise<AccountStorage>;
  generateId(): string;
  onAccountDeleted(): void;
}

export interface SignOutQueue extends Pick<DurableQueue, "retryNow" | "stop"> {
  /** Stores the tasks of a sign-out. Call `retryNow` once the account is closed. */
  addSignOut(signOut: StorageOwner & { token: string; keepsUnsentWork: boolean }): void;
  /** For an owner who has signed in again. */
  cancelWipe(owner: StorageOwner): void;
}

/** Wipes the storage and revokes the token of each sign-out, also after a restart or an outage. */
export function createSignOutQueue(dependencies: SignOutDependencies): SignOutQueue {
  const { secureStore, createBackend, generateId } = dependencies;
  /** Wipes that kept unsent work. They stay stored, so that each launch checks their account. */
  const deferredIds = new Set<string>();

  function readTasks(): Task[] {
    return parseJson(tasksSchema, secureStore.getItem(TASKS_KEY) ?? "") ?? [];
  }

  function writeTasks(tasks: Task[]): void {
    secureStore.setItem(TASKS_KEY, JSON.stringify(tasks));
  }

  function deleteTask({ id }: Task): void {
    writeTasks(readTasks().filter((task) => task.id !== id));
  }

  async function revokeToken(task: RevokeTask): Promise<void> {
    try {
      await createBackend(task).call(signOutRoute, {});
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
    }
    deleteTask(task);
  }

  async function wipeAccount(task: WipeTask): Promise<void> {
    const { serverUrl, userId } = task;
    const accountStorage = await dependencies.openAccountStorage(task);
    if (!task.keepsUnsentWork) {
      await wipeStorage(accountStorage);
      return deleteTask(task);
    }

    const hasUnsentWork = await wipeCachedContent(accountStorage);
    const backend = createBackend({ serverUrl });
    const { isDeleted } = await backend.call(getAccountStatusRoute, { body: { userId } });
    if (isDeleted) {
      await wipeStorage(accountStorage);
      dependencies.onAccountDeleted();
    }
    if (hasUnsentWork && !isDeleted) deferredIds.add(task.id);
    else deleteTask(task);
  }

  const { retryNow, stop } = createDurableQueue({
    listItems: () => readTasks().filter((task) => !deferredIds.has(task.id)),
    getKey: (task) => task.id,
    deliverItem: (task) => (task.type === "wipe" ? wipeAccount(task) : revokeToken(task)),
    workerCount: WORKER_COUNT,
  });

  return {
    retryNow,
    stop,
    addSignOut({ serverUrl, userId, token, keepsUnsentWork }) {
      writeTasks([
        ...readTasks(),
        { type: "wipe", id: generateId(), serverUrl, userId, keepsUnsentWork },
        { type: "revoke", id: generateId(), serverUrl, token },
      ]);
    },
    cancelWipe({ serverUrl, userId }) {
      for (const task of readTasks())
        if (task.type === "wipe" && task.serverUrl === serverUrl && task.userId === userId)
          deleteTask(task);
    },
  };
}
