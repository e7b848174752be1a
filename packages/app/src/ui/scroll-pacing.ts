import { useEffect, useState } from "react";
import { createStore, useStore } from "zustand";

/** A scroll has ended when it has sent no event for this long. */
const SCROLL_END_DELAY_MS = 120;
/** A longer queue of cells runs in one frame, because empty cells are worse than a lost frame. */
const MAX_PENDING_CELL_COUNT = 12;
/** An image's download, storage and decoding take more main-thread time than one frame has spare. */
const FRAMES_PER_IMAGE = 2;

type Task = () => void;

const pendingTasks = { cell: new Set<Task>(), image: new Set<Task>() };
let lastScrollTime = 0;
const isScrollingStore = createStore(() => false);

function runTasks(queue: Set<Task>, tasks = [...queue]): void {
  for (const task of tasks) if (queue.delete(task)) task();
}

function runFrame(frameIndex: number): void {
  const { cell, image } = pendingTasks;
  if (performance.now() - lastScrollTime >= SCROLL_END_DELAY_MS) {
    isScrollingStore.setState(false);
    runTasks(cell);
    runTasks(image);
    return;
  }
  requestAnimationFrame(() => runFrame(frameIndex + 1));
  if (cell.size > MAX_PENDING_CELL_COUNT) runTasks(cell);
  else if (cell.size > 0) runTasks(cell, [...cell].slice(0, 1));
  // The newest image stays in view longest.
  else if (frameIndex % FRAMES_PER_IMAGE === 0) runTasks(image, [...image].slice(-1));
}

/** The `onScroll` handler of a list. Until that scroll ends, paced tasks run at most one per frame. */
export function paceDuringScroll(): void {
  lastScrollTime = performance.now();
  if (!isScrollingStore.getState()) requestAnimationFrame(() => runFrame(0));
  isScrollingStore.setState(true);
}

/** Runs `task` at once, or queues it while a list scrolls. Returns a function that cancels it. */
export function runPaced(kind: keyof typeof pendingTasks, task: Task): () => void {
  if (isScrollingStore.getState()) pendingTasks[kind].add(task);
  else task();
  return () => void pendingTasks[kind].delete(task);
}

/** What a recycled cell renders. During a scroll, it is the previous item or null until its task runs. */
export function usePacedItem<Item extends object>(item: Item): Item | null {
  const isScrolling = isScrollingStore.getState();
  const [pacedItem, setPacedItem] = useState(isScrolling ? null : item);
  if (!isScrolling && pacedItem !== item) setPacedItem(item);
  useEffect(() => runPaced("cell", () => setPacedItem(item)), [item]);
  return pacedItem;
}

export function useIsScrolling(): boolean {
  return useStore(isScrollingStore);
}
