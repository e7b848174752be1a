import type { Folder } from "@taptrail/protocol/entities/folder";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Fragment, type ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { paths } from "@/data/paths";
import { Button } from "@/ui/controls/button";
import { Icon } from "@/ui/icon";
import { Row } from "@/ui/stack";
import { Text } from "@/ui/text";

/** Breadcrumbs from Projects down to the open folder, which is the last of `path`. */
export function FolderPath({ orgId, path }: { orgId: string; path: Folder[] }): ReactNode {
  const ancestors = [
    { name: "Projects", href: paths.projects(orgId) },
    ...path.slice(0, -1).map(({ id, name }) => ({ name, href: paths.folder(orgId, id) })),
  ];
  return (
    <Row role="navigation" aria-label="Folder path" gap={0} style={styles.path}>
      {ancestors.map(({ name, href }) => (
        <Fragment key={href}>
          <Button
            variant="ghost"
            tone="muted"
            label={name}
            style={styles.name}
            onPress={() => router.navigate(href)}
          />
          <Icon icon={ChevronRight} tone="muted" size={14} />
        </Fragment>
      ))}
      <Text numberOfLines={1} style={styles.name}>
        {path.at(-1)?.name}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  path: { flexWrap: "wrap", paddingHorizontal: 16, paddingTop: 12 },
  name: { maxWidth: 220, paddingHorizontal: 8 },
});
