import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { Platform } from "react-native";
import NativeFormData from "react-native/Libraries/Network/FormData";
import { redirectSystemPath } from "@/app/+native-intent";
import { createInMemoryServer } from "../in-memory/in-memory-server";
import { addMediaRoutes } from "../in-memory/media-routes";
import { createProject, fetchProject } from "../support/content";
import { incomingShare } from "./doubles/expo-sharing";
import { choosePickedFiles, createCacheFile } from "./support/picked-files";
import { renderApp } from "./support/render-app";

// Jest leaves Node's FormData in place, which takes no `{ uri }` part.
globalThis.FormData = NativeFormData;

const RED_PNG = Uint8Array.from(
  Buffer.from(
    "iVBORw0KGgoAAAANSUhEUgAAACcAAABUAQMAAAA727wZAAAAA1BMVEX/AAAZ4gk3AAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADklEQVQYlWNgGAUjEQAAAfgAAWBLOoIAAAAASUVORK5CYII=",
    "base64",
  ),
);
const CHANGED_PNG = Uint8Array.of(...RED_PNG, 0);

async function renderEmptyProject() {
  const server = createInMemoryServer();
  addMediaRoutes(server, ({ uri }) => new File(uri));
  const member = server.createAdmin();
  const projectId = await createProject(member);
  const startApp = (url = `/project/${projectId}`) => renderApp(server, { url, member });
  await startApp();
  await screen.findByRole("button", { name: "Add from gallery" });

  const waitForUploadedScreens = (expectedScreens) =>
    waitFor(async () => {
      const { screens } = await fetchProject(member, projectId);
      expect(screens.filter(({ placeholder }) => placeholder)).toMatchObject(expectedScreens);
    });
  return { server, startApp, waitForUploadedScreens };
}

function addFromGallery(names) {
  choosePickedFiles(names.map((name) => ({ name, content: RED_PNG })));
  fireEvent.press(screen.getByRole("button", { name: "Add from gallery" }));
}

const waitForImageUri = (pattern) =>
  waitFor(() => expect(screen.getByTestId("image").props.source.uri).toMatch(pattern));

test("three gallery images become three screens, and the first is the start screen", async () => {
  const { waitForUploadedScreens } = await renderEmptyProject();

  addFromGallery(["Step 10.png", "Step 2.png", "Step 1.png"]);

  await waitForUploadedScreens([{ name: "Step 1" }, { name: "Step 2" }, { name: "Step 10" }]);
  expect(screen.getAllByText(/^(Step \d+|Start)$/).map(({ props }) => props.children)).toEqual([
    "Step 1",
    "Start",
    "Step 2",
    "Step 10",
  ]);
});

test("gallery images with no file name are numbered", async () => {
  const { waitForUploadedScreens } = await renderEmptyProject();

  addFromGallery([null, null]);

  await waitForUploadedScreens([{ name: "Screen 1" }, { name: "Screen 2" }]);
});

test("a numeric gallery name is a media id on Android, and a file name on iOS", async () => {
  const { waitForUploadedScreens } = await renderEmptyProject();

  addFromGallery(["1000000035.png", "1000000034.png"]);

  const expectedNames = Platform.select({
    android: ["Screen 1", "Screen 2"],
    ios: ["1000000034", "1000000035"],
  });
  await waitForUploadedScreens(expectedNames.map((name) => ({ name })));
});

test("a HEIC photo is added as a JPEG", async () => {
  const { waitForUploadedScreens } = await renderEmptyProject();

  choosePickedFiles([{ name: "Sketch.HEIC", content: "ftypheic", mimeType: "image/heic" }]);
  fireEvent.press(screen.getByRole("button", { name: "Add from gallery" }));

  await waitForUploadedScreens([{ name: "Sketch", sourceName: "Sketch.jpg" }]);
});

describe("images shared by another app", () => {
  async function shareImages(startApp, names, content = RED_PNG) {
    incomingShare.payloads = names.map((originalName) => ({
      originalName,
      contentUri: createCacheFile(content).uri,
      contentMimeType: "image/png",
    }));
    screen.unmount();
    await startApp(redirectSystemPath({ path: "taptrail://expo-sharing" }));
    fireEvent.press(await screen.findByText(/^\d screens?$/));
  }

  test("are added to the chosen project", async () => {
    const { startApp, waitForUploadedScreens } = await renderEmptyProject();

    await shareImages(startApp, ["Home.png", "3F2504E0-4F89-41D3-9A0C-0305E82C3301.png"]);

    await waitForUploadedScreens([{ name: "Screen 1" }, { name: "Home" }]);
  });

  test("update their screens after the review", async () => {
    const { startApp, waitForUploadedScreens } = await renderEmptyProject();
    addFromGallery(["Home.png"]);
    await waitForUploadedScreens([{ name: "Home" }]);

    await shareImages(startApp, ["home@2x.png"], CHANGED_PNG);
    fireEvent.press(await screen.findByText("Update"));

    await waitForUploadedScreens([{ name: "Home", sourceName: "home@2x.png" }]);
  });
});

test("an image added offline is uploaded from app storage after a restart", async () => {
  const { server, startApp, waitForUploadedScreens } = await renderEmptyProject();
  server.faults.fault = "unreachable";
  addFromGallery(["Home.png"]);
  await waitForImageUri(/\/uploads\/.+\.png$/);
  screen.unmount();

  server.faults.fault = "none";
  await startApp();

  await waitForUploadedScreens([{ name: "Home" }]);
});

test("a second export updates its screen after the review", async () => {
  const { waitForUploadedScreens } = await renderEmptyProject();
  addFromGallery(["Home.png"]);
  await waitForImageUri(/thumbnail\.webp$/);

  choosePickedFiles([{ name: "home@2x.png", content: CHANGED_PNG }]);
  fireEvent.press(screen.getByRole("button", { name: "Add screens" }));
  fireEvent.press(await screen.findByText("Add from files"));
  await screen.findByText("1 changed");
  fireEvent.press(screen.getByText("Update"));

  await waitForUploadedScreens([{ name: "Home", sourceName: "home@2x.png" }]);
});
