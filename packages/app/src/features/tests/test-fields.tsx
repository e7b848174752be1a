import type { ReactNode } from "react";
import { useStore } from "zustand";
import { RemoteChangeNotice } from "@/features/drafts/remote-change-notice";
import { Card, CardBody } from "@/ui/card";
import { Switch } from "@/ui/controls/switch";
import { TextField } from "@/ui/controls/text-field";
import { saveChoice, type TestDraft, type TestValues } from "./use-test-draft";

const SWITCHES = [
  {
    name: "voiceEnabled",
    label: "Record voice",
    hint: "Testers are asked to think aloud, and can say no. The camera is never used.",
  },
  {
    name: "showHints",
    label: "Show tap hints",
    hint: "A missed tap flashes the clickable areas, as in Play. Switch this off for a stricter test.",
  },
  {
    name: "announcesSuccess",
    label: "Announce success",
    hint: "Tells testers when they reach a goal. Switch this off to see whether they notice.",
  },
] as const;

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

  function saveSwitch(name: (typeof SWITCHES)[number]["name"], isOn: boolean): void {
    const changes: Partial<TestValues> = {};
    changes[name] = isOn;
    saveChoice(draft, changes);
  }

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
        {SWITCHES.map(({ name, ...labels }) => (
          <CardBody key={name}>
            <Switch {...labels} value={values[name]} onChange={(isOn) => saveSwitch(name, isOn)} />
          </CardBody>
        ))}
        <CardBody>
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
      </Card>
    </>
  );
}
