import { resolveFolderId } from "@taptrail/core/documents/folder-tree";
import { listFolderContents, listFolderPath } from "@taptrail/core/projects/project-list";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import FolderIcon from "lucide-react-native/icons/folder";
import { useState, type ReactNode } from "react";
import { useDocument } from "@/data/use-document";
import { openAccountDialog } from "@/layout/open-account-dialog";
import { Card, CardRow } from "@/ui/card";
import { IconButton } from "@/ui/controls/button";
import { useDensity } from "@/ui/density";
import { Sheet, SheetActions } from "@/ui/overlays/sheet";
import { Row } from "@/ui/stack";
import { Text } from "@/ui/text";

interface MoveRequest {
  /** The project or folder to move. */
  row: { id: string; orgId: string; name: string };
  parentId: string | null;
  /** Returns false when the move was refused. */
  onMove(folderId: string | null, folderName: string): boolean;
}

function FolderBrowser({
  row,
  parentId,
  onMove,
  onClose,
}: MoveRequest & { onClose(): void }): ReactNode {
  const { document } = useDocument({ kind: "org", id: row.orgId });
  const [openFolderId, setOpenFolderId] = useState(parentId);
  const { controlHeight } = useDensity();
  if (!document) return null;

  const path = listFolderPath(document.tables, openFolderId);
  const { id: folderId = null, name: folderName = "Projects" } = path.at(-1) ?? {};
  const subfolders = listFolderContents(document.tables, folderId).folders.filter(
    (folder) => folder.id !== row.id,
  );
  return (
    <>
      <Row style={{ minHeight: controlHeight }}>
        {folderId !== null && (
          <IconButton
            variant="secondary"
            icon={ArrowLeft}
            label="Up one level"
            onPress={() => setOpenFolderId(path.at(-2)?.id ?? null)}
          />
        )}
        <Text font="medium" numberOfLines={1} aria-live="polite">
          {folderName}
        </Text>
      </Row>
      <Card>
        {subfolders.map(({ id, name }) => (
          <CardRow key={id} icon={FolderIcon} title={name} onPress={() => setOpenFolderId(id)} />
        ))}
        {subfolders.length === 0 && <CardRow title="No folders in here" tone="muted" />}
      </Card>
      <SheetActions
        buttons={[
          { label: "Cancel", onPress: onClose },
          {
            label: "Move here",
            variant: "primary",
            disabled: folderId === resolveFolderId(document.tables.folder, parentId),
            onPress: () => onMove(folderId, folderName) && onClose(),
          },
        ]}
      />
    </>
  );
}

export function openMoveSheet(request: MoveRequest): void {
  openAccountDialog((close) => (
    <Sheet title={`Move ${request.row.name}`} onClose={close}>
      <FolderBrowser {...request} onClose={close} />
    </Sheet>
  ));
}
