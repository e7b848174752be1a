import type { ReactNode } from "react";
import { MembersPage } from "@/features/members/members-page";
import { OrgScope } from "@/shell/scopes";

export default function MembersRoute(): ReactNode {
  return (
    <OrgScope>
      <MembersPage />
    </OrgScope>
  );
}
