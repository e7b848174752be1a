import { ScreenCommentsPage } from "@/features/comments/screen-comments-page";
import { EditorPage } from "@/features/editor/editor-page";
import { ShareButton } from "../share-button";

/** The pages that a link to one screen opens. On the web they load without the other pages. */
export const PAGE_GROUP = {
  pages: { EditorPage, ScreenCommentsPage },
  parts: { ShareButton },
};
