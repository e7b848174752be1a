import { resolveViewport } from "@taptrail/core/play/viewport";
import { VIEWPORT_KINDS, type ViewportKind } from "@taptrail/protocol/viewports";
import type { ReactNode } from "react";
import { useProject, useProjectSettings } from "@/data/page-scope";
import { useApplyEdits } from "@/data/use-apply-edits";
import { MenuOverlay } from "@/ui/overlays/menu";

const VIEWPORT_LABELS: Record<ViewportKind, string> = {
  phone: "Phone",
  tablet: "Tablet",
  desktop: "Desktop",
};

export function ViewportMenu({ onClose }: { onClose(): void }): ReactNode {
  const project = useProjectSettings();
  const screens = useProject((view) => view.screens);
  const applyEdits = useApplyEdits();
  const commands = [null, ...VIEWPORT_KINDS].map((viewport) => {
    const { kind, width, height } = resolveViewport(viewport, screens);
    return {
      id: viewport ?? "automatic",
      label: viewport ? VIEWPORT_LABELS[viewport] : "Automatic",
      description: viewport
        ? `${width} × ${Math.round(height)}`
        : `${VIEWPORT_LABELS[kind]}, going by the first screens`,
      isChecked: viewport === project.viewport,
      run: () =>
        applyEdits([{ op: "update", entity: "project", id: project.id, payload: { viewport } }]),
    };
  });
  return <MenuOverlay title="Viewport" commands={commands} anchor={null} onClose={onClose} />;
}
