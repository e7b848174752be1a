import { getArea } from "@taptrail/core/geometry/rect-math";
import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { useState, type ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ScreenPicture } from "@/features/images/screen-picture";
import { Pill } from "@/ui/pill";
import { HotspotMark } from "./hotspot-mark";
import { PictureFrame } from "./picture-frame";

const MAX_HEIGHT = 460;

interface PinOption {
  hotspot: Hotspot | null;
  ordinal: number;
  isPinned: boolean;
  onToggle(): void;
}

interface HotspotPictureProps {
  screen: Screen;
  width: number;
  options: readonly PinOption[];
}

/** A scrolling picture with numbered, pressable hotspots. The checklist beside it serves the keyboard. */
export function HotspotPicture({ screen, width, options }: HotspotPictureProps): ReactNode {
  const [scrollY, setScrollY] = useState(0);
  const imageHeight = (width * screen.height) / screen.width;
  // Largest first, so that a small hotspot inside another takes the press.
  const hotspotOptions = options
    .flatMap(({ hotspot, ...option }) => (hotspot ? { hotspot, ...option } : []))
    .sort((first, second) => getArea(second.hotspot) - getArea(first.hotspot));
  return (
    <PictureFrame width={width} height={Math.min(imageHeight, MAX_HEIGHT)}>
      <ScrollView
        role="group"
        aria-label={`Image of ${screen.name}`}
        tabIndex={0}
        nestedScrollEnabled
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setScrollY(nativeEvent.contentOffset.y)}
      >
        <ScreenPicture
          image={screen}
          width={width}
          visibleRange={{ y: scrollY / imageHeight, h: MAX_HEIGHT / imageHeight }}
        />
        {hotspotOptions.map(({ hotspot, ordinal, isPinned, onToggle }) => (
          <HotspotMark key={hotspot.id} hotspot={hotspot} isFilled={isPinned}>
            <Pressable aria-hidden tabIndex={-1} onPress={onToggle} style={styles.pressArea}>
              <View style={styles.badge}>
                <Pill label={String(ordinal)} tone={hotspot.sharedId ? "shared" : "accent"} />
              </View>
            </Pressable>
          </HotspotMark>
        ))}
      </ScrollView>
    </PictureFrame>
  );
}

const styles = StyleSheet.create({
  pressArea: { flex: 1, alignItems: "center", justifyContent: "center" },
  // A fixed width keeps the pill whole inside a hotspot that is narrower than it.
  badge: { width: 40, alignItems: "center" },
});
