import { ApiError } from "@taptrail/protocol/errors";
import { AUDIO_QUOTA_FRACTION, type StorageUsage } from "@taptrail/protocol/routes/storage";
import { and, eq, sum } from "drizzle-orm";
import { projects, tests } from "../content/tables";
import type { ServerContext } from "../context";
import type { Executor } from "../database/connection";
import { images } from "../media/tables";
import { sessions } from "../usability/tables";

const DEFAULT_QUOTA_GIGABYTES = 20;
const BYTES_PER_GIGABYTE = 1e9;

const QUOTA_RULES = {
  image: {
    fraction: 1,
    message: "This organisation's storage is full. An admin can free up space under Members.",
  },
  audio: { fraction: AUDIO_QUOTA_FRACTION, message: "There's no room left for recordings" },
};

interface StorageRequest {
  orgId: string;
  kind: keyof typeof QUOTA_RULES;
  byteCount: number;
}

export async function readStorageUsage(
  { storageQuotaGigabytes = DEFAULT_QUOTA_GIGABYTES }: ServerContext,
  executor: Executor,
  orgId: string,
): Promise<StorageUsage> {
  const [imageTotal] = await executor
    .select({ byteCount: sum(images.byteCount) })
    .from(images)
    .where(eq(images.orgId, orgId));
  const [audioTotal] = await executor
    .select({ byteCount: sum(sessions.audioByteCount) })
    .from(sessions)
    .innerJoin(tests, eq(tests.id, sessions.testId))
    .innerJoin(projects, eq(projects.id, tests.projectId))
    .where(and(eq(projects.orgId, orgId), eq(sessions.isAudioDeleted, false)));
  return {
    imageBytes: Number(imageTotal?.byteCount ?? 0),
    audioBytes: Number(audioTotal?.byteCount ?? 0),
    quotaBytes: Math.round(storageQuotaGigabytes * BYTES_PER_GIGABYTE),
  };
}

export async function isWithinQuota(
  context: ServerContext,
  executor: Executor,
  { orgId, kind, byteCount }: StorageRequest,
): Promise<boolean> {
  const { imageBytes, audioBytes, quotaBytes } = await readStorageUsage(context, executor, orgId);
  return imageBytes + audioBytes + byteCount <= quotaBytes * QUOTA_RULES[kind].fraction;
}

export async function checkStorageQuota(
  context: ServerContext,
  executor: Executor,
  request: StorageRequest,
): Promise<void> {
  if (!(await isWithinQuota(context, executor, request)))
    throw new ApiError("invalid", QUOTA_RULES[request.kind].message, { field: "quota" });
}
