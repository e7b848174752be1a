import type { Patch } from "@taptrail/protocol/entities/registry";
import { LIMITS } from "@taptrail/protocol/limits";
import { useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { useProject } from "@/data/page-scope";
import { NumberField } from "@/features/drafts/number-field";
import { ScreenField } from "@/features/screen-picker/screen-field";
import { ScreenPickerSheet } from "@/features/screen-picker/screen-picker-sheet";
import { Switch } from "@/ui/controls/switch";
import { useIsCompact } from "@/ui/density";
import { Column } from "@/ui/stack";
import { useEditor } from "../state/editor-context";
import { useEditorEdits } from "../state/use-editor-edits";
import { createScreenSource } from "./field-sources";

const DEFAULT_TIMER_MS = 2000;

export function TimerFields(): ReactNode {
  const screens = useProject((view) => view.screens);
  const screensById = useProject((view) => view.screensById);
  const { screen, store } = useEditor();
  // A phone has a sheet for the timer, and a keyboard would only cover it.
  const isCompact = useIsCompact();
  const takesFocus = useStore(store, (state) => state.isTimerRequested) && !isCompact;
  const { updateScreen } = useEditorEdits();
  const [isAskingForTarget, setIsAskingForTarget] = useState(false);
  const otherScreens = screens.filter(({ id }) => id !== screen.id);
  const target = screensById.get(screen.timerTargetId ?? "");

  function startTimer(patch: Patch<"screen">): void {
    updateScreen(patch);
    setIsAskingForTarget(!target && otherScreens.length > 0);
  }

  const setTarget = (timerTargetId: string): void => updateScreen({ timerTargetId });

  return (
    <Column gap={12}>
      <Switch
        label="Loading screen"
        hint="Shows an activity indicator in Play"
        value={screen.isLoading}
        onChange={(isLoading) =>
          isLoading
            ? startTimer({ isLoading, timerMs: screen.timerMs ?? LIMITS.timerMs.loadingDefault })
            : updateScreen({ isLoading })
        }
      />
      <Switch
        label="Timer"
        hint="Moves on to another screen by itself"
        value={screen.timerMs !== null}
        onChange={(hasTimer) =>
          hasTimer
            ? startTimer({ timerMs: DEFAULT_TIMER_MS })
            : updateScreen({ timerMs: null, timerTargetId: null })
        }
      />
      {screen.timerMs !== null && (
        <>
          <NumberField
            key={String(takesFocus)}
            autoFocus={takesFocus}
            label="Moves on after"
            unit="s"
            source={createScreenSource(
              screen,
              "timerMs",
              ({ timerMs }) => (timerMs ?? DEFAULT_TIMER_MS) / 1000,
              (seconds) => ({ timerMs: Math.round(seconds * 1000) }),
            )}
          />
          <ScreenField
            label="Moves on to"
            screens={otherScreens}
            value={target?.id ?? null}
            error={target ? undefined : "Choose a screen, or the timer does nothing"}
            onChange={setTarget}
          />
        </>
      )}
      {isAskingForTarget && (
        <ScreenPickerSheet
          title="Which screen comes next?"
          screens={otherScreens}
          onPick={setTarget}
          onClose={() => setIsAskingForTarget(false)}
        />
      )}
    </Column>
  );
}
