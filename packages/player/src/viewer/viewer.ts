import { createBasicEngine } from "@taptrail/core/play/basic-engine";
import { bindHistory } from "@taptrail/core/play/browser/history";
import type { ExtensibleEngine } from "@taptrail/core/play/engine";
import { createHistory } from "@taptrail/core/play/history";
import type { Prototype } from "@taptrail/core/play/prototype";
import { Images, LayoutGrid, RotateCcw } from "lucide";
import { showMessagePage } from "../ui/page";
import { createDevice, type Device } from "../stage/device";
import type { GetImageUrl } from "../stage/picture";
import { mountStage } from "../stage/stage";
import { createBrand, createButton, createElement } from "../ui/dom";
import type { ScreenList } from "./screen-list.lazy";
import "./viewer.css";

export interface Viewer {
  engine: ExtensibleEngine;
  element: HTMLElement;
  title: HTMLElement;
  device: Device;
  /** Resolves when the first screen is on show. */
  started: Promise<void>;
  updatePrototype(prototype: Prototype): void;
}

interface ViewerOptions {
  /** The screen to open at. Restart still leads to the start screen. */
  screenId?: string;
  linkName?: string | null;
}

function isRestartKey({ key, altKey, ctrlKey, metaKey }: KeyboardEvent): boolean {
  const isTyping = document.activeElement?.closest('input, textarea, [role="dialog"]');
  return !isTyping && !altKey && !ctrlKey && !metaKey && (key === "r" || key === "R");
}

/** The page of a share link or an offline ZIP. Returns null for a prototype with no screens. */
export function showViewer(
  prototype: Prototype,
  getImageUrl: GetImageUrl,
  { screenId, linkName }: ViewerOptions = {},
): Viewer | null {
  if (prototype.screens.length === 0) {
    showMessagePage({
      icon: Images,
      title: "No screens yet",
      description: "There is nothing to play until the designer adds a screen.",
    });
    return null;
  }

  const engine = createBasicEngine(prototype, { history: createHistory(prototype, screenId) });
  const device = createDevice(prototype.viewport);
  let screenList: ScreenList | undefined;
  const titleSuffix = linkName ? ` · ${linkName}` : "";
  const title = createElement("h1", { class: "ellipsis" }, prototype.name + titleSuffix);
  const listButton = createButton({
    label: "Screens",
    variant: "ghost",
    icon: LayoutGrid,
    async onPress() {
      const { createScreenList } = await import("./screen-list.lazy");
      screenList ??= createScreenList(engine, getImageUrl);
      device.element.after(screenList.element);
      listButton.setAttribute("aria-expanded", String(screenList.toggle()));
    },
  });
  listButton.setAttribute("aria-expanded", "false");
  const restartButton = createButton({
    label: "Restart",
    variant: "ghost",
    icon: RotateCcw,
    onPress: engine.restart,
  });
  const toolbar = createElement(
    "header",
    { class: "toolbar" },
    createBrand(),
    title,
    restartButton,
    listButton,
  );

  const element = createElement("div", { class: "viewer" }, toolbar, device.element);
  document.body.replaceChildren(element);
  mountStage(device.screen, engine, getImageUrl);
  bindHistory(engine);
  document.addEventListener("keydown", (event) => isRestartKey(event) && engine.restart());

  return {
    engine,
    element,
    title,
    device,
    started: new Promise((resolve) =>
      engine.subscribe(({ type }) => type === "navigate" && resolve()),
    ),
    updatePrototype(nextPrototype) {
      document.title = nextPrototype.name;
      title.textContent = nextPrototype.name + titleSuffix;
      device.setViewport(nextPrototype.viewport);
      engine.updatePrototype(nextPrototype);
    },
  };
}
