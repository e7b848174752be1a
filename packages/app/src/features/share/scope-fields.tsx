import type { ProjectView } from "@taptrail/core/documents/project-view";
import {
  countLinksOutOfScope,
  restrictView,
  type PrototypeScope,
} from "@taptrail/core/play/prototype-scope";
import { formatCount, joinWords } from "@taptrail/core/text/format";
import type { ReactNode } from "react";
import { ScreenField } from "@/features/screen-picker/screen-field";
import { Card, CardBody } from "@/ui/card";
import { Switch } from "@/ui/controls/switch";
import { Column } from "@/ui/stack";
import { Notice } from "@/ui/states";

interface ScopeFieldsProps {
  /** The project, or the version at which the link is held. */
  view: ProjectView;
  scope: PrototypeScope;
  onChange(scope: PrototypeScope): void;
}

function OutOfScopeNotice({ view, scope }: Omit<ScopeFieldsProps, "onChange">): ReactNode {
  const { hotspotCount, timerCount } = countLinksOutOfScope(view, scope);
  const count = hotspotCount + timerCount;
  if (count === 0) return null;
  const subject = joinWords([
    ...(hotspotCount > 0 ? [formatCount(hotspotCount, "hotspot")] : []),
    ...(timerCount > 0 ? [formatCount(timerCount, "timer")] : []),
  ]);
  const message = `${subject} ${count === 1 ? "leads" : "lead"} outside these sections, and will do nothing on this link.`;
  return <Notice tone="warning" message={message} />;
}

/** Which screens a link shows, and where it starts. */
export function ScopeFields({ view, scope, onChange }: ScopeFieldsProps): ReactNode {
  const { sectionIds } = scope;
  const scopedView = restrictView(view, scope);
  const allSectionIds = view.sections.map((section) => section.id);

  function toggleSection(toggledId: string, isOn: boolean): void {
    const isIncluded = (id: string) => (id === toggledId ? isOn : sectionIds?.includes(id));
    onChange({ ...scope, sectionIds: allSectionIds.filter(isIncluded) });
  }

  return (
    <>
      {(allSectionIds.length > 0 || sectionIds) && (
        <Switch
          label="Only some sections"
          hint="Visitors get no name or image of any other screen."
          value={sectionIds !== null}
          onChange={(isOn) =>
            onChange({ ...scope, sectionIds: isOn ? allSectionIds.slice(0, 1) : null })
          }
        />
      )}
      {sectionIds && allSectionIds.length > 0 && (
        <Card>
          <CardBody>
            <Column gap={0}>
              {view.sections.map(({ id, name }) => (
                <Switch
                  key={id}
                  label={name}
                  value={sectionIds.includes(id)}
                  onChange={(isOn) => toggleSection(id, isOn)}
                />
              ))}
            </Column>
          </CardBody>
        </Card>
      )}
      <OutOfScopeNotice view={view} scope={scope} />
      {scopedView.screens.length > 0 && (
        <ScreenField
          label="Start screen"
          screens={scopedView.screens}
          value={scopedView.project.startScreenId}
          onChange={(startScreenId) => onChange({ ...scope, startScreenId })}
          onClear={
            scope.startScreenId ? () => onChange({ ...scope, startScreenId: null }) : undefined
          }
        />
      )}
    </>
  );
}
