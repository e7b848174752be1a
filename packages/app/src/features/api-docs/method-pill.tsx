import type { HttpMethod } from "@taptrail/protocol/entities/endpoint";
import type { ReactNode } from "react";
import { Pill, type PillTone } from "@/ui/pill";

const METHOD_TONES: Record<HttpMethod, PillTone> = {
  GET: "success",
  POST: "accent",
  PUT: "warning",
  PATCH: "shared",
  DELETE: "danger",
};

export function MethodPill({ method }: { method: HttpMethod }): ReactNode {
  return <Pill label={method} tone={METHOD_TONES[method]} />;
}
