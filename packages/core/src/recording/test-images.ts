import { listTiles, type RenditionName } from "../images/renditions";
import { listNearestScreens } from "../play/nearest-screens";
import { findScreen } from "../play/prototype";
import { listTasks } from "../studies/steps";
import type { TesterTest } from "./tester-test";

const RETRY_DELAY_MS = 2000;

type LoadTile = (imageKey: string, name: RenditionName) => Promise<unknown>;

/**
 * Loads every tile of `test`, so that it goes on working offline. Tiles load one at a time, nearest
 * to each task's start first, and a failed one is tried again after the others.
 */
export async function loadTestImages(
  { prototype, steps }: TesterTest,
  loadTile: LoadTile,
  signal?: AbortSignal,
): Promise<void> {
  const screens = listTasks(steps)
    .flatMap((task) => findScreen(prototype, task.startScreenId) ?? [])
    .flatMap((start) => [start, ...listNearestScreens(prototype, start, Infinity)]);
  const images = new Map(screens.map((screen) => [screen.imageKey, screen]));
  const queue = [...images].flatMap(([imageKey, image]) =>
    listTiles(image).map(({ name }) => ({ imageKey, name })),
  );
  for (let tile = queue.shift(); tile && !signal?.aborted; tile = queue.shift()) {
    try {
      await loadTile(tile.imageKey, tile.name);
    } catch {
      queue.push(tile);
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    }
  }
}
