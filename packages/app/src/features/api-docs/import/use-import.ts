import type { ImportSummary } from "@taptrail/protocol/routes/api-docs";
import { useRef, useState } from "react";
import { useClient } from "@/data/account";
import { useProjectScope } from "@/data/page-scope";
import { pickDocuments } from "@/features/add-screens/pick-files";
import { showErrorToast } from "@/ui/overlays/toast";
import { selectEnvironment } from "../environments/use-environments";
import { bundleFiles, type ImportFile } from "./bundle-files";
import { uploadApiFile } from "./upload-api-file";

export type ImportJob = { file: ImportFile } & (
  | { status: "running"; uploadedFraction: number }
  | { status: "succeeded"; summary: ImportSummary }
  | { status: "failed"; error: unknown }
);

export interface FileImport {
  /** One for each file of the current batch; empty when there is none. */
  jobs: ImportJob[];
  pickFiles(): void;
  importFiles(files: ImportFile[]): void;
  /** Cancels what is still running and clears `jobs`. */
  clearJobs(): void;
}

export function useImport(): FileImport {
  const client = useClient();
  const projectId = useProjectScope().id;
  const [jobs, setJobs] = useState<ImportJob[]>([]);
  const batchController = useRef<AbortController | null>(null);

  async function runJob(file: ImportFile, signal: AbortSignal): Promise<void> {
    const updateJob = (job: ImportJob): void =>
      setJobs((currentJobs) => currentJobs.map((other) => (other.file === file ? job : other)));
    try {
      const summary = await uploadApiFile(client, projectId, file, {
        signal,
        onUploadProgress: (uploadedFraction) =>
          updateJob({ file, status: "running", uploadedFraction }),
      });
      const newEnvironment = summary.environments.find(({ outcome }) => outcome === "created");
      if (newEnvironment) selectEnvironment(projectId, newEnvironment.id);
      updateJob({ file, status: "succeeded", summary });
    } catch (error) {
      updateJob({ file, status: "failed", error });
    }
  }

  async function importFiles(pickedFiles: ImportFile[]): Promise<void> {
    if (pickedFiles.length === 0) return;
    if (jobs.some((job) => job.status === "running"))
      return showErrorToast("Wait for this import to finish, then try again.");
    const controller = new AbortController();
    batchController.current = controller;
    // A file that cannot be read fails in its own job.
    const files = await bundleFiles(pickedFiles).catch(() => pickedFiles);
    setJobs(files.map((file) => ({ file, status: "running", uploadedFraction: 0 })));
    for (const file of files) await runJob(file, controller.signal);
  }

  return {
    jobs,
    importFiles,
    // Any type, because systems disagree on YAML's and the server decides by content.
    pickFiles: () =>
      void pickDocuments({ types: ["*/*"], multiple: true }).then(importFiles, showErrorToast),
    clearJobs() {
      batchController.current?.abort();
      setJobs([]);
    },
  };
}
