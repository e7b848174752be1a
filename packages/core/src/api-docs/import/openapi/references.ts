import { decodeComponent } from "../../request/query-string";
import { isRecord } from "../lenient-schemas";

const MAX_CHAIN_LENGTH = 32;

/** Resolves `$ref`s within one document. It never reads another file or a URL. */
export class ReferenceResolver {
  readonly unresolvedReferences = new Set<string>();
  private readonly root: unknown;
  private readonly targets = new Map<string, unknown>();

  constructor(root: unknown) {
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
    if (!reference.startsWith("#/")) return undefined;
    if (this.targets.has(reference)) return this.targets.get(reference);
    let target = this.root;
    for (const token of decodeComponent(reference).split("/").slice(1)) {
      const key = token.replaceAll("~1", "/").replaceAll("~0", "~");
      target = Object.getOwnPropertyDescriptor(target ?? {}, key)?.value;
    }
    this.targets.set(reference, target);
    return target;
  }
}
