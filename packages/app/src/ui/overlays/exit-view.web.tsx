import { useLayoutEffect, useRef, type ReactNode } from "react";
import type { View } from "react-native";
import { PlainView } from "../plain-view";
import { MOTION_MS } from "../theme/tokens";
import type { ExitViewProps } from "./exit-view";

const EXIT_KEYFRAMES = { slide: { transform: "translateY(100%)" }, fade: { opacity: 0 } };

/** That of react-native-web's Modal, less one, so that the next sheet rises above the copy. */
const COPY_Z_INDEX = 9998;

let styleCopy: { ruleCount: number; styleSheet: CSSStyleSheet } | undefined;

/** Serialising every rule takes several milliseconds, so the copy is kept until rules are added. */
function copyDocumentStyles(): CSSStyleSheet {
  const rules = [...document.styleSheets].flatMap(({ cssRules }) => [...cssRules]);
  if (styleCopy?.ruleCount !== rules.length) {
    styleCopy = { ruleCount: rules.length, styleSheet: new CSSStyleSheet() };
    styleCopy.styleSheet.replaceSync(rules.map(({ cssText }) => cssText).join(""));
  }
  return styleCopy.styleSheet;
}

/** The copy is in a shadow root, which keeps its ids, labels and text out of the document. */
function animateCopy(element: HTMLElement, keyframes: PropertyIndexedKeyframes): void {
  const host = document.createElement("div");
  host.inert = true;
  host.style.cssText = `position: fixed; inset: 0; z-index: ${COPY_Z_INDEX}`;
  const shadowRoot = host.attachShadow({ mode: "closed" });
  shadowRoot.adoptedStyleSheets = [copyDocumentStyles()];
  shadowRoot.append(element.cloneNode(true));
  const scrollOffsets = [element, ...element.querySelectorAll("*")].map(
    ({ scrollTop }) => scrollTop,
  );
  document.body.append(host);
  shadowRoot
    .querySelectorAll("*")
    .forEach((copy, index) => (copy.scrollTop = scrollOffsets[index] ?? 0));
  host.animate(keyframes, { duration: MOTION_MS.regular, easing: "ease-in" }).onfinish = () =>
    host.remove();
}

export function ExitView({ animation, children }: ExitViewProps): ReactNode {
  const viewRef = useRef<View>(null);
  useLayoutEffect(() => {
    const element = viewRef.current;
    return () => {
      const canAnimate =
        "adoptedStyleSheets" in document && !matchMedia("(prefers-reduced-motion: reduce)").matches;
      if (canAnimate && element instanceof HTMLElement)
        animateCopy(element, EXIT_KEYFRAMES[animation]);
    };
  }, [animation]);
  return (
    <PlainView ref={viewRef} pointerEvents="box-none" style={{ position: "absolute", inset: 0 }}>
      {children}
    </PlainView>
  );
}
