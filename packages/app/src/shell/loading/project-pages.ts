import { ApiDocsPage } from "@/features/api-docs/deferred-docs-page";
import { CommentsPage } from "@/features/comments/comments-page";
import { FlowMapPage } from "@/features/flow-map/flow-map-page";
import { PlayPage } from "@/features/play/play-page";
import { ScreensPage } from "@/features/project/screens-page";
import { ReplayPage } from "@/features/replay/replay-page";
import { SuggestionsPage } from "@/features/suggestions/suggestions-page";
import { PreviewPage } from "@/features/tester/preview-page";
import { TesterPage } from "@/features/tester/tester-page";
import { TestPage } from "@/features/tests/test-page";
import { TestsPage } from "@/features/tests/tests-page";
import { ComparePage } from "@/features/versions/compare/compare-page";
import { HistoryPage } from "@/features/versions/history-page";
import { ProjectCommands } from "../project-commands";

export { ShareSheet } from "@/features/share/share-sheet";

/** One chunk on the web, because whatever two chunks share would load with the screen pages too. */
export const PAGE_GROUP = {
  pages: {
    ApiDocsPage,
    CommentsPage,
    ComparePage,
    FlowMapPage,
    HistoryPage,
    PlayPage,
    ScreensPage,
    SuggestionsPage,
    ReplayPage,
    PreviewPage,
    TesterPage,
    TestPage,
    TestsPage,
  },
  parts: { ProjectCommands },
};
