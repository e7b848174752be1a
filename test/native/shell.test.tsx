/** @jest-environment <rootDir>/test/native/support/skia-environment.cjs */
import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { RefreshControl } from "react-native";
import { createInMemoryServer } from "../in-memory/in-memory-server";
import { createProject, sendEdits } from "../support/content";
import { buildScreen } from "../support/edits";
import { printer, printToFileAsync } from "./doubles/expo-print";
import { shareAsync } from "./doubles/expo-sharing";
import { renderApp } from "./support/render-app";

/** One transparent pixel. */
const TILE_BYTES = Uint8Array.from(
  Buffer.from("UklGRhoAAABXRUJQVlA4TA0AAAAvAAAAEAcQERGIiP4HAA==", "base64"),
);

beforeEach(() => {
  jest.clearAllMocks();
  printer.extraPageCount = 0;
});

async function pressControl(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

async function createThreeScreenProject() {
  const server = createInMemoryServer();
  const member = server.createAdmin();
  const projectId = await createProject(member, "Cabin booking");
  const screens = ["Home", "Dates", "Booked"].map((name) => buildScreen(projectId, { name }));
  for (const { payload } of screens)
    server.content.addImage(payload.imageKey, {
      width: 390,
      height: 844,
      placeholder: "data:,",
      imageHash: "hash",
    });
  await sendEdits(member, projectId, screens);
  return { server, member, projectId };
}

async function startExport(format) {
  const { server, member, projectId } = await createThreeScreenProject();
  const downloadTile = async () => ({
    orgId: member.orgId,
    bytes: TILE_BYTES,
    mediaType: "image/webp",
  });
  await renderApp(server, {
    url: `/project/${projectId}`,
    member,
    services: { createDownloader: () => downloadTile },
  });
  await pressControl("button", "Project actions");
  await pressControl("menuitem", "Export");
  await pressControl("radio", format);
  await pressControl("button", `Export ${format}`);
}

/** Resolves with what the share sheet was offered. */
async function exportProject(format) {
  await startExport(format);
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  return {
    fileName: decodeURIComponent(uri.split("/").at(-1)),
    mimeType,
    text: await new File(uri).text(),
  };
}

test("a project with 3 screens reaches the share sheet as a 3-page PDF", async () => {
  const { fileName, mimeType, text } = await exportProject("PDF");

  expect([fileName, mimeType]).toEqual(["Cabin booking.pdf", "application/pdf"]);
  expect(await printToFileAsync.mock.results[0].value).toMatchObject({ numberOfPages: 3 });
  expect(text.match(/<svg .*?<\/svg>/g)).toEqual(
    ["Home", "Dates", "Booked"].map((name) =>
      expect.stringMatching(`>${name}<.*data:image/jpeg;base64,/9j/`),
    ),
  );
});

test("a PDF to which iOS added a blank page is still offered", async () => {
  printer.extraPageCount = 1;

  expect(await exportProject("PDF")).toMatchObject({ fileName: "Cabin booking.pdf" });
});

test("a PDF that lacks a page is not offered", async () => {
  printer.extraPageCount = -1;

  await startExport("PDF");

  await screen.findByText("Something went wrong. Try again.");
  expect(shareAsync).not.toHaveBeenCalled();
});

test("the downloaded ZIP reaches the share sheet", async () => {
  // Expo's file system mock writes the requested URL as the file's contents.
  expect(await exportProject("ZIP")).toEqual({
    fileName: "Cabin booking.zip",
    mimeType: "application/zip",
    text: expect.stringMatching(/\/projects\/[\w-]+\/export\.zip$/),
  });
});

test("search in the drawer opens a project", async () => {
  const { server, member, projectId } = await createThreeScreenProject();
  const app = await renderApp(server, { url: `/org/${member.orgId}`, member });
  await screen.findByText("3 screens · Edited just now");

  await pressControl("button", "Menu");
  await screen.findByText("Recent projects");
  await fireEventAsync.press(screen.getByText("Search"));
  await pressControl("option", "Cabin booking");

  await waitFor(() => expect(app.getPathname()).toBe(`/project/${projectId}`));
});

test("an unreachable server shows the offline badge and the waiting edit", async () => {
  const { server, member } = await createThreeScreenProject();
  await renderApp(server, { url: `/org/${member.orgId}`, member });
  await pressControl("button", "Actions for Cabin booking");
  server.faults.fault = "unreachable";

  await pressControl("menuitem", "Rename project");
  await fireEventAsync.changeText(await screen.findByLabelText("Name"), "Cabins");
  await pressControl("button", "Rename");

  expect(await screen.findByText("Offline")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "1 change waiting" })).toBeOnTheScreen();
});

test("pulling Projects down shows a project whose event never arrived", async () => {
  const { server, member } = await createThreeScreenProject();
  const createSocket = () => ({ connect: () => () => {} });
  await renderApp(server, { url: `/org/${member.orgId}`, member, services: { createSocket } });
  await screen.findByText("Cabin booking");
  await createProject(member, "Tide times");

  await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), "refresh");

  expect(await screen.findByText("Tide times")).toBeOnTheScreen();
});
