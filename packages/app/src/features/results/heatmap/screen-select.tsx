import type { PrototypeScreen } from "@taptrail/core/play/prototype";
import { formatCount } from "@taptrail/core/text/format";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { ScreenPicker } from "@/features/screen-picker/screen-picker";
import { Button } from "@/ui/controls/button";
import { Sheet } from "@/ui/overlays/sheet";
import type { TaskStudy } from "../study";

interface ScreenSelectProps {
  study: TaskStudy;
  screen: PrototypeScreen;
  onChange(screenId: string): void;
}

/** Picks one of the test's frozen screens by its thumbnail. */
export function ScreenSelect({ study, screen, onChange }: ScreenSelectProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function describeVisitors({ id }: { id: string }): string | undefined {
    const result = study.results.screens.find(({ screenId }) => screenId === id);
    return result && formatCount(result.visitorCount, "person", "people");
  }

  function pickScreen(screenId: string): void {
    onChange(screenId);
    setIsOpen(false);
  }

  return (
    <>
      <Button
        label={screen.name}
        aria-label={`Screen: ${screen.name}`}
        aria-expanded={isOpen}
        trailingIcon={ChevronDown}
        fill
        onPress={() => setIsOpen(true)}
        style={styles.trigger}
      />
      {isOpen && (
        <Sheet title="Show the heatmap of" width={540} onClose={() => setIsOpen(false)}>
          <ScreenPicker
            label="Screen"
            screens={study.prototype.screens}
            selectedIds={[screen.id]}
            describeScreen={describeVisitors}
            onPick={pickScreen}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  trigger: { justifyContent: "space-between", backgroundColor: theme.colors.page },
}));
