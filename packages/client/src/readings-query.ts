import { selectProjectView } from "@taptrail/core/documents/project-view";
import {
  findScreenReadingsRoute,
  MAX_READINGS_PER_REQUEST,
} from "@taptrail/protocol/routes/screen-reading";
import { getReadingsQueryKey, type ScreenReading } from "@taptrail/protocol/screen-reading";
import type { SyncClient } from "./sync-client";

export interface ProjectReadings {
  readingsByKey: Record<string, ScreenReading>;
  /** How many screens the server has yet to read. */
  pendingCount: number;
}

function listUploadedKeys({ views }: SyncClient, projectId: string): string[] | null {
  const document = views.getView({ kind: "project", id: projectId });
  const screens = document && selectProjectView(document)?.screens;
  if (!screens) return null;
  return screens.flatMap(({ imageKey, placeholder }) => (placeholder === null ? [] : imageKey));
}

/** A reading never changes, so this asks only for those that the cached result lacks. */
export async function fetchReadings(
  client: SyncClient,
  projectId: string,
): Promise<ProjectReadings> {
  const cached = client.queryClient.getQueryData<ProjectReadings>(getReadingsQueryKey(projectId));
  const readings = new Map(Object.entries(cached?.readingsByKey ?? {}));
  const requestedKeys = new Set(readings.keys());
  let pendingCount = 0;

  // Reads the view each time, since screens can arrive during a request.
  const listNextKeys = (): string[] =>
    (listUploadedKeys(client, projectId) ?? [])
      .filter((key) => !requestedKeys.has(key))
      .slice(0, MAX_READINGS_PER_REQUEST);

  for (let imageKeys = listNextKeys(); imageKeys.length > 0; imageKeys = listNextKeys()) {
    const response = await client.backend.call(findScreenReadingsRoute, {
      params: { id: projectId },
      body: { imageKeys },
    });
    for (const key of imageKeys) requestedKeys.add(key);
    for (const { imageKey, reading } of response.items) readings.set(imageKey, reading);
    pendingCount = response.pendingCount;
  }
  const currentKeys = new Set(listUploadedKeys(client, projectId) ?? readings.keys());
  const currentEntries = [...readings].filter(([key]) => currentKeys.has(key));
  return { readingsByKey: Object.fromEntries(currentEntries), pendingCount };
}
