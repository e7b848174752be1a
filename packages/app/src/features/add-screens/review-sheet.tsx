import { getScreenName } from "@taptrail/core/images/file-names";
import { formatCount } from "@taptrail/core/text/format";
import ImagePlus from "lucide-react-native/icons/image-plus";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Card, CardRow } from "@/ui/card";
import { Button } from "@/ui/controls/button";
import { Icon } from "@/ui/icon";
import { openDialog } from "@/ui/overlays/dialog-host";
import { Sheet, SheetActions } from "@/ui/overlays/sheet";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import { ScreenThumbnail } from "../images/screen-thumbnail";
import type { PickedMatch } from "./commit-import";

const STATUSES = ["changed", "unchanged", "new"] as const;

function ReviewForm({
  matches,
  onClose,
}: {
  matches: PickedMatch[];
  onClose(matches: PickedMatch[]): void;
}): ReactNode {
  const [detachedKeys, setDetachedKeys] = useState<string[]>([]);
  const reviewedMatches = matches.map((match): PickedMatch =>
    detachedKeys.includes(match.image.imageKey) ? { status: "new", image: match.image } : match,
  );
  const countMatches = (status: PickedMatch["status"]): number =>
    reviewedMatches.filter((match) => match.status === status).length;
  return (
    <>
      <Column gap={4}>
        <Text font="medium">
          {STATUSES.filter(countMatches)
            .map((status) => `${countMatches(status)} ${status}`)
            .join(", ")}
        </Text>
      </Column>
      <SheetActions
        buttons={[
          { label: "Cancel", onPress: () => onClose([]) },
          {
            label: `Update ${formatCount(countMatches("changed"), "screen")}`,
            variant: "primary",
            onPress: () => onClose(reviewedMatches),
          },
        ]}
      />
      <Card>
        {matches.map((match) => (
          <CardRow
            key={match.image.imageKey}
            title={getScreenName(match.image.fileName)}
            leading={
              <View style={styles.frame}>
                {match.status === "new" ? (
                  <Icon icon={ImagePlus} />
                ) : (
                  <ScreenThumbnail image={match.screen} width={32} height={48} />
                )}
              </View>
            }
            actions={
              match.status !== "new" && (
                <Button
                  label="Add as new"
                  onPress={() => setDetachedKeys([...detachedKeys, match.image.imageKey])}
                />
              )
            }
          />
        ))}
      </Card>
    </>
  );
}

/** Resolves with the matches as the user confirmed them, or with none after Cancel. */
export function reviewMatches(matches: PickedMatch[]): Promise<PickedMatch[]> {
  return openDialog<PickedMatch[]>((close) => (
    <Sheet title="Update screens" width={520} onClose={() => close([])}>
      <ReviewForm matches={matches} onClose={close} />
    </Sheet>
  ));
}

const styles = StyleSheet.create({ frame: { width: 32 } });
