import { File } from "expo-file-system";
import { useState } from "react";

export const shareAsync = jest.fn(async (_uri, _options) => {});

/** What another app has shared, as resolved payloads. */
export const incomingShare = { payloads: [] };

export function clearSharedPayloads() {
  for (const { contentUri } of incomingShare.payloads) new File(contentUri).delete();
  incomingShare.payloads = [];
}

export function useIncomingShare() {
  const [payloads] = useState(incomingShare.payloads);
  return { sharedPayloads: payloads, resolvedSharedPayloads: payloads, error: null };
}
