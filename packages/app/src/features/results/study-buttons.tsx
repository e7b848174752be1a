import type { Test } from "@taptrail/protocol/entities/test";
import type { ReactNode } from "react";
import { usePermission } from "@/data/page-scope";
import { useIsCompact } from "@/ui/density";
import { Row } from "@/ui/stack";
import { RoundMenu } from "./rounds/round-menu";
import { usePublishedRounds } from "./rounds/use-rounds";
import { ShareReportButton } from "./share-report";
import { useIsSplitLayout } from "./use-is-split-layout";

interface StudyButtonsProps {
  test: Test;
  /** True while the test has no sessions, when sharing its report is not the main action. */
  isEmpty?: boolean;
}

/** The buttons that follow the headline when the header has no room for them. */
export function StudyButtons({ test, isEmpty }: StudyButtonsProps): ReactNode {
  const fill = useIsCompact() && !isEmpty;
  const isSplit = useIsSplitLayout();
  const canShare = usePermission("results.manage");
  const hasRounds = usePublishedRounds(test).length > 1;
  if (isSplit || !(canShare || hasRounds)) return null;
  return (
    <Row>
      <RoundMenu test={test} fill={fill} />
      {canShare && (
        <ShareReportButton test={test} variant={isEmpty ? "secondary" : "primary"} fill={fill} />
      )}
    </Row>
  );
}
