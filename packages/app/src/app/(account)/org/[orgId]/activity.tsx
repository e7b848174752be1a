import type { ReactNode } from "react";
import { ActivityPage } from "@/features/activity/activity-page";
import { OrgScope } from "@/shell/scopes";

export default function ActivityRoute(): ReactNode {
  return (
    <OrgScope>
      <ActivityPage />
    </OrgScope>
  );
}
