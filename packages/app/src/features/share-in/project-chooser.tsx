import { searchOrgContents } from "@taptrail/core/projects/project-list";
import { formatCount } from "@taptrail/core/text/format";
import type { Org } from "@taptrail/protocol/accounts";
import type { Project } from "@taptrail/protocol/entities/project";
import { hasPermission } from "@taptrail/protocol/roles";
import Images from "lucide-react-native/icons/images";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useDocument } from "@/data/use-document";
import { useOrgs } from "@/data/use-orgs";
import { ScreenThumbnail } from "@/features/images/screen-thumbnail";
import { useCreateCommands } from "@/features/projects/use-create-commands";
import { Card, CardRow, LabeledGroup } from "@/ui/card";
import { Button } from "@/ui/controls/button";
import { SearchField } from "@/ui/controls/search-field";
import { Icon } from "@/ui/icon";
import { ScrollColumn } from "@/ui/scroll-column";
import { EmptyState, ErrorState, LoadFailure, LoadingState, Skeleton } from "@/ui/states";
import { RADIUS } from "@/ui/theme/tokens";

/** Search finds the others. */
const MAX_LISTED_PROJECT_COUNT = 20;
const COVER_SIZE = 44;

interface ProjectChooserProps {
  onChoose(projectId: string): void;
}

function ProjectCover({ project }: { project: Project }): ReactNode {
  const [image] = project.coverImages;
  return (
    <View aria-hidden style={styles.cover}>
      {image ? (
        <ScreenThumbnail image={image} width={COVER_SIZE} height={COVER_SIZE} />
      ) : (
        <Icon icon={Images} tone="muted" />
      )}
    </View>
  );
}

function OrgProjects({
  org,
  query,
  onChoose,
}: ProjectChooserProps & { org: Org; query: string }): ReactNode {
  const { document, error, refetch } = useDocument({ kind: "org", id: org.id });
  const { newProject } = useCreateCommands(org.id, null, onChoose);
  if (!document) {
    return (
      <LabeledGroup title={org.name}>
        {error ? (
          <LoadFailure subject="its projects" onRetry={refetch} />
        ) : (
          <Skeleton height={128} />
        )}
      </LabeledGroup>
    );
  }

  const { projects } = searchOrgContents(document.tables, query);
  const unlistedCount = projects.length - MAX_LISTED_PROJECT_COUNT;
  return (
    <LabeledGroup
      title={org.name}
      action={
        <Button
          variant="ghost"
          tone="accent"
          icon={Plus}
          label={newProject.label}
          onPress={newProject.run}
        />
      }
    >
      <Card>
        {projects.slice(0, MAX_LISTED_PROJECT_COUNT).map((project) => (
          <CardRow
            key={project.id}
            leading={<ProjectCover project={project} />}
            title={project.name}
            description={formatCount(project.screenCount, "screen")}
            onPress={() => onChoose(project.id)}
          />
        ))}
        {unlistedCount > 0 && (
          <CardRow tone="muted" title={`Search to find ${unlistedCount} more`} />
        )}
        {projects.length === 0 && (
          <CardRow tone="muted" title={query ? "No project matches" : "No projects yet"} />
        )}
      </Card>
    </LabeledGroup>
  );
}

/** Lists the projects that the user can edit, the last edited first. */
export function ProjectChooser({ onChoose }: ProjectChooserProps): ReactNode {
  const { data: orgs, error, refetch } = useOrgs();
  const [query, setQuery] = useState("");
  if (!orgs) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;

  const editableOrgs = orgs.filter(({ role }) => hasPermission(role, "content.write"));
  if (editableOrgs.length === 0) {
    return (
      <EmptyState
        icon={Images}
        title="Only editors can add screens"
        description="Ask an admin to make you an editor, or create an organisation of your own."
      />
    );
  }
  return (
    <ScrollColumn>
      <SearchField label="Search projects" value={query} onChangeText={setQuery} />
      {editableOrgs.map((org) => (
        <OrgProjects key={org.id} org={org} query={query.trim()} onChoose={onChoose} />
      ))}
    </ScrollColumn>
  );
}

const styles = StyleSheet.create((theme) => ({
  cover: {
    width: COVER_SIZE,
    height: COVER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADIUS.control,
    backgroundColor: theme.colors.field,
  },
}));
