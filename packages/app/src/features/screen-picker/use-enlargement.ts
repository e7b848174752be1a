import { useEffect, useState, type RefObject } from "react";
import type { LayoutRectangle, View } from "react-native";
import type { TouchableProps } from "@/ui/controls/touchable";

const DELAYS_MS = { hover: 450, "long-press": 0 };

interface Enlargement {
  /** The picker's rectangle in the window while the tile is enlarged. */
  anchor: LayoutRectangle | null;
  handlers: Pick<TouchableProps, "onHoverIn" | "onHoverOut" | "onLongPress" | "onPressOut">;
}

/** Enlarges a tile while a mouse rests on it or a finger holds it. */
export function useEnlargement(pickerRef: RefObject<View | null>): Enlargement {
  const [trigger, setTrigger] = useState<keyof typeof DELAYS_MS | null>(null);
  const [anchor, setAnchor] = useState<LayoutRectangle | null>(null);

  useEffect(() => {
    if (!trigger) return undefined;
    const timer = setTimeout(
      () =>
        pickerRef.current?.measureInWindow((x, y, width, height) =>
          setAnchor({ x, y, width, height }),
        ),
      DELAYS_MS[trigger],
    );
    return () => clearTimeout(timer);
  }, [trigger, pickerRef]);

  function endEnlargement(): void {
    setTrigger(null);
    setAnchor(null);
  }

  return {
    anchor: trigger && anchor,
    handlers: {
      onHoverIn: () => setTrigger("hover"),
      onHoverOut: endEnlargement,
      // A slow click of a mouse is still a pick.
      onLongPress: trigger === "hover" ? undefined : () => setTrigger("long-press"),
      onPressOut: endEnlargement,
    },
  };
}
