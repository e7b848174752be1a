import { useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { RemoteChangeNotice } from "@/features/drafts/remote-change-notice";
import { Card, CardBody } from "@/ui/card";
import { DisclosureRow } from "@/ui/controls/disclosure-row";
import { Switch } from "@/ui/controls/switch";
import { TextField } from "@/ui/controls/text-field";
import { saveChoice, type TestDraft } from "./use-test-draft";

/** The fields of the whole test, around its steps in `children`. */
export function TestFields({
  draft,
  children,
}: {
  draft: TestDraft;
  children: ReactNode;
}): ReactNode {
  const { values, errors, remoteValues } = useStore(draft.state);
  const focusProps = { onFocus: () => draft.beginEditing(), onBlur: () => draft.finishEditing() };
  const hasDefaultOptions = values.showHints && values.announcesSuccess && !values.finishUrl;
  const [isExpanded, setIsExpanded] = useState(!hasDefaultOptions);
  const showsOptions = isExpanded || errors.finishUrl !== undefined;

  return (
    <>
      <TextField
        {...focusProps}
        label="Title"
        hint="Testers see this too."
        value={values.title}
        error={errors.title}
        onChangeText={(title) => draft.setValues({ title })}
      />
      <RemoteChangeNotice text={remoteValues.title} />
      {children}
      <Card>
        <CardBody>
          <Switch
            label="Record voice"
            hint="Testers are asked to think aloud, and can say no. The camera is never used."
            value={values.voiceEnabled}
            onChange={(voiceEnabled) => saveChoice(draft, { voiceEnabled })}
          />
        </CardBody>
        <DisclosureRow
          label="More options"
          isExpanded={showsOptions}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {showsOptions && (
          <CardBody>
            <Switch
              label="Show tap hints"
              hint="A missed tap flashes the clickable areas, as in Play. Switch this off for a stricter test."
              value={values.showHints}
              onChange={(showHints) => saveChoice(draft, { showHints })}
            />
            <Switch
              label="Announce success"
              hint="Tells testers when they reach a goal. Switch this off to see whether they notice."
              value={values.announcesSuccess}
              onChange={(announcesSuccess) => saveChoice(draft, { announcesSuccess })}
            />
            <TextField
              {...focusProps}
              label="Finishing address"
              placeholder="https://panel.example/done?id={participant}"
              hint="Optional. Testers go here after Thanks, as recruiting panels need. {participant} becomes the value of ?participant= in their link."
              inputMode="url"
              autoCapitalize="none"
              autoCorrect={false}
              value={values.finishUrl ?? ""}
              error={errors.finishUrl}
              onChangeText={(text) => draft.setValues({ finishUrl: text.trim() || null })}
            />
          </CardBody>
        )}
      </Card>
    </>
  );
}
