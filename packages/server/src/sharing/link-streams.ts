import { LINK_HEARTBEAT_MS, type LinkEvent } from "@taptrail/core/play/link-events";
import { ApiError } from "@taptrail/protocol/errors";
import { inArray } from "drizzle-orm";
import type { Response } from "express";
import type { PushChannel, ServerContext } from "../context";
import {
  createAccessError,
  evaluateLinkAccess,
  listLinkRecords,
  type LinkRecord,
} from "./link-access";
import { readLinkPrototype } from "./link-prototype";
import { shareLinks } from "./tables";

/** A page that is refused a stream polls instead. */
const MAX_STREAM_COUNT = 10_000;
const HEARTBEAT_LINE = ":\n\n";

const STREAM_HEADERS = {
  "Content-Type": "text/event-stream",
  // These keep the compression middleware and nginx from buffering events.
  "Cache-Control": "no-store, no-transform",
  "X-Accel-Buffering": "no",
};

interface Stream {
  linkId: string;
  response: Response;
  /** The link's and the project's versions when the prototype was last read. */
  sourceVersions: string;
  prototypeVersion: number;
}

interface LinkStreams extends PushChannel {
  /** Turns `response`, whose visitor is authorized for `record`, into an event stream. */
  openStream(record: LinkRecord, response: Response): void;
}

/** Pushes link events to open pages. One query per heartbeat checks all of this process's links. */
export function createLinkStreams(context: ServerContext): LinkStreams {
  const streams = new Set<Stream>();
  let isClosed = false;

  function sendText(stream: Stream, text: string): void {
    if (streams.has(stream)) stream.response.write(text);
  }

  function sendEvent(stream: Stream, event: LinkEvent): void {
    sendText(stream, `data: ${JSON.stringify(event)}\n\n`);
  }

  function endStream(stream: Stream): void {
    streams.delete(stream);
    stream.response.end();
  }

  async function sendPrototypeVersion(stream: Stream, record: LinkRecord): Promise<void> {
    const sourceVersions = `${record.link.version}/${record.project.version}`;
    if (sourceVersions === stream.sourceVersions) return;
    stream.sourceVersions = sourceVersions;
    try {
      const { version } = await readLinkPrototype(context, record);
      if (version !== stream.prototypeVersion) sendEvent(stream, { type: "prototype", version });
      stream.prototypeVersion = version;
    } catch {
      // The page then fetches the prototype, and that request reports the error.
      endStream(stream);
    }
  }

  /** Ends those of `checkedStreams` that have lost access, and brings the others up to date. */
  async function checkStreams(checkedStreams: Stream[], event?: LinkEvent): Promise<void> {
    const linkIds = [...new Set(checkedStreams.map((stream) => stream.linkId))];
    const records = await listLinkRecords(context, inArray(shareLinks.id, linkIds));
    const recordsByLinkId = new Map(records.map((record) => [record.link.id, record]));
    for (const stream of checkedStreams) {
      const record = recordsByLinkId.get(stream.linkId);
      const access = evaluateLinkAccess(context, record, stream.response.req);
      if (access.status !== "open") {
        sendEvent(stream, { type: "ended", code: createAccessError(access.status).code });
        endStream(stream);
        continue;
      }
      if (event) sendEvent(stream, event);
      else sendText(stream, HEARTBEAT_LINE);
      void sendPrototypeVersion(stream, access);
    }
  }

  function startCheck(checkedStreams: Stream[], event?: LinkEvent): void {
    if (checkedStreams.length === 0) return;
    checkStreams(checkedStreams, event).catch((error: unknown) => {
      context.logger.warn({ err: error }, "link stream check failed");
      // A page that reconnects gets "ready", which makes up for the lost event.
      if (event) checkedStreams.forEach(endStream);
    });
  }

  const heartbeatTimer = setInterval(() => startCheck([...streams]), LINK_HEARTBEAT_MS).unref();

  return {
    openStream(record, response) {
      if (isClosed || streams.size >= MAX_STREAM_COUNT)
        throw new ApiError("unavailable", "The server is busy. Try again soon.");
      response.set(STREAM_HEADERS);
      const stream = { linkId: record.link.id, response, sourceVersions: "", prototypeVersion: 0 };
      if (response.closed || response.req.method === "HEAD") return endStream(stream);
      streams.add(stream);
      response.on("close", () => streams.delete(stream));
      sendEvent(stream, { type: "ready" });
      void sendPrototypeVersion(stream, record);
    },
    onMessage(message) {
      if (message.type !== "link.changed") return;
      const { linkId, topic } = message;
      const linkStreams = [...streams].filter((stream) => stream.linkId === linkId);
      startCheck(linkStreams, topic ? { type: "invalidated", topic } : undefined);
    },
    onReconnect: () => startCheck([...streams], { type: "ready" }),
    close() {
      isClosed = true;
      clearInterval(heartbeatTimer);
      streams.forEach(endStream);
    },
  };
}
