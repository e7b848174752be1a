import { formatCount } from "@taptrail/core/text/format";
import FileArchive from "lucide-react-native/icons/file-archive";
import FileText from "lucide-react-native/icons/file-text";
import { useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { useClient, useOfflineCause } from "@/data/account";
import { useProject, useProjectSettings } from "@/data/page-scope";
import { getErrorMessage } from "@/ui/error-message";
import { Sheet, SheetActions } from "@/ui/overlays/sheet";
import { showToast } from "@/ui/overlays/toast";
import { Column } from "@/ui/stack";
import { Notice, ProgressBar } from "@/ui/states";
import { Text } from "@/ui/text";
import { FormatOption } from "./format-option";
import { useExport, type ExportFormat } from "./use-export";

const FORMAT_OPTIONS = [
  {
    value: "zip",
    label: "ZIP",
    description:
      "The clickable prototype. Unzip it and open index.html in any browser, even offline.",
    icon: FileArchive,
  },
  {
    value: "pdf",
    label: "PDF",
    description: "One screen a page, with its hotspots outlined and a list of its links.",
    icon: FileText,
  },
] as const;

/** Why the server cannot build an up-to-date ZIP right now, or null if it can. */
function useZipBlocker(): string | null {
  const project = useProjectSettings();
  const offlineCause = useOfflineCause();
  const hasUnsentEdits = useStore(useClient().opStore.state, ({ pendingOps }) =>
    pendingOps.some((op) => op.scope.id === project.id),
  );
  if (offlineCause) return `${offlineCause} A ZIP needs a connection.`;
  return hasUnsentEdits ? "Saving your latest changes first, so that the ZIP has them." : null;
}

function ExportForm({ onClose }: { onClose(): void }): ReactNode {
  const screens = useProject((view) => view.screens);
  const [format, setFormat] = useState<ExportFormat>("zip");
  const zipBlocker = useZipBlocker();
  const { state, startExport, cancelExport } = useExport((fileName) => {
    showToast(`Exported ${fileName}`);
    onClose();
  });
  const isRunning = state.status === "running";
  const blocker = format === "zip" && !isRunning ? zipBlocker : null;
  const uploadingCount = screens.filter((screen) => screen.placeholder === null).length;

  const status = (
    <>
      {blocker && <Notice tone="warning" message={blocker} />}
      {state.status === "failed" && !blocker && (
        <Notice tone="danger" message={getErrorMessage(state.error)} />
      )}
      {isRunning && (
        <Column>
          <Text size="small" tone="muted" isTabular>
            Exporting {formatCount(screens.length, "screen")}… {Math.floor(state.fraction * 100)}%
          </Text>
          <ProgressBar label="Export progress" fraction={state.fraction} />
        </Column>
      )}
    </>
  );
  return (
    <>
      <Column role="radiogroup" aria-label="Format">
        {FORMAT_OPTIONS.map(({ value, ...option }) => (
          <FormatOption
            key={value}
            {...option}
            isSelected={value === format}
            disabled={isRunning && value !== format}
            onPress={() => setFormat(value)}
          />
        ))}
      </Column>
      {uploadingCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(uploadingCount, "screen is", "screens are")} still uploading and will have no image.`}
        />
      )}
      <SheetActions
        notice={status}
        buttons={[
          { label: "Cancel", onPress: isRunning ? cancelExport : onClose },
          {
            label: `Export ${format.toUpperCase()}`,
            variant: "primary",
            isPending: isRunning,
            disabled: blocker !== null || screens.length === 0,
            onPress: () => startExport(format),
          },
        ]}
      />
    </>
  );
}

export function ExportSheet({ onClose }: { onClose(): void }): ReactNode {
  return (
    <Sheet title="Export" onClose={onClose}>
      <ExportForm onClose={onClose} />
    </Sheet>
  );
}
