import { parseJson } from "@taptrail/protocol/parse-json";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { KeyValueStore, StorageWrite } from "../storage/key-value-store";
import type { TabChannel } from "../storage/tab-channel";
import { getOpKey, OP_KEY_PREFIX, pendingOpSchema, type PendingOp } from "./pending-op";

export const EDIT_QUEUE_NAME = "edits";

export interface OpState {
  pendingOps: PendingOp[];
  refusedOps: PendingOp[];
  /** Stored ops that this release cannot parse. They stay on disk. */
  unreadableCount: number;
  /** True while an op exists only in memory because storage refused it. */
  hasStorageFailure: boolean;
  /** The server's answer to this tab's latest failed attempt. Null when it gave none. */
  sendFailure: { opId: string; error: unknown } | null;
}

/** Why the first pending op is waiting for a retry, or undefined when it is not. */
export function getSendError({ pendingOps, sendFailure }: OpState): unknown {
  return sendFailure?.opId === pendingOps[0]?.id ? sendFailure?.error : undefined;
}

/** The stored ops of all tabs, overlaid with this tab's writes that storage has not confirmed. */
export class OpStore {
  readonly state: StoreApi<OpState> = createStore<OpState>(() => ({
    pendingOps: [],
    refusedOps: [],
    unreadableCount: 0,
    hasStorageFailure: false,
    sendFailure: null,
  }));
  private readonly storage: KeyValueStore;
  private readonly tabs: TabChannel;
  private opsByKey = new Map<string, PendingOp>();
  /** A null `op` is a deletion. */
  private readonly unconfirmedWrites = new Map<
    string,
    { op: PendingOp | null; hasFailed: boolean }
  >();

  constructor(storage: KeyValueStore, tabs: TabChannel) {
    this.storage = storage;
    this.tabs = tabs;
  }

  async reload(): Promise<void> {
    const entries = await this.storage.list(OP_KEY_PREFIX);
    const opsByKey = new Map<string, PendingOp>();
    for (const { key, value } of entries) {
      const op = parseJson(pendingOpSchema, value);
      const knownOp = this.opsByKey.get(key);
      if (op) opsByKey.set(key, knownOp && knownOp.refusal === op.refusal ? knownOp : op);
    }
    this.opsByKey = opsByKey;
    this.state.setState({ unreadableCount: entries.length - opsByKey.size });
    this.publishState();
  }

  /** Pending and refused ops, in no particular order. */
  listOps(): PendingOp[] {
    return [...this.opsByKey.values()];
  }

  saveOp(op: PendingOp): Promise<void> {
    return this.writeOp(getOpKey(op), op);
  }

  deleteOp(op: PendingOp): Promise<void> {
    return this.writeOp(getOpKey(op), null);
  }

  private async writeOp(key: string, op: PendingOp | null): Promise<void> {
    const unconfirmedWrite = { op, hasFailed: false };
    const write: StorageWrite = op
      ? { type: "put", key, value: JSON.stringify(op) }
      : { type: "delete", key };
    this.unconfirmedWrites.set(key, unconfirmedWrite);
    this.publishState();
    try {
      await this.storage.write([write]);
      if (this.unconfirmedWrites.get(key) === unconfirmedWrite) this.unconfirmedWrites.delete(key);
      this.tabs.broadcast({ type: "queue-changed", queue: EDIT_QUEUE_NAME });
    } catch {
      unconfirmedWrite.hasFailed = true;
      this.publishState();
    }
  }

  private publishState(): void {
    for (const [key, { op }] of this.unconfirmedWrites) {
      if (op) this.opsByKey.set(key, op);
      else this.opsByKey.delete(key);
    }
    const ops = [...this.opsByKey.values()].sort(
      (first, second) => first.sequence - second.sequence,
    );
    this.state.setState({
      pendingOps: ops.filter((op) => op.refusal === undefined),
      refusedOps: ops.filter((op) => op.refusal !== undefined),
      hasStorageFailure: [...this.unconfirmedWrites.values()].some(
        ({ op, hasFailed }) => op !== null && hasFailed,
      ),
    });
  }
}
