import type { ReactNode } from "react";
import { DeletedPage } from "@/features/projects/deleted-page";
import { OrgScope } from "@/shell/scopes";

export default function DeletedRoute(): ReactNode {
  return (
    <OrgScope>
      <DeletedPage />
    </OrgScope>
  );
}
