import { useState } from "react";

export const shareAsync = jest.fn(async (_uri, _options) => {});

/** What another app has shared, as resolved payloads. */
export const incomingShare = { payloads: [] };

export function clearSharedPayloads() {
  incomingShare.payloads = [];
}

export function useIncomingShare() {
  const [payloads] = useState(incomingShare.payloads);
  return { sharedPayloads: payloads, resolvedSharedPayloads: payloads, error: null };
}
