import { findSpotAt, getRevealScrollY, projectPin } from "@taptrail/core/comments/play-pins";
import type { Point } from "@taptrail/core/geometry/rect";
import { extendEngine } from "@taptrail/core/play/engine";
import type { Thread } from "@taptrail/protocol/comments";
import type { Viewer } from "../viewer/viewer";
import { isWideLayout, positionCard } from "./card-position";
import { createCommentClient } from "./comment-client";
import { showEarlierImage } from "./earlier-image";
import { mountModeControls } from "./mode-controls";
import { createPinLayer, type Pin } from "./pins";
import { createNewThreadCard, createThreadCard, type Card } from "./thread-card";
import { createThreadPanel } from "./thread-panel";
import "./comments.css";
import "./thread-card.css";
import "./thread-panel.css";

const NEW_PIN_ID = "new";

export interface LinkComments {
  /** Enters Comment mode from the phone's menu. */
  menuItem: HTMLElement;
  refresh(): void;
}

/** Adds Comment mode to `viewer`. */
export function mountComments(viewer: Viewer, linkPath: string): LinkComments {
  const engine = extendEngine(viewer.engine);
  const device = viewer.device.screen;
  const client = createCommentClient(linkPath, render);
  const pinLayer = createPinLayer(engine, openThread);
  const resizeObserver = new ResizeObserver(() => requestAnimationFrame(renderPins));
  const panel = createThreadPanel({
    onSelect: openThread,
    onRetry: client.refresh,
    onAdd: () => startThread({ x: device.clientWidth / 2, y: device.clientHeight / 2 }),
    onClose: () => panel.element.classList.remove("open"),
    onFilter(value) {
      showsResolved = value;
      closeCard();
    },
  });
  const modeControls = mountModeControls(viewer, {
    onModeChange: setCommenting,
    onOpenList: () => panel.element.classList.add("open"),
  });
  const cardHost = {
    client,
    onClose: closeCard,
    onPosted: openThread,
    onShowEarlierImage: (thread: Thread) => showEarlierImage(viewer.element, linkPath, thread),
  };
  let isCommenting = false;
  let showsResolved = false;
  let selection: { pin: Pin; card: Card } | null = null;

  function findThread(id: string | undefined): Thread | undefined {
    return client.getState().threads.find((thread) => thread.id === id);
  }

  function renderPins(): void {
    if (!isCommenting) return pinLayer.render([], undefined);
    const selectedId = selection?.pin.id;
    const pins: Pin[] = client
      .getState()
      .threads.filter(({ id, isResolved }) => isResolved === showsResolved || id === selectedId);
    if (selection?.pin.id === NEW_PIN_ID) pins.push(selection.pin);
    pinLayer.render(pins, selectedId);
    if (selection)
      positionCard(selection.card.element, device, pinLayer.findElement(selection.pin.id));
  }

  function render(): void {
    const state = client.getState();
    const selectedId = selection?.pin.id;
    const thread = findThread(selectedId);
    if (isCommenting && state.status === "disabled") return setCommenting(false);
    if (selection && selectedId !== NEW_PIN_ID && !thread) return closeCard();
    if (thread) selection?.card.update?.(thread);
    modeControls.render(state, isCommenting);
    panel.element.hidden = !isCommenting;
    if (isCommenting)
      panel.render({ ...state, screens: engine.getPrototype().screens, showsResolved, selectedId });
    renderPins();
  }

  function removeCard(): void {
    if (!selection) return;
    resizeObserver.unobserve(selection.card.element);
    selection.card.element.remove();
    selection = null;
    device.style.translate = "";
  }

  function closeCard(): void {
    if (selection) pinLayer.findElement(selection.pin.id)?.focus({ preventScroll: true });
    removeCard();
    render();
  }

  function showCard(pin: Pin, card: Card): void {
    removeCard();
    selection = { pin, card };
    panel.element.classList.remove("open");
    viewer.element.append(card.element);
    resizeObserver.observe(card.element);
    render();
  }

  function revealSelectedPin(): void {
    const thread = findThread(selection?.pin.id);
    const scrollY = thread ? getRevealScrollY(engine.listPlacedScreens(), thread) : null;
    if (scrollY !== null) engine.scrollTo(scrollY);
  }

  function openThread(id: string): void {
    const thread = findThread(id);
    if (!thread) return closeCard();
    const card = createThreadCard(cardHost, thread);
    showCard(thread, card);
    card.element.focus({ preventScroll: true });
    if (engine.getCurrentScreen()?.id === thread.screenId) revealSelectedPin();
    else if (!projectPin(engine.listPlacedScreens(), thread)) engine.jumpTo(thread.screenId);
  }

  function startThread(point: Point): void {
    const spot = findSpotAt(engine.listPlacedScreens(), point);
    if (!spot) return;
    const card = createNewThreadCard(cardHost, spot);
    showsResolved = false;
    showCard({ ...spot, id: NEW_PIN_ID, number: null, isResolved: false }, card);
    card.element.querySelector("textarea")?.focus({ preventScroll: true });
  }

  /** On a phone, a tap above a thread's sheet closes it, as above any sheet. */
  function handleTap(point: Point): void {
    if (!isWideLayout() && findThread(selection?.pin.id)) closeCard();
    else startThread(point);
  }

  function setCommenting(value: boolean): void {
    isCommenting = value;
    engine.interceptTaps(value ? handleTap : null);
    closeCard();
  }

  engine.subscribe((event) => {
    if (!isCommenting) return;
    if (event.type !== "navigate") renderPins();
    else if (event.screenId === selection?.pin.screenId) revealSelectedPin();
    else closeCard();
  });
  document.addEventListener("keydown", ({ key, isComposing }) => {
    if (key !== "Escape" || isComposing || document.querySelector("dialog[open]")) return;
    if (selection) closeCard();
    else setCommenting(false);
  });
  visualViewport?.addEventListener("resize", renderPins);
  visualViewport?.addEventListener("scroll", renderPins);
  resizeObserver.observe(device);
  device.append(pinLayer.element);
  viewer.element.append(panel.element);
  render();
  return { menuItem: modeControls.menuItem, refresh: client.refresh };
}
