import { createHttpBackend } from "@taptrail/client/transport/http-backend";
import { emailSignInRoute, SIGN_IN_LINK_PATH } from "@taptrail/protocol/routes/auth";
import type { Mail } from "@taptrail/server/mail/mailer";
import { Router } from "express";
import { renderDevPage } from "./dev-page";

export function createDevRoutes(serverUrl: string, mails: Mail[]): Router {
  const backend = createHttpBackend({ serverUrl });
  return Router()
    .get("/dev", (_request, response) => response.send(renderDevPage(mails)))
    .get("/dev/mail/:index", (request, response) =>
      response.send(mails[Number(request.params.index)]?.html),
    )
    .post("/dev/sign-in/:email", async (request, response) => {
      const { email } = request.params;
      await backend.call(emailSignInRoute, { body: { email } });
      const lines = mails.findLast((mail) => mail.to === email)?.text.split("\n");
      const link = lines?.find((line) => line.startsWith(serverUrl + SIGN_IN_LINK_PATH));
      if (!link) throw new Error(`The mail to ${email} has no sign-in link`);
      response.redirect(303, link);
    });
}
