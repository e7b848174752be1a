import { z } from "zod";
import { defineRoute } from "../route";

export const getHealthRoute = defineRoute({
  method: "GET",
  path: "/health",
  summary: "Check that the server and its database respond",
  response: z.object({ status: z.literal("ok"), service: z.literal("taptrail") }),
});
