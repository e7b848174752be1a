import type { ImportState } from "@taptrail/protocol/entities/import-state";

/** The values that merge one by one, as text by part id. A missing part equals an empty one. */
export type Parts = ReadonlyMap<string, string>;

/** One difference between a row and its file, which a user can take or leave. */
export interface OfferedChange {
  /** The parts that taking it writes. */
  partIds: string[];
  label: string;
  currentText: string;
  fileText: string;
  /** True when taking it would replace what a user typed. */
  isConflict: boolean;
}

/** 32-bit FNV-1a. It only has to tell one version of a value from the next. */
function digestText(text = ""): string {
  if (text === "") return "";
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++)
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return (hash >>> 0).toString(36);
}

export function digestParts(parts: Parts): ImportState["digests"] {
  const filledParts = [...parts].filter(([, text]) => text !== "");
  return Object.fromEntries(filledParts.map(([id, text]) => [id, digestText(text)]));
}

/** Compares a row's parts with those of a file, and with what that file last said. */
export class ThreeWayMerge {
  readonly current: Parts;
  readonly file: Parts;
  private readonly state: ImportState | null;

  constructor(current: Parts, file: Parts, state: ImportState | null) {
    this.current = current;
    this.file = file;
    this.state = state;
  }

  /** True when the file has changed one of the parts, and the row does not have that change. */
  isOffered(partIds: readonly string[]): boolean {
    return (
      partIds.some((id) => (this.current.get(id) ?? "") !== (this.file.get(id) ?? "")) &&
      partIds.some((id) => digestText(this.file.get(id)) !== this.getBaseDigest(id))
    );
  }

  /** True when a user has changed one of the parts since the file last gave it. */
  isEdited(partIds: readonly string[]): boolean {
    return partIds.some((id) => digestText(this.current.get(id)) !== this.getBaseDigest(id));
  }

  /** The digests to store while `changes` wait for a decision. Their parts keep the old base. */
  getPendingDigests(
    changes: readonly OfferedChange[],
  ): Pick<ImportState, "digests" | "offeredDigests"> {
    const partIds = changes.flatMap((change) => change.partIds);
    const baseDigests = Object.fromEntries(partIds.map((id) => [id, this.getBaseDigest(id)]));
    return {
      digests: { ...digestParts(this.file), ...baseDigests },
      offeredDigests: Object.fromEntries(partIds.map((id) => [id, digestText(this.file.get(id))])),
    };
  }

  private getBaseDigest(partId: string): string {
    const offeredDigest = this.state?.offeredDigests[partId];
    if (offeredDigest !== undefined && offeredDigest === digestText(this.current.get(partId)))
      return offeredDigest;
    return this.state?.digests[partId] ?? "";
  }
}
