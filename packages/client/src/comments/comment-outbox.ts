import {
  createDurableQueue,
  type Attempts,
  type DeliveryOptions,
} from "@taptrail/core/queue/durable-queue";
import { commentActionSchema, type CommentAction } from "@taptrail/protocol/comment-action";
import { isRefusal } from "@taptrail/protocol/errors";
import { parseJson } from "@taptrail/protocol/parse-json";
import {
  createReplyRoute,
  createThreadRoute,
  deleteCommentRoute,
  editCommentRoute,
  markCommentReadRoute,
  resolveThreadRoute,
} from "@taptrail/protocol/routes/comments";
import * as z from "@taptrail/protocol/zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import { waitForSentEdits } from "../edits/wait-for-sent-edits";
import type { StorageWrite } from "../storage/key-value-store";
import type { SyncClient } from "../sync-client";
import type { Backend } from "../transport/backend";
import { getCommentsQueryOptions } from "./comments-query";

export const COMMENT_KEY_PREFIX = "comment/";

const QUEUE_NAME = "comments";

/** Changing the stored form needs a new `format` and a migration from this one. */
const queuedCommentSchema = z.object({
  format: z.literal(1),
  key: z.string(),
  sequence: z.int(),
  orgId: z.string(),
  projectId: z.string(),
  createdAt: z.string(),
  action: commentActionSchema,
  /** The server's message. A refused item is kept, with its text, until the user dismisses it. */
  refusal: z.string().optional(),
});

export type QueuedComment = z.infer<typeof queuedCommentSchema>;

/** One user's unsent comment actions. They are sent one at a time, in order. */
export interface CommentOutbox {
  /** The items of all tabs, in sending order. */
  items: StoreApi<readonly QueuedComment[]>;
  attempts: StoreApi<Attempts>;
  /** Resolves once `action` is stored on the device. */
  enqueue(project: { id: string; orgId: string }, action: CommentAction): Promise<void>;
  deleteItem(item: QueuedComment): Promise<void>;
  retryNow(): void;
  close(): void;
}

/** Marking a thread as read is nothing that the user would miss. */
export function isUserChange({ action }: QueuedComment): boolean {
  return action.type !== "read";
}

function sendAction(backend: Backend, action: CommentAction): Promise<unknown> {
  const params = { id: action.id };
  switch (action.type) {
    case "create":
      return backend.call(createThreadRoute, { body: action });
    case "reply":
      return backend.call(createReplyRoute, { params: { id: action.threadId }, body: action });
    case "edit":
      return backend.call(editCommentRoute, { params, body: action });
    case "resolve":
      return backend.call(resolveThreadRoute, { params, body: action });
    case "delete":
      return backend.call(deleteCommentRoute, { params });
    case "read":
      return backend.call(markCommentReadRoute, { params });
  }
}

export async function openCommentOutbox(
  client: SyncClient,
  generateId: () => string,
): Promise<CommentOutbox> {
  const { backend, storage, tabs, queryClient } = client;
  const items = createStore<readonly QueuedComment[]>(() => []);
  const attempts = createStore<Attempts>(() => new Map());
  let lastSequence = 0;

  async function reloadItems(): Promise<void> {
    // A record that this release cannot parse stays on disk.
    const entries = await storage.list(COMMENT_KEY_PREFIX);
    const storedItems = entries.flatMap(({ value }) => parseJson(queuedCommentSchema, value) ?? []);
    items.setState(
      storedItems.sort((first, second) => first.sequence - second.sequence),
      true,
    );
  }

  async function commitWrite(write: StorageWrite): Promise<void> {
    await storage.write([write]);
    tabs.broadcast({ type: "queue-changed", queue: QUEUE_NAME });
    await reloadItems();
  }

  function saveItem(item: QueuedComment): Promise<void> {
    return commitWrite({ type: "put", key: item.key, value: JSON.stringify(item) });
  }

  function deleteItem({ key }: QueuedComment): Promise<void> {
    return commitWrite({ type: "delete", key });
  }

  async function deliverItem(item: QueuedComment, { signal }: DeliveryOptions): Promise<void> {
    // The comment's screen, or its image, may itself still be queued.
    await waitForSentEdits(client, { kind: "project", id: item.projectId });
    try {
      await sendAction(backend, item.action);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      // Removal from the org may have deleted the item during the request.
      const isKept = isUserChange(item) && items.getState().some(({ key }) => key === item.key);
      return isKept ? saveItem({ ...item, refusal: error.message }) : deleteItem(item);
    }
    if (signal.aborted) return;
    // The item stands in for the change until the cache has it. A running fetch may predate it.
    const queryOptions = getCommentsQueryOptions(client, item.projectId);
    await queryClient.cancelQueries({ queryKey: queryOptions.queryKey });
    await queryClient.fetchQuery({ ...queryOptions, staleTime: 0 });
    await deleteItem(item);
  }

  async function discardOrgItems(orgId: string): Promise<void> {
    const orgItems = items.getState().filter((item) => item.orgId === orgId);
    await Promise.all(orgItems.map(deleteItem));
    const changeCount = orgItems.filter(isUserChange).length;
    if (changeCount > 0) client.opsDiscarded.emit(changeCount);
  }

  const queue = createDurableQueue({
    listItems: () =>
      items
        .getState()
        .filter(({ refusal }) => !refusal)
        .slice(0, 1),
    getKey: (item) => item.key,
    deliverItem,
    runExclusive: (drain) => tabs.runExclusive(QUEUE_NAME, () => reloadItems().then(drain)),
    onAttemptsChange: (nextAttempts) => attempts.setState(nextAttempts, true),
  });
  const subscriptions = [
    client.connected.subscribe(queue.retryNow),
    client.orgRemoved.subscribe((orgId) => void discardOrgItems(orgId)),
    tabs.subscribe((message) => {
      if (message.type === "queue-changed" && message.queue === QUEUE_NAME)
        void reloadItems().then(queue.startSending);
    }),
  ];
  await reloadItems();
  queue.startSending();

  return {
    items,
    attempts,
    deleteItem,
    retryNow: queue.retryNow,
    async enqueue({ id: projectId, orgId }, action) {
      lastSequence = Math.max(lastSequence, items.getState().at(-1)?.sequence ?? 0) + 1;
      const key = COMMENT_KEY_PREFIX + generateId();
      const createdAt = new Date().toISOString();
      await saveItem({
        format: 1,
        key,
        sequence: lastSequence,
        orgId,
        projectId,
        createdAt,
        action,
      });
      queue.startSending();
    },
    close() {
      queue.stop();
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
