import { UnreachableError } from "@taptrail/client/transport/backend";
import { useState, type ComponentType, type ReactNode } from "react";
import { showErrorToast } from "@/ui/overlays/toast";

type SheetComponent = ComponentType<{ onClose(): void }>;

/** Returns the open sheet, to render, and a function that opens one as soon as its code has loaded. */
export function useLazySheet(): [ReactNode, (loading: Promise<SheetComponent>) => void] {
  const [sheet, setSheet] = useState<ReactNode>(null);
  function openSheet(loading: Promise<SheetComponent>): void {
    loading.then(
      (LoadedSheet) => setSheet(<LoadedSheet onClose={() => setSheet(null)} />),
      (cause: unknown) => showErrorToast(new UnreachableError({ cause })),
    );
  }
  return [sheet, openSheet];
}
