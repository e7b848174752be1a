import { randomUUID } from "node:crypto";
import { createEventBus } from "@taptrail/server/realtime/event-bus";
import { expect, onTestFinished, test, vi } from "vitest";
import { useTestServer } from "../support/use-test-server";

const server = await useTestServer();

test("a notification that is not JSON is ignored", async () => {
  const { database, eventBus, logger } = server.context;
  const receivingBus = createEventBus(database, logger);
  const onMessage = vi.fn();
  await receivingBus.start({ onMessage, onReconnect() {} });
  onTestFinished(() => receivingBus.stop());
  const message = { type: "activity", orgId: randomUUID() } as const;

  await database.$client.query("notify taptrail_events");
  eventBus.publish(message);

  await expect.poll(() => onMessage.mock.calls).toEqual([[message]]);
});
