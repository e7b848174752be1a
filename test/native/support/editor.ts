import {
  findMatchingScreensRoute,
  listElementsRoute,
} from "@taptrail/protocol/routes/image-analysis";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { createInMemoryServer } from "../../in-memory/in-memory-server";
import { createProject, fetchProject, sendEdits } from "../../support/content";
import { toRect } from "../../support/editor-scene";
import { buildScreen } from "../../support/edits";
import { renderApp } from "./render-app";

export const IMAGE_SIZE = { width: 390, height: 844 };
/** With the camera's padding around it, the image is shown at one point per pixel. */
const PADDING = { x: 36, y: 28 };
export const BUTTON_BOX = [20, 500, 200, 48];
/** gesture-handler does not export its TouchEventType. */
const TOUCH_EVENT_TYPES = { down: 1, move: 2, up: 3 };
const FRAME_MS = 17;

export async function renderEditor(homeHeight = IMAGE_SIZE.height, wrapper = undefined) {
  const server = createInMemoryServer();
  const member = server.createAdmin();
  const projectId = await createProject(member);
  const [home, detail] = [
    buildScreen(projectId, { name: "Home", height: homeHeight }),
    buildScreen(projectId, { name: "Detail" }),
  ];
  for (const { imageKey, width, height } of [home.payload, detail.payload])
    server.content.addImage(imageKey, { width, height, placeholder: "data:,", imageHash: "hash" });
  await sendEdits(member, projectId, [home, detail]);
  server.handleUserRoute(listElementsRoute, () => ({
    items: [toRect(BUTTON_BOX, IMAGE_SIZE)],
    nextCursor: null,
  }));
  server.handleUserRoute(findMatchingScreensRoute, () => ({ screenIds: [detail.id] }));

  await renderApp(server, { url: `/project/${projectId}/screen/${home.id}`, member, wrapper });
  const layout = {
    width: IMAGE_SIZE.width + 2 * PADDING.x,
    height: IMAGE_SIZE.height + 2 * PADDING.y,
  };
  fireEvent(await screen.findByTestId("editor-canvas"), "layout", { nativeEvent: { layout } });
  await screen.findByLabelText("Image of Home");
  return () => fetchProject(member, projectId);
}

/** Sends one event of the native module. `points` are in image pixels. */
export async function sendTouches(type: string, ...points: number[][]) {
  const { handlerTag } = getByGestureTestId("editor-canvas");
  const allTouches = points.map(([x, y], id) => ({ id, x: x + PADDING.x, y: y + PADDING.y }));
  const event = { handlerTag, allTouches, eventType: TOUCH_EVENT_TYPES[type] };
  await act(async () => DeviceEventEmitter.emit("onGestureHandlerEvent", event));
  await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
}

export async function dragFinger(start: number[], end: number[]) {
  await sendTouches("down", start);
  await sendTouches("move", end);
  await sendTouches("up", end);
}

export async function pressControl(role: string, name: string) {
  fireEvent.press(await screen.findByRole(role, { name }));
}
