import { formatTime } from "@taptrail/core/text/format";
import {
  describeVersionChanges,
  getAuthorName,
  getVersionTitle,
} from "@taptrail/core/versions/describe";
import type { ProjectVersion } from "@taptrail/protocol/versions";
import { router } from "expo-router";
import Bookmark from "lucide-react-native/icons/bookmark";
import Columns2 from "lucide-react-native/icons/columns-2";
import type { ReactNode } from "react";
import { paths } from "@/data/paths";
import { FramedThumbnail } from "@/features/screen-picker/framed-thumbnail";
import { useThumbnailRatio } from "@/features/screen-picker/use-thumbnail-ratio";
import { CardRow } from "@/ui/card";
import { useIsCompact } from "@/ui/density";
import { Icon } from "@/ui/icon";
import { MenuButton } from "@/ui/overlays/menu";
import { Pill } from "@/ui/pill";
import { PlainView } from "@/ui/plain-view";
import { useVersionCommands } from "./use-version-commands";

const THUMBNAIL_LONGER_SIDE = { compact: 64, wide: 80 };
/** The width that the second and third thumbnails add to the stack. */
const STACK_SPREAD = { compact: 20, wide: 82 };

function PreviewStack({ screens }: { screens: ProjectVersion["previewScreens"] }): ReactNode {
  const layout = useIsCompact() ? "compact" : "wide";
  const ratio = useThumbnailRatio();
  const width = Math.round(THUMBNAIL_LONGER_SIDE[layout] / Math.max(ratio, 1));
  const height = Math.floor(width * ratio);
  const spread = STACK_SPREAD[layout];
  return (
    <PlainView aria-hidden style={{ width: width + spread, height }}>
      {screens.map((screen, index) => (
        <PlainView
          key={screen.id}
          style={{
            position: "absolute",
            left: (index * spread) / 2,
            zIndex: screens.length - index,
          }}
        >
          <FramedThumbnail image={screen} width={width} height={height} />
        </PlainView>
      ))}
    </PlainView>
  );
}

export function VersionRow({ version }: { version: ProjectVersion }): ReactNode {
  const isCompact = useIsCompact();
  const title = getVersionTitle(version);
  const byline = `${getAuthorName(version)} · ${formatTime(Date.parse(version.createdAt))}`;
  const openCompare = (): void => router.push(paths.compare(version.projectId, version.id));
  const commands = [
    { id: "compare-version", label: "Compare with now", icon: Columns2, run: openCompare },
    ...useVersionCommands(version),
  ];
  const keptMark = isCompact ? (
    <Icon icon={Bookmark} tone="accent" size={16} />
  ) : (
    <Pill tone="accent" icon={Bookmark} label="Kept" />
  );
  return (
    <CardRow
      title={title}
      description={`${describeVersionChanges(version)}\n${byline}`}
      leading={<PreviewStack screens={version.previewScreens} />}
      detail={version.name !== null && keptMark}
      actions={<MenuButton title={title} commands={commands} />}
      onPress={openCompare}
    />
  );
}
