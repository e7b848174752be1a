import {
  getNotificationSettingsRoute,
  setNotificationSettingsRoute,
} from "@taptrail/protocol/routes/comments";
import {
  getUnsubscribePageRoute,
  unsubscribeRoute,
} from "@taptrail/protocol/routes/public-comments";
import { z } from "zod";
import type { Feature, ServerContext } from "../context";
import { handlePublicRoute, handleUserRoute } from "../http/route-handler";
import { handleJob, type Job } from "../jobs/queue";
import { sendPlayerPage } from "../sharing/player-page";
import { isCommentMailEnabled, setCommentMailEnabled, unsubscribeUser } from "./mail-settings";
import { createMemberRoutes } from "./member-routes";
import { sendDueCommentMails } from "./notifications";
import { createVisitorRoutes } from "./visitor-routes";

const mailCommentsJob: Job<object> = {
  name: "mail-comments",
  dataSchema: z.object({}),
  schedule: "* * * * *",
};

export function createCommentsFeature(context: ServerContext): Feature {
  const { database } = context;
  return {
    jobs: [handleJob(mailCommentsJob, () => sendDueCommentMails(context))],
    routes: [
      ...createMemberRoutes(context),
      ...createVisitorRoutes(context),
      handleUserRoute(getNotificationSettingsRoute, async ({ user }) => ({
        commentMail: await isCommentMailEnabled(database, user.id),
      })),
      handleUserRoute(setNotificationSettingsRoute, async ({ user, body }) => {
        await setCommentMailEnabled(database, user.id, body.commentMail);
        return body;
      }),
      // Mail scanners fetch every link, so the GET changes nothing and the page's script posts.
      handlePublicRoute(getUnsubscribePageRoute, ({ response }) =>
        sendPlayerPage(response, { entry: "unsubscribe", title: "Taptrail", data: null }),
      ),
      handlePublicRoute(unsubscribeRoute, ({ params }) => unsubscribeUser(context, params)),
    ],
  };
}
