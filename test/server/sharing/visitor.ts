import { once } from "node:events";
import { get } from "node:http";
import { createInterface } from "node:readline";
import { createAdmin, sendRequest } from "../../support/accounts";
import { createProject } from "../../support/content";
import { addScreen } from "../../support/images";
import { createShareLink } from "../../support/play-project";

export const PASSWORD = "open sesame";

/** A browser on one link: it has an address and keeps the link's cookie. */
export function createVisitor(serverUrl: string, token: string, address = "192.0.2.1") {
  let cookie = "";

  async function send(method: string, path: string, body?: unknown, headers = {}) {
    const allHeaders = { "X-Forwarded-For": address, Cookie: cookie, ...headers };
    const response = await sendRequest(serverUrl, method, `/s/${token}${path}`, body, allHeaders);
    cookie = response.headers.get("Set-Cookie")?.split(";")[0] ?? cookie;
    return response;
  }

  /** Returns the list that collects the link's events until the server ends the stream. */
  async function followEvents() {
    const request = get(`${serverUrl}/s/${token}/events`, { headers: { Cookie: cookie } });
    const [response] = await once(request, "response");
    const events = [];
    createInterface(response).on("line", (line) => {
      if (line.startsWith("data: ")) events.push(JSON.parse(line.slice("data: ".length)));
    });
    return events;
  }

  return {
    followEvents,
    getCookie: () => cookie,
    get: (path = "", headers = {}) => send("GET", path, undefined, headers),
    unlock: (password: string) => send("POST", "/unlock", { password }),
  };
}

export async function shareProject(server, password?: string) {
  const admin = await createAdmin(server);
  const projectId = await createProject(admin, "Secret launch");
  const screen = await addScreen(admin, projectId, {
    name: "Home",
    image: { width: 39, height: 84 },
  });
  const link = await createShareLink(admin, projectId, password);
  const visitor = createVisitor(server.url, link.token);
  return { admin, projectId, screen, link, visitor, imagePath: `/media/${screen.imageKey}/tile-0` };
}
