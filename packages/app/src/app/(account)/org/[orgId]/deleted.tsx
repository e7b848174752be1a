import type { ReactNode } from "react";
import { DeletedPage } from "@/features/projects/deleted-page";
import { OrgScope } from "@/features/shell/scopes";

export default function DeletedRoute(): ReactNode {
  return (
    <OrgScope>
      <DeletedPage />
    </OrgScope>
  );
}
