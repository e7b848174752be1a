import { Portal } from "@gorhom/portal";
import { use, useId, type ReactNode } from "react";
import { AccountContext } from "@/data/account";
import { PlainView } from "../plain-view";

/** A window-sized layer above sheets that takes neither input nor focus. */
export function FloatingLayer({ children }: { children: ReactNode }): ReactNode {
  return (
    <Portal>
      <AccountContext key={useId()} value={use(AccountContext)}>
        <PlainView aria-hidden pointerEvents="none" style={{ position: "absolute", inset: 0 }}>
          {children}
        </PlainView>
      </AccountContext>
    </Portal>
  );
}
