import { credentialsSchema, signInCodeSchema } from "../accounts";
import { emailSchema, nameSchema, timestampSchema } from "../fields";
import { createPageSchema, defineRoute } from "../route";
import * as z from "../zod";

/** The app's page that the emailed link opens, with `#email=…&code=…`. */
export const SIGN_IN_LINK_PATH = "/sign-in/link";

/** The app's page that a provider sign-in returns to, with `?providerResponse=…`. */
export const SOCIAL_RETURN_PATH = "/sign-in/social";

export const NATIVE_SOCIAL_RETURN_URL = `taptrail:/${SOCIAL_RETURN_PATH}`;

/** Defaults to the browser and system in the User-Agent header. */
const deviceNameSchema = nameSchema.optional();

/** The number of digits in the mailed code, when it is longer than usual. */
const codeLengthSchema = z.int().optional();

export const codeSentSchema = z.object({
  expiresAt: timestampSchema,
  codeLength: codeLengthSchema,
});

export type CodeSent = z.infer<typeof codeSentSchema>;

export const APPLE_PROVIDER_ID = "apple";

export const emailSignInRoute = defineRoute({
  method: "POST",
  path: "/auth/email",
  summary: "Mail a sign-in code or, given the code, sign in",
  body: z.object({
    email: emailSchema,
    code: signInCodeSchema.optional(),
    deviceName: deviceNameSchema,
  }),
  response: z.union([credentialsSchema, codeSentSchema]),
});

export const listProvidersRoute = defineRoute({
  method: "GET",
  path: "/auth/providers",
  summary: "List the OpenID Connect providers, and tell whether anyone may sign up",
  response: z.intersection(
    createPageSchema(z.object({ id: z.string(), label: z.string() })),
    z.object({ isSignUpOpen: z.boolean().optional() }),
  ),
});

export const startSocialSignInRoute = defineRoute({
  method: "POST",
  path: "/auth/social/start",
  summary: "Start a provider sign-in",
  body: z.object({ providerId: z.string(), platform: z.enum(["web", "native"]) }),
  response: z.object({
    authorizationUrl: z.url({ protocol: /^https?$/ }),
    /** A secret that binds the sign-in to the client that started it. */
    attemptToken: z.string(),
  }),
});

export const socialCallbackRoute = defineRoute({
  method: "GET",
  path: "/auth/social/callback",
  summary: "The redirect URI: passes the provider's response on to the app",
  status: 303,
});

export const socialFormCallbackRoute = defineRoute({
  method: "POST",
  path: socialCallbackRoute.path,
  summary: "The redirect URI, for a provider that posts its response as a form",
  requestType: "application/x-www-form-urlencoded",
  status: 303,
});

export const socialSignInRoute = defineRoute({
  method: "POST",
  path: "/auth/social",
  summary: "Finish a provider sign-in. After `unconfirmedEmail`, call again with the mailed code",
  body: z.object({
    attemptToken: z.string().max(200),
    providerResponse: z.string().max(20_000).optional(),
    code: signInCodeSchema.optional(),
    deviceName: deviceNameSchema,
  }),
  response: z.union([
    credentialsSchema,
    z.object({ unconfirmedEmail: emailSchema, codeLength: codeLengthSchema }),
  ]),
});

export const signOutRoute = defineRoute({
  method: "POST",
  path: "/auth/sign-out",
  summary: "Revoke the request's token",
});
