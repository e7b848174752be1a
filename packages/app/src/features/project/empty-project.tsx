import Images from "lucide-react-native/icons/images";
import type { ReactNode } from "react";
import { usePermission } from "@/data/page-scope";
import { useAddScreens } from "@/features/add-screens/use-add-screens";
import { RefreshableColumn } from "@/layout/refreshable-column";
import { Button } from "@/ui/controls/button";
import { useDensity, useIsCompact, useIsLandscapePhone } from "@/ui/density";
import { Column, Row } from "@/ui/stack";
import { EmptyState } from "@/ui/states";

export function EmptyProject(): ReactNode {
  const canEdit = usePermission("content.write");
  const { isTouch } = useDensity();
  const isLandscape = useIsLandscapePhone();
  const ButtonStack = useIsCompact() && !isLandscape ? Column : Row;
  const { listAddCommands } = useAddScreens();
  const mainCommandId = isTouch ? "add-screens-from-gallery" : "add-screens-from-files";
  const instruction = `${isTouch ? "Add" : "Drop, paste or add"} your PNG or JPG exports, up to 20\u00a0MB each. The first becomes the start screen.`;
  return (
    <RefreshableColumn>
      <EmptyState
        icon={Images}
        title="No screens yet"
        description={canEdit ? instruction : "Screens appear here as soon as an editor adds them."}
      >
        {canEdit && (
          <ButtonStack>
            {listAddCommands().map(({ id, icon, label, run }) => (
              <Button
                key={id}
                variant={id === mainCommandId ? "primary" : "secondary"}
                icon={icon}
                label={label}
                onPress={run}
              />
            ))}
          </ButtonStack>
        )}
      </EmptyState>
    </RefreshableColumn>
  );
}
