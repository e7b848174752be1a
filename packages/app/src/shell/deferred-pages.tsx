import { createElement, type ReactNode } from "react";
import { ApiDocsPage } from "@/features/api-docs/api-docs-page";
import { CommentsPage } from "@/features/comments/comments-page";
import { ScreenCommentsPage } from "@/features/comments/screen-comments-page";
import { EditorPage } from "@/features/editor/editor-page";
import { FlowMapPage } from "@/features/flow-map/flow-map-page";
import { PlayPage } from "@/features/play/play-page";
import { ScreensPage } from "@/features/project/screens-page";
import { ReplayPage } from "@/features/replay/replay-page";
import { ShareButton } from "@/features/share/share-sheet";
import { SuggestionsPage } from "@/features/suggestions/suggestions-page";
import { PreviewPage } from "@/features/tester/preview-page";
import { TesterPage } from "@/features/tester/tester-page";
import { TestPage } from "@/features/tests/test-page";
import { TestsPage } from "@/features/tests/tests-page";
import { ComparePage } from "@/features/versions/compare/compare-page";
import { HistoryPage } from "@/features/versions/history-page";
import { ProjectPartsContext } from "@/layout/frame-parts";
import { ProjectCommands } from "./project-commands";

/**
 * The pages that need the gesture and animation libraries. On the web they are one chunk, because
 * Metro moves whatever two chunks share into the first load.
 */
const DEFERRED_PAGES = {
  ApiDocsPage,
  CommentsPage,
  ComparePage,
  EditorPage,
  FlowMapPage,
  HistoryPage,
  PlayPage,
  ScreenCommentsPage,
  ScreensPage,
  SuggestionsPage,
  ReplayPage,
  PreviewPage,
  TesterPage,
  TestPage,
  TestsPage,
};

const PROJECT_PARTS = { ProjectCommands, ShareButton };

export interface DeferredPageProps {
  name: keyof typeof DEFERRED_PAGES;
}

export function LoadedPage({ name }: DeferredPageProps): ReactNode {
  return (
    <ProjectPartsContext value={PROJECT_PARTS}>
      {createElement(DEFERRED_PAGES[name])}
    </ProjectPartsContext>
  );
}
