import { describeTransition } from "@taptrail/core/editor/descriptions";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/ui/controls/button";
import { useIsLandscapePhone, useIsLargeText } from "@/ui/density";
import { MenuButton } from "@/ui/overlays/menu";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { CommandIconButton } from "../commands/command-button";
import { useGeometryCommands } from "../commands/use-geometry-commands";
import { useHotspotCommands } from "../commands/use-hotspot-commands";
import { useSelectionMenu } from "../commands/use-menu-commands";
import { HotspotOptions } from "../inspector/hotspot-options";
import { HotspotDetails } from "../inspector/read-only-details";
import { NeedsCheckNotice } from "../inspector/needs-check-notice";
import { SharingNotice } from "../inspector/sharing-notice";
import { TargetFields } from "../inspector/target-fields";
import { useEditor } from "../state/editor-context";
import { EditorPanel } from "./editor-panel";

function Header(): ReactNode {
  const { selection, canEdit } = useEditor();
  const { share, remove } = useHotspotCommands();
  const { narrow, widen } = useGeometryCommands();
  const menuCommands = useSelectionMenu();
  return (
    <Row gap={0} style={styles.header}>
      <Column fill>
        <Text role="heading" aria-level={2} font="medium" numberOfLines={1}>
          {selection.length > 1
            ? `${selection.length} hotspots`
            : (selection[0]?.label ?? "Hotspot")}
        </Text>
      </Column>
      {canEdit && (
        <>
          {selection.length === 1 && (
            <>
              <CommandIconButton command={narrow} />
              <CommandIconButton command={widen} />
            </>
          )}
          {!share.isDisabled && <CommandIconButton command={share} />}
          <CommandIconButton command={remove} />
          <MenuButton title="Hotspot" label="More actions" commands={menuCommands} />
        </>
      )}
    </Row>
  );
}

/** The selection's sheet. It has two pages, the target and the options, so that it stays short. */
export function HotspotSheet(): ReactNode {
  const { selection, selectionKey, canEdit, store } = useEditor();
  const isLandscape = useIsLandscapePhone();
  const isLargeText = useIsLargeText();
  const [optionsKey, setOptionsKey] = useState<string | null>(null);
  const showsOptions = optionsKey === selectionKey;
  const opensScreen = selection.some(({ targetType }) => targetType === "screen");

  const pageButton = showsOptions ? (
    <Button fill icon={ChevronLeft} label="Change target" onPress={() => setOptionsKey(null)} />
  ) : (
    <Button
      fill
      label={opensScreen ? describeTransition(selection) : "Options"}
      accessibilityHint="Shows the transition and other options"
      trailingIcon={ChevronDown}
      onPress={() => setOptionsKey(selectionKey)}
    />
  );
  const footer = (
    <Row>
      {canEdit && pageButton}
      <Button
        variant="primary"
        label="Done"
        fill={!canEdit}
        onPress={() => store.selectHotspots([])}
        style={!isLandscape && !isLargeText && styles.wideDoneButton}
      />
    </Row>
  );
  return (
    <EditorPanel label="Hotspot" header={<Header />} footer={footer}>
      {canEdit ? (
        <Column key={selectionKey} gap={12}>
          <NeedsCheckNotice />
          <SharingNotice />
          {showsOptions ? <HotspotOptions /> : <TargetFields />}
        </Column>
      ) : (
        <HotspotDetails />
      )}
    </EditorPanel>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 44, paddingLeft: 16, paddingRight: 6 },
  wideDoneButton: { minWidth: 104 },
});
