import { getExportFileName } from "@taptrail/core/export/file-name";
import { useEffect, useRef, useState } from "react";
import { useAccount } from "@/data/account";
import { useProjectView } from "@/data/page-scope";
import { exportPdf } from "./export-pdf";
import { exportZip } from "./export-zip";

const EXPORTERS = { zip: exportZip, pdf: exportPdf };

export type ExportFormat = keyof typeof EXPORTERS;

type ExportState =
  | { status: "idle" }
  | { status: "running"; fraction: number }
  | { status: "failed"; error: unknown };

interface ExportControls {
  state: ExportState;
  startExport(format: ExportFormat): Promise<void>;
  cancelExport(): void;
}

/** Exports the page's project. Unmounting cancels the export. */
export function useExport(onExported: (fileName: string) => void): ExportControls {
  const account = useAccount();
  const view = useProjectView();
  const [state, setState] = useState<ExportState>({ status: "idle" });
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startExport(format: ExportFormat): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const fileName = getExportFileName(view.project.name, format);
    function reportProgress(fraction: number): void {
      if (!signal.aborted) setState({ status: "running", fraction });
    }

    reportProgress(0);
    try {
      await EXPORTERS[format]({ account, view, fileName, signal, onProgress: reportProgress });
      if (!signal.aborted) onExported(fileName);
    } catch (error) {
      if (!signal.aborted) setState({ status: "failed", error });
    }
  }

  function cancelExport(): void {
    controllerRef.current?.abort();
    setState({ status: "idle" });
  }

  return { state, startExport, cancelExport };
}
