export { ApiDocsPage, EndpointReference } from "./reference-views";
