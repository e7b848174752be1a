import type { ReactNode } from "react";
import { DeletedPage } from "@/shell/loading/deferred-account-pages";
import { OrgScope } from "@/shell/scopes";

export default function DeletedRoute(): ReactNode {
  return (
    <OrgScope>
      <DeletedPage />
    </OrgScope>
  );
}
