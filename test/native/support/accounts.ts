import { fireEventAsync, screen } from "@testing-library/react-native";
import { getItem } from "expo-secure-store";
import { addAccountRoutes } from "../../in-memory/account-routes";
import { createInMemoryServer } from "../../in-memory/in-memory-server";

export function createFixture() {
  const server = createInMemoryServer();
  const member = server.createAdmin();
  addAccountRoutes(server, member);
  return { server, member };
}

export async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole("button", { name }));
}

export const readStoredAuth = () => JSON.parse(getItem("taptrail.auth"));
