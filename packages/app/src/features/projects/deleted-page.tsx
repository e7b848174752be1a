import { listDeletedItems, type DeletedItem } from "@taptrail/core/projects/project-list";
import { formatCount, formatRelativeTime } from "@taptrail/core/text/format";
import { LIMITS } from "@taptrail/protocol/limits";
import FolderIcon from "lucide-react-native/icons/folder";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { useClient } from "@/data/account";
import { useOrg, usePermission } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { useDocument } from "@/data/use-document";
import { Page } from "@/layout/page";
import { getOrgLink } from "@/layout/parent-links";
import { RefreshableColumn } from "@/layout/refreshable-column";
import { Card, CardRow } from "@/ui/card";
import { Button } from "@/ui/controls/button";
import { EmptyState, ErrorState, LoadingState } from "@/ui/states";
import { Text } from "@/ui/text";
import { useNow } from "@/ui/use-now";
import { restoreItem } from "./restore-item";

const RETENTION_MESSAGE = `Deleted projects and folders can be restored for ${LIMITS.restoreDays} days.`;

function DeletedRow({ item, now }: { item: DeletedItem; now: number }): ReactNode {
  const client = useClient();
  const canEdit = usePermission("content.write");
  const { row, deletedAt } = item;
  const kind = "screenCount" in row ? formatCount(row.screenCount, "screen") : "Folder";
  return (
    <CardRow
      icon={item.entity === "folder" ? FolderIcon : LayoutGrid}
      title={row.name}
      description={`${kind} · Deleted ${formatRelativeTime(deletedAt, now)}`}
      actions={
        canEdit && (
          <Button
            label="Restore"
            aria-label={`Restore ${row.name}`}
            onPress={() => restoreItem(client, item)}
          />
        )
      }
    />
  );
}

function DeletedList(): ReactNode {
  const { document, error, refetch } = useDocument({ kind: "org", id: useOrg().id });
  const now = useNow();
  if (!document) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  const items = listDeletedItems(document.tables, now);
  if (items.length === 0)
    return <EmptyState icon={Trash} title="Nothing to restore" description={RETENTION_MESSAGE} />;
  return (
    <RefreshableColumn>
      <Text tone="muted">{RETENTION_MESSAGE}</Text>
      <Card>
        {items.map((item) => (
          <DeletedRow key={item.row.id} item={item} now={now} />
        ))}
      </Card>
    </RefreshableColumn>
  );
}

export function DeletedPage(): ReactNode {
  const org = useOrg();
  return (
    <Page title="Recently deleted" parents={[getOrgLink(org)]} backHref={paths.projects(org.id)}>
      <DeletedList />
    </Page>
  );
}
