import { defineRoute } from "../route";
import * as z from "../zod";

/** The server's PROTOCOL_NUMBER. Release 1.0.0 sends none. */
export const protocolNumberSchema = z.int().default(1);

export const getHealthRoute = defineRoute({
  method: "GET",
  path: "/health",
  summary: "Check that the server and its database respond",
  response: z.object({
    status: z.literal("ok"),
    service: z.literal("taptrail"),
    protocol: protocolNumberSchema,
  }),
});
