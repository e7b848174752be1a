import { formatClock } from "@taptrail/core/results/describe";
import Check from "lucide-react-native/icons/check";
import Play from "lucide-react-native/icons/play";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { usePermission } from "@/data/page-scope";
import { Button } from "@/ui/controls/button";
import { Pill } from "@/ui/pill";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";

export interface ExcerptRowProps {
  t: number;
  text: string;
  caption: string;
  isInReport: boolean;
  /** Puts the controls below the text, for a narrow parent. */
  isStacked: boolean;
  isPending: boolean;
  menu?: ReactNode;
  onPlay(): void;
  onReportChange(isInReport: boolean): void;
}

function ReportToggle({ isInReport, isPending, onReportChange }: ExcerptRowProps): ReactNode {
  if (!usePermission("results.manage"))
    return isInReport && <Pill tone="success" label="In the report" />;
  return (
    <Button
      variant="ghost"
      icon={isInReport ? Check : Plus}
      tone={isInReport ? "success" : "muted"}
      label={isInReport ? "In the report" : "Add to report"}
      accessibilityHint={isInReport ? "Takes it out of the report" : undefined}
      isPending={isPending}
      onPress={() => onReportChange(!isInReport)}
    />
  );
}

/** A note or a quote, with its moment of the replay and its place in the report. */
export function ExcerptRow(props: ExcerptRowProps): ReactNode {
  const { t, text, caption, isStacked, menu, onPlay } = props;
  const clock = formatClock(t);
  const content = (
    <Column gap={2}>
      <Text selectable>{text}</Text>
      <Text size="small" tone="muted">
        {caption}
      </Text>
    </Column>
  );
  return (
    <Column style={styles.row}>
      {isStacked && content}
      <Row gap={isStacked ? 0 : 12}>
        <Button icon={Play} label={clock} aria-label={`Replay from ${clock}`} onPress={onPlay} />
        <Column fill>{!isStacked && content}</Column>
        <Row gap={0}>
          <ReportToggle {...props} />
          {menu}
        </Row>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 12, paddingLeft: 16, paddingRight: 8 },
});
