import type { ReactNode } from "react";
import { ActivityPage } from "@/shell/loading/deferred-account-pages";
import { OrgScope } from "@/shell/scopes";

export default function ActivityRoute(): ReactNode {
  return (
    <OrgScope>
      <ActivityPage />
    </OrgScope>
  );
}
