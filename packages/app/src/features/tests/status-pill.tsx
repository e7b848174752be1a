import type { Test } from "@taptrail/protocol/entities/test";
import type { ReactNode } from "react";
import { Pill, type PillTone } from "@/ui/pill";

const STATUS_PILLS: Record<Test["status"], { label: string; tone: PillTone }> = {
  draft: { label: "Draft", tone: "warning" },
  live: { label: "Live", tone: "success" },
  closed: { label: "Closed", tone: "muted" },
};

export function StatusPill({ test }: { test: Test }): ReactNode {
  return <Pill {...STATUS_PILLS[test.status]} />;
}
