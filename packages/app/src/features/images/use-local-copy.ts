import { use, useCallback, useEffect, useState, useSyncExternalStore } from "react";
import { AccountContext } from "@/data/account";

interface LocalCopy {
  /** True while this device holds the picked file and the server may not. */
  isPending: boolean;
  isRefused: boolean;
  /** Stays set after the upload, so that the copy can be shown until the renditions are decoded. */
  uri: string | null;
}

export function useLocalCopy(imageKey: string): LocalCopy {
  const uploads = use(AccountContext)?.uploads;
  const [uri, setUri] = useState<string | null>(null);
  const subscribe = useCallback(
    (onChange: () => void) => uploads?.state.subscribe(onChange) ?? (() => {}),
    [uploads],
  );
  const status = useSyncExternalStore(subscribe, () => {
    const upload = uploads?.state.getState().get(imageKey);
    return upload && (upload.refusal ? "refused" : "pending");
  });
  const isPending = status === "pending";
  useEffect(() => {
    if (isPending) void uploads?.findLocalUri(imageKey).then(setUri);
  }, [uploads, imageKey, isPending]);
  return { isPending, isRefused: status === "refused", uri };
}
