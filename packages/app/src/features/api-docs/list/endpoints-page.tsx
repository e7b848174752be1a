import type { EndpointGroup } from "@taptrail/core/api-docs/endpoint-list";
import Braces from "lucide-react-native/icons/braces";
import FileUp from "lucide-react-native/icons/file-up";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { usePermission } from "@/data/page-scope";
import { FileDrop } from "@/features/add-screens/file-drop";
import { ProjectPage } from "@/layout/project-page";
import type { Command } from "@/ui/command";
import { Button, IconButton } from "@/ui/controls/button";
import { useIsCompact } from "@/ui/density";
import { Column } from "@/ui/stack";
import { EmptyState } from "@/ui/states";
import { EnvironmentSwitcher } from "../environments/environment-switcher";
import { useEnvironments } from "../environments/use-environments";
import type { FileImport } from "../import/use-import";
import { EndpointBrowser } from "./endpoint-browser";

const LIST_WIDTH = 360;

interface EndpointsPageProps {
  groups: readonly EndpointGroup[];
  selectedId: string | undefined;
  /** Shown beside the list. */
  detail: ReactNode;
  fileImport: FileImport;
  onSelect(endpointId: string): void;
  onCreate(): void;
}

export function EndpointsPage({
  groups,
  selectedId,
  detail,
  fileImport,
  onSelect,
  onCreate,
}: EndpointsPageProps): ReactNode {
  const canEdit = usePermission("content.write");
  const isCompact = useIsCompact();
  const hasEnvironments = useEnvironments().environments.length > 0;
  const hasEndpoints = groups.length > 0;
  const createButton = { icon: Plus, label: "New endpoint", onPress: onCreate };
  const importButton = { icon: FileUp, label: "Import", onPress: fileImport.pickFiles };
  const commands: Command[] = [
    { id: "new-endpoint", label: "New endpoint", icon: Plus, shortcuts: ["n"], run: onCreate },
    {
      id: "import-api",
      label: "Import OpenAPI or Postman",
      icon: FileUp,
      shortcuts: ["i"],
      run: fileImport.pickFiles,
    },
  ];

  const listActions = canEdit && !detail && (
    <>
      <Button {...importButton} />
      {!isCompact && <IconButton variant="secondary" {...createButton} />}
    </>
  );
  const content = hasEndpoints ? (
    <View style={styles.columns}>
      <View style={detail ? styles.listBesideDetail : styles.listAlone}>
        <EndpointBrowser
          groups={groups}
          selectedId={selectedId}
          actions={listActions}
          onSelect={onSelect}
        />
      </View>
      {detail ? <Column fill>{detail}</Column> : null}
    </View>
  ) : (
    <EmptyState
      icon={Braces}
      title="No endpoints yet"
      description={
        canEdit
          ? "Import an OpenAPI or Postman file, or write an endpoint. Then pin each one to the screens that use it."
          : "The endpoints that your team documents will appear here."
      }
    >
      {canEdit && <Button {...importButton} />}
      {canEdit && <Button {...createButton} />}
      {hasEnvironments && <EnvironmentSwitcher />}
    </EmptyState>
  );
  if (!canEdit) return <ProjectPage tab="api">{content}</ProjectPage>;

  const headerActions = hasEndpoints && detail && (
    <>
      <Button {...importButton} />
      <Button {...createButton} />
    </>
  );
  return (
    <ProjectPage
      tab="api"
      commands={commands}
      actions={headerActions}
      dock={
        hasEndpoints && (
          <Button fill {...createButton} label="Endpoint" aria-label={createButton.label} />
        )
      }
    >
      <FileDrop label="Drop an OpenAPI or Postman file" onFiles={fileImport.importFiles}>
        {content}
      </FileDrop>
    </ProjectPage>
  );
}

const styles = StyleSheet.create((theme) => ({
  columns: { flex: 1, flexDirection: "row" },
  listAlone: { flex: 1 },
  listBesideDetail: { width: LIST_WIDTH, borderRightWidth: 1, borderColor: theme.colors.divider },
}));
