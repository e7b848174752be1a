import { ApiError, isRefusal } from "@taptrail/protocol/errors";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useMemo, type ReactNode } from "react";
import type { ButtonProps } from "@/ui/controls/button";
import { getErrorMessage } from "@/ui/error-message";
import { Icon, Spinner } from "@/ui/icon";
import { Sheet, SheetActions } from "@/ui/overlays/sheet";
import { Column } from "@/ui/stack";
import { ProgressBar } from "@/ui/states";
import { Text } from "@/ui/text";
import { ImportReport } from "./import-report";
import { StatusLine } from "./status-line";
import { usePendingUpdates, type UpdateOffers } from "./update-review";
import type { FileImport, ImportJob } from "./use-import";

function JobStatus({ job }: { job: ImportJob }): ReactNode {
  switch (job.status) {
    case "running":
      return (
        <>
          <StatusLine
            icon={<Spinner />}
            title={job.uploadedFraction < 1 ? "Uploading…" : "Reading the file…"}
          />
          <ProgressBar label="Upload" fraction={job.uploadedFraction} />
        </>
      );
    case "succeeded":
      return <ImportReport summary={job.summary} />;
    case "failed":
      return (
        <StatusLine
          role="alert"
          icon={<Icon icon={CircleAlert} tone="danger" size={20} />}
          title={getErrorMessage(job.error)}
          description={job.error instanceof ApiError ? job.error.body.detail : undefined}
        />
      );
  }
}

function mergeOffers(jobs: readonly ImportJob[]): UpdateOffers {
  const offers = jobs.flatMap((job) => (job.status === "succeeded" ? job.summary.updates : []));
  return {
    endpoints: offers.flatMap(({ endpoints }) => endpoints),
    environments: offers.flatMap(({ environments }) => environments),
  };
}

export function ImportSheet({ fileImport }: { fileImport: FileImport }): ReactNode {
  const { jobs, pickFiles, importFiles, clearJobs } = fileImport;
  const isRunning = jobs.some((job) => job.status === "running");
  const offers = useMemo(() => mergeOffers(jobs), [jobs]);
  const hasPendingUpdates = usePendingUpdates(offers).length > 0;
  const failedJobs = isRunning ? [] : jobs.filter((job) => job.status === "failed");
  const retriableFiles = failedJobs.filter((job) => !isRefusal(job.error)).map((job) => job.file);
  const recoveryButton =
    retriableFiles.length > 0
      ? { label: "Retry", onPress: () => importFiles(retriableFiles) }
      : { label: "Choose another", onPress: pickFiles };
  const cancelButton = { label: "Cancel", onPress: clearJobs };
  const doneButton: ButtonProps = {
    label: "Done",
    variant: hasPendingUpdates ? "secondary" : "primary",
    onPress: clearJobs,
  };
  const buttons: (ButtonProps | false)[] =
    failedJobs.length === jobs.length
      ? [cancelButton, { ...recoveryButton, variant: "primary" }]
      : [failedJobs.length > 0 && recoveryButton, isRunning ? cancelButton : doneButton];
  return (
    <Sheet title="Import" width={560} onClose={clearJobs}>
      <Column gap={24}>
        {jobs.map((job, index) => (
          <Column key={index} gap={12}>
            <Text size="small" font="mono" tone="muted" numberOfLines={1}>
              {job.file.name}
            </Text>
            <JobStatus job={job} />
          </Column>
        ))}
      </Column>
      <SheetActions buttons={buttons} />
    </Sheet>
  );
}
