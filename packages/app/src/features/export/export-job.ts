import type { ProjectView } from "@taptrail/core/documents/project-view";
import type { Account } from "@/data/open-account";

export interface ExportJob {
  account: Account;
  view: ProjectView;
  fileName: string;
  /** Once aborted, the exporter stops and delivers no file. */
  signal: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress(fraction: number): void;
}
