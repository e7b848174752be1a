import type { ExtensibleEngine } from "@taptrail/core/play/engine";
import type { Prototype, PrototypeScreen } from "@taptrail/core/play/prototype";
import type { GetImageUrl } from "../stage/picture";
import { createElement } from "../ui/dom";
import "./screen-list.css";

export interface ScreenList {
  element: HTMLElement;
  /** Returns whether the list is now open. */
  toggle(): boolean;
}

/** Every screen by its thumbnail. It is drawn, and loads images, only while it is open. */
export function createScreenList(engine: ExtensibleEngine, getImageUrl: GetImageUrl): ScreenList {
  const element = createElement("nav", {
    class: "screen-list",
    "aria-label": "Screens",
    hidden: "",
  });
  const buttonsByScreenId = new Map<string, HTMLElement>();
  let drawnPrototype: Prototype | null = null;

  function createScreenButton(screen: PrototypeScreen): HTMLElement {
    const thumbnail = createElement("span", { class: "thumbnail" });
    const src = getImageUrl(screen.imageKey, "thumbnail");
    if (screen.placeholder !== null)
      thumbnail.append(createElement("img", { alt: "", loading: "lazy", src }));
    const name = createElement("span", { class: "ellipsis" }, screen.name);
    const button = createElement("button", { title: screen.name }, thumbnail, name);
    button.addEventListener("click", () => engine.jumpTo(screen.id));
    buttonsByScreenId.set(screen.id, button);
    return button;
  }

  function drawScreens({ screens, viewport }: Prototype): void {
    buttonsByScreenId.clear();
    element.style.setProperty("--ratio", String(viewport.width / viewport.height));
    const items = screens.flatMap((screen, index) => {
      const button = createScreenButton(screen);
      if (screen.sectionName === (screens[index - 1]?.sectionName ?? null)) return button;
      return [
        createElement("h2", { class: "ellipsis" }, screen.sectionName ?? "Other screens"),
        button,
      ];
    });
    element.replaceChildren(...items);
  }

  function render(): void {
    if (element.hidden) return;
    if (drawnPrototype !== engine.getPrototype()) drawScreens(engine.getPrototype());
    drawnPrototype = engine.getPrototype();
    const currentScreenId = engine.getCurrentScreen()?.id;
    for (const [screenId, button] of buttonsByScreenId)
      button.setAttribute("aria-current", String(screenId === currentScreenId));
  }

  function scrollToCurrentScreen(): void {
    if (!element.hidden)
      element.querySelector('[aria-current="true"]')?.scrollIntoView({ block: "nearest" });
  }

  engine.subscribe(({ type }) => {
    if (type === "scene") render();
    if (type === "navigate") scrollToCurrentScreen();
  });
  return {
    element,
    toggle() {
      element.hidden = !element.hidden;
      render();
      scrollToCurrentScreen();
      return !element.hidden;
    },
  };
}
