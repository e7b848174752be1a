import {
  countProjectsByFolder,
  listDeletedItems,
  listFolderContents,
  listFolderPath,
  searchOrgContents,
  type OrgTables,
} from "@taptrail/core/projects/project-list";
import type { Folder } from "@taptrail/protocol/entities/folder";
import { Redirect, router, useLocalSearchParams } from "expo-router";
import Search from "lucide-react-native/icons/search";
import Trash from "lucide-react-native/icons/trash-2";
import X from "lucide-react-native/icons/x";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useOrg, usePermission } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { useDocument } from "@/data/use-document";
import { InvitationNotice } from "@/features/orgs/invitation-notice";
import { useInvitations } from "@/features/orgs/use-invitations";
import { useCommands } from "@/layout/command-registry";
import { Page } from "@/layout/page";
import { getOrgLink } from "@/layout/parent-links";
import { UnavailablePage } from "@/layout/pending-page";
import { RefreshableColumn } from "@/layout/refreshable-column";
import type { Command } from "@/ui/command";
import { Button, IconButton } from "@/ui/controls/button";
import { SearchField } from "@/ui/controls/search-field";
import { useIsCompact } from "@/ui/density";
import { ErrorState } from "@/ui/states";
import { useNow } from "@/ui/use-now";
import { EmptyProjects } from "./empty-projects";
import { ProjectGrid, ProjectGridSkeleton } from "./project-grid";
import { CreateButtons, FolderMenu } from "./projects-actions";
import { useCreateCommands } from "./use-create-commands";

/** The header links only the nearest ancestors of a deeply nested folder. */
const MAX_FOLDER_LINK_COUNT = 2;

function getFolderHref(orgId: string, folder: Folder | undefined): string {
  return folder ? paths.folder(orgId, folder.id) : paths.projects(orgId);
}

function FolderPage({ tables, path }: { tables: OrgTables; path: Folder[] }): ReactNode {
  const org = useOrg();
  const canEdit = usePermission("content.write");
  const isCompact = useIsCompact();
  const now = useNow();
  const hasInvitations = Boolean(useInvitations().data?.length);
  /** Null while the phone's search field is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const folder = path.at(-1);
  const folderLinks = path
    .slice(0, -1)
    .slice(-MAX_FOLDER_LINK_COUNT)
    .map(({ id, name }) => ({ label: name, href: paths.folder(org.id, id) }));
  const createCommands = useCreateCommands(org.id, folder?.id ?? null);
  const openDeleted: Command = {
    id: "recently-deleted",
    label: "Recently deleted",
    icon: Trash,
    run: () => router.push(paths.deletedProjects(org.id)),
  };
  useCommands(
    "Projects",
    canEdit ? [createCommands.newProject, createCommands.newFolder, openDeleted] : [],
  );

  const searchText = query?.trim() ?? "";
  const contents = searchText
    ? searchOrgContents(tables, searchText)
    : listFolderContents(tables, folder?.id ?? null);
  const isEmpty = contents.folders.length + contents.projects.length === 0;
  const hasDeletedLink =
    canEdit && !folder && !searchText && listDeletedItems(tables, now).length > 0;
  const deletedLink = hasDeletedLink ? (
    <Button
      variant="ghost"
      tone="muted"
      icon={Trash}
      label={openDeleted.label}
      style={styles.deletedLink}
      onPress={openDeleted.run}
    />
  ) : null;
  const searchField = (
    <View style={isCompact ? styles.compactSearch : styles.wideSearch}>
      <SearchField
        label="Search projects"
        value={query ?? ""}
        autoFocus={isCompact}
        onChangeText={setQuery}
      />
    </View>
  );
  const searchToggle =
    query === null ? (
      <IconButton icon={Search} label="Search" onPress={() => setQuery("")} />
    ) : (
      <IconButton icon={X} label="Close search" onPress={() => setQuery(null)} />
    );

  return (
    <Page
      title={folder?.name ?? "Projects"}
      parents={[getOrgLink(org), ...folderLinks]}
      backHref={folder && getFolderHref(org.id, path.at(-2))}
      actions={
        <>
          {isCompact ? searchToggle : searchField}
          {canEdit && <CreateButtons {...createCommands} isPrimary={!isEmpty} />}
          {folder && <FolderMenu folder={folder} />}
        </>
      }
    >
      {hasInvitations && (
        <View style={styles.notice(isCompact)}>
          <InvitationNotice />
        </View>
      )}
      {isCompact && query !== null && searchField}
      {isEmpty ? (
        <RefreshableColumn>
          <EmptyProjects
            isSearching={searchText !== ""}
            isInFolder={folder !== undefined}
            onCreate={createCommands.newProject.run}
          />
          {deletedLink}
        </RefreshableColumn>
      ) : (
        <ProjectGrid
          contents={contents}
          projectCounts={countProjectsByFolder(tables)}
          footer={deletedLink}
        />
      )}
    </Page>
  );
}

/** The top level, or the folder in the route's `folderId`. */
export function ProjectsPage(): ReactNode {
  const org = useOrg();
  const { folderId } = useLocalSearchParams<{ folderId?: string }>();
  const { document, error, refetch } = useDocument({ kind: "org", id: org.id });
  if (!document) {
    return (
      <Page title="Projects" parents={[getOrgLink(org)]}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <ProjectGridSkeleton />}
      </Page>
    );
  }
  if (folderId && !document.tables.folder.has(folderId)) return <UnavailablePage noun="folder" />;
  const path = listFolderPath(document.tables, folderId ?? null);
  // The contents of a deleted folder have moved to its parent.
  if (path.at(-1)?.id !== folderId) return <Redirect href={getFolderHref(org.id, path.at(-1))} />;
  return <FolderPage tables={document.tables} path={path} />;
}

const styles = StyleSheet.create({
  compactSearch: { paddingHorizontal: 16, paddingTop: 2, paddingBottom: 8 },
  wideSearch: { width: 184 },
  notice: (isCompact: boolean) => ({
    paddingHorizontal: isCompact ? 16 : 24,
    paddingTop: isCompact ? 4 : 16,
    paddingBottom: 4,
  }),
  deletedLink: { alignSelf: "center" },
});
