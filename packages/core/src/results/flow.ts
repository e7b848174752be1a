import type { FlowStage } from "@taptrail/protocol/results";
import type { TaskStep } from "@taptrail/protocol/test-steps";
import { groupBy } from "../collections/group-by";
import { getLinkedScreenId, type Prototype } from "../play/prototype";
import type { MeasuredAttempt } from "./attempts";
import { isCompleted } from "./outcomes";

type Attempt = Pick<MeasuredAttempt, "outcome" | "visits">;

function reachesGoal({ outcome }: Attempt): boolean {
  return outcome === "direct" || outcome === "indirect";
}

/** Cuts out each part of `path` that returns to an earlier screen. */
function removeCycles(path: number[]): number[] {
  const route: number[] = [];
  for (const screenIndex of path) {
    const earlierIndex = route.indexOf(screenIndex);
    if (earlierIndex === -1) route.push(screenIndex);
    else route.length = earlierIndex + 1;
  }
  return route;
}

function findCommonestRoute(attempts: Attempt[]): number[] | undefined {
  const routes = attempts.map(({ visits }) => removeCycles(visits.screenIndexes));
  const groups = [...groupBy(routes, (route) => route.join()).values()];
  return groups.sort((first, second) => second.length - first.length)[0]?.[0];
}

function findShortestRoute(
  { screens }: Pick<Prototype, "screens">,
  task: TaskStep,
): number[] | undefined {
  const indexById = new Map(screens.map(({ id }, index) => [id, index]));
  const startIndex = indexById.get(task.startScreenId ?? "") ?? -1;
  const routes = new Map([[startIndex, [startIndex]]]);
  // A Map's iterator also visits what is added during the loop.
  for (const [screenIndex, route] of routes) {
    const screen = screens[screenIndex];
    if (!screen) continue;
    if (task.goalScreenIds.includes(screen.id)) return route;
    const targetIds = screen.hotspots.flatMap((hotspot) => getLinkedScreenId(hotspot) ?? []);
    for (const targetId of targetIds.concat(screen.timer?.targetId ?? [])) {
      const targetIndex = indexById.get(targetId) ?? -1;
      if (!routes.has(targetIndex)) routes.set(targetIndex, [...route, targetIndex]);
    }
  }
  return undefined;
}

/** How far along the task's main route each of `attempts`, none of them in progress, came. */
export function summarizeFlow(
  prototype: Pick<Prototype, "screens">,
  task: TaskStep,
  attempts: Attempt[],
): FlowStage[] {
  if (attempts.length === 0) return [];
  const route =
    findCommonestRoute(attempts.filter(reachesGoal)) ??
    findShortestRoute(prototype, task) ??
    findCommonestRoute(attempts) ??
    [];
  const stages = route.map((screenIndex) => ({
    screenId: prototype.screens[screenIndex]?.id ?? "",
    reachedCount: 0,
    bypassCount: 0,
    dropOffCount: 0,
  }));
  const stageIndexes = new Map(route.map((screenIndex, stageIndex) => [screenIndex, stageIndex]));
  for (const attempt of attempts) {
    const { outcome, visits } = attempt;
    const isVisited = route.map(() => false);
    for (const screenIndex of visits.screenIndexes)
      isVisited[stageIndexes.get(screenIndex) ?? 0] = true;
    const furthestIndex = reachesGoal(attempt) ? route.length - 1 : isVisited.lastIndexOf(true);
    stages.slice(0, furthestIndex + 1).forEach((stage, index) => {
      stage.reachedCount += 1;
      if (!isVisited[index]) stage.bypassCount += 1;
      if (index === furthestIndex && !isCompleted(outcome)) stage.dropOffCount += 1;
    });
  }
  return stages;
}
