import { randomUUID } from "node:crypto";
import { planImport } from "@taptrail/core/api-docs/import/plan-import";
import { selectProjectView } from "@taptrail/core/documents/project-view";
import { importApiFileRoute } from "@taptrail/protocol/routes/api-docs";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { createInMemoryServer } from "../in-memory/in-memory-server";
import { readContent, SHOP_API } from "../support/api-files";
import { createProject, sendEdits } from "../support/content";
import { buildCreate, buildHotspot, buildScreen } from "../support/edits";
import { choosePickedFiles } from "./support/picked-files";
import { renderApp } from "./support/render-app";

// The stand-in server reads files in this process, where Expo's TextDecoder knows only UTF-8.
jest.mock("@exodus/bytes/encoding-lite.js", () => ({ getBOMEncoding: () => null }));

async function createFixture() {
  const server = createInMemoryServer();
  const member = server.createAdmin();
  const projectId = await createProject(member);
  const readView = () =>
    selectProjectView(server.content.read({ kind: "project", id: projectId }, member.user.id));
  const openApiDocs = (query = "") =>
    renderApp(server, { url: `/project/${projectId}/api${query}`, member });
  return { server, member, projectId, readView, openApiDocs };
}

const pressLabel = async (label: string) => fireEvent.press(await screen.findByLabelText(label));

test("a picked file is uploaded from disk and its endpoints are listed", async () => {
  const { server, member, projectId, openApiDocs } = await createFixture();
  const appendPart = jest.spyOn(FormData.prototype, "append");
  server.handleUserRoute(importApiFileRoute, async () => {
    const [, { uri }] = appendPart.mock.lastCall;
    const { edits, summary } = planImport(
      server.content.documents.get(projectId),
      [readContent(await new File(uri).text())],
      randomUUID,
    );
    return { ...summary, change: await sendEdits(member, projectId, edits) };
  });
  await openApiDocs();
  choosePickedFiles([{ name: "shop.json", content: JSON.stringify(SHOP_API) }]);

  await pressLabel("Import");
  await screen.findByText("Imported 4 endpoints");
  await pressLabel("Done");

  expect(await screen.findByLabelText("POST /orders")).toBeOnTheScreen();
});

test("a typed body reaches the snippets", async () => {
  const { member, projectId, openApiDocs } = await createFixture();
  const endpoint = buildCreate("endpoint", { projectId, method: "POST", path: "/orders" });
  await sendEdits(member, projectId, [endpoint]);
  await openApiDocs(`?endpoint=${endpoint.id}`);

  await pressLabel("Edit");
  fireEvent.changeText(
    await screen.findByLabelText("Body example"),
    '{"id": 12345678901234567890}',
  );
  await pressLabel("Save");
  await waitFor(() => expect(screen.queryByLabelText("Save")).toBeNull());
  await pressLabel("Snippets");

  expect(await screen.findByText(/--data-raw '\{"id": 12345678901234567890\}'/)).toBeOnTheScreen();
});

test("an endpoint is pinned to a hotspot", async () => {
  const { member, projectId, readView, openApiDocs } = await createFixture();
  const endpoint = buildCreate("endpoint", { projectId, method: "GET", path: "/plants" });
  const shop = buildScreen(projectId, { name: "Shop" });
  const hotspot = buildHotspot(shop.id, { targetType: "back" });
  await sendEdits(member, projectId, [endpoint, shop, hotspot]);
  await openApiDocs(`?endpoint=${endpoint.id}`);

  await pressLabel("Pin to a screen");
  await pressLabel("Shop");
  await pressLabel("Back hotspot");

  await waitFor(() =>
    expect([...readView().tables.pin.values()]).toMatchObject([{ hotspotId: hotspot.id }]),
  );
});
