import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createInMemoryServer } from "../in-memory/in-memory-server";
import { renderApp } from "./support/render-app";

test("an edit made offline is sent after the app restarts", async () => {
  const server = createInMemoryServer();
  const member = server.createAdmin();
  const listProjectNames = () =>
    [
      ...server.content
        .read({ kind: "org", id: member.orgId }, member.user.id)
        .tables.project.values(),
    ].map(({ name }) => name);
  await renderApp(server, { url: `/org/${member.orgId}`, member });
  fireEvent.press(await screen.findByRole("button", { name: "Create" }));
  server.faults.fault = "unreachable";
  fireEvent.changeText(await screen.findByLabelText("Name"), "Checkout");
  fireEvent(screen.getByLabelText("Name"), "submitEditing");
  await screen.findAllByText("Checkout");
  screen.unmount();
  expect(listProjectNames()).toEqual([]);

  server.faults.fault = "none";
  await renderApp(server, { url: `/org/${member.orgId}`, member });

  await waitFor(() => expect(listProjectNames()).toEqual(["Checkout"]));
});
