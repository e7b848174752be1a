import type { EndpointFields, EndpointResponse } from "@taptrail/protocol/entities/endpoint";

type ResponseFields = Pick<EndpointFields, "responseExample" | "responseStatus" | "otherResponses">;

/** The first successful response gives the main example. Of each other status, the first is kept. */
export function selectResponses(responses: readonly EndpointResponse[]): ResponseFields {
  const successes = responses.filter(({ status }) => status.startsWith("2"));
  const candidates =
    successes.length > 0 ? successes : responses.filter(({ status }) => status === "default");
  const main = candidates.find(({ example }) => example !== "");
  const responsesByStatus = new Map<string, EndpointResponse>();
  for (const response of responses) {
    if (response.status !== main?.status && !responsesByStatus.has(response.status))
      responsesByStatus.set(response.status, response);
  }
  return {
    responseExample: main?.example ?? "",
    responseStatus: main?.status ?? "",
    otherResponses: [...responsesByStatus.values()],
  };
}
