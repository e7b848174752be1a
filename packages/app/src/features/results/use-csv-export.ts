import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { buildRoutePath } from "@taptrail/client/transport/route-path";
import { getExportFileName } from "@taptrail/core/export/file-name";
import type { Test } from "@taptrail/protocol/entities/test";
import { getResultsCsvRoute } from "@taptrail/protocol/routes/results";
import { useAccount } from "@/data/account";
import { downloadFile } from "@/features/export/download-file";
import { showErrorToast } from "@/ui/overlays/toast";

export function useCsvExport({ id, title }: Test): UseMutationResult<void, unknown, void> {
  const account = useAccount();
  return useMutation({
    mutationFn: () =>
      downloadFile(account, {
        path: buildRoutePath(getResultsCsvRoute, { id }),
        fileName: getExportFileName(`${title} results`, "csv"),
        mediaType: "text/csv",
        uti: "public.comma-separated-values-text",
      }),
    onError: showErrorToast,
  });
}
