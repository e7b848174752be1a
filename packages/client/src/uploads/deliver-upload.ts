import { selectProjectView } from "@taptrail/core/documents/project-view";
import { describeImageProblem } from "@taptrail/core/images/image-problem";
import { planImageRollback } from "@taptrail/core/images/replaced-image";
import { ApiError, isRefusal } from "@taptrail/protocol/errors";
import { LIMITS } from "@taptrail/protocol/limits";
import { uploadMediaRoute } from "@taptrail/protocol/routes/media";
import type { ImageCache } from "../images/image-cache";
import type { FileStore } from "../storage/file-store";
import type { SyncClient } from "../sync-client";
import type { CallOptions } from "../transport/backend";
import { getUploadPath, type PendingUpload } from "./pending-upload";
import type { UploadStore } from "./upload-store";

export interface UploadDependencies {
  client: SyncClient;
  files: FileStore;
  imageCache: ImageCache;
  /** Receives user-facing text when the server refuses an upload, or fails its last attempt. */
  onFailure(message: string): void;
}

type DeliveryDependencies = UploadDependencies & { store: UploadStore };

async function sendUpload(
  { client, files }: DeliveryDependencies,
  upload: PendingUpload,
  options: CallOptions,
): Promise<void> {
  const path = getUploadPath(upload);
  if (!(await files.hasFile(path))) {
    const message = describeImageProblem(upload.fileName, "unreadable");
    throw new ApiError("invalid", message, { field: "file" });
  }
  const form = new FormData();
  form.append("orgId", upload.orgId);
  form.append("key", upload.imageKey);
  form.append("fileName", upload.fileName);
  await files.appendToForm(form, path);
  const callOptions = { ...options, rawBody: form, timeoutMs: LIMITS.uploadTimeoutMs };
  await client.backend.call(uploadMediaRoute, {}, callOptions);
}

async function rollBackScreens(client: SyncClient, upload: PendingUpload): Promise<void> {
  const scope = { kind: "project", id: upload.projectId } as const;
  await client.documents.getReplica(scope).hydrate();
  const document = client.views.getView(scope);
  const view = document && selectProjectView(document);
  const edits = view ? planImageRollback(view, upload.imageKey, upload.replacedImage) : [];
  if (edits.length > 0) client.dispatch(scope, edits);
}

async function handleRefusal(
  { client, files, store, onFailure }: DeliveryDependencies,
  upload: PendingUpload,
  { body }: ApiError,
): Promise<void> {
  // Without Web Locks, another tab may have sent the upload and deleted its file.
  await store.reload();
  if (!store.state.getState().has(upload.imageKey)) return;
  const message =
    body.field === "file" ? body.message : `“${upload.fileName}” wasn't uploaded. ${body.message}`;
  // After a 403 the server would refuse the rollback too.
  if (body.code === "invalid") await rollBackScreens(client, upload);
  await store.saveUploads([
    { ...upload, refusal: { message, field: body.field, isDismissed: false } },
  ]);
  await files.deletePath(getUploadPath(upload));
  onFailure(message);
}

/** Sends `upload`, and then deletes it or marks it refused. Rejects when a retry may succeed. */
export async function deliverUpload(
  dependencies: DeliveryDependencies,
  upload: PendingUpload,
  options: CallOptions,
): Promise<void> {
  try {
    await sendUpload(dependencies, upload, options);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    return handleRefusal(dependencies, upload, error);
  }
  // The renditions replace the local copy, so it is kept while they download.
  await dependencies.imageCache.prefetchImages([upload]).catch(() => {});
  await dependencies.store.deleteUploads([upload]);
}
