import { skipToken, useQuery } from "@tanstack/react-query";
import { MARK_COLORS } from "@taptrail/core/brand/mark-colors";
import type { ScreenComparison } from "@taptrail/core/versions/compare";
import {
  listChangedRegionsRoute,
  type ChangedRegions,
} from "@taptrail/protocol/routes/image-analysis";
import type { ReactNode } from "react";
import { useBackend } from "@/data/account";
import { Button } from "@/ui/controls/button";
import { Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { Mark } from "./marks";
import { SideBySide, type SideBySideProps } from "./side-by-side";

/** Why `screen` has no pair of images to analyse, as user-facing text; null when it has one. */
function describeMissingPair({ before, after }: ScreenComparison): string | null {
  if (!before) return "The whole screen is new.";
  if (!after) return "The whole screen was removed.";
  if (before.imageKey === after.imageKey) return "The image is the same.";
  const isUploading = before.placeholder === null || after.placeholder === null;
  return isUploading ? "Changes are marked once the image has been uploaded." : null;
}

function describeRegions(changes: ChangedRegions | undefined): string {
  if (!changes) return "Looking for changes…";
  return changes.regions.length + changes.previousRegions.length === 0
    ? "No new or removed content was found."
    : "Old content is red and new content green. What only moved isn't marked.";
}

export function ChangedRegionsView(props: SideBySideProps): ReactNode {
  const { before, after } = props.screen;
  const backend = useBackend();
  const missingPairText = describeMissingPair(props.screen);
  const params = before && after && { key: after.imageKey, previousKey: before.imageKey };
  const { data, error, refetch } = useQuery({
    queryKey: ["changed-regions", params],
    queryFn:
      params && missingPairText === null
        ? () => backend.call(listChangedRegionsRoute, { params })
        : skipToken,
    staleTime: "static",
  });
  return (
    <>
      <Row role="status">
        <Text size="label" tone={error ? "warning" : "muted"} isCentered>
          {missingPairText ?? (error ? "Couldn't load the changes." : describeRegions(data))}
        </Text>
        {error && <Button label="Retry" onPress={refetch} />}
      </Row>
      <SideBySide
        {...props}
        renderMarks={(side, picture) =>
          (side === "before" ? data?.previousRegions : data?.regions)?.map((rect, index) => (
            <Mark
              key={index}
              testID={`changed-region-${side}`}
              rect={rect}
              picture={picture}
              color={side === "before" ? MARK_COLORS.removed : MARK_COLORS.added}
            />
          ))
        }
      />
    </>
  );
}
