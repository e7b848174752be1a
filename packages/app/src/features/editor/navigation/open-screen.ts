import { router } from "expo-router";

/** Changes the route's parameters, so the editor stays mounted and Back leaves it in one step. */
export function openScreen(screenId: string): void {
  router.setParams({ screenId, hotspot: undefined, timer: undefined });
}
