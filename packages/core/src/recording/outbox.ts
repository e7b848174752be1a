import { ApiError } from "@taptrail/protocol/errors";
import { SESSION_LIMITS } from "@taptrail/protocol/session-limits";
import { createDurableQueue, type DurableQueue } from "../queue/durable-queue";
import type { SessionTransport, TextStorage } from "./ports";
import {
  isExpired,
  listStoredSessions,
  writeStoredSession,
  type StoredSession,
} from "./stored-sessions";

/** A tester leaves soon after finishing, so retries stay frequent. */
const MAX_BACKOFF_MS = 2000;

/**
 * `offline` means that events got no answer. Any other failure is `retrying`, because an audio upload
 * can time out on a connection that works. `refused` is final: the session or its test was deleted.
 */
export type OutboxStatus = "saved" | "sending" | "retrying" | "offline" | "refused";

type Channel = "events" | "audio";

export interface OutboxPorts {
  storage: TextStorage;
  transport: SessionTransport;
}

interface OutboxListener {
  isHidden(): boolean;
  onStatus(status: OutboxStatus): void;
  onClipRefused(): void;
}

export interface Outbox {
  getSession(): StoredSession;
  /** Changes the session and stores it. */
  updateSession(changes: Partial<StoredSession>): void;
  /** Sends whatever is unsent, and retries until it is saved or refused. */
  flush(): void;
  /** Sends a batch now, even an empty one or while another is in flight. */
  reportPresence(): void;
}

function isPermanent(error: unknown): boolean {
  return error instanceof ApiError && error.status < 500 && error.code !== "rate_limited";
}

function hasUnsentBatch({ unsentEvents, unsentAttempts, unsentAnswers }: StoredSession): boolean {
  return unsentEvents.length + unsentAttempts.length + unsentAnswers.length > 0;
}

function isEmpty(session: StoredSession): boolean {
  return !hasUnsentBatch(session) && session.unsentClips.length === 0 && !session.unsentEnding;
}

/** Events and audio leave in separate queues, so that no tap waits behind a recording. */
export function createOutbox(
  initialSession: StoredSession,
  { storage, transport }: OutboxPorts,
  listener?: OutboxListener,
): Outbox {
  let session = initialSession;
  let isRefused = false;
  let isOffline = false;
  const failingChannels = new Set<Channel>();

  function updateSession(changes: Partial<StoredSession>): void {
    session = { ...session, ...changes };
    const isOver = session.hasEnded || isExpired(session);
    const isObsolete = isRefused || (isOver && isEmpty(session));
    writeStoredSession(storage, session.id, isObsolete ? null : session);
  }

  async function sendBatch(): Promise<void> {
    const events = session.unsentEvents.slice(0, SESSION_LIMITS.eventsPerBatch);
    const isHidden = listener?.isHidden() ?? true;
    const { elapsedMs: t, viewport, viewports } = session;
    const { unsentAttempts: attempts, unsentAnswers: answers } = session;
    const batch = { events, attempts, answers, t, isHidden, viewport, viewports };
    await transport.sendEvents(session, batch);
    updateSession({
      unsentEvents: session.unsentEvents.filter((event) => !events.includes(event)),
      unsentAttempts: session.unsentAttempts.filter((attempt) => !attempts.includes(attempt)),
      unsentAnswers: session.unsentAnswers.filter((answer) => !answers.includes(answer)),
    });
  }

  async function sendEvents(): Promise<void> {
    while (hasUnsentBatch(session)) await sendBatch();
    if (!session.unsentEnding) return;
    await transport.sendEnding(session, session.unsentEnding);
    updateSession({ unsentEnding: null });
  }

  async function sendClips(): Promise<void> {
    for (let [clip] = session.unsentClips; clip; [clip] = session.unsentClips) {
      await transport.sendClip(session, clip).catch((error: unknown) => {
        if (!isPermanent(error)) throw error;
        listener?.onClipRefused();
      });
      updateSession({ unsentClips: session.unsentClips.slice(1) });
      transport.discardClip(clip);
    }
  }

  function getStatus(): OutboxStatus {
    if (isRefused) return "refused";
    if (isOffline) return "offline";
    if (isEmpty(session)) return "saved";
    return failingChannels.size > 0 ? "retrying" : "sending";
  }

  function handleSuccess(channel: Channel): void {
    isOffline = false;
    failingChannels.delete(channel);
    listener?.onStatus(getStatus());
  }

  function handleFailure(channel: Channel, error: unknown): void {
    if (channel === "events") isOffline = !(error instanceof ApiError);
    failingChannels.add(channel);
    isRefused ||= isPermanent(error);
    if (isRefused) {
      session.unsentClips.forEach((clip) => transport.discardClip(clip));
      updateSession({ unsentEvents: [], unsentClips: [], unsentEnding: null });
    }
    listener?.onStatus(getStatus());
  }

  function createQueue(
    channel: Channel,
    hasUnsent: () => boolean,
    send: () => Promise<void>,
  ): DurableQueue {
    return createDurableQueue({
      listItems: () => (hasUnsent() && !isRefused ? [session] : []),
      getKey: ({ id }) => id,
      maxBackoffMs: MAX_BACKOFF_MS,
      deliverItem: () =>
        send().then(
          () => handleSuccess(channel),
          (error: unknown) => {
            handleFailure(channel, error);
            if (!isRefused) throw error;
          },
        ),
    });
  }

  const queues = [
    createQueue(
      "events",
      () => hasUnsentBatch(session) || session.unsentEnding !== null,
      sendEvents,
    ),
    createQueue("audio", () => session.unsentClips.length > 0, sendClips),
  ];

  updateSession({});
  return {
    getSession: () => session,
    updateSession,
    flush: () => queues.forEach((queue) => queue.startSending()),
    reportPresence: () =>
      void sendBatch().then(
        () => handleSuccess("events"),
        (error: unknown) => handleFailure("events", error),
      ),
  };
}

/** Delivers what earlier sessions on this device left unsent. */
export function flushStoredSessions(ports: OutboxPorts, exceptId: string | null = null): void {
  for (const session of listStoredSessions(ports.storage)) {
    if (session.id !== exceptId) createOutbox(session, ports).flush();
  }
}
