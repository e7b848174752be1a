import type { ReactNode } from "react";
import { useStore } from "zustand";
import { usePermission } from "@/data/page-scope";
import { ScreenApiPanel } from "@/features/api-docs/screen-api-panel";
import { Field } from "@/ui/controls/field";
import { SegmentedControl, type Option } from "@/ui/controls/segmented-control";
import { Column } from "@/ui/stack";
import { useEditor } from "../state/editor-context";
import type { InspectorTab } from "../state/editor-store";
import { SuggestedLinkList } from "../suggestions/suggested-link-list";
import { HotspotList } from "./hotspot-list";
import { HotspotOptions } from "./hotspot-options";
import { HotspotDetails, ScreenDetails } from "./read-only-details";
import { ScreenSettings } from "./screen-settings";
import { NeedsCheckNotice } from "./needs-check-notice";
import { SharingNotice } from "./sharing-notice";
import { TargetFields } from "./target-fields";

const TAB_OPTIONS: Option<InspectorTab>[] = [
  { value: "hotspot", label: "Hotspot" },
  { value: "screen", label: "Screen" },
  { value: "api", label: "API" },
];

export function InspectorTabBar(): ReactNode {
  const { store } = useEditor();
  const activeTab = useStore(store, (state) => state.tab);
  const canReadApi = usePermission("api-panel.read");
  return (
    <SegmentedControl
      label="Inspector"
      options={TAB_OPTIONS.filter(({ value }) => value !== "api" || canReadApi)}
      value={activeTab}
      onChange={(tab) => store.setState({ tab })}
    />
  );
}

/** Forms are keyed by their record, so typed text never carries over to another one. */
export function InspectorTabContent(): ReactNode {
  const { screen, selection, selectionKey, canEdit, store } = useEditor();
  const tab = useStore(store, (state) => state.tab);
  if (tab === "api") return <ScreenApiPanel screenId={screen.id} />;
  if (tab === "screen") return canEdit ? <ScreenSettings key={screen.id} /> : <ScreenDetails />;
  if (selection.length === 0) {
    return (
      <Column gap={16}>
        <SuggestedLinkList />
        <HotspotList />
      </Column>
    );
  }
  if (!canEdit) return <HotspotDetails />;
  const singleLabel = selection[0]?.label ? `“${selection[0].label}” goes to` : "Goes to";
  return (
    <Column key={selectionKey} gap={16}>
      <NeedsCheckNotice />
      <SharingNotice />
      <Field label={selection.length > 1 ? `${selection.length} hotspots go to` : singleLabel}>
        <TargetFields />
      </Field>
      <HotspotOptions />
    </Column>
  );
}
