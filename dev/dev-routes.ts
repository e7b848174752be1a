import { createHttpBackend } from "@taptrail/client/transport/http-backend";
import { emailSignInRoute, SIGN_IN_LINK_PATH } from "@taptrail/protocol/routes/auth";
import type { Mail } from "@taptrail/server/mail/mailer";
import { Router } from "express";
import { renderDevPage } from "./dev-page";
import { isLoopbackRequest } from "./local-network";

/** Anyone who can open /dev can sign in as any account, so it answers only on loopback. */
export function createDevRoutes(serverUrl: string, mails: Mail[]): Router {
  const backend = createHttpBackend({ serverUrl });
  return Router()
    .use("/dev", (request, response, next) =>
      isLoopbackRequest(request) ? next() : response.sendStatus(404),
    )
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
      // A relative redirect keeps the browser on loopback, where it allows the microphone.
      response.redirect(303, link.slice(serverUrl.length));
    });
}
