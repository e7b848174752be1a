import { PROTOCOL_NUMBER } from "@taptrail/protocol/protocol-number";
import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { openAccountStorage } from "@/data/open-account";
import { deviceServices } from "@/platform/device-services";
import { addAccountRoutes } from "../in-memory/account-routes";
import { createInMemoryServer } from "../in-memory/in-memory-server";
import { renderApp } from "./support/render-app";

test.each([
  [PROTOCOL_NUMBER + 1, /Update the app/],
  [PROTOCOL_NUMBER - 1, /Ask whoever runs the server to update it/],
])(
  "against protocol %i the phone says which side needs updating",
  async (protocol, expectedText) => {
    const server = createInMemoryServer();
    server.protocol = protocol;
    await renderApp(server, { member: server.createAdmin() });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test("a phone signed out from elsewhere keeps only its unsent work", async () => {
  const server = createInMemoryServer();
  const member = server.createAdmin();
  addAccountRoutes(server, member);
  await renderApp(server, { url: `/org/${member.orgId}`, member });
  await fireEventAsync.press(await screen.findByRole("button", { name: "Create" }));
  const { storage, files } = await openAccountStorage(deviceServices, {
    serverUrl: server.url,
    userId: member.user.id,
  });
  for (const path of ["cache/key/thumbnail.webp", "uploads/key.png"])
    await files.writeFile(path, { bytes: new Uint8Array(1), mediaType: "image/png" });

  await fireEventAsync.changeText(await screen.findByLabelText("Name"), "Unsent");
  server.faults.fault = 401;
  await fireEventAsync(screen.getByLabelText("Name"), "submitEditing");

  await waitFor(async () => expect(await files.listFiles("cache")).toEqual([]));
  expect(await files.listFiles("uploads")).toHaveLength(1);
  expect((await storage.list("")).map(({ key }) => key.split("/")[0])).toEqual(["client-id", "op"]);
});
