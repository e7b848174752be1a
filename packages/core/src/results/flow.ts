import type { FlowStage } from "@taptrail/protocol/results";
import type { TaskStep } from "@taptrail/protocol/test-steps";
import { groupBy } from "../collections/group-by";
import { getLinkedScreenId, type Prototype } from "../play/prototype";
import type { MeasuredAttempt } from "./attempts";
import { isCompleted } from "./outcomes";
import { getPathKey } from "./visits";

type Attempt = Pick<MeasuredAttempt, "outcome" | "visits">;

/** `count` attempts with the same path and outcome. */
interface AttemptGroup extends Pick<Attempt, "outcome"> {
  path: number[];
  count: number;
}

function groupAttempts(attempts: Attempt[]): AttemptGroup[] {
  const groups = groupBy(
    attempts,
    ({ outcome, visits }) => `${outcome}/${getPathKey(visits.screenIndexes)}`,
  );
  return [...groups.values()].map((group) => ({
    outcome: group[0].outcome,
    path: group[0].visits.screenIndexes,
    count: group.length,
  }));
}

function reachesGoal({ outcome }: AttemptGroup): boolean {
  return outcome === "direct" || outcome === "indirect";
}

/** Cuts out each part of `path` that returns to an earlier screen. */
function removeCycles(path: number[]): number[] {
  let route: number[] = [];
  for (const screenIndex of path) {
    const earlierIndex = route.indexOf(screenIndex);
    if (earlierIndex === -1) route.push(screenIndex);
    else route = route.slice(0, earlierIndex + 1);
  }
  return route;
}

function findCommonestRoute(groups: AttemptGroup[]): number[] | undefined {
  const tallies = new Map<string, { route: number[]; count: number }>();
  for (const { path, count } of groups) {
    const route = removeCycles(path);
    const key = getPathKey(route);
    tallies.set(key, { route, count: count + (tallies.get(key)?.count ?? 0) });
  }
  return [...tallies.values()].sort((first, second) => second.count - first.count)[0]?.route;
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
  const groups = groupAttempts(attempts);
  const route =
    findCommonestRoute(groups.filter(reachesGoal)) ??
    findShortestRoute(prototype, task) ??
    findCommonestRoute(groups) ??
    [];
  const stages = route.map((screenIndex) => ({
    screenId: prototype.screens[screenIndex]?.id ?? "",
    reachedCount: 0,
    bypassCount: 0,
    dropOffCount: 0,
  }));
  const stageIndexes = new Map(route.map((screenIndex, stageIndex) => [screenIndex, stageIndex]));
  for (const group of groups) {
    const { outcome, path, count } = group;
    const isVisited = route.map(() => false);
    for (const screenIndex of path) isVisited[stageIndexes.get(screenIndex) ?? 0] = true;
    const furthestIndex = reachesGoal(group) ? route.length - 1 : isVisited.lastIndexOf(true);
    stages.slice(0, furthestIndex + 1).forEach((stage, index) => {
      stage.reachedCount += count;
      if (!isVisited[index]) stage.bypassCount += count;
      if (index === furthestIndex && !isCompleted(outcome)) stage.dropOffCount += count;
    });
  }
  return stages;
}
