import { FlashList } from "@shopify/flash-list";
import type { FolderContents } from "@taptrail/core/projects/project-list";
import type { Folder } from "@taptrail/protocol/entities/folder";
import type { Project } from "@taptrail/protocol/entities/project";
import type { ComponentProps, ReactElement, ReactNode } from "react";
import { ScrollView, useWindowDimensions, type ScrollViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { useRefreshControl } from "@/layout/use-refresh-control";
import { useFontScale, useIsCompact } from "@/ui/density";
import { PlainView } from "@/ui/plain-view";
import { paceDuringScroll, useIsScrolling, usePacedItem } from "@/ui/scroll-pacing";
import { Column, Row } from "@/ui/stack";
import { Skeleton } from "@/ui/states";
import { Text } from "@/ui/text";
import { LAYOUT } from "@/ui/theme/tokens";
import { useNow } from "@/ui/use-now";
import { FolderRow } from "./folder-row";
import { PROJECT_CARD_HEIGHT, ProjectCard } from "./project-card";

const MIN_CARD_WIDTH = 240;
const GAP = 12;

type GridRow =
  | { type: "heading"; title: string }
  | { type: "folders"; folders: Folder[] }
  | { type: "projects"; projects: Project[] };

interface GridLayout {
  padding: number;
  columnCount: number;
  cardWidth: number;
}

function useGridLayout(): GridLayout {
  const isCompact = useIsCompact();
  const { left, right } = useSafeAreaInsets();
  const minCardWidth = MIN_CARD_WIDTH * useFontScale();
  const padding = isCompact ? 16 : 24;
  const sidebarWidth = isCompact ? 0 : LAYOUT.sidebarWidth;
  const width = useWindowDimensions().width - sidebarWidth - left - right - 2 * padding;
  const columnCount = Math.max(Math.floor((width + GAP) / (minCardWidth + GAP)), 1);
  return { padding, columnCount, cardWidth: (width + GAP) / columnCount - GAP };
}

function splitIntoRows<Item>(items: Item[], columnCount: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

function buildRows(contents: FolderContents, columnCount: number): GridRow[] {
  const rows: GridRow[] = [];
  if (contents.folders.length > 0) rows.push({ type: "heading", title: "Folders" });
  for (const folders of splitIntoRows(contents.folders, columnCount))
    rows.push({ type: "folders", folders });
  if (rows.length > 0 && contents.projects.length > 0)
    rows.push({ type: "heading", title: "Projects" });
  for (const projects of splitIntoRows(contents.projects, columnCount))
    rows.push({ type: "projects", projects });
  return rows;
}

interface CellRowProps {
  cells: ReactNode[];
  columnCount: number;
  hasGapBelow?: boolean;
}

function CellRow({ cells, columnCount, hasGapBelow = true }: CellRowProps): ReactNode {
  return (
    <Row gap={GAP} style={styles.cellRow(hasGapBelow)}>
      {Array.from({ length: columnCount }, (_, index) => (
        <Column key={index} fill>
          {cells[index]}
        </Column>
      ))}
    </Row>
  );
}

/** A row takes longer than a frame to render, so its cards render one per frame, ahead of the viewport. */
function PacedCard({ project, ...props }: ComponentProps<typeof ProjectCard>): ReactNode {
  const pacedProject = usePacedItem(project);
  // A resting pointer would otherwise highlight, and so render, each card that passes under it.
  const isScrolling = useIsScrolling();
  const isCurrent = pacedProject?.id === project.id;
  return (
    <PlainView
      pointerEvents={isCurrent && !isScrolling ? "auto" : "none"}
      style={{ minHeight: PROJECT_CARD_HEIGHT, opacity: isCurrent ? 1 : 0 }}
    >
      {pacedProject && <ProjectCard {...props} project={pacedProject} />}
    </PlainView>
  );
}

/** A browser moves an opaque scroller's content without painting or blending it again. */
function OpaqueScrollView({ style, ...props }: ScrollViewProps): ReactNode {
  return <ScrollView {...props} style={[style, styles.scroller]} />;
}

interface ProjectGridProps {
  contents: FolderContents;
  projectCounts: ReadonlyMap<string, number>;
  footer: ReactElement | null;
}

export function ProjectGrid({ contents, projectCounts, footer }: ProjectGridProps): ReactNode {
  const { padding, columnCount, cardWidth } = useGridLayout();
  const refreshControl = useRefreshControl();
  const { bottom } = useSafeAreaInsets();
  const now = useNow();

  function renderFolders(folders: Folder[]): ReactElement {
    const isJoinedAbove = columnCount === 1 && folders[0] !== contents.folders[0];
    const isJoinedBelow = columnCount === 1 && folders[0] !== contents.folders.at(-1);
    const cells = folders.map((folder) => (
      <FolderRow
        key={folder.id}
        folder={folder}
        projectCount={projectCounts.get(folder.id) ?? 0}
        isJoinedAbove={isJoinedAbove}
        isJoinedBelow={isJoinedBelow}
      />
    ));
    return <CellRow cells={cells} columnCount={columnCount} hasGapBelow={!isJoinedBelow} />;
  }

  function renderRow({ item: row }: { item: GridRow }): ReactElement {
    if (row.type === "folders") return renderFolders(row.folders);
    if (row.type === "heading") {
      return (
        <Text
          role="heading"
          aria-level={2}
          size="small"
          tone="muted"
          font="medium"
          style={styles.heading}
        >
          {row.title}
        </Text>
      );
    }
    // Keyed by column, so that scrolling recycles the cards.
    const cells = row.projects.map((project, index) => (
      <PacedCard key={index} project={project} width={cardWidth} now={now} />
    ));
    return <CellRow cells={cells} columnCount={columnCount} />;
  }

  return (
    <FlashList
      refreshControl={refreshControl}
      data={buildRows(contents, columnCount)}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      renderScrollComponent={OpaqueScrollView}
      onScroll={paceDuringScroll}
      ListFooterComponent={footer}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: padding,
        paddingTop: padding - 8,
        paddingBottom: padding + bottom,
      }}
    />
  );
}

export function ProjectGridSkeleton(): ReactNode {
  const { padding, columnCount } = useGridLayout();
  const cells = Array.from({ length: columnCount }, (_, index) => (
    <Skeleton key={index} height={PROJECT_CARD_HEIGHT} />
  ));
  return (
    <PlainView
      role="progressbar"
      aria-label="Loading projects"
      style={{ padding, paddingTop: padding - 8 }}
    >
      <CellRow cells={cells} columnCount={columnCount} />
      <CellRow cells={cells} columnCount={columnCount} />
    </PlainView>
  );
}

const styles = StyleSheet.create((theme) => ({
  scroller: { backgroundColor: theme.colors.page, _web: { willChange: "scroll-position" } },
  cellRow: (hasGapBelow: boolean) => ({
    alignItems: "stretch",
    paddingBottom: hasGapBelow ? GAP : 0,
  }),
  heading: { paddingVertical: 8 },
}));
