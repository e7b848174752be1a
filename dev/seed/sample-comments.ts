import { randomUUID } from "node:crypto";
import type { Point } from "@taptrail/core/geometry/rect";
import type { NewThread } from "@taptrail/protocol/comments";
import {
  createReplyRoute,
  createThreadRoute,
  resolveThreadRoute,
} from "@taptrail/protocol/routes/comments";
import { createLinkThreadRoute } from "@taptrail/protocol/routes/public-comments";
import { createShareLinkRoute } from "@taptrail/protocol/routes/sharing";
import type { PlantShopScreenName } from "./artwork/plant-shop/theme";
import { loadSampleProject } from "./sample-project";
import type { SeedContext } from "./seed-context";

/** A client's review of the plant shop. The points are on its first draft. */
export async function seedSampleComments(context: SeedContext, projectId: string): Promise<void> {
  const { backend } = context;
  const { getScreen } = await loadSampleProject(context, projectId);
  const { token } = await backend.call(createShareLinkRoute, {
    body: { projectId, name: "Client review", commentsEnabled: true },
  });

  function buildThread(screenName: PlantShopScreenName, point: Point, text: string): NewThread {
    return { id: randomUUID(), screenId: getScreen(screenName).id, ...point, text };
  }

  const removal = buildThread(
    "Basket",
    { x: 0.7, y: 0.26 },
    "How do I take a plant out of the basket?",
  );
  const filters = buildThread(
    "Shop",
    { x: 0.6, y: 0.08 },
    "Can people narrow this down by light or size?",
  );
  const visitorThreads = [
    removal,
    buildThread("Basket", { x: 0.8, y: 0.73 }, "Could this button say the total?"),
    buildThread("Delivery", { x: 0.5, y: 0.56 }, "We don't deliver on Saturdays."),
    filters,
  ];
  for (const thread of visitorThreads) {
    const body = { ...thread, authorName: "Sample visitor" };
    await backend.call(createLinkThreadRoute, { params: { token }, body });
  }
  const replies = [
    { id: removal.id, text: "Minus at 1 removes it. We'll add a bin icon." },
    { id: filters.id, text: "Added a row of filters above the plants." },
  ];
  for (const { id, text } of replies)
    await backend.call(createReplyRoute, { params: { id }, body: { id: randomUUID(), text } });
  await backend.call(resolveThreadRoute, {
    params: { id: filters.id },
    body: { isResolved: true },
  });
  await backend.call(createThreadRoute, {
    body: buildThread("Payment", { x: 0.5, y: 0.3 }, "We still need a state for a declined card."),
  });
}
