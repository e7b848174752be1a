import { useIsFocused } from "expo-router";
import { useEffect } from "react";

const APP_NAME = "Taptrail";

export function useDocumentTitle(...parts: (string | undefined)[]): void {
  const title = [...parts, APP_NAME].filter(Boolean).join(" · ");
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    document.title = title;
    return () => {
      document.title = APP_NAME;
    };
  }, [isFocused, title]);
}
