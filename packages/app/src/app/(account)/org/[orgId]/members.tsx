import type { ReactNode } from "react";
import { MembersPage } from "@/shell/loading/deferred-account-pages";
import { OrgScope } from "@/shell/scopes";

export default function MembersRoute(): ReactNode {
  return (
    <OrgScope>
      <MembersPage />
    </OrgScope>
  );
}
