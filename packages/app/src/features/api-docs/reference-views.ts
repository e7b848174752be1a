// The views that need the Markdown parser and the snippet writers. On the web they are one chunk.
export { ApiDocsPage } from "./api-docs-page";
export { EndpointReference } from "./endpoint/endpoint-reference";
