import { stratify, type HierarchyNode } from "d3-hierarchy";
import type { FlowLink } from "./links";

/** A tree of up to this many rows is never wrapped. */
const MAX_UNWRAPPED_ROW_COUNT = 6;
const ROW_LIMIT_GROWTH = 1.25;
/** Width over height of the window that the map should fill. */
const TARGET_ASPECT_RATIO = 1.8;

export interface Cell {
  column: number;
  row: number;
}

type TreeNode = HierarchyNode<string>;

/** The rectangle of cells that one subtree occupies. Its root is in the first column. */
interface Block {
  screenId: string;
  rootRow: number;
  columnCount: number;
  rowCount: number;
  children: (Cell & { block: Block })[];
}

/** Reassigns the cells of childless screens row by row, so that edges keep their hotspots' order. */
function sortLeavesByRow({ children }: Block): void {
  const leaves = children.filter(({ block }) => block.children.length === 0);
  const blocks = leaves.map(({ block }) => block);
  leaves.sort((first, second) => first.row - second.row || first.column - second.column);
  for (const [index, leaf] of leaves.entries()) leaf.block = blocks[index] ?? leaf.block;
}

/** Stacks `childBlocks` right of their parent, and starts a new stack when one reaches `rowLimit`. */
function stackBlocks(screenId: string, childBlocks: Block[], rowLimit: number): Block {
  const parent: Block = { screenId, rootRow: 0, columnCount: 1, rowCount: 1, children: [] };
  let column = 1;
  let row = 0;
  for (const block of childBlocks) {
    if (row + block.rowCount > rowLimit) {
      column = parent.columnCount;
      row = 0;
    }
    parent.children.push({ column, row, block });
    row += block.rowCount;
    parent.columnCount = Math.max(parent.columnCount, column + block.columnCount);
    parent.rowCount = Math.max(parent.rowCount, row);
  }
  // A parent shares a row with one child, so that a path onward is always in view beside it.
  const firstStack = parent.children.filter((child) => child.column === 1);
  const middleChild = firstStack[Math.floor((firstStack.length - 1) / 2)];
  if (middleChild) parent.rootRow = middleChild.row + middleChild.block.rootRow;
  if (column > 1) sortLeavesByRow(parent);
  return parent;
}

function packSubtree(node: TreeNode, rowLimit: number): Block {
  const blocks = new Map<TreeNode, Block>();
  const packNode = ({ data, children = [] }: TreeNode): Block =>
    stackBlocks(
      data,
      children.flatMap((child) => blocks.get(child) ?? []),
      rowLimit,
    );
  // `eachAfter` is iterative, so a long chain of screens cannot overflow the stack.
  node.eachAfter((descendant) => blocks.set(descendant, packNode(descendant)));
  return packNode(node);
}

/** Raises the row limit for as long as that can make the whole tree fit a window at a larger scale. */
function findBestPacking(root: TreeNode, cellAspectRatio: number): Block {
  const getExtent = ({ columnCount, rowCount }: Block): number =>
    Math.max((columnCount * cellAspectRatio) / TARGET_ASPECT_RATIO, rowCount);
  const gaplessRowCount = Math.sqrt(
    (root.descendants().length * cellAspectRatio) / TARGET_ASPECT_RATIO,
  );
  if (root.leaves().length <= MAX_UNWRAPPED_ROW_COUNT) return packSubtree(root, Infinity);
  let rowLimit = Math.max(gaplessRowCount, 1);
  let bestBlock = packSubtree(root, rowLimit);
  while (rowLimit * ROW_LIMIT_GROWTH < getExtent(bestBlock)) {
    rowLimit *= ROW_LIMIT_GROWTH;
    const block = packSubtree(root, rowLimit);
    if (getExtent(block) < getExtent(bestBlock)) bestBlock = block;
  }
  return bestBlock;
}

/**
 * Gives each screen of a breadth-first tree a cell to the right of its parent's.
 * `cellAspectRatio` is a cell's width over its height.
 */
export function packTree(
  incomingLinks: ReadonlyMap<string, FlowLink | null>,
  cellAspectRatio: number,
): Map<string, Cell> {
  const cells = new Map<string, Cell>();
  if (incomingLinks.size === 0) return cells;
  const root = stratify<string>()
    .id((id) => id)
    .parentId((id) => incomingLinks.get(id)?.sourceId)([...incomingLinks.keys()]);
  const queue = [{ column: 0, row: 0, block: findBestPacking(root, cellAspectRatio) }];
  for (const { column, row, block } of queue) {
    cells.set(block.screenId, { column, row: row + block.rootRow });
    for (const child of block.children)
      queue.push({ column: column + child.column, row: row + child.row, block: child.block });
  }
  return cells;
}
