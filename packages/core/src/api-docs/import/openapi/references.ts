import { decodeComponent, splitOnce } from "../../request/query-string";
import { isRecord } from "../lenient-schemas";

const MAX_CHAIN_LENGTH = 32;

/** The parsed files of one upload. */
export type DataByPath = ReadonlyMap<string, unknown>;

function resolveRelativePath(relativePath: string, filePath: string): string {
  if (relativePath === "") return filePath;
  const segments = relativePath.startsWith("/") ? [] : filePath.split("/").slice(0, -1);
  for (const segment of decodeComponent(relativePath).split(/[\\/]/)) {
    if (segment === "..") segments.pop();
    else if (segment !== "." && segment !== "") segments.push(segment);
  }
  return segments.join("/");
}

/** Rewrites each `$ref` in `data`, the content of `filePath`, to start from the root of the upload. */
export function makeReferencesAbsolute(data: unknown, filePath: string): void {
  // A Set visits a node that YAML aliases share only once.
  const nodes = new Set([data]);
  for (const node of nodes) {
    if (typeof node !== "object" || node === null) continue;
    for (const child of Object.values(node)) if (typeof child === "object") nodes.add(child);
    if (!isRecord(node) || typeof node.$ref !== "string" || node.$ref.includes("://")) continue;
    const [relativePath, pointer] = splitOnce(node.$ref, "#");
    node.$ref = resolveRelativePath(relativePath, filePath) + (pointer && `#${pointer}`);
  }
}

/** Resolves `$ref`s within a document and among `files`. It never reads a disk or a URL. */
export class ReferenceResolver {
  readonly unresolvedReferences = new Set<string>();
  private readonly root: unknown;
  private readonly files: DataByPath;
  private readonly targets = new Map<string, unknown>();

  constructor(root: unknown, files: DataByPath) {
    this.files = files;
    this.root = root;
  }

  /** Follows a chain of `$ref`s. Returns `{}` for an outside, broken or endless chain. */
  resolveNode(node: unknown): unknown {
    let current = node;
    for (let length = 0; isRecord(current) && typeof current.$ref === "string"; length++) {
      const target = length < MAX_CHAIN_LENGTH ? this.findTarget(current.$ref) : undefined;
      if (target === undefined) this.unresolvedReferences.add(current.$ref);
      current = target ?? {};
    }
    return current;
  }

  /** Like `resolveNode`, with `{}` for anything that is not an object. */
  resolveRecord(node: unknown): Record<string, unknown> {
    const target = this.resolveNode(node);
    return isRecord(target) ? target : {};
  }

  private findTarget(reference: string): unknown {
    if (this.targets.has(reference)) return this.targets.get(reference);
    const [path, pointer] = splitOnce(reference, "#");
    let target = path === "" ? this.root : this.files.get(path);
    for (const token of decodeComponent(pointer).split("/").filter(Boolean)) {
      const key = token.replaceAll("~1", "/").replaceAll("~0", "~");
      target = Object.getOwnPropertyDescriptor(target ?? {}, key)?.value;
    }
    this.targets.set(reference, target);
    return target;
  }
}
