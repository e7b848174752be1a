import type { ProjectView } from "@taptrail/core/documents/project-view";
import type { ScreenComparison } from "@taptrail/core/versions/compare";
import type { Edit } from "@taptrail/protocol/edits";

export interface ComparedState {
  title: string;
  view: ProjectView;
}

/** What the parts of the Compare page share. */
export interface Comparison {
  before: ComparedState;
  after: ComparedState;
  /** True when `after` is the project as it is now, and not a second version. */
  isCurrent: boolean;
  /** Only the screens that differ. */
  screens: ScreenComparison[];
  /** Null for a viewer, and when `after` is a version. */
  editHotspots: ((edits: Edit[], undoMessage?: string) => void) | null;
}

export interface ComparedScreenProps {
  comparison: Comparison;
  screen: ScreenComparison;
}
