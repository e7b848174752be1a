import { useQuery } from "@tanstack/react-query";
import type { ContentDocument } from "@taptrail/core/documents/document";
import type { Scope } from "@taptrail/protocol/changes";
import { useStore } from "zustand";
import { useClient } from "./account";

export interface DocumentResult {
  /** The confirmed document with pending edits applied; null until it has loaded. */
  document: ContentDocument | null;
  error: Error | null;
  refetch(): void;
}

export function useDocument(scope: Scope): DocumentResult {
  const { documents, opStore, views } = useClient();
  const { error, refetch } = useQuery({
    ...documents.getReplica(scope).queryOptions,
    notifyOnChangeProps: ["data", "error"],
  });
  const document = useStore(opStore.state, () => views.getView(scope));
  return { document, error, refetch };
}
