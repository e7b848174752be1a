/** Past this many overlay entries, a fork merges the layers. */
const MAX_OVERLAY_SIZE = 64;

interface Layers<Value> {
  /** Shared between forks, and never written. */
  base: ReadonlyMap<string, Value>;
  overlay: ReadonlyMap<string, Value>;
}

/** A shared base with a few entries written over it. It iterates as a Map of the same writes does. */
export class LayeredMap<Value> implements ReadonlyMap<string, Value>, Layers<Value> {
  readonly base: ReadonlyMap<string, Value>;
  readonly overlay: Map<string, Value>;

  constructor(base: ReadonlyMap<string, Value>, overlay: Iterable<[string, Value]>) {
    this.base = base;
    this.overlay = new Map(overlay);
  }

  get size(): number {
    return this.base.size + this.listAddedEntries().length;
  }

  get(key: string): Value | undefined {
    return this.overlay.get(key) ?? this.base.get(key);
  }

  has(key: string): boolean {
    return this.overlay.has(key) || this.base.has(key);
  }

  set(key: string, value: Value): void {
    this.overlay.set(key, value);
  }

  entries(): MapIterator<[string, Value]> {
    return this.mapEntries((key, value): [string, Value] => [key, value]).values();
  }

  keys(): MapIterator<string> {
    return this.mapEntries((key) => key).values();
  }

  values(): MapIterator<Value> {
    return this.mapEntries((_key, value) => value).values();
  }

  forEach(visit: (value: Value, key: string, map: ReadonlyMap<string, Value>) => void): void {
    for (const [key, value] of this) visit(value, key, this);
  }

  [Symbol.iterator](): MapIterator<[string, Value]> {
    return this.entries();
  }

  private listAddedEntries(): [string, Value][] {
    return [...this.overlay].filter(([key]) => !this.base.has(key));
  }

  private mapEntries<Item>(createItem: (key: string, value: Value) => Item): Item[] {
    const items: Item[] = [];
    this.base.forEach((value, key) => items.push(createItem(key, this.overlay.get(key) ?? value)));
    for (const [key, value] of this.listAddedEntries()) items.push(createItem(key, value));
    return items;
  }
}

export type ForkedMap<Value> = Map<string, Value> | LayeredMap<Value>;

export function getLayers<Value>(map: ReadonlyMap<string, Value>): Layers<Value> {
  return map instanceof LayeredMap ? map : { base: map, overlay: new Map() };
}

/** A writable copy of `source`. For a small `writeCount`, its cost is independent of `source.size`. */
export function forkMap<Value>(
  source: ReadonlyMap<string, Value>,
  writeCount: number,
): ForkedMap<Value> {
  const { base, overlay } = getLayers(source);
  if (overlay.size + writeCount <= MAX_OVERLAY_SIZE) return new LayeredMap(base, overlay);
  const merged = new Map(base);
  overlay.forEach((value, key) => merged.set(key, value));
  return merged;
}
