import { createAdmin } from "../../support/accounts";
import { createCommenter, createCommentLink } from "../../support/comments";
import { createProject } from "../../support/content";
import { addScreen } from "../../support/images";

export const SMALL_IMAGE = { width: 39, height: 84 };

/** A project with one screen, a link that takes comments and a visitor of that link. */
export async function createReview(server, image = SMALL_IMAGE) {
  const admin = await createAdmin(server);
  const projectId = await createProject(admin, "Secret launch");
  const screen = await addScreen(admin, projectId, { name: "Home", image });
  const link = await createCommentLink(admin, projectId, { name: "Round 2" });
  return { admin, projectId, screen, link, visitor: createCommenter(link) };
}
